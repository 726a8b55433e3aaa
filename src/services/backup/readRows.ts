import { concatenateBytes } from '@/analysis/binary/bytes';
import { CodedError } from '@/domain/common/errors';

import { MAX_JSON_SIZE_BYTES, parseJson, type Archive } from './archive';
import { getTablePath, type Row, type TableName } from './format';
import { ROW_SCHEMAS } from './rowSchemas';
import { readZipEntry } from './zipEntry';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const LINE_FEED = 0x0a;
const BATCH_SIZE = 20;

/** Streams the validated rows of a table in batches. Rejects with `BACKUP_DAMAGED`. */
export async function readRows<Name extends TableName>(
  { reader, entriesByPath }: Archive,
  tableName: Name,
  handleBatch: (rows: Row<Name>[]) => unknown,
): Promise<void> {
  const path = getTablePath(tableName);
  const entry = entriesByPath.get(path);
  if (!entry) throw new CodedError('BACKUP_DAMAGED', `archive has no ${path}`);

  const rows: Row<Name>[] = [];
  let bytes: Uint8Array = new Uint8Array();
  await readZipEntry(reader, entry, async (chunk) => {
    bytes = concatenateBytes([bytes, chunk]);
    for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED)) {
      await yieldAfterTimeSlice();
      rows.push(parseJson(bytes.subarray(0, index), ROW_SCHEMAS[tableName]));
      bytes = bytes.subarray(index + 1);
      if (rows.length === BATCH_SIZE) await handleBatch(rows.splice(0));
    }
    if (bytes.length > MAX_JSON_SIZE_BYTES) {
      throw new CodedError('BACKUP_DAMAGED', `${path} has a line of ${bytes.length} bytes or more`);
    }
  });
  if (bytes.length > 0) throw new CodedError('BACKUP_DAMAGED', `${path} ends inside a line`);
  if (rows.length > 0) await handleBatch(rows);
}
