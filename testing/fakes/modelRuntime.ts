import type { Model } from '@/analysis/model';
import type { CheckType } from '@/domain/check';

import { createEngineOutput, createPaintOutput, createTireOutput } from '../modelOutputs';

/** An `Error` makes the run reject. */
type ModelOutput = Float32Array | Error;

/** Creates models that find no fault until a test sets their outputs. */
export function createFakeModelRuntime() {
  const outputsByType: Record<CheckType, ModelOutput[]> = {
    engine: [createEngineOutput()],
    paint: [createPaintOutput()],
    tire: [createTireOutput()],
  };
  return {
    /** Each run takes the next output, and the last one repeats. */
    setOutputs(type: CheckType, ...outputs: ModelOutput[]) {
      outputsByType[type] = outputs;
    },
    loadModel: async (type: CheckType): Promise<Model> => ({
      async run() {
        const [output, ...laterOutputs] = outputsByType[type];
        if (laterOutputs.length > 0) outputsByType[type] = laterOutputs;
        if (output instanceof Error) throw output;
        return output;
      },
    }),
  };
}
