import { z } from 'zod/v3';

import { numberSchema } from '../common/numberSchemas';

/** 44.1 kHz over a 2048-point transform. Stored profiles depend on this value. */
export const TONE_BIN_WIDTH_HZ = 44_100 / 2048;

/** What comparing one recording with another needs to know about it. */
export const soundProfileSchema = z.object({
  /** The level in the band that a phone's loudspeaker reproduces. Only differences have a meaning. */
  loudnessDb: numberSchema,
  /** How far each bin of `TONE_BIN_WIDTH_HZ` stands above the surrounding noise, on average. */
  toneProminencesDb: z.array(numberSchema),
  /** One entry per frequency band. */
  impacts: z.array(
    z.object({
      /** How far the loudest moment of a typical engine cycle stands above its median level. */
      prominenceDb: numberSchema,
      /** The highest autocorrelation of the impacts, at most 1. */
      periodicity: numberSchema,
    }),
  ),
});

export type SoundProfile = z.infer<typeof soundProfileSchema>;
