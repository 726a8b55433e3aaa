import { STATUS_BY_SAFETY } from '@/domain/tire/tire';

import { analyzeTireFile } from './analyzeTireFile';
import { predictDataset } from './predictDataset';
import { computeTireMetrics } from './tireMetrics';
import type { CheckCommands } from '../common/checkCommands';

export const tireCommands: CheckCommands = {
  async analyzeFile(filePath, model, options) {
    const { reading } = await analyzeTireFile(filePath, model, options);
    return { overall: STATUS_BY_SAFETY[reading.safety], reading };
  },

  async evaluateDataset(options) {
    return computeTireMetrics(await predictDataset(options));
  },
};
