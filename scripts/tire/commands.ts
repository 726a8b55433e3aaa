import { analyzeTireFile } from './analyzeTireFile';
import { predictDataset } from './predictDataset';
import { computeTireMetrics } from './tireMetrics';
import type { CheckCommands } from '../common/checkCommands';

export const tireCommands: CheckCommands = {
  analyzeFile: analyzeTireFile,

  async evaluateDataset(options) {
    return computeTireMetrics(await predictDataset(options));
  },
};
