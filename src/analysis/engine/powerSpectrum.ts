import { range } from 'd3-array';
import FFT from 'fft.js';

function applyWindow(samples: Float32Array, window: number[], frame: number[]): void {
  const frameSize = frame.length;
  for (let index = 0; index < frameSize; index++) frame[index] = samples[index] * window[index];
}

/** Separates the spectra of the even and odd samples in `packed`, and joins them by one butterfly. */
function unpackPower(packed: number[], cosines: number[], sines: number[], power: number[]): void {
  const packedLength = packed.length;
  for (let binIndex = 0; binIndex < power.length; binIndex++) {
    const mirrorOffset = binIndex === 0 ? 0 : packedLength - 2 * binIndex;
    const real = packed[2 * binIndex];
    const imaginary = packed[2 * binIndex + 1];
    const evenReal = (real + packed[mirrorOffset]) / 2;
    const evenImaginary = (imaginary - packed[mirrorOffset + 1]) / 2;
    const oddReal = imaginary - evenImaginary;
    const oddImaginary = evenReal - real;
    const cosine = cosines[binIndex];
    const sine = sines[binIndex];
    const binReal = evenReal + cosine * oddReal + sine * oddImaginary;
    const binImaginary = evenImaginary + cosine * oddImaginary - sine * oddReal;
    power[binIndex] = binReal * binReal + binImaginary * binImaginary;
  }
}

/**
 * Returns a function that computes the lowest `binCount` bins of the Hann-windowed `fftSize`-point
 * power spectrum, into an array that it reuses.
 *
 * It transforms pairs of real samples as complex numbers and unpacks only the requested bins, which
 * is faster under Hermes than fft.js's `realTransform`.
 */
export function createPowerSpectrumTransform(fftSize: number, binCount: number) {
  const fft = new FFT(fftSize / 2);
  const window = range(fftSize).map((index) => Math.sin((Math.PI * index) / fftSize) ** 2);
  const angles = range(binCount).map((binIndex) => (2 * Math.PI * binIndex) / fftSize);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const frame = fft.createComplexArray() as number[];
  const packed = fft.createComplexArray() as number[];
  const power = new Array<number>(binCount).fill(0);

  return function computePowerSpectrum(samples: Float32Array): number[] {
    applyWindow(samples, window, frame);
    fft.transform(packed, frame);
    unpackPower(packed, cosines, sines, power);
    return power;
  };
}
