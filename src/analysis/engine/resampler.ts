/** Zero crossings of the sinc kernel on each side of its center. */
const ZERO_CROSSING_COUNT = 6;
/** Kernel phases per input sample. 882 is exact for 8, 16, 22.05, 48 and 96 kHz to 44.1 kHz. */
const PHASE_COUNT = 882;

export interface Resampler {
  /** Returns the output samples that `samples` completes. */
  push(samples: Float32Array): Float32Array;
  /** Ends the stream and returns the output samples that were waiting for later input. */
  flush(): Float32Array;
}

/** Returns `PHASE_COUNT` rows of `2 * radius` Blackman-windowed sinc weights. */
function createKernel(cutoffRatio: number, radius: number): Float32Array {
  const kernel = new Float32Array(PHASE_COUNT * 2 * radius);
  for (let phase = 0; phase < PHASE_COUNT; phase++) {
    for (let tap = 0; tap < 2 * radius; tap++) {
      const angle = Math.PI * (tap - (radius - 1) - phase / PHASE_COUNT);
      const sinc = angle === 0 ? cutoffRatio : Math.sin(angle * cutoffRatio) / angle;
      const taper = 0.42 + 0.5 * Math.cos(angle / radius) + 0.08 * Math.cos((2 * angle) / radius);
      kernel[phase * 2 * radius + tap] = sinc * taper;
    }
  }
  return kernel;
}

function computeDotProduct(
  samples: Float32Array,
  sampleOffset: number,
  kernel: Float32Array,
  kernelOffset: number,
  tapCount: number,
): number {
  let sum = 0;
  for (let tap = 0; tap < tapCount; tap++) {
    sum += samples[sampleOffset + tap] * kernel[kernelOffset + tap];
  }
  return sum;
}

/** Returns a streaming polyphase resampler whose output is aligned in time with its input. */
export function createResampler(inputRateHz: number, outputRateHz: number): Resampler {
  if (inputRateHz === outputRateHz) {
    return { push: (samples) => samples, flush: () => new Float32Array(0) };
  }
  const cutoffRatio = Math.min(1, outputRateHz / inputRateHz);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoffRatio);
  const tapCount = 2 * radius;
  const kernel = createKernel(cutoffRatio, radius);
  let history = new Float32Array(tapCount);
  let inputCount = 0;
  let outputCount = 0;

  function push(samples: Float32Array): Float32Array {
    const input = new Float32Array(tapCount + samples.length);
    input.set(history);
    input.set(samples, tapCount);
    const inputStartIndex = inputCount - tapCount;
    inputCount += samples.length;
    history = input.slice(-tapCount);

    const completeCount = Math.ceil(((inputCount - radius) * outputRateHz) / inputRateHz);
    const output = new Float32Array(Math.max(0, completeCount - outputCount));
    for (let index = 0; index < output.length; index++) {
      const position = Math.floor((outputCount++ * inputRateHz * PHASE_COUNT) / outputRateHz);
      const inputIndex = Math.floor(position / PHASE_COUNT);
      const phase = position - inputIndex * PHASE_COUNT;
      const offset = inputIndex - (radius - 1) - inputStartIndex;
      output[index] = computeDotProduct(input, offset, kernel, phase * tapCount, tapCount);
    }
    return output;
  }

  return { push, flush: () => push(new Float32Array(radius)) };
}
