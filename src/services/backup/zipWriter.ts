import { Zip, type ZipInputFile } from 'fflate';

import { computeCrc32 } from '@/analysis/binary/crc32';

import type { FileWriter } from '../services';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

export type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Adds one entry, whose content is the chunks that `writeContent` passes to `appendChunk`. */
  addEntry(name: string, writeContent: (appendChunk: ChunkHandler) => Promise<void>): Promise<void>;
  finish(): Promise<void>;
}

/** Streams a ZIP file to `writer`. Entries are stored, because photos are already compressed. */
export function createZipWriter(writer: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writer.append(chunk);
    await yieldAfterTimeSlice();
  }

  return {
    async addEntry(name, writeContent) {
      const entry: ZipInputFile = { filename: name, size: 0, crc: 0, compression: 0 };
      zip.add(entry);
      await writeContent((chunk) => {
        entry.size += chunk.length;
        entry.crc = computeCrc32(chunk, entry.crc);
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        return flushChunks();
      });
      entry.ondata?.(null, new Uint8Array(), true);
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
