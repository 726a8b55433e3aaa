import type { Model } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';

import { createEngineOutput } from '../modelOutputs/engine';
import { createPaintOutput } from '../modelOutputs/paint';
import { createTireOutput } from '../modelOutputs/tire';

/** An `Error` makes the run reject. */
type ModelOutput = Float32Array | Error;

/** Creates models that find no fault until a test sets their outputs. */
export function createFakeModelRuntime() {
  const outputsByName: Record<ModelName, ModelOutput[]> = {
    engine: [createEngineOutput()],
    paint: [createPaintOutput()],
    tire: [createTireOutput()],
  };
  return {
    /** Each run takes the next output, and the last one repeats. */
    setOutputs(modelName: ModelName, ...outputs: ModelOutput[]) {
      outputsByName[modelName] = outputs;
    },
    loadModel: async (modelName: ModelName): Promise<Model> => ({
      async run() {
        const [output, ...laterOutputs] = outputsByName[modelName];
        if (laterOutputs.length > 0) outputsByName[modelName] = laterOutputs;
        if (output instanceof Error) throw output;
        return output;
      },
    }),
  };
}
