import { eq } from 'drizzle-orm';

import { describeRecording } from '@/analysis/engine/analyzeEngine';
import { processWavFile } from '@/analysis/engine/recordingProcessor';

import { readRecordingFile } from './recordingFiles';
import type { ServiceContext } from '../context';
import { media } from '../database/schema';

/**
 * Derives and stores what a comparison needs for a recording that has no `soundProfile`. Its
 * spectrogram is drawn again too, because the stored one has a color scale of its own.
 */
export async function addSoundProfile({ database, fileStorage }: ServiceContext, localUri: string) {
  const recording = await processWavFile(await readRecordingFile(fileStorage, localUri));
  const description = await describeRecording(recording);
  await database.write((session) =>
    session
      .update(media)
      // Derived data is not an edit, so it must not win the merge of a backup.
      .set({ ...description, updatedAt: media.updatedAt })
      .where(eq(media.localUri, localUri)),
  );
  return description;
}
