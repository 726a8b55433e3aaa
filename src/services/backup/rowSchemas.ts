import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';

import { soundProfileSchema } from '@/domain/engine/soundProfile';
import { INSPECTION_STEP_TYPES } from '@/domain/inspection/inspection';

import type { Row, TableName } from './format';
import * as schema from '../database/schema';
import {
  boxSchema,
  coinMarksSchema,
  defectSubjectSchema,
  photoMeasurementSchema,
  storedImageSchema,
  timestampSchema as timestamp,
  tireChangeActionSchema,
} from '../storage/storageSchemas';

function isCompleteMedia(row: Row<'media'>): boolean {
  if (row.kind === 'audio') return true;
  const hasSubject =
    row.zone !== null ||
    (row.tirePosition !== null && (row.kind === 'coin' || row.innerSide !== null));
  return hasSubject && row.width !== null && row.height !== null;
}

function isCompleteReading(row: Row<'tireReadings'>): boolean {
  const zoneDepthsMm = [row.innerMm, row.centerMm, row.outerMm].filter((depth) => depth !== null);
  const hasProfile = zoneDepthsMm.length === 3 && row.uniformity !== null;
  if (hasProfile && row.minMm !== Math.min(...zoneDepthsMm)) return false;
  if (row.measurementMethod !== 'photo') return true;
  return hasProfile && ![row.mediaId, row.lowerBoundMm, row.upperBoundMm].includes(null);
}

/** The types and enumerations of the tables, with the ranges that the screens depend on. */
export const ROW_SCHEMAS: { [Name in TableName]: z.ZodType<Row<Name>> } = {
  vehicles: createSelectSchema(schema.vehicles).extend({
    createdAt: timestamp,
    updatedAt: timestamp,
    odometerAt: timestamp.nullable(),
    archivedAt: timestamp.nullable(),
    coverPhoto: storedImageSchema.nullable(),
  }),
  inspections: createSelectSchema(schema.inspections).extend({
    createdAt: timestamp,
    completedAt: timestamp.nullable(),
    skippedChecks: z.array(z.enum(INSPECTION_STEP_TYPES)),
  }),
  checklistAnswers: createSelectSchema(schema.checklistAnswers).extend({
    answeredAt: timestamp,
    photo: storedImageSchema.nullable(),
  }),
  tireSets: createSelectSchema(schema.tireSets),
  tires: createSelectSchema(schema.tires).extend({
    manufactureYear: z.int().min(1900).max(9999),
    manufactureWeek: z.int().min(1).max(53),
  }),
  tireChanges: createSelectSchema(schema.tireChanges).extend({
    action: tireChangeActionSchema,
    changedAt: timestamp,
  }),
  defectResolutions: createSelectSchema(schema.defectResolutions).extend({
    subject: defectSubjectSchema,
    resolvedAt: timestamp,
  }),
  defectNotes: createSelectSchema(schema.defectNotes).extend({ subject: defectSubjectSchema }),
  reports: createSelectSchema(schema.reports).extend({ createdAt: timestamp }),
  media: createSelectSchema(schema.media)
    .extend({
      capturedAt: timestamp,
      guideFrame: boxSchema.nullable(),
      width: z.int().positive().nullable(),
      height: z.int().positive().nullable(),
      // Any other URI could make the report screen send a network request.
      spectrogramUri: z.string().startsWith('data:image/png;base64,').nullable(),
      soundProfile: soundProfileSchema.nullable(),
    })
    .refine(isCompleteMedia),
  engineFindings: createSelectSchema(schema.engineFindings).extend({
    probability: z.number().min(0).max(1),
  }),
  paintFindings: createSelectSchema(schema.paintFindings).extend({ box: boxSchema }),
  tireReadings: createSelectSchema(schema.tireReadings)
    .extend({
      measuredAt: timestamp,
      minMm: z.number().min(0),
      coinMarks: coinMarksSchema.nullable(),
      photoEstimate: photoMeasurementSchema.nullable(),
    })
    .refine(isCompleteReading),
};
