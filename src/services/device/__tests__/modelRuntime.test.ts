import { loadTensorflowModel } from 'react-native-fast-tflite';

import { yieldToEventLoop } from '@/analysis/scheduling';

import { modelRuntime } from '../modelRuntime';

jest.mock('../modelAssets', () => ({ MODEL_ASSETS: { tire: 3 } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ uri: 'raw_resource', localUri: `file:///${assetId}.tflite` }),
    }),
  },
}));

const MODEL_FAILED = { code: 'MODEL_FAILED' };

/** Doubles its input. Like fast-tflite, it ignores a wrong-sized input and reuses its output. */
function createInterpreter() {
  const inputTensor = new Float32Array(2);
  const outputTensor = new Float32Array(2);
  return {
    inputs: [{ name: 'input', dataType: 'float32', shape: [1, 2] }],
    async run([buffer]) {
      if (buffer.byteLength === inputTensor.byteLength) inputTensor.set(new Float32Array(buffer));
      await yieldToEventLoop();
      outputTensor.set(inputTensor.map((value) => 2 * value));
      return [outputTensor.buffer];
    },
  };
}

beforeEach(() => jest.mocked(loadTensorflowModel).mockResolvedValue(createInterpreter()));

it('loads the local file of the asset', async () => {
  await modelRuntime.loadModel('tire');
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///3.tflite' }, []);
});

it('rejects with MODEL_FAILED when the file is corrupt', async () => {
  jest.mocked(loadTensorflowModel).mockRejectedValue(new Error('Failed to create TFLite model'));
  await expect(modelRuntime.loadModel('tire')).rejects.toMatchObject(MODEL_FAILED);
});

it('rejects with MODEL_FAILED when the input length is wrong', async () => {
  const model = await modelRuntime.loadModel('tire');
  await expect(model.run(new Float32Array(3))).rejects.toMatchObject(MODEL_FAILED);
});

it('passes only the viewed part of a larger buffer', async () => {
  const model = await modelRuntime.loadModel('tire');
  const output = await model.run(Float32Array.of(9, 1, 2, 9).subarray(1, 3));
  expect([...output]).toEqual([2, 4]);
});

it('keeps an output unchanged by the next run', async () => {
  const model = await modelRuntime.loadModel('tire');
  const firstOutput = await model.run(Float32Array.of(1, 2));
  await model.run(Float32Array.of(3, 4));
  expect([...firstOutput]).toEqual([2, 4]);
});

it('gives each of two concurrent runs its own output', async () => {
  const model = await modelRuntime.loadModel('tire');
  const outputs = await Promise.all([
    model.run(Float32Array.of(1, 2)),
    model.run(Float32Array.of(3, 4)),
  ]);
  expect(outputs).toEqual([Float32Array.of(2, 4), Float32Array.of(6, 8)]);
});
