import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { Model } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';

import { compileModel } from '../../dev/inference/liteRtModel';

export const SHIPPED_MODEL_DIRECTORY = path.resolve('assets/models');
const WASM_DIRECTORY = path.resolve('node_modules/@litertjs/core/wasm');

/** Evaluates LiteRT's Emscripten loader as a web worker's `importScripts` would. */
function importScripts(loaderPath: string): void {
  const source = `${readFileSync(loaderPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateLoader = compileFunction(source, ['require', '__dirname']) as (
    require: NodeJS.Require,
    directory: string,
  ) => unknown;
  Object.assign(globalThis, {
    ModuleFactory: evaluateLoader(createRequire(loaderPath), WASM_DIRECTORY),
    Module: {
      wasmBinary: readFileSync(loaderPath.replace(/\.js$/, '.wasm')),
      // LiteRT logs its start-up to stderr; failures are also thrown.
      printErr: () => undefined,
    },
  });
}

async function loadRuntime(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // LiteRT always probes WebGPU and prints a stack trace when there is none, as in Node.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

export async function loadModelFile(modelPath: string): Promise<Model> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  return compileModel(new Uint8Array(readFileSync(modelPath)));
}

export function loadModel(
  modelName: ModelName,
  directory = SHIPPED_MODEL_DIRECTORY,
): Promise<Model> {
  return loadModelFile(path.join(directory, `${modelName}.tflite`));
}
