import { range, sum } from 'd3-array';

import { createPowerSpectrumTransform } from '../powerSpectrum';

function computeDftPower(samples: Float32Array, binIndex: number): number {
  const correlate = (basis: (angle: number) => number) =>
    sum(samples, (sample, index) => {
      const angle = (2 * Math.PI * index) / samples.length;
      return sample * 0.5 * (1 - Math.cos(angle)) * basis(binIndex * angle);
    });
  return correlate(Math.cos) ** 2 + correlate(Math.sin) ** 2;
}

it('equals the 2048-point discrete Fourier transform of the Hann-windowed frame', () => {
  const samples = new Float32Array(2048).map((_, index) => Math.sin(index ** 2));

  const power = createPowerSpectrumTransform(2048, 348)(samples);

  expect(power).toEqual(range(348).map((bin) => expect.closeTo(computeDftPower(samples, bin), 6)));
});
