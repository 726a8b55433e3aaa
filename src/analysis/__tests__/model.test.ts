import { createValidatedModel } from '../model';

const INPUT = new Float32Array(2);
const INPUT_DETAILS = { shape: [1, 2], dataType: 'float32' };
const MODEL_FAILED = { code: 'MODEL_FAILED' };

describe('createValidatedModel', () => {
  it('resolves to the output of the runtime', async () => {
    const model = createValidatedModel(INPUT_DETAILS, async () => Float32Array.of(0.5));
    expect(await model.run(INPUT)).toEqual(Float32Array.of(0.5));
  });

  it.each([new Float32Array(3), new Uint8Array(2)])(
    'rejects %p, whose byte length is wrong',
    async (input) => {
      const model = createValidatedModel(INPUT_DETAILS, async () => Float32Array.of(0.5));
      await expect(model.run(input)).rejects.toMatchObject(MODEL_FAILED);
    },
  );

  it.each([NaN, Infinity, -Infinity])('rejects an output that contains %d', async (value) => {
    const model = createValidatedModel(INPUT_DETAILS, async () => Float32Array.of(0.5, value));
    await expect(model.run(INPUT)).rejects.toMatchObject(MODEL_FAILED);
  });

  it('wraps an error of the runtime', async () => {
    const cause = new Error('invoke failed');
    const model = createValidatedModel(INPUT_DETAILS, () => Promise.reject(cause));
    await expect(model.run(INPUT)).rejects.toMatchObject({ ...MODEL_FAILED, cause });
  });
});
