import { sum } from 'd3-array';

import { CodedError } from '@/domain/common/errors';
import {
  ENGINE_ISSUES,
  getSeverity,
  SILENCE_THRESHOLD_DBFS,
  type EngineFinding,
} from '@/domain/engine/engine';

import type { Model } from '../model';
import { createModelInput, splitIntoWindows } from './modelInput';
import type { ProcessedRecording } from './recordingProcessor';
import { renderSpectrogram } from './spectrogram';

export const ENGINE_MODEL_VERSION = 'engine-1';

/** The shortest audio that can be classified. The capture screen asks for more. */
const MIN_DURATION_S = 1.5;
/** Training shifts the model's engine output so that its operating point is at this value. */
const MIN_ENGINE_PROBABILITY = 0.5;

export interface EngineAnalysis {
  /** One finding per issue, in the order of `ENGINE_ISSUES`. */
  findings: EngineFinding[];
  /** Null unless the estimate is reliable. */
  rpm: number | null;
  spectrogramUri: string;
}

async function classifyRecording(
  recording: ProcessedRecording,
  model: Model,
): Promise<EngineFinding[]> {
  const windows: { engineProbability: number; faultProbabilities: number[] }[] = [];
  for (const window of splitIntoWindows(recording)) {
    const [engineProbability, ...faultProbabilities] = await model.run(createModelInput(window));
    windows.push({ engineProbability, faultProbabilities });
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
export async function analyzeEngine(
  recording: ProcessedRecording,
  model: Model,
): Promise<EngineAnalysis> {
  const { durationS, rmsDbfs, engineSpeed, spectra } = recording;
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
  return {
    findings: await classifyRecording(recording, model),
    rpm: engineSpeed?.isReliable ? Math.round(engineSpeed.rpm) : null,
    spectrogramUri: await renderSpectrogram(spectra),
  };
}
