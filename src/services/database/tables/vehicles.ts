import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredImage } from '@/domain/capture/photo';
import { DISTANCE_UNITS } from '@/domain/common/units';
import { RESOLUTION_OUTCOMES, type DefectSubject } from '@/domain/condition/defect';
import { ARCHIVE_REASONS, POWERTRAINS, PURPOSES } from '@/domain/garage/vehicle';

import { defineUpdatedAt } from './columns';

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  nickname: text().notNull(),
  make: text(),
  model: text(),
  year: integer(),
  vin: text(),
  engine: text(),
  powertrain: text({ enum: POWERTRAINS }),
  /** The value typed in the vehicle's form. A later entry elsewhere takes precedence. */
  odometer: integer(),
  odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
  odometerAt: integer(),
  odometerSequence: integer(),
  purpose: text({ enum: PURPOSES }).notNull(),
  coverPhoto: text({ mode: 'json' }).$type<StoredImage>(),
  askingPrice: real(),
  currency: text(),
  archivedAt: integer(),
  archiveReason: text({ enum: ARCHIVE_REASONS }),
  createdAt: integer().notNull(),
  updatedAt: defineUpdatedAt(),
});

export function referenceVehicle() {
  return text()
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' });
}

export const defectResolutions = sqliteTable(
  'defectResolutions',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    subject: text({ mode: 'json' }).$type<DefectSubject>().notNull(),
    outcome: text({ enum: RESOLUTION_OUTCOMES }).notNull(),
    resolvedAt: integer().notNull(),
    sequence: integer().notNull(),
    note: text(),
    /** The row outlives an undo, so that restoring an older backup cannot close the defect again. */
    undoneAt: integer(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('defectResolutionsByVehicle').on(table.vehicleId)],
);

export const defectNotes = sqliteTable(
  'defectNotes',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    subject: text({ mode: 'json' }).$type<DefectSubject>().notNull(),
    /** In the vehicle's currency. */
    repairQuote: real(),
    sellerAnswer: text(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('defectNotesByVehicle').on(table.vehicleId)],
);
