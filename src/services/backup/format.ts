import { z } from 'zod/v3';

import { integerSchema } from '@/domain/common/numberSchemas';
import { createSettingsSchema } from '@/domain/settings/settings';

import type * as schema from '../database/schema';

export const FORMAT_NAME = 'tappet-backup';
/** The count of database migrations. */
export const FORMAT_VERSION = 2;
export const MANIFEST_PATH = 'manifest.json';
/** One draft per line. A backup without drafts need not have this entry. */
export const DRAFTS_PATH = 'drafts.jsonl';

/** In insertion order: a table follows the tables that it references. */
export const TABLE_NAMES = [
  'vehicles',
  'inspections',
  'checklistAnswers',
  'tireSets',
  'tires',
  'tireChanges',
  'defectResolutions',
  'defectNotes',
  'reports',
  'media',
  'engineFindings',
  'paintFindings',
  'tireReadings',
] as const satisfies (keyof typeof schema)[];

export type TableName = (typeof TABLE_NAMES)[number];
export type Row<Name extends TableName> = (typeof schema)[Name]['$inferSelect'];

/** The entry holds one JSON object per row and line. */
export function getTablePath(tableName: string): string {
  return `tables/${tableName}.jsonl`;
}

/** The fields that every version of the manifest has. */
export const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: integerSchema.min(1),
});

/** The language and the accepted disclaimer belong to the device. */
export const manifestSchema = versionSchema.extend({
  settings: createSettingsSchema('en').pick({
    depthUnit: true,
    alertThresholdMm: true,
    remindersOn: true,
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;
