import { readdirSync } from 'node:fs';
import path from 'node:path';

import { analyzeEngine } from '@/analysis/engine/analyzeEngine';
import { getReliableRpm } from '@/analysis/engine/engineSpeed';
import type { Model } from '@/analysis/model';
import { getEngineStatus } from '@/domain/engine/engine';

import { readClips } from './dataset';
import { measureAccuracy, type ClipPrediction } from './metrics';
import { createNewSoundEvaluator } from './newSoundMetrics';
import { predictProbabilities } from './predictProbabilities';
import { processAudio } from './processAudio';
import { readAudioFile } from './readAudioFile';
import { createRobustnessEvaluator } from './robustness';
import { measureSpeedAccuracy, type SpeedPrediction } from './speedMetrics';
import type { CheckCommands, EvaluationOptions } from '../common/checkCommands';
import { loadModel, loadModelFile } from '../common/loadModel';
import type { Metric } from '../common/metrics';

/** The robustness trials analyse a clip up to seven more times, so they use a sample of groups. */
const TRIAL_GROUP_STRIDE = 5;

async function analyzeFile(filePath: string, model: Model) {
  const recording = processAudio(await readAudioFile(filePath));
  const { findings, rpm } = await analyzeEngine(recording, model);
  return {
    overall: getEngineStatus({ findings, clippingRatio: recording.clippingRatio }),
    findings,
    rpm,
  };
}

/** Loads each `engine-<column>-<a>.<b>.tflite`: the model trained without the values a and b. */
async function loadModelsByHeldOutValue(modelDirectory: string, column: 'fold' | 'source') {
  const models = new Map<string, Model>();
  for (const fileName of readdirSync(modelDirectory)) {
    const values = new RegExp(`^engine-${column}-(.+)\\.tflite$`).exec(fileName)?.[1].split('.');
    if (!values) continue;
    const model = await loadModelFile(path.join(modelDirectory, fileName));
    for (const value of values) models.set(value, model);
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
  const modelsByFold = await loadModelsByHeldOutValue(modelDirectory, 'fold');
  const modelsBySource = await loadModelsByHeldOutValue(modelDirectory, 'source');
  if (modelsByFold.size === 0) {
    console.error(
      'No per-fold models: figures are valid only for clips that engine.tflite never trained on.',
    );
  }

  const foldPredictions: ClipPrediction[] = [];
  const sourcePredictions: ClipPrediction[] = [];
  const speedPredictions: SpeedPrediction[] = [];
  const newSounds = createNewSoundEvaluator();
  const robustness = createRobustnessEvaluator();
  const trialGroupIds = new Set<string>();
  for (const clip of clips) {
    const { label, group_id: groupId } = clip;
    const recording = processAudio(await clip.readAudio());
    const model = modelsByFold.get(clip.fold) ?? fullModel;
    const probabilities = await predictProbabilities(recording, model);
    foldPredictions.push({ label, groupId, probabilities });
    speedPredictions.push({
      source: clip.source,
      nominalRpm: clip.rpm ? Number(clip.rpm) : null,
      rpm: probabilities && getReliableRpm(recording.engineSpeed),
    });
    await newSounds.addClip(clip, recording);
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
      if (trialGroupIds.size % TRIAL_GROUP_STRIDE !== 0) continue;
      const baseline = { recording, model, probabilities };
      await robustness.addInvarianceTrials(baseline);
      if (label === 'healthy') await robustness.addSimulatedFaultTrials(baseline);
    }
  }
  return {
    ...measureAccuracy(foldPredictions),
    ...(modelsBySource.size > 0 ? measureSourceLeftOutAccuracy(sourcePredictions) : {}),
    ...measureSpeedAccuracy(speedPredictions),
    ...newSounds.getMetrics(),
    ...robustness.getMetrics(),
  };
}

export const engineCommands: CheckCommands = { analyzeFile, evaluateDataset };
