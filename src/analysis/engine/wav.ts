import { strToU8 } from 'fflate';

import { CodedError } from '@/domain/common/errors';

import { yieldToEventLoop } from '../scheduling';
import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audioFormat';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32_767;
/** Hermes scales this many samples in about 15 ms. */
const SAMPLES_PER_YIELD = 220_500;

function createHeader(sampleCount: number): Uint8Array {
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  header.set(strToU8('RIFF'), 0);
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  header.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  header.set(strToU8('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Converts `samples` to 16-bit integers, saturating outside [-1, 1]. */
export function encodePcm(samples: Float32Array): Int16Array {
  const sampleCount = samples.length;
  const pcm = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let sample = samples[index];
    if (sample > 1) sample = 1;
    if (sample < -1) sample = -1;
    // The array truncates, so this rounds. Under Hermes, Math.round would double the loop's time.
    pcm[index] = sample * INT16_MAX + (sample < 0 ? -0.5 : 0.5);
  }
  return pcm;
}

export function decodePcm(pcm: Int16Array): Float32Array {
  return new Float32Array(pcm).map((sample) => sample / INT16_MAX);
}

/** Returns an incremental writer of a 16-bit mono WAV file of up to `MAX_SAMPLE_COUNT` samples. */
export function createWavWriter() {
  const wav = new Uint8Array(HEADER_BYTE_COUNT + MAX_SAMPLE_COUNT * BYTES_PER_SAMPLE);
  const pcm = new Int16Array(wav.buffer, HEADER_BYTE_COUNT);
  let sampleCount = 0;
  return {
    /** `samples` is the whole recording so far. */
    update(samples: Float32Array): void {
      pcm.set(encodePcm(samples.subarray(sampleCount)), sampleCount);
      sampleCount = samples.length;
    },
    finish(): Uint8Array {
      wav.set(createHeader(sampleCount));
      return wav.slice(0, HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE);
    },
  };
}

/** Returns the samples of a file that `createWavWriter` wrote; throws `MEDIA_UNREADABLE` otherwise. */
export function readWavPcm(wav: Uint8Array): Int16Array {
  const sampleCount = Math.floor((wav.length - HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE);
  if (!createHeader(sampleCount).every((byte, index) => byte === wav[index])) {
    throw new CodedError(
      'MEDIA_UNREADABLE',
      `wav (${wav.length} bytes) is not a complete 16-bit mono file at ${SAMPLE_RATE_HZ} Hz`,
    );
  }
  // The copy aligns the samples, whatever the byte offset of `wav`.
  return new Int16Array(new Uint8Array(wav).buffer, HEADER_BYTE_COUNT, sampleCount);
}

function scalePcm(pcm: Int16Array, gain: number): void {
  const sampleCount = pcm.length;
  for (let index = 0; index < sampleCount; index++) pcm[index] *= gain;
}

/** Resolves to a copy of `wav` whose samples are multiplied by `gain`, which must be in [0, 1]. */
export async function scaleWav(wav: Uint8Array, gain: number): Promise<Uint8Array> {
  const pcm = readWavPcm(wav);
  for (let offset = 0; offset < pcm.length; offset += SAMPLES_PER_YIELD) {
    await yieldToEventLoop();
    scalePcm(pcm.subarray(offset, offset + SAMPLES_PER_YIELD), gain);
  }
  // `pcm` is a view of a copy of the whole file.
  return new Uint8Array(pcm.buffer);
}
