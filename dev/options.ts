import { z } from 'zod';

import { SIMULATED_SOUNDS } from './simulation/synthesizeSound';

export const SAMPLE_PHOTO_NAMES = {
  tire: ['good', 'fair', 'worn', 'bald', 'left-worn', 'no-tread'],
  coin: ['coin-deep', 'coin-worn', 'coin-steep', 'no-coin'],
  paint: ['scratch', 'chips', 'aging', 'clean', 'not-a-car'],
} as const;

/** Degraded copies of the first sample of a subject. */
export const PHOTO_VARIANTS = ['blurry', 'dark'] as const;

function createListSchema<const Value extends string>(values: readonly Value[]) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(values)))
    .default([]);
}

const devOptionsSchema = z.object({
  garage: z.literal('sample').optional(),
  sound: z.enum(SIMULATED_SOUNDS).default('healthy'),
  interruptAfter: z.coerce.number().positive().optional(),
  sampleRate: z.coerce.number().int().min(8000).max(96_000).default(44_100),
  photo: createListSchema([
    ...SAMPLE_PHOTO_NAMES.tire,
    ...SAMPLE_PHOTO_NAMES.coin,
    ...SAMPLE_PHOTO_NAMES.paint,
    ...PHOTO_VARIANTS,
  ]),
  denied: createListSchema(['camera', 'microphone', 'notifications']),
  camera: z.literal('failed').optional(),
  storage: z.enum(['low', 'slow']).optional(),
  vin: z.enum(['record', 'makeOnly', 'unavailable', 'hang', 'throw', 'empty']).default('record'),
  model: z.enum(['corrupt', 'slow']).optional(),
  database: z.enum(['corrupt', 'unreadable']).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;
export type SamplePhotoName = DevOptions['photo'][number];

/** Parses a URL query such as `?garage=sample&sound=knock`. */
export function parseDevOptions(query: string): DevOptions {
  const result = devOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid URL parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}
