import type { AudioChunk } from '@/analysis/engine/audioChunk';
import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import {
  createRecordingProcessor,
  type ProcessedRecording,
} from '@/analysis/engine/recordingProcessor';

/** Runs the app's feature extraction on a whole sound, which is mono at 44.1 kHz by default. */
export function processAudio(
  audio: Partial<AudioChunk> & Pick<AudioChunk, 'samples'>,
): ProcessedRecording {
  const processor = createRecordingProcessor();
  processor.push({ sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1, ...audio });
  return processor.finish();
}
