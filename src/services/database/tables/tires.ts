import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DISTANCE_UNITS } from '@/domain/common/units';
import type { TireChangeAction } from '@/domain/tire/tireChanges';
import { TIRE_SEASONS } from '@/domain/tire/tireSets';

import { defineUpdatedAt } from './columns';
import { referenceVehicle } from './vehicles';

export const tireChanges = sqliteTable(
  'tireChanges',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    action: text({ mode: 'json' }).$type<TireChangeAction>().notNull(),
    changedAt: integer().notNull(),
    sequence: integer().notNull(),
    odometer: integer().notNull(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    /** The row outlives its deletion, so that restoring an older backup cannot move the tires again. */
    deletedAt: integer(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('tireChangesByVehicle').on(table.vehicleId, table.sequence)],
);

export const tireSets = sqliteTable(
  'tireSets',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    name: text(),
    season: text({ enum: TIRE_SEASONS }),
    size: text(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('tireSetsByVehicle').on(table.vehicleId)],
);

/** `id` is the `tireId` that replaying the vehicle's changes gives. */
export const tires = sqliteTable(
  'tires',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    manufactureYear: integer().notNull(),
    manufactureWeek: integer().notNull(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [index('tiresByVehicle').on(table.vehicleId)],
);
