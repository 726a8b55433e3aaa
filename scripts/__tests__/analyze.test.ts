import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { ENGINE_ISSUES } from '@/domain/engine/engine';

import { synthesizeSound } from '../../dev/simulation/synthesizeSound';

const directory = mkdtempSync(path.join(tmpdir(), 'tappet-analyze-'));
const anyNumber = expect.any(Number);
const anyString = expect.any(String);

afterAll(() => rmSync(directory, { recursive: true }));

function runAnalyze(...args) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'analyze', '--', ...args],
    { encoding: 'utf8' },
  );
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, results, stderr };
}

function createFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function createWavFile(fileName, sound, durationS) {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    48_000,
    '32f',
    synthesizeSound({ sound, durationS, sampleRateHz: 48_000, seed: 1 }),
  );
  return createFile(fileName, wav.toBuffer());
}

describe('npm run analyze -- engine', () => {
  let files, results;

  beforeAll(() => {
    files = [
      createFile('empty.wav', ''),
      createFile('corrupt.ogg', 'OggS and nothing else'),
      path.join(directory, 'absent.wav'),
      createWavFile('short.wav', 'healthy', 1),
      createWavFile('silent.wav', 'silence', 3),
      createWavFile('my engine 怠速.wav', 'healthy', 6),
    ];
    ({ results } = runAnalyze('engine', ...files));
  });

  it('prints one line per file in argument order', () => {
    expect(results.map(({ file }) => file)).toEqual(files);
  });

  it('prints five findings for an engine', () => {
    expect(results.at(-1)).toMatchObject({
      overall: anyString,
      findings: ENGINE_ISSUES.map((issue) => ({
        issue,
        probability: anyNumber,
        severity: anyString,
      })),
    });
  });

  it.each([
    ['empty.wav', 'MEDIA_UNREADABLE'],
    ['corrupt.ogg', 'MEDIA_UNREADABLE'],
    ['absent.wav', 'MEDIA_MISSING'],
    ['short.wav', 'RECORDING_TOO_SHORT'],
    ['silent.wav', 'RECORDING_SILENT'],
  ])('answers %s with %s', (fileName, errorCode) => {
    expect(results).toContainEqual({ file: path.join(directory, fileName), errorCode });
  });
});

describe('npm run analyze -- coin', () => {
  it('prints a depth or an error code for each file', () => {
    const files = ['deep', 'steep', 'no-coin'].map((name) => `dev/samples/coin/${name}.jpg`);

    expect(runAnalyze('coin', '--coin-diameter-mm', '24.26', ...files).results).toEqual([
      { file: files[0], depthMm: expect.closeTo(6, 0) },
      { file: files[1], errorCode: 'COIN_VIEW_TOO_STEEP' },
      { file: files[2], errorCode: 'COIN_NOT_FOUND' },
    ]);
  });

  it('fails without a diameter', () => {
    expect(runAnalyze('coin', 'dev/samples/coin/deep.jpg')).toEqual({
      status: 1,
      results: [],
      stderr: expect.stringContaining('--coin-diameter-mm must be a positive number'),
    });
  });
});

describe('npm run analyze', () => {
  it('prints a box for each paint finding', () => {
    const [{ findings }] = runAnalyze('paint', 'dev/samples/paint/scratch.jpg').results;
    expect(findings).toContainEqual(
      expect.objectContaining({
        kind: 'scratch',
        box: { x: anyNumber, y: anyNumber, w: anyNumber, h: anyNumber },
        confidence: anyNumber,
      }),
    );
  });

  it('prints the reading of a tire', () => {
    expect(runAnalyze('tire', 'dev/samples/tire/bald.jpg').results).toMatchObject([
      {
        overall: 'urgent',
        reading: {
          innerMm: anyNumber,
          centerMm: anyNumber,
          outerMm: anyNumber,
          minMm: anyNumber,
          uniformity: anyString,
          safety: 'unsafe',
          lowerBoundMm: anyNumber,
          upperBoundMm: anyNumber,
        },
      },
    ]);
  });

  it('fails with the usage for an unknown check', () => {
    expect(runAnalyze('brakes', 'a.jpg')).toEqual({
      status: 1,
      results: [],
      stderr: expect.stringContaining('Usage: npm run analyze'),
    });
  });
});
