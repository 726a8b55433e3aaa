import { eq } from 'drizzle-orm';

import { computeCrc32 } from '@/analysis/binary/crc32';
import { CodedError } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import { media } from '../database/schema';
import type { FileStorage } from '../services';
import { withReader } from '../storage/mediaFiles';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const CHUNK_BYTES = 128 * 1024;

/** Resolves to the file's size and CRC-32, which tell accidental duplicates apart. */
export function computeContentHash(fileStorage: FileStorage, uri: string): Promise<string> {
  return withReader(fileStorage, uri, async (reader) => {
    let crc = 0;
    for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
      crc = computeCrc32(await reader.read(offset, CHUNK_BYTES), crc);
      await yieldAfterTimeSlice();
    }
    return `${reader.sizeBytes}-${crc.toString(16)}`;
  });
}

/** Rejects with `PHOTO_DUPLICATE` when a report or `unsavedHashes` has `contentHash`. */
export async function assertNewContent(
  { database }: ServiceContext,
  contentHash: string,
  unsavedHashes: readonly string[],
): Promise<void> {
  const row = await database.read((session) =>
    session.select({ id: media.id }).from(media).where(eq(media.contentHash, contentHash)).get(),
  );
  if (row || unsavedHashes.includes(contentHash)) {
    throw new CodedError('PHOTO_DUPLICATE', `a photo with contentHash ${contentHash} exists`);
  }
}
