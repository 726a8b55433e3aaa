import { File, FileMode } from 'expo-file-system';

import { yieldToEventLoop } from '@/analysis/scheduling';
import { clamp } from '@/domain/common/numbers';

import type { FileReader, FileWriter } from '../services';

/** File handles are synchronous. A block of this size takes 20 ms at 100 MB/s. */
const BLOCK_SIZE_BYTES = 2 * 1024 * 1024;

let byteCountSinceYield = 0;

/** Splits a transfer into blocks. The count spans calls, so a loop of small transfers yields too. */
async function transferInBlocks(
  byteCount: number,
  transferBlock: (startIndex: number, endIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < byteCount; startIndex += BLOCK_SIZE_BYTES) {
    const endIndex = Math.min(byteCount, startIndex + BLOCK_SIZE_BYTES);
    transferBlock(startIndex, endIndex);
    byteCountSinceYield += endIndex - startIndex;
    if (byteCountSinceYield >= BLOCK_SIZE_BYTES) {
      byteCountSinceYield = 0;
      await yieldToEventLoop();
    }
  }
}

export function createFileReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const sizeBytes = file.size;
  return {
    sizeBytes,
    async read(offset, length) {
      const bytes = new Uint8Array(clamp(sizeBytes - offset, 0, length));
      await transferInBlocks(bytes.length, (startIndex, endIndex) => {
        handle.offset = offset + startIndex;
        bytes.set(handle.readBytes(endIndex - startIndex), startIndex);
      });
      return bytes;
    },
    close: () => handle.close(),
  };
}

export function createFileWriter(uri: string): FileWriter {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) =>
      transferInBlocks(bytes.length, (startIndex, endIndex) => {
        handle.writeBytes(bytes.subarray(startIndex, endIndex));
      }),
    close: () => Promise.resolve().then(() => handle.close()),
  };
}
