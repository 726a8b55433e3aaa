/** Slightly below 1, because the largest 8-bit sample is 127/128. */
const FULL_SCALE_AMPLITUDE = 0.99;
/** The level reported for digital silence, so that every level is finite. */
const MIN_LEVEL_DBFS = -120;

function accumulateEnergy(samples: Float32Array, initialEnergy: number): number {
  const sampleCount = samples.length;
  let energy = initialEnergy;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return energy;
}

function convertEnergyToDbfs(energy: number, sampleCount: number): number {
  return Math.max(MIN_LEVEL_DBFS, 10 * Math.log10(energy / Math.max(1, sampleCount)));
}

/** Returns the RMS level of `samples`. */
export function computeLevelDbfs(samples: Float32Array): number {
  return convertEnergyToDbfs(accumulateEnergy(samples, 0), samples.length);
}

/** Returns the incremental form of `computeLevelDbfs`. */
export function createLevelMeter() {
  let energy = 0;
  let sampleCount = 0;
  return {
    /** `samples` is the whole recording so far. */
    update(samples: Float32Array): void {
      energy = accumulateEnergy(samples.subarray(sampleCount), energy);
      sampleCount = samples.length;
    },
    finish: () => convertEnergyToDbfs(energy, sampleCount),
  };
}

/** Returns the number of `samples` whose magnitude is at least `FULL_SCALE_AMPLITUDE`. */
export function countClippedSamples(samples: Float32Array): number {
  const sampleCount = samples.length;
  let clippedCount = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample >= FULL_SCALE_AMPLITUDE || sample <= -FULL_SCALE_AMPLITUDE) clippedCount++;
  }
  return clippedCount;
}
