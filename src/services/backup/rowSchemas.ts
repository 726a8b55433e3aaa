import { getTableColumns, type Column, type Table } from 'drizzle-orm';
import { z } from 'zod/v3';

import { integerSchema, numberSchema } from '@/domain/common/numberSchemas';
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

/** A JSON column has no entry, because its table must give it a schema. */
const COLUMN_SCHEMAS: Partial<Record<string, z.ZodType>> = {
  SQLiteText: z.string(),
  SQLiteInteger: integerSchema,
  SQLiteReal: numberSchema,
  SQLiteBoolean: z.boolean(),
};

function createColumnSchema({ name, columnType, enumValues, notNull }: Column): z.ZodType {
  const valueSchema = enumValues
    ? z.enum(enumValues as [string, ...string[]])
    : COLUMN_SCHEMAS[columnType];
  if (!valueSchema) throw new TypeError(`column ${name} of type ${columnType} has no schema`);
  return notNull ? valueSchema : valueSchema.nullable();
}

/** Derives the schema of every column that `overrides` omits from the definition of `table`. */
function createRowSchema<Definition extends Table, TableRow = Definition['$inferSelect']>(
  table: Definition,
  overrides: NoInfer<{ [Name in keyof TableRow]?: z.ZodType<TableRow[Name]> }> = {},
): z.ZodType<TableRow> {
  const derivedSchemas = Object.entries<Column>(getTableColumns(table))
    .filter(([name]) => !(name in overrides))
    .map(([name, column]) => [name, createColumnSchema(column)] as const);
  const rowSchema: z.ZodType = z.object({ ...Object.fromEntries(derivedSchemas), ...overrides });
  return rowSchema as z.ZodType<TableRow>;
}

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
  vehicles: createRowSchema(schema.vehicles, {
    createdAt: timestamp,
    updatedAt: timestamp,
    odometerAt: timestamp.nullable(),
    archivedAt: timestamp.nullable(),
    coverPhoto: storedImageSchema.nullable(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
  }),
  inspections: createRowSchema(schema.inspections, {
    createdAt: timestamp,
    completedAt: timestamp.nullable(),
    skippedChecks: z.array(z.enum(INSPECTION_STEP_TYPES)),
  }),
  checklistAnswers: createRowSchema(schema.checklistAnswers, {
    answeredAt: timestamp,
    photo: storedImageSchema.nullable(),
  }),
  tireSets: createRowSchema(schema.tireSets),
  tires: createRowSchema(schema.tires, {
    manufactureYear: integerSchema.min(1900).max(9999),
    manufactureWeek: integerSchema.min(1).max(53),
  }),
  tireChanges: createRowSchema(schema.tireChanges, {
    action: tireChangeActionSchema,
    changedAt: timestamp,
  }),
  defectResolutions: createRowSchema(schema.defectResolutions, {
    subject: defectSubjectSchema,
    resolvedAt: timestamp,
  }),
  defectNotes: createRowSchema(schema.defectNotes, { subject: defectSubjectSchema }),
  reports: createRowSchema(schema.reports, { createdAt: timestamp }),
  media: createRowSchema(schema.media, {
    capturedAt: timestamp,
    guideFrame: boxSchema.nullable(),
    width: integerSchema.positive().nullable(),
    height: integerSchema.positive().nullable(),
    // Any other URI could make the report screen send a network request.
    spectrogramUri: z.string().startsWith('data:image/png;base64,').nullable(),
    soundProfile: soundProfileSchema.nullable(),
  }).refine(isCompleteMedia),
  engineFindings: createRowSchema(schema.engineFindings, {
    probability: numberSchema.min(0).max(1),
  }),
  paintFindings: createRowSchema(schema.paintFindings, { box: boxSchema }),
  tireReadings: createRowSchema(schema.tireReadings, {
    measuredAt: timestamp,
    minMm: numberSchema.min(0),
    coinMarks: coinMarksSchema.nullable(),
    photoEstimate: photoMeasurementSchema.nullable(),
  }).refine(isCompleteReading),
};
