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
  const bandPositions = Array.from(
    { length: binCount },
    (_, binIndex) => getMelFraction(binIndex * binWidthHz) * (MEL_BAND_COUNT + 1) - 1,
  );
  return Array.from({ length: MEL_BAND_COUNT }, (_, bandIndex) => {
    const getWeight = (position: number) => 1 - Math.abs(position - bandIndex);
    const weights = bandPositions.map(getWeight).filter((weight) => weight > 0);
    const totalWeight = weights.reduce((total, weight) => total + weight);
    return {
      firstBinIndex: bandPositions.findIndex((position) => getWeight(position) > 0),
      weights: weights.map((weight) => weight / totalWeight),
    };
  });
}
