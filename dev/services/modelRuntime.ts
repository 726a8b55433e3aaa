/// <reference types="expo/types/metro-require" />
import { CodedError } from '@/domain/errors';
import type { ModelRuntime } from '@/services/services';
import { loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import { compileModel } from '../inference/liteRtModel';
import type { DevOptions } from '../options';
import { fetchBlob } from './fetchBlob';

const SLOW_LOAD_DURATION_MS = 15_000;
const CORRUPT_MODEL_SIZE_BYTES = 64;

const requireModel = require.context('../../assets', true, /\.tflite$/);

/**
 * Runs the app's .tflite files with LiteRT.js. Everything is downloaded first, so that the checks
 * work offline afterwards, as they do in an installed app.
 */
export async function createModelRuntime({ model }: DevOptions): Promise<ModelRuntime> {
  // Emscripten sends the runtime's informational log to console.error unless `Module` overrides it.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  const files = new Map<string, Blob>();
  await Promise.all([
    loadLiteRt('/dist/litert/'),
    ...requireModel.keys().map(async (key) => {
      files.set(key, await fetchBlob(Asset.fromModule(requireModel<number>(key)).uri));
    }),
  ]);

  return {
    async loadModel(type) {
      if (model === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_DURATION_MS));
      }
      const file = files.get(`./models/${type}.tflite`);
      if (!file) throw new CodedError('MODEL_FAILED', `${type}.tflite does not exist`);
      const content = model === 'corrupt' ? file.slice(0, CORRUPT_MODEL_SIZE_BYTES) : file;
      return compileModel(new Uint8Array(await content.arrayBuffer()));
    },
  };
}
