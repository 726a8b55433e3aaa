export interface FrequencyBand {
  centerHz: number;
  /** The center frequency divided by the bandwidth. */
  qualityFactor: number;
}

/** Returns a second-order band-pass filter with unit peak gain that keeps its state between calls. */
export function createBandPassFilter(band: FrequencyBand, sampleRateHz: number) {
  const angle = (2 * Math.PI * band.centerHz) / sampleRateHz;
  const alpha = Math.sin(angle) / (2 * band.qualityFactor);
  let state = [0, 0];

  return function filterSamples(samples: Float32Array): Float32Array {
    const inputGain = alpha / (1 + alpha);
    const firstFeedback = (2 * Math.cos(angle)) / (1 + alpha);
    const secondFeedback = (alpha - 1) / (1 + alpha);
    const sampleCount = samples.length;
    const filtered = new Float32Array(sampleCount);
    let [firstDelay, secondDelay] = state;
    for (let index = 0; index < sampleCount; index++) {
      const input = inputGain * samples[index];
      const output = input + firstDelay;
      firstDelay = firstFeedback * output + secondDelay;
      secondDelay = secondFeedback * output - input;
      filtered[index] = output;
    }
    state = [firstDelay, secondDelay];
    return filtered;
  };
}
