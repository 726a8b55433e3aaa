import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredImage } from '@/domain/capture/photo';
import { DISTANCE_UNITS } from '@/domain/common/units';
import { CHECKLIST_ITEMS, CHECKLIST_OUTCOMES } from '@/domain/inspection/checklist';
import type { Inspection } from '@/domain/inspection/inspection';

import { defineUpdatedAt } from './columns';
import { referenceVehicle } from './vehicles';

export const inspections = sqliteTable(
  'inspections',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    createdAt: integer().notNull(),
    sequence: integer().notNull(),
    completedAt: integer(),
    odometer: integer(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    skippedChecks: text({ mode: 'json' }).$type<Inspection['skippedChecks']>().notNull(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('inspectionsByVehicle').on(table.vehicleId, table.sequence)],
);

export const checklistAnswers = sqliteTable(
  'checklistAnswers',
  {
    id: text().primaryKey(),
    inspectionId: text()
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    vehicleId: referenceVehicle(),
    item: text({ enum: CHECKLIST_ITEMS }).notNull(),
    outcome: text({ enum: CHECKLIST_OUTCOMES }).notNull(),
    note: text(),
    photo: text({ mode: 'json' }).$type<StoredImage>(),
    answeredAt: integer().notNull(),
    sequence: integer().notNull(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [
    index('checklistAnswersByInspection').on(table.inspectionId),
    index('checklistAnswersByItem').on(table.vehicleId, table.item, table.sequence),
  ],
);
