import { readdirSync } from 'node:fs';
import path from 'node:path';

import { MAX_SAMPLE_COUNT } from '@/analysis/engine/audioFormat';
import { WINDOW_SAMPLE_COUNT } from '@/analysis/engine/modelInput';

import { readClips, type Clip } from './dataset';
import { processAudio } from './processAudio';
import { readAudioFile } from './readAudioFile';

const AUDIO_FILE_PATTERN = /\.(ogg|wav)$/i;
/** The kinds of `other_fault` that training tells apart, because each resembles one of the faults. */
const RELATED_FAULTS = ['low_oil', 'power_steering'];

export interface Recording {
  clip: Clip;
  samples: Float32Array;
}

export interface TrainingSounds {
  recordings: Recording[];
  /** Real sounds without an engine, from outside the dataset. They belong to no fold. */
  ambientSounds: Float32Array[];
}

/** Returns the clips in `datasetDirectory` that fill a window and whose licence permits training. */
export async function readRecordings(datasetDirectory: string): Promise<Recording[]> {
  const recordings: Recording[] = [];
  for (const clip of readClips(datasetDirectory)) {
    if (clip.licence_tier === 'noncommercial') continue;
    const { samples } = await clip.readAudio();
    if (samples.length < WINDOW_SAMPLE_COUNT) continue;
    const label = RELATED_FAULTS.includes(clip.source_label) ? clip.source_label : clip.label;
    recordings.push({ clip: { ...clip, label }, samples: samples.slice(0, MAX_SAMPLE_COUNT) });
  }
  return recordings;
}

/** Returns the WAV and Ogg Vorbis files under `directory` that fill a window, as mono 44.1 kHz. */
export async function readAmbientSounds(directory: string): Promise<Float32Array[]> {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => AUDIO_FILE_PATTERN.test(fileName))
    .sort();
  const sounds: Float32Array[] = [];
  for (const fileName of fileNames) {
    const { samples } = processAudio(await readAudioFile(path.join(directory, fileName)));
    if (samples.length >= WINDOW_SAMPLE_COUNT) sounds.push(samples);
  }
  if (sounds.length === 0) {
    throw new RangeError(
      `${directory} has no WAV or Ogg Vorbis file of at least ${WINDOW_SAMPLE_COUNT} samples`,
    );
  }
  return sounds;
}
