/** The figures on the About screen. docs/models.md has their method; update both with a model. */
export const MODEL_ACCURACY = {
  engine: [
    { name: 'faultRecall', value: 0.763, interval: [0.685, 0.826], sampleCount: 139 },
    { name: 'unseenSourceFaultRecall', value: 0.2949, interval: [0.225, 0.375], sampleCount: 139 },
    { name: 'healthySpecificity', value: 0.9245, interval: [0.881, 0.953], sampleCount: 212 },
  ],
  paint: [
    { name: 'damageRecall', value: 0.544, interval: [0.469, 0.618], sampleCount: 169 },
    { name: 'boxPrecision', value: 0.6951, interval: [0.621, 0.76], sampleCount: 164 },
    { name: 'cleanFalsePositiveRate', value: 0.077, interval: [0.047, 0.123], sampleCount: 195 },
  ],
  tire: [
    { name: 'depthError', value: 1.11, interval: [0.93, 1.3], sampleCount: 691 },
    { name: 'unsafeRecall', value: 0.941, interval: [0.883, 0.971], sampleCount: 118 },
    { name: 'wornAsGoodRate', value: 0.028, interval: [0.015, 0.052], sampleCount: 322 },
  ],
} as const;
