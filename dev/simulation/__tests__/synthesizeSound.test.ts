import { countClippedSamples } from '@/analysis/engine/levels';
import { MAX_CLIPPING_RATIO } from '@/domain/engine/engine';

import { SIMULATED_SOUNDS, synthesizeSound, type SoundOptions } from '../synthesizeSound';

function createSound(options: Partial<SoundOptions>) {
  return synthesizeSound({ sound: 'knock', durationS: 1, sampleRateHz: 8000, seed: 1, ...options });
}

describe('synthesizeSound', () => {
  it('returns durationS × sampleRateHz samples', () => {
    expect(createSound({ durationS: 0.5, sampleRateHz: 48_000 })).toHaveLength(24_000);
  });

  it.each(SIMULATED_SOUNDS)('keeps %s within full scale', (sound) => {
    expect(createSound({ sound }).every((sample) => Math.abs(sample) <= 1)).toBe(true);
  });

  it('repeats for the same seed', () => {
    expect(createSound({ seed: 2 })).toEqual(createSound({ seed: 2 }));
  });

  it('differs for another seed', () => {
    expect(createSound({ seed: 2 })).not.toEqual(createSound({ seed: 3 }));
  });

  it('exceeds the clipping limit for the clipping sound', () => {
    const samples = createSound({ sound: 'clipping' });

    expect(countClippedSamples(samples) / samples.length).toBeGreaterThan(MAX_CLIPPING_RATIO);
  });
});
