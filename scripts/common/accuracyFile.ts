import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ModelName } from '@/analysis/modelNames';

import type { Metric } from './metrics';

export function computeModelSha256(modelName: ModelName, modelDirectory: string): string {
  const content = readFileSync(path.join(modelDirectory, `${modelName}.tflite`));
  return createHash('sha256').update(content).digest('hex');
}

export function getAccuracyPath(modelName: ModelName, modelDirectory: string): string {
  return path.join(modelDirectory, `${modelName}.accuracy.json`);
}

/** Writes `metrics` beside the model that they describe, with that model's hash. */
export function writeAccuracyFile(
  modelName: ModelName,
  modelDirectory: string,
  metrics: Record<string, Metric>,
): void {
  const accuracy = { modelSha256: computeModelSha256(modelName, modelDirectory), metrics };
  writeFileSync(
    getAccuracyPath(modelName, modelDirectory),
    `${JSON.stringify(accuracy, null, 2)}\n`,
  );
}
