import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { createValidatedModel } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';
import { CodedError } from '@/domain/common/errors';

import type { ModelRuntime } from '../services';
import { MODEL_ASSETS } from './modelAssets';

async function loadInterpreter(modelName: ModelName): Promise<TfliteModel> {
  try {
    // An Android release build resolves an asset to a resource name, which fast-tflite cannot open.
    const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]).downloadAsync();
    if (localUri === null) throw new Error('asset has no localUri');
    return await loadTensorflowModel({ url: localUri }, []);
  } catch (cause) {
    throw new CodedError('MODEL_FAILED', `cannot load the ${modelName} model`, { cause });
  }
}

export const modelRuntime: ModelRuntime = {
  async loadModel(modelName) {
    const interpreter = await loadInterpreter(modelName);
    // The interpreter has one input tensor and one output buffer, which every run overwrites.
    const runExclusively = pLimit(1);

    return createValidatedModel(interpreter.inputs[0], (input) => {
      // `run` reads a whole ArrayBuffer, whereas `input` can be a view of part of one.
      const inputBuffer = input.slice().buffer;
      return runExclusively(async () => {
        const [outputBuffer] = await interpreter.run([inputBuffer]);
        return new Float32Array(outputBuffer).slice();
      });
    });
  },
};
