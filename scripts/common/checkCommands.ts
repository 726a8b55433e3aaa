import type { Model } from '@/analysis/model';

import type { Metric } from './metrics';

export interface EvaluationOptions {
  datasetDirectory: string;
  /** Holds `<check>.tflite`, or the models that each left out one fold or source. */
  modelDirectory: string;
  /** The fold, source or split to score: rows that the model never trained on. */
  fold: string | undefined;
}

/** What one check contributes to `npm run analyze` and `npm run evaluate`. */
export interface CheckCommands {
  /** Resolves to the fields that follow `file` in the output line. Rejects with a `CodedError`. */
  analyzeFile(filePath: string, model: Model, options: { isNormalized: boolean }): Promise<object>;
  evaluateDataset(options: EvaluationOptions): Promise<Record<string, Metric>>;
}
