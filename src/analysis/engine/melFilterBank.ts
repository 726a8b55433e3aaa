export const MEL_BAND_COUNT = 96;
export const MIN_FREQUENCY_HZ = 40;
/** Higher frequencies identify the microphone and the codec more than the engine. */
export const MAX_FREQUENCY_HZ = 7500;

export interface MelFilter {
  firstBinIndex: number;
  /** Triangular weights of consecutive FFT bins. They sum to 1. */
  weights: number[];
}

function convertHzToMel(frequencyHz: number): number {
  return 2595 * Math.log10(1 + frequencyHz / 700);
}

/** Returns the mel-scale position of `frequencyHz`: 0 at `MIN_FREQUENCY_HZ`, 1 at the maximum. */
export function getMelFraction(frequencyHz: number): number {
  const minMel = convertHzToMel(MIN_FREQUENCY_HZ);
  return (convertHzToMel(frequencyHz) - minMel) / (convertHzToMel(MAX_FREQUENCY_HZ) - minMel);
}

export function createMelFilterBank(binCount: number, binWidthHz: number): MelFilter[] {
  const filters = Array.from({ length: MEL_BAND_COUNT }, (): MelFilter => ({
    firstBinIndex: 0,
    weights: [],
  }));
  for (let binIndex = 0; binIndex < binCount; binIndex++) {
    const position = getMelFraction(binIndex * binWidthHz) * (MEL_BAND_COUNT + 1) - 1;
    for (const bandIndex of [Math.floor(position), Math.floor(position) + 1]) {
      if (bandIndex < 0 || bandIndex >= MEL_BAND_COUNT) continue;
      const filter = filters[bandIndex];
      if (filter.weights.length === 0) filter.firstBinIndex = binIndex;
      filter.weights.push(1 - Math.abs(position - bandIndex));
    }
  }
  return filters.map(({ firstBinIndex, weights }) => {
    const totalWeight = weights.reduce((total, weight) => total + weight);
    return { firstBinIndex, weights: weights.map((weight) => weight / totalWeight) };
  });
}
