import { MAX_RECORDING_DURATION_S } from '@/domain/engine/engine';

import { yieldToEventLoop } from '../scheduling';
import type { AudioChunk } from './audioChunk';
import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audioFormat';
import { estimateEngineSpeed, type EngineSpeed } from './engineSpeed';
import { createEnvelopeExtractor, type Envelopes } from './envelopeExtractor';
import { computeLevelDbfs, countClippedSamples, createLevelMeter } from './levels';
import { getLatestWindow, type AnalysisWindow } from './modelInput';
import { createOrderSpectrumExtractor } from './orderSpectra';
import { createResampler } from './resampler';
import { createSpectrumExtractor, type Spectra } from './spectrumExtractor';
import { createWavWriter, decodePcm, readWavPcm } from './wav';

/** 150 ms of audio, which Hermes processes in about 25 ms. */
const FILE_CHUNK_SAMPLE_COUNT = 6615;
/** About 4 s of audio. */
const RECENT_SEGMENT_COUNT = 5;

export interface RecordingProgress {
  durationS: number;
  /** The level of the latest chunk. */
  levelDbfs: number;
  /** The fraction (0–1) of all samples so far that are at full scale. */
  clippingRatio: number;
}

export interface ProcessedRecording {
  durationS: number;
  rmsDbfs: number;
  clippingRatio: number;
  /** A 16-bit mono WAV file of `samples`. */
  wav: Uint8Array;
  /** Mono, at `SAMPLE_RATE_HZ`. */
  samples: Float32Array;
  spectra: Spectra;
  envelopes: Envelopes;
  engineSpeed: EngineSpeed | null;
}

/** The last seconds of a recording in progress. */
export interface RecentAudio {
  window: AnalysisWindow | null;
  engineSpeed: EngineSpeed | null;
}

export interface RecordingProcessor {
  push(chunk: AudioChunk): RecordingProgress;
  getRecentAudio(): RecentAudio;
  finish(): ProcessedRecording;
}

function downmixToMono(samples: Float32Array, channelCount: number): Float32Array {
  if (channelCount === 1) return samples;
  const mono = new Float32Array(Math.floor(samples.length / channelCount));
  for (let index = 0; index < mono.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      sum += samples[index * channelCount + channel];
    }
    mono[index] = sum / channelCount;
  }
  return mono;
}

/** Returns the state of a run of chunks at one sample rate, which begins `startS` into the recording. */
function createSegment(sampleRateHz: number, startS: number) {
  const resampler = createResampler(sampleRateHz, SAMPLE_RATE_HZ);
  const maxSampleCount = Math.ceil((MAX_RECORDING_DURATION_S - startS) * sampleRateHz);
  return { sampleRateHz, startS, resampler, maxSampleCount, sampleCount: 0 };
}

/**
 * Returns a processor that extracts features as chunks arrive, so that little work remains after the
 * last one. Its output does not depend on chunk size. Audio past the maximum duration is ignored.
 */
export function createRecordingProcessor(): RecordingProcessor {
  const buffer = new Float32Array(MAX_SAMPLE_COUNT);
  const levelMeter = createLevelMeter();
  const wavWriter = createWavWriter();
  const spectrumExtractor = createSpectrumExtractor();
  const envelopeExtractor = createEnvelopeExtractor();
  const orderSpectrumExtractor = createOrderSpectrumExtractor();
  let recorded = buffer.subarray(0, 0);
  let segment = createSegment(SAMPLE_RATE_HZ, 0);
  // Counted before downmixing and resampling, which both hide clipping.
  let inputCount = 0;
  let clippedCount = 0;

  function appendSamples(samples: Float32Array): void {
    const accepted = samples.subarray(0, MAX_SAMPLE_COUNT - recorded.length);
    buffer.set(accepted, recorded.length);
    recorded = buffer.subarray(0, recorded.length + accepted.length);
    for (const stage of [levelMeter, wavWriter, spectrumExtractor, envelopeExtractor]) {
      stage.update(recorded);
    }
    orderSpectrumExtractor.update(envelopeExtractor.getEnvelopes());
  }

  function getDurationS(): number {
    const durationS = segment.startS + segment.sampleCount / segment.sampleRateHz;
    return Math.min(durationS, MAX_RECORDING_DURATION_S);
  }

  function getClippingRatio(): number {
    return clippedCount / Math.max(1, inputCount);
  }

  function startSegment(sampleRateHz: number): void {
    appendSamples(segment.resampler.flush());
    segment = createSegment(sampleRateHz, getDurationS());
  }

  return {
    push({ samples, sampleRateHz, channelCount }) {
      if (sampleRateHz !== segment.sampleRateHz) startSegment(sampleRateHz);
      const remainingCount = segment.maxSampleCount - segment.sampleCount;
      const accepted = samples.subarray(0, remainingCount * channelCount);
      inputCount += accepted.length;
      clippedCount += countClippedSamples(accepted);
      const mono = downmixToMono(accepted, channelCount);
      segment.sampleCount += mono.length;
      appendSamples(segment.resampler.push(mono));
      return {
        durationS: getDurationS(),
        levelDbfs: computeLevelDbfs(mono),
        clippingRatio: getClippingRatio(),
      };
    },

    getRecentAudio() {
      const segments = orderSpectrumExtractor.getSegments().slice(-RECENT_SEGMENT_COUNT);
      return {
        window: getLatestWindow({ samples: recorded, spectra: spectrumExtractor.getSpectra() }),
        engineSpeed: estimateEngineSpeed(segments),
      };
    },

    finish() {
      startSegment(SAMPLE_RATE_HZ);
      return {
        durationS: getDurationS(),
        rmsDbfs: levelMeter.finish(),
        clippingRatio: getClippingRatio(),
        wav: wavWriter.finish(),
        samples: recorded,
        spectra: spectrumExtractor.getSpectra(),
        envelopes: envelopeExtractor.getEnvelopes(),
        engineSpeed: estimateEngineSpeed(orderSpectrumExtractor.getSegments()),
      };
    },
  };
}

/** Processes a saved `ProcessedRecording.wav`. Rejects with `MEDIA_UNREADABLE` if it is damaged. */
export async function processWavFile(wav: Uint8Array): Promise<ProcessedRecording> {
  const pcm = readWavPcm(wav);
  const processor = createRecordingProcessor();
  for (let offset = 0; offset < pcm.length; offset += FILE_CHUNK_SAMPLE_COUNT) {
    await yieldToEventLoop();
    const samples = decodePcm(pcm.subarray(offset, offset + FILE_CHUNK_SAMPLE_COUNT));
    processor.push({ samples, sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1 });
  }
  return processor.finish();
}
