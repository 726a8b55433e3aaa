import type { z } from 'zod/v3';

import { concatenateBytes } from '@/analysis/binary/bytes';
import { CodedError } from '@/domain/common/errors';

import { MAX_JSON_SIZE_BYTES, parseJson, type Archive } from './archive';
import { readZipEntry } from './zipEntry';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const LINE_FEED = 0x0a;
const BATCH_SIZE = 20;

/** Streams the validated lines of the entry at `path` in batches. Rejects with `BACKUP_DAMAGED`. */
export async function readJsonLines<Value>(
  { reader, entriesByPath }: Archive,
  path: string,
  schema: z.ZodType<Value>,
  handleBatch: (values: Value[]) => unknown,
): Promise<void> {
  const entry = entriesByPath.get(path);
  if (!entry) throw new CodedError('BACKUP_DAMAGED', `archive has no ${path}`);

  const values: Value[] = [];
  let bytes: Uint8Array = new Uint8Array();
  await readZipEntry(reader, entry, async (chunk) => {
    bytes = concatenateBytes([bytes, chunk]);
    for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED)) {
      await yieldAfterTimeSlice();
      values.push(parseJson(bytes.subarray(0, index), schema));
      bytes = bytes.subarray(index + 1);
      if (values.length === BATCH_SIZE) await handleBatch(values.splice(0));
    }
    if (bytes.length > MAX_JSON_SIZE_BYTES) {
      throw new CodedError('BACKUP_DAMAGED', `${path} has a line of ${bytes.length} bytes or more`);
    }
  });
  if (bytes.length > 0) throw new CodedError('BACKUP_DAMAGED', `${path} ends inside a line`);
  if (values.length > 0) await handleBatch(values);
}
