import { z } from 'zod';

/** What a comparison of two recordings needs to know about each. */
export const soundProfileSchema = z.object({ rmsDbfs: z.number() });
export type SoundProfile = z.infer<typeof soundProfileSchema>;
