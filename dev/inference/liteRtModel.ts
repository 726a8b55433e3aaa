import { loadAndCompile, Tensor, type TypedArray } from '@litertjs/core';

import { createValidatedModel, type Model } from '@/analysis/model';
import { CodedError } from '@/domain/common/errors';

/** Compiles the .tflite file in `bytes`. `loadLiteRt` must have resolved. */
export async function compileModel(bytes: Uint8Array): Promise<Model> {
  const compiledModel = await loadAndCompile(bytes, { accelerator: 'wasm' }).catch(
    (cause: unknown) => {
      throw new CodedError('MODEL_FAILED', `cannot compile ${bytes.length} bytes`, { cause });
    },
  );
  const [{ shape, dtype }] = compiledModel.getInputDetails();

  return createValidatedModel({ shape, dataType: dtype }, async (input) => {
    const inputTensor = new Tensor(input as TypedArray, shape);
    try {
      const [outputTensor] = await compiledModel.run(inputTensor);
      const output = new Float32Array(outputTensor.toTypedArray());
      outputTensor.delete();
      return output;
    } finally {
      inputTensor.delete();
    }
  });
}
