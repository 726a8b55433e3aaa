import { range } from 'd3-array';

import { ENGINE_ISSUES, getDetectedFaults } from '@/domain/engine/engine';

import { addFault } from '../../../../dev/simulation/addFault';
import { createRandom } from '../../../../dev/simulation/random';
import { addSignals, convertDbToGain, scaleSignal } from '../../../../dev/simulation/signals';
import { synthesizeSound, type SimulatedSound } from '../../../../dev/simulation/synthesizeSound';
import { loadModel } from '../../../../scripts/common/loadModel';
import { processAudio } from '../../../../scripts/engine/processAudio';
import type { Model } from '../../model';
import { analyzeEngine, type EngineAnalysis } from '../analyzeEngine';
import { processWavFile } from '../recordingProcessor';
import { createResampler } from '../resampler';
import { createSine } from './createSine';

function recordSound(sound: SimulatedSound, durationS = 10) {
  return processAudio({
    samples: synthesizeSound({ sound, durationS, sampleRateHz: 44_100, seed: 1 }),
  });
}

function getMaxDifference(first: EngineAnalysis, second: EngineAnalysis): number {
  return Math.max(
    ...first.findings.map(({ probability }, index) =>
      Math.abs(probability - second.findings[index].probability),
    ),
  );
}

describe('analyzeEngine with the shipped model', () => {
  let model: Model;
  beforeAll(async () => {
    model = await loadModel('engine');
  });

  describe.each([10, 15])('on %d s', (durationS) => {
    it('finds no fault in a healthy engine', async () => {
      const { findings } = await analyzeEngine(recordSound('healthy', durationS), model);

      expect(findings).toMatchObject(ENGINE_ISSUES.map((issue) => ({ issue, severity: 'none' })));
    });

    it.each(ENGINE_ISSUES)('finds only a simulated %s fault', async (issue) => {
      const { findings } = await analyzeEngine(recordSound(issue, durationS), model);

      expect(getDetectedFaults(findings)).toMatchObject([{ issue }]);
    });

    it.each([
      ['speech', 'ENGINE_NOT_FOUND'],
      ['noise', 'ENGINE_NOT_FOUND'],
      ['hum', 'ENGINE_NOT_FOUND'],
      ['silence', 'RECORDING_SILENT'],
    ] as const)('rejects %s with %s', async (sound, code) => {
      await expect(analyzeEngine(recordSound(sound, durationS), model)).rejects.toMatchObject({
        code,
      });
    });
  });

  it('finds no fault in a clipped recording of a healthy engine', async () => {
    const { findings } = await analyzeEngine(recordSound('clipping'), model);

    expect(getDetectedFaults(findings)).toEqual([]);
  });

  it.each([
    ['a pure tone', createSine({ durationS: 2 })],
    ['a constant offset', new Float32Array(88_200).fill(0.5)],
  ])('rejects %s with ENGINE_NOT_FOUND', async (_, samples) => {
    await expect(analyzeEngine(processAudio({ samples }), model)).rejects.toMatchObject({
      code: 'ENGINE_NOT_FOUND',
    });
  });

  it.each([50, 60])('rejects %d Hz hum with harmonics over room noise', async (mainsHz) => {
    const harmonics = range(1, 13).map((harmonic) =>
      createSine({ frequencyHz: harmonic * mainsHz, amplitude: 0.1 / harmonic, durationS: 3 }),
    );
    const roomNoise = scaleSignal(recordSound('noise', 3).samples, 0.3);
    const recording = processAudio({ samples: addSignals(roomNoise, ...harmonics) });

    await expect(analyzeEngine(recording, model)).rejects.toMatchObject({
      code: 'ENGINE_NOT_FOUND',
    });
  });

  it('finds two faults at once', async () => {
    const engine = recordSound('knock', 5).samples;
    const context = { sampleCount: engine.length, sampleRateHz: 44_100, random: createRandom(1) };
    const samples = addFault('belt', { ...context, engine, rpm: 718, intensity: 0.7 });

    const { findings } = await analyzeEngine(processAudio({ samples }), model);

    const issues = getDetectedFaults(findings).map(({ issue }) => issue);
    expect(issues.sort()).toEqual(['belt', 'knock']);
  });

  it('finds a fault that follows 3 s of digital silence', async () => {
    const samples = recordSound('knock').samples.fill(0, 0, 3 * 44_100);

    const { findings } = await analyzeEngine(processAudio({ samples }), model);

    expect(getDetectedFaults(findings)).toMatchObject([{ issue: 'knock' }]);
  });

  it('finds a belt noise that lasts 3 s of 15 s', async () => {
    const { samples } = recordSound('healthy', 15);
    samples.set(recordSound('belt', 3).samples, 6 * 44_100);

    const { findings } = await analyzeEngine(processAudio({ samples }), model);

    expect(getDetectedFaults(findings)).toMatchObject([{ issue: 'belt' }]);
  });

  it('accepts 1.5 s', async () => {
    const { findings } = await analyzeEngine(recordSound('belt', 1.5), model);

    expect(findings).toHaveLength(5);
  });

  it('rejects 1.49 s with RECORDING_TOO_SHORT', async () => {
    await expect(analyzeEngine(recordSound('belt', 1.49), model)).rejects.toMatchObject({
      code: 'RECORDING_TOO_SHORT',
    });
  });

  it('reports the speed of a steady idle', async () => {
    const { rpm } = await analyzeEngine(recordSound('healthy'), model);

    expect(rpm).toBeCloseTo(718, -1);
  });

  it('omits an unreliable speed', async () => {
    const recording = {
      ...recordSound('healthy', 3),
      engineSpeed: { rpm: 700, isReliable: false },
    };

    expect((await analyzeEngine(recording, model)).rpm).toBeNull();
  });

  describe.each(['healthy', ...ENGINE_ISSUES] as const)('invariance for %s', (sound) => {
    const recording = recordSound(sound, 3);
    let expected: EngineAnalysis;
    beforeAll(async () => {
      expected = await analyzeEngine(recording, model);
    });

    it.each([-12, 12])('moves no probability by 0.05 at a gain of %d dB', async (gainDb) => {
      const samples = scaleSignal(recording.samples, convertDbToGain(gainDb));

      const analysis = await analyzeEngine(processAudio({ samples }), model);

      expect(getMaxDifference(analysis, expected)).toBeLessThan(0.05);
    });

    it('moves no probability by 0.05 at 48 kHz', async () => {
      const samples = createResampler(44_100, 48_000).push(recording.samples);

      const analysis = await analyzeEngine(processAudio({ samples, sampleRateHz: 48_000 }), model);

      expect(getMaxDifference(analysis, expected)).toBeLessThan(0.05);
    });

    it('moves no probability by 0.01 when read from the saved file', async () => {
      const analysis = await analyzeEngine(await processWavFile(recording.wav), model);

      expect(getMaxDifference(analysis, expected)).toBeLessThan(0.01);
    });
  });
});

it('excludes windows without an engine from the findings', async () => {
  const run = jest
    .fn()
    .mockResolvedValueOnce(Float32Array.of(0, 1, 1, 1, 1, 1))
    .mockResolvedValue(Float32Array.of(1, 0.5, 0, 0, 0, 0));

  const { findings } = await analyzeEngine(recordSound('healthy', 4), { run });

  expect(findings.map(({ probability }) => probability)).toEqual([0.5, 0, 0, 0, 0]);
});
