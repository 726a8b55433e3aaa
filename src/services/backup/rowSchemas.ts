import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';

import { boxSchema } from '@/domain/capture/storageSchemas';
import { CHECK_TYPES } from '@/domain/common/check';

import type { Row, TableName } from './format';
import * as schema from '../database/schema';

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const timestamp = z.int().min(0).max(MAX_TIMESTAMP);

/** The types and enumerations of the tables, with the ranges that the screens depend on. */
export const ROW_SCHEMAS: { [Name in TableName]: z.ZodType<Row<Name>> } = {
  vehicles: createSelectSchema(schema.vehicles).extend({
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  inspections: createSelectSchema(schema.inspections).extend({
    createdAt: timestamp,
    completedAt: timestamp.nullable(),
    skippedChecks: z.array(z.enum(CHECK_TYPES)),
  }),
  tireMounts: createSelectSchema(schema.tireMounts).extend({ mountedAt: timestamp }),
  reports: createSelectSchema(schema.reports).extend({ createdAt: timestamp }),
  media: createSelectSchema(schema.media)
    .extend({
      guideFrame: boxSchema.nullable(),
      width: z.int().positive().nullable(),
      height: z.int().positive().nullable(),
      // Any other URI could make the report screen send a network request.
      spectrogramUri: z.string().startsWith('data:image/png;base64,').nullable(),
    })
    .refine(({ kind, width, height }) => kind === 'audio' || (width !== null && height !== null)),
  engineFindings: createSelectSchema(schema.engineFindings).extend({
    probability: z.number().min(0).max(1),
  }),
  paintFindings: createSelectSchema(schema.paintFindings).extend({ box: boxSchema }),
  tireReadings: createSelectSchema(schema.tireReadings)
    .extend({
      measuredAt: timestamp,
      minMm: z.number().min(0),
    })
    .refine((row) => row.minMm === Math.min(row.innerMm, row.centerMm, row.outerMm)),
};
