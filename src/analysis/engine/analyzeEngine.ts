import { sum } from 'd3-array';

import { CodedError } from '@/domain/common/errors';
import {
  ENGINE_ISSUES,
  getSeverity,
  SILENCE_THRESHOLD_DBFS,
  type EngineFinding,
} from '@/domain/engine/engine';
import type { SoundProfile } from '@/domain/engine/soundProfile';

import type { Model } from '../model';
import { getReliableRpm } from './engineSpeed';
import { extractSoundProfile } from './extractSoundProfile';
import { createModelInput, splitIntoWindows, type AnalysisWindow } from './modelInput';
import type { ProcessedRecording } from './recordingProcessor';
import { renderSpectrogram } from './spectrogram';

export const ENGINE_MODEL_VERSION = 'engine-2.3';

/** The shortest audio that can be classified. The capture screen asks for more. */
const MIN_DURATION_S = 1.5;
/** Training shifts the model's engine output so that its operating point is at this value. */
export const MIN_ENGINE_PROBABILITY = 0.5;

/** What is stored with a recording and needs no model. */
export interface RecordingDescription {
  /** Null unless the estimate is reliable. */
  rpm: number | null;
  spectrogramUri: string;
  soundProfile: SoundProfile;
}

export interface EngineAnalysis extends RecordingDescription {
  /** One finding per issue, in the order of `ENGINE_ISSUES`. */
  findings: EngineFinding[];
}

interface WindowProbabilities {
  engineProbability: number;
  /** Independent of each other, and in the order of `ENGINE_ISSUES`. */
  faultProbabilities: number[];
}

export async function classifyWindow(
  window: AnalysisWindow,
  model: Model,
): Promise<WindowProbabilities> {
  const [engineProbability, ...faultProbabilities] = await model.run(createModelInput(window));
  return { engineProbability, faultProbabilities };
}

async function classifyRecording(
  recording: ProcessedRecording,
  model: Model,
): Promise<EngineFinding[]> {
  const windows: WindowProbabilities[] = [];
  for (const window of splitIntoWindows(recording)) {
    windows.push(await classifyWindow(window, model));
  }

  const totalWeight = sum(windows, (window) => window.engineProbability);
  const engineProbability = totalWeight / windows.length;
  if (engineProbability < MIN_ENGINE_PROBABILITY) {
    throw new CodedError(
      'ENGINE_NOT_FOUND',
      `engineProbability must be at least ${MIN_ENGINE_PROBABILITY}, received ${engineProbability}`,
    );
  }
  // The root mean square keeps a fault that lasts a few seconds from being averaged away. The weights
  // keep a window of speech or handling noise from deciding a finding.
  return ENGINE_ISSUES.map((issue, index) => {
    const sumOfSquares = sum(
      windows,
      (window) => window.engineProbability * window.faultProbabilities[index] ** 2,
    );
    const probability = Math.sqrt(sumOfSquares / totalWeight);
    return { issue, probability, severity: getSeverity(probability) };
  });
}

/** Rejects with `RECORDING_TOO_SHORT`, `RECORDING_SILENT`, `ENGINE_NOT_FOUND` or `MODEL_FAILED`. */
export async function detectFaults(
  recording: ProcessedRecording,
  model: Model,
): Promise<EngineFinding[]> {
  const { durationS, rmsDbfs } = recording;
  if (durationS < MIN_DURATION_S) {
    throw new CodedError(
      'RECORDING_TOO_SHORT',
      `durationS must be at least ${MIN_DURATION_S}, received ${durationS}`,
    );
  }
  if (rmsDbfs < SILENCE_THRESHOLD_DBFS) {
    throw new CodedError(
      'RECORDING_SILENT',
      `rmsDbfs must be at least ${SILENCE_THRESHOLD_DBFS}, received ${rmsDbfs}`,
    );
  }
  return classifyRecording(recording, model);
}

export async function describeRecording(
  recording: ProcessedRecording,
): Promise<RecordingDescription> {
  return {
    rpm: getReliableRpm(recording.engineSpeed),
    spectrogramUri: await renderSpectrogram(recording.spectra),
    soundProfile: await extractSoundProfile(recording),
  };
}

/** Rejects like `detectFaults`. */
export async function analyzeEngine(
  recording: ProcessedRecording,
  model: Model,
): Promise<EngineAnalysis> {
  const findings = await detectFaults(recording, model);
  return { findings, ...(await describeRecording(recording)) };
}
