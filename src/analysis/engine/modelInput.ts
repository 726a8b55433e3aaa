import { MEL_BAND_COUNT } from './melFilterBank';
import type { ProcessedRecording } from './recordingProcessor';
import { BIN_COUNT, FFT_SIZE, FRAMES_PER_BLOCK, HOP_SIZE } from './spectrumExtractor';

const WINDOW_BLOCK_COUNT = 30;
const WINDOW_FRAME_COUNT = WINDOW_BLOCK_COUNT * FRAMES_PER_BLOCK;
/** 1.43 s. Every accepted recording fills a window, so no padding reveals its duration. */
export const WINDOW_SAMPLE_COUNT = (WINDOW_FRAME_COUNT - 1) * HOP_SIZE + FFT_SIZE;

/** Three views of the same stretch of audio. training/engine/model_input.py mirrors their shapes. */
export interface AnalysisWindow {
  logMelDb: Float32Array;
  linearSpectrumDb: Float32Array;
  samples: Float32Array;
}

type AnalyzedAudio = Pick<ProcessedRecording, 'spectra' | 'samples'>;

function getWindow({ spectra, samples }: AnalyzedAudio, blockIndex: number): AnalysisWindow {
  const frameIndex = blockIndex * FRAMES_PER_BLOCK;
  return {
    logMelDb: spectra.logMelDb.subarray(
      frameIndex * MEL_BAND_COUNT,
      (frameIndex + WINDOW_FRAME_COUNT) * MEL_BAND_COUNT,
    ),
    linearSpectrumDb: spectra.linearSpectrumDb.subarray(
      blockIndex * BIN_COUNT,
      (blockIndex + WINDOW_BLOCK_COUNT) * BIN_COUNT,
    ),
    samples: samples.subarray(frameIndex * HOP_SIZE, frameIndex * HOP_SIZE + WINDOW_SAMPLE_COUNT),
  };
}

/** Returns the fewest evenly spaced windows that cover `recording`, which must fill at least one. */
export function splitIntoWindows(recording: AnalyzedAudio): AnalysisWindow[] {
  const blockCount = Math.floor(recording.spectra.frameCount / FRAMES_PER_BLOCK);
  const windowCount = Math.ceil(blockCount / WINDOW_BLOCK_COUNT);
  const stride = (blockCount - WINDOW_BLOCK_COUNT) / Math.max(1, windowCount - 1);
  return Array.from({ length: windowCount }, (_, index) =>
    getWindow(recording, Math.round(index * stride)),
  );
}

/** Returns the most recent window of `audio`, or null if it does not fill one yet. */
export function getLatestWindow(audio: AnalyzedAudio): AnalysisWindow | null {
  const blockIndex = Math.floor(audio.spectra.frameCount / FRAMES_PER_BLOCK) - WINDOW_BLOCK_COUNT;
  return blockIndex < 0 ? null : getWindow(audio, blockIndex);
}

export function createModelInput(window: AnalysisWindow): Float32Array {
  const { logMelDb, linearSpectrumDb, samples } = window;
  const input = new Float32Array(logMelDb.length + linearSpectrumDb.length + samples.length);
  input.set(logMelDb);
  input.set(linearSpectrumDb, logMelDb.length);
  input.set(samples, logMelDb.length + linearSpectrumDb.length);
  return input;
}
