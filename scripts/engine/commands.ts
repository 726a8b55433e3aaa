import { existsSync } from 'node:fs';
import path from 'node:path';

import { analyzeEngine } from '@/analysis/engine/analyzeEngine';
import type { Model } from '@/analysis/model';
import { getEngineStatus } from '@/domain/engine/engine';

import { readClips } from './dataset';
import { measureAccuracy, type ClipPrediction } from './metrics';
import { predictProbabilities } from './predictProbabilities';
import { processAudio } from './processAudio';
import { readAudioFile } from './readAudioFile';
import { createRobustnessEvaluator } from './robustness';
import type { CheckCommands, EvaluationOptions } from '../common/checkCommands';
import { loadModel, loadModelFile } from '../common/loadModel';
import type { Metric } from '../common/metrics';

async function analyzeFile(filePath: string, model: Model) {
  const recording = processAudio(await readAudioFile(filePath));
  const { findings, rpm } = await analyzeEngine(recording, model);
  return {
    overall: getEngineStatus({ findings, clippingRatio: recording.clippingRatio }),
    findings,
    rpm,
  };
}

/** Loads each `engine-<column>-<value>.tflite` that exists: the model trained without that value. */
async function loadModelsByHeldOutValue(modelDirectory: string, column: string, values: string[]) {
  const models = new Map<string, Model>();
  for (const value of new Set(values)) {
    const modelPath = path.join(modelDirectory, `engine-${column}-${value}.tflite`);
    if (existsSync(modelPath)) models.set(value, await loadModelFile(modelPath));
  }
  return models;
}

function measureSourceLeftOutAccuracy(predictions: ClipPrediction[]): Record<string, Metric> {
  const metrics = Object.entries(measureAccuracy(predictions));
  return Object.fromEntries(metrics.map(([name, metric]) => [`loso_${name}`, metric]));
}

/**
 * Scores each clip with the model that left out its fold and, for the `loso_` metrics, with the one
 * that left out its source. Where there is no such model, `engine.tflite` scores the clip.
 */
async function evaluateDataset({ datasetDirectory, modelDirectory, fold }: EvaluationOptions) {
  const clips = readClips(datasetDirectory).filter(
    (clip) => fold === undefined || clip.fold === fold,
  );
  if (clips.length === 0) throw new RangeError(`manifest.csv has no row with fold ${fold}`);
  const fullModel = await loadModel('engine', modelDirectory);
  const modelsByFold = await loadModelsByHeldOutValue(
    modelDirectory,
    'fold',
    clips.map((clip) => clip.fold),
  );
  const modelsBySource = await loadModelsByHeldOutValue(
    modelDirectory,
    'source',
    clips.map((clip) => clip.source),
  );
  if (modelsByFold.size === 0) {
    console.error(
      'No per-fold models: figures are valid only for clips that engine.tflite never trained on.',
    );
  }

  const foldPredictions: ClipPrediction[] = [];
  const sourcePredictions: ClipPrediction[] = [];
  const robustness = createRobustnessEvaluator();
  const trialGroupIds = new Set<string>();
  for (const clip of clips) {
    const { label, group_id: groupId } = clip;
    const recording = processAudio(await clip.readAudio());
    const model = modelsByFold.get(clip.fold) ?? fullModel;
    const probabilities = await predictProbabilities(recording, model);
    foldPredictions.push({ label, groupId, probabilities });
    if (modelsBySource.size > 0) {
      const sourceModel = modelsBySource.get(clip.source) ?? fullModel;
      sourcePredictions.push({
        label,
        groupId,
        probabilities: await predictProbabilities(recording, sourceModel),
      });
    }
    if (probabilities && label !== 'not_engine' && !trialGroupIds.has(groupId)) {
      trialGroupIds.add(groupId);
      const baseline = { recording, model, probabilities };
      await robustness.addInvarianceTrials(baseline);
      if (label === 'healthy') await robustness.addSimulatedFaultTrials(baseline);
    }
  }
  return {
    ...measureAccuracy(foldPredictions),
    ...(modelsBySource.size > 0 ? measureSourceLeftOutAccuracy(sourcePredictions) : {}),
    ...robustness.getMetrics(),
  };
}

export const engineCommands: CheckCommands = { analyzeFile, evaluateDataset };
