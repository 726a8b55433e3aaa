import { createRandom } from '../../../../dev/simulation/random';
import { createWhiteNoise } from '../../../../dev/simulation/signals';
import { synthesizeEngine } from '../../../../dev/simulation/synthesizeEngine';
import { processAudio } from '../../../../scripts/engine/processAudio';
import { getReliableRpm } from '../engineSpeed';
import { createRecordingProcessor } from '../recordingProcessor';

function createContext(durationS = 10) {
  return { sampleCount: durationS * 44_100, sampleRateHz: 44_100, random: createRandom(1) };
}

function estimateSpeed(samples: Float32Array) {
  return processAudio({ samples }).engineSpeed;
}

describe('estimateEngineSpeed', () => {
  it.each([
    { rpm: 900, cylinderCount: 3 },
    { rpm: 500, cylinderCount: 4 },
    { rpm: 750, cylinderCount: 4 },
    { rpm: 1500, cylinderCount: 4 },
    { rpm: 2500, cylinderCount: 4 },
    { rpm: 680, cylinderCount: 6 },
    { rpm: 800, cylinderCount: 8 },
  ])('estimates $rpm rpm with $cylinderCount cylinders', (engine) => {
    const { rpm } = estimateSpeed(synthesizeEngine(createContext(), engine));

    expect(Math.abs(rpm / engine.rpm - 1)).toBeLessThan(0.01);
  });

  it.each([750, 1500])('is reliable for four cylinders at %d rpm', (rpm) => {
    const samples = synthesizeEngine(createContext(), { rpm, cylinderCount: 4 });

    expect(estimateSpeed(samples)?.isReliable).toBe(true);
  });

  it.each([
    ['noise', createWhiteNoise(createContext())],
    ['digital silence', new Float32Array(3 * 44_100)],
  ])('gives no reliable speed for %s', (_, samples) => {
    expect(getReliableRpm(estimateSpeed(samples))).toBeNull();
  });

  it('is unreliable for an even V8 at 600 rpm, which fires like four cylinders at 1,200', () => {
    const samples = synthesizeEngine(createContext(), { rpm: 600, cylinderCount: 8 });

    expect(estimateSpeed(samples)?.isReliable).toBe(false);
  });

  it('returns null for less than 1.95 s', () => {
    const samples = synthesizeEngine(createContext(1.9), { rpm: 750, cylinderCount: 4 });

    expect(estimateSpeed(samples)).toBeNull();
  });
});

it('follows the recent audio when the engine settles', () => {
  const processor = createRecordingProcessor();
  for (const [rpm, durationS] of [
    [1500, 9],
    [800, 5],
  ]) {
    const samples = synthesizeEngine(createContext(durationS), { rpm, cylinderCount: 4 });
    processor.push({ samples, sampleRateHz: 44_100, channelCount: 1 });
  }

  expect(processor.getRecentAudio().engineSpeed?.rpm).toBeCloseTo(800, -1);
});
