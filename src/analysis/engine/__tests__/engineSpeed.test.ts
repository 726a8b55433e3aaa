import { createRandom } from '../../../../dev/simulation/random';
import { createWhiteNoise } from '../../../../dev/simulation/signals';
import { synthesizeEngine } from '../../../../dev/simulation/synthesizeEngine';
import { createEngineSpeedEstimator } from '../engineSpeed';

function createContext() {
  return { sampleCount: 10 * 44_100, sampleRateHz: 44_100, random: createRandom(1) };
}

function estimateSpeed(samples: Float32Array) {
  const estimator = createEngineSpeedEstimator();
  estimator.update(samples);
  return estimator.finish();
}

describe('createEngineSpeedEstimator', () => {
  it.each([
    { rpm: 900, cylinderCount: 3 },
    { rpm: 750, cylinderCount: 4 },
    { rpm: 680, cylinderCount: 6 },
    { rpm: 600, cylinderCount: 8 },
  ])('estimates $rpm rpm with $cylinderCount cylinders', (engine) => {
    expect(estimateSpeed(synthesizeEngine(createContext(), engine))?.rpm).toBeCloseTo(
      engine.rpm,
      -1,
    );
  });

  it('is reliable for a four-cylinder idle', () => {
    const samples = synthesizeEngine(createContext(), { rpm: 750, cylinderCount: 4 });

    expect(estimateSpeed(samples)?.isReliable).toBe(true);
  });

  it('is unreliable above idle speed', () => {
    const samples = synthesizeEngine(createContext(), { rpm: 2000, cylinderCount: 4 });

    expect(estimateSpeed(samples)?.isReliable).toBe(false);
  });

  it('is unreliable for noise', () => {
    expect(estimateSpeed(createWhiteNoise(createContext()))?.isReliable).toBe(false);
  });

  it('returns null for digital silence', () => {
    expect(estimateSpeed(new Float32Array(44_100))).toBeNull();
  });
});
