import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { getErrorCode } from '@/domain/common/errors';

import { computeCoinMetrics, type CoinPrediction } from './coinMetrics';
import { measureCoinFile } from './measureCoinFile';
import { exitWithError } from '../common/commandLine';

const USAGE = 'Usage: npx tsx scripts/coin/evaluate.ts <directory with labels.jsonl>';

const labelSchema = z.object({
  file: z.string(),
  coin_diameter_mm: z.number().positive(),
  depth_mm: z.number(),
});

function readLabels(directory: string) {
  const lines = readFileSync(path.join(directory, 'labels.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => labelSchema.parse(JSON.parse(line)));
}

function ignoreRetake(error: unknown): null {
  if (getErrorCode(error).startsWith('COIN_')) return null;
  throw error;
}

async function evaluateRenders(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error(USAGE);
  const predictions: CoinPrediction[] = [];
  for (const label of readLabels(directory)) {
    const filePath = path.join(directory, label.file);
    const result = await measureCoinFile(filePath, label.coin_diameter_mm).catch(ignoreRetake);
    predictions.push({ trueDepthMm: label.depth_mm, result });
  }
  console.table(
    Object.entries(computeCoinMetrics(predictions)).map(([name, metric]) => ({
      name,
      value: metric.value.toFixed(3),
      interval: metric.interval.map((bound) => bound.toFixed(3)).join(' to '),
      sampleCount: metric.sampleCount,
    })),
  );
}

evaluateRenders(process.argv.at(2)).catch(exitWithError);
