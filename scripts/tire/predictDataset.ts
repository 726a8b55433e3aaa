import { group } from 'd3-array';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Model } from '@/analysis/model';
import { getErrorCode } from '@/domain/common/errors';

import { analyzeTireFile, type TireFileResult } from './analyzeTireFile';
import type { EvaluationOptions } from '../common/checkCommands';
import { loadModel, loadModelFile } from '../common/loadModel';
import { readManifest } from '../common/readManifest';

const DEPTH_COLUMNS = ['depth_mm', 'inner_mm', 'center_mm', 'outer_mm'] as const;
type Column =
  | (typeof DEPTH_COLUMNS)[number]
  | 'file'
  | 'view'
  | 'normalized'
  | 'wear_class'
  | 'source'
  | 'group_id'
  | 'fold';
type ManifestRow = Record<Column, string>;

export interface Measurement {
  meanMm: number;
  minMm: number;
}

export interface Prediction {
  groupId: string;
  isTread: boolean;
  isNormalized: boolean;
  isFromWeb: boolean;
  wearClass: string;
  measurement: Measurement | null;
  /** Null when the photo was rejected with `TREAD_NOT_FOUND`. */
  result: TireFileResult | null;
}

function parseMeasurement(row: ManifestRow): Measurement | null {
  if (row.depth_mm === '') return null;
  const depthsMm = DEPTH_COLUMNS.filter((column) => row[column] !== '').map((column) =>
    Number(row[column]),
  );
  return { meanMm: Number(row.depth_mm), minMm: Math.min(...depthsMm) };
}

async function predictRow(
  row: ManifestRow,
  datasetDirectory: string,
  model: Model,
): Promise<Prediction> {
  const isNormalized = row.normalized === 'true';
  const filePath = path.join(datasetDirectory, row.file);
  const result = await analyzeTireFile(filePath, model, { isNormalized }).catch(
    (error: unknown) => {
      if (getErrorCode(error) === 'TREAD_NOT_FOUND') return null;
      throw error;
    },
  );
  return {
    groupId: row.group_id,
    isTread: row.view === 'tread',
    isNormalized,
    isFromWeb: row.source.startsWith('web_'),
    wearClass: row.wear_class,
    measurement: parseMeasurement(row),
    result,
  };
}

function loadFoldModel(modelDirectory: string, fold: string): Promise<Model> {
  const modelPath = path.join(modelDirectory, `tire-fold-${fold}.tflite`);
  if (existsSync(modelPath)) return loadModelFile(modelPath);
  console.error(
    `No ${modelPath}: figures are valid only if tire.tflite never trained on the fold.`,
  );
  return loadModel('tire', modelDirectory);
}

/** Scores each fold of the manifest, or only `fold`, with the model that left it out. */
export async function predictDataset(options: EvaluationOptions): Promise<Prediction[]> {
  const { datasetDirectory, modelDirectory } = options;
  const rows = readManifest<Column>(datasetDirectory).filter(
    (row) => options.fold === undefined || row.fold === options.fold,
  );
  if (rows.length === 0) throw new Error(`manifest has no row with fold ${options.fold}`);

  const predictions: Prediction[] = [];
  for (const [fold, foldRows] of group(rows, (row) => row.fold)) {
    const model = await loadFoldModel(modelDirectory, fold);
    for (const row of foldRows) predictions.push(await predictRow(row, datasetDirectory, model));
  }
  return predictions;
}
