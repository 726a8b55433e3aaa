import { CodedError } from '@/domain/common/errors';

export type ModelInput = Float32Array | Uint8Array;

interface InputDetails {
  shape: Iterable<number>;
  /** `uint8` or `float32`. */
  dataType: string;
}

/** A loaded .tflite graph with one input tensor and one float32 output tensor. */
export interface Model {
  /** Resolves to a copy of the output. Rejects with `MODEL_FAILED`. */
  run(input: ModelInput): Promise<Float32Array>;
}

/**
 * Wraps a runtime's `invoke` with the checks that runtimes omit. A non-finite output is rejected
 * because NaN passes no threshold and would read as "nothing found".
 */
export function createValidatedModel(
  { shape, dataType }: InputDetails,
  invoke: (input: ModelInput) => Promise<Float32Array>,
): Model {
  const { BYTES_PER_ELEMENT } = dataType === 'uint8' ? Uint8Array : Float32Array;
  const inputByteLength = [...shape].reduce((product, size) => product * size, BYTES_PER_ELEMENT);
  return {
    async run(input) {
      if (input.byteLength !== inputByteLength) {
        throw new CodedError(
          'MODEL_FAILED',
          `input byteLength must be ${inputByteLength}, received ${input.byteLength}`,
        );
      }
      const output = await invoke(input).catch((cause: unknown) => {
        throw new CodedError('MODEL_FAILED', 'model invocation failed', { cause });
      });
      if (!output.every(Number.isFinite)) {
        throw new CodedError('MODEL_FAILED', 'model output contains a non-finite value');
      }
      return output;
    },
  };
}
