export function createSine({
  frequencyHz = 1000,
  amplitude = 0.5,
  durationS = 0.2,
  sampleRateHz = 44_100,
} = {}): Float32Array {
  return new Float32Array(Math.round(durationS * sampleRateHz)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}
