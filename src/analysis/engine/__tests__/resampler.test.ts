import { max } from 'd3-array';

import { computeLevelDbfs } from '../levels';
import { createResampler } from '../resampler';
import { createSine } from './createSine';

const INPUT_RATES_HZ = [8000, 11_025, 16_000, 22_050, 48_000, 96_000];
const EDGE_SAMPLE_COUNT = 100;

describe('createResampler', () => {
  it.each(INPUT_RATES_HZ)(
    'preserves the amplitude and phase of a tone at %d Hz',
    (sampleRateHz) => {
      const output = createResampler(sampleRateHz, 44_100).push(createSine({ sampleRateHz }));

      const expected = createSine();
      const errors = output.map((sample, index) => Math.abs(sample - expected[index]));
      expect(max(errors.subarray(EDGE_SAMPLE_COUNT))).toBeLessThan(0.001);
    },
  );

  it.each(INPUT_RATES_HZ)('preserves the duration of input at %d Hz', (sampleRateHz) => {
    const resampler = createResampler(sampleRateHz, 44_100);

    const output = resampler.push(new Float32Array(sampleRateHz));

    expect(output.length + resampler.flush().length).toBe(44_100);
  });

  it('removes an ultrasonic tone that would alias into the analyzed band', () => {
    const ultrasound = createSine({ frequencyHz: 40_000, sampleRateHz: 96_000 });

    const output = createResampler(96_000, 44_100).push(ultrasound);

    expect(computeLevelDbfs(output.subarray(EDGE_SAMPLE_COUNT))).toBeLessThan(-70);
  });
});
