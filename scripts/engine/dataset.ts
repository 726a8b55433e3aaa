import path from 'node:path';

import type { AudioChunk } from '@/analysis/engine/audioChunk';

import { readAudioFile } from './readAudioFile';
import { readManifest } from '../common/readManifest';

type Column =
  'file' | 'label' | 'group_id' | 'fold' | 'source' | 'source_label' | 'licence_tier' | 'rpm';

/** A row of the dataset's manifest. Every file is mono at 44.1 kHz. */
export interface Clip extends Record<Column, string> {
  readAudio(): Promise<AudioChunk>;
}

export function readClips(datasetDirectory: string): Clip[] {
  return readManifest<Column>(datasetDirectory).map((row) => ({
    ...row,
    readAudio: () => readAudioFile(path.join(datasetDirectory, row.file)),
  }));
}
