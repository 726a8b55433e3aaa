import { loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import type { Model } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';
import { MODEL_ASSETS } from '@/services/device/modelAssets';
import type { ModelRuntime } from '@/services/services';

import { compileModel } from '../inference/liteRtModel';
import type { DevOptions } from '../options';
import { fetchBlob } from './fetchBlob';
import { waitForTimeout } from './waitForTimeout';

const SLOW_RUN_DURATION_MS = 20_000;
const CORRUPT_MODEL_SIZE_BYTES = 64;

function fetchModel(modelName: ModelName): Promise<Blob> {
  return fetchBlob(Asset.fromModule(MODEL_ASSETS[modelName]).uri);
}

function delayRuns(model: Model): Model {
  return { run: (input) => waitForTimeout(SLOW_RUN_DURATION_MS).then(() => model.run(input)) };
}

/**
 * Runs the app's .tflite files with LiteRT.js. Everything is downloaded first, so that the checks
 * work offline afterwards, as they do in an installed app.
 */
export async function createModelRuntime({ model }: DevOptions): Promise<ModelRuntime> {
  // Emscripten sends the runtime's informational log to console.error unless `Module` overrides it.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  const [engine, paint, tire] = await Promise.all([
    fetchModel('engine'),
    fetchModel('paint'),
    fetchModel('tire'),
    loadLiteRt('/dist/litert/'),
  ]);
  const files: Record<ModelName, Blob> = { engine, paint, tire };

  return {
    async loadModel(modelName) {
      const file =
        model === 'corrupt'
          ? files[modelName].slice(0, CORRUPT_MODEL_SIZE_BYTES)
          : files[modelName];
      const compiledModel = await compileModel(new Uint8Array(await file.arrayBuffer()));
      return model === 'slow' ? delayRuns(compiledModel) : compiledModel;
    },
  };
}
