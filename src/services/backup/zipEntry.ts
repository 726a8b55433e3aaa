import { Inflate } from 'fflate';

import { computeCrc32 } from '@/analysis/binary/crc32';
import { CodedError } from '@/domain/common/errors';

import type { FileReader } from '../services';
import type { ZipEntry } from './zipDirectory';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

/** Hermes computes the CRC of a chunk of this size in about 5 ms. */
export const CHUNK_SIZE_BYTES = 128 * 1024;
/** Inflating is slower, and JSON expands about tenfold. */
const COMPRESSED_CHUNK_SIZE_BYTES = 8 * 1024;

function createInflater({ name }: ZipEntry) {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk: Uint8Array, isFinal: boolean): Uint8Array[] => {
    try {
      inflate.push(chunk, isFinal);
    } catch (cause) {
      throw new CodedError('BACKUP_DAMAGED', `${name} is not valid DEFLATE data`, { cause });
    }
    return outputChunks.splice(0);
  };
}

/** Streams the content of `entry`. Rejects with `BACKUP_DAMAGED` on a wrong size or CRC. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  handleChunk: (chunk: Uint8Array) => unknown,
): Promise<void> {
  const { name, isCompressed, sizeBytes, compressedSizeBytes, contentOffset } = entry;
  if (contentOffset + compressedSizeBytes > reader.sizeBytes) {
    throw new CodedError('BACKUP_DAMAGED', `${name} extends past the end of the archive`);
  }
  const chunkSizeBytes = isCompressed ? COMPRESSED_CHUNK_SIZE_BYTES : CHUNK_SIZE_BYTES;
  const decodeChunk = isCompressed ? createInflater(entry) : (chunk: Uint8Array) => [chunk];
  let byteCount = 0;
  let crc = 0;

  for (let offset = 0; offset < compressedSizeBytes; offset += chunkSizeBytes) {
    const length = Math.min(chunkSizeBytes, compressedSizeBytes - offset);
    const storedChunk = await reader.read(contentOffset + offset, length);
    for (const chunk of decodeChunk(storedChunk, offset + length === compressedSizeBytes)) {
      byteCount += chunk.length;
      crc = computeCrc32(chunk, crc);
      if (byteCount > sizeBytes) {
        throw new CodedError('BACKUP_DAMAGED', `${name} exceeds its size of ${sizeBytes} bytes`);
      }
      await handleChunk(chunk);
    }
    await yieldAfterTimeSlice();
  }

  if (byteCount !== sizeBytes || crc !== entry.crc) {
    throw new CodedError('BACKUP_DAMAGED', `${name} does not match its size or CRC`);
  }
}
