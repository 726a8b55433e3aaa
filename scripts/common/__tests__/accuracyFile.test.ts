import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MODEL_NAMES } from '@/analysis/modelNames';

import { computeModelSha256, getAccuracyPath, writeAccuracyFile } from '../accuracyFile';
import { SHIPPED_MODEL_DIRECTORY } from '../loadModel';
import { measureRate } from '../metrics';

const EMPTY_FILE_SHA256 = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

function readAccuracyFile(modelName, modelDirectory) {
  return JSON.parse(readFileSync(getAccuracyPath(modelName, modelDirectory), 'utf8'));
}

describe('writeAccuracyFile', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tappet-accuracy-'));

  afterAll(() => rmSync(directory, { recursive: true }));

  it('stores the metrics with the hash of the model beside them', () => {
    const metrics = { box_precision: measureRate([true, false]) };
    writeFileSync(path.join(directory, 'paint.tflite'), '');
    writeAccuracyFile('paint', directory, metrics);
    expect(readAccuracyFile('paint', directory)).toEqual({
      modelSha256: EMPTY_FILE_SHA256,
      metrics,
    });
  });
});

describe('the shipped accuracy files', () => {
  it.each(MODEL_NAMES)('describe the shipped %s model', (modelName) => {
    expect(readAccuracyFile(modelName, SHIPPED_MODEL_DIRECTORY).modelSha256).toBe(
      computeModelSha256(modelName, SHIPPED_MODEL_DIRECTORY),
    );
  });
});
