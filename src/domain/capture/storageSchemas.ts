import { z } from 'zod';

import type { Draft } from './draft';
import { CHECK_TYPES } from '../common/check';
import { BODY_ZONES } from '../paint/paint';
import { PHOTO_SIDES, TIRE_POSITIONS } from '../tire/tire';

export const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const subjectSchema = z.object({
  zone: z.enum(BODY_ZONES).nullable(),
  tirePosition: z.enum(TIRE_POSITIONS).nullable(),
  innerSide: z.enum(PHOTO_SIDES).nullable(),
});

const photoSchema = subjectSchema.extend({
  id: z.string(),
  localUri: z.string(),
  capturedAt: z.number(),
  width: z.number(),
  height: z.number(),
  guideFrame: boxSchema.nullable(),
});

const gaugeEntrySchema = z.object({
  position: z.enum(TIRE_POSITIONS),
  innerMm: z.number(),
  centerMm: z.number(),
  outerMm: z.number(),
});

export const draftSchema: z.ZodType<Draft> = z.object({
  vehicleId: z.string(),
  type: z.enum(CHECK_TYPES).exclude(['engine']),
  photos: z.array(photoSchema),
  gaugeEntries: z.array(gaugeEntrySchema),
  pendingImport: subjectSchema.nullable(),
});
