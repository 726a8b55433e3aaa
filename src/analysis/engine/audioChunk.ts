/** Interleaved PCM samples in [-1, 1], at the rate and channel count that the source delivered. */
export interface AudioChunk {
  samples: Float32Array;
  sampleRateHz: number;
  channelCount: number;
}
