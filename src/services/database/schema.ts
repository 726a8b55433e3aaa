import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { CHECK_TYPES, type CheckType } from '@/domain/common/check';
import { ERROR_CODES } from '@/domain/common/errors';
import type { Box } from '@/domain/common/geometry';
import { DISTANCE_UNITS } from '@/domain/common/units';
import { ENGINE_ISSUES, SEVERITIES } from '@/domain/engine/engine';
import { POWERTRAINS, PURPOSES } from '@/domain/garage/vehicle';
import { BODY_ZONES, DAMAGE_KINDS, DEPTH_CLASSES, FINDING_ORIGINS } from '@/domain/paint/paint';
import { REPORT_STATUSES } from '@/domain/reports/report';
import { MEASUREMENT_METHODS, PHOTO_SIDES, TIRE_POSITIONS, UNIFORMITIES } from '@/domain/tire/tire';
import { TIRE_CHANGE_KINDS } from '@/domain/tire/tireMounts';

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  nickname: text().notNull(),
  make: text(),
  model: text(),
  year: integer(),
  vin: text(),
  engine: text(),
  powertrain: text({ enum: POWERTRAINS }),
  odometer: integer(),
  odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
  purpose: text({ enum: PURPOSES }).notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

function referenceVehicle() {
  return text()
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' });
}

export const inspections = sqliteTable(
  'inspections',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    createdAt: integer().notNull(),
    completedAt: integer(),
    odometer: integer(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    skippedChecks: text({ mode: 'json' }).$type<CheckType[]>().notNull(),
  },
  (table) => [index('inspectionsByVehicle').on(table.vehicleId, table.createdAt)],
);

/** `overall` has no column: it follows dismissals and the alert threshold, so it is derived. */
export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    inspectionId: text().references(() => inspections.id, { onDelete: 'set null' }),
    type: text({ enum: CHECK_TYPES }).notNull(),
    createdAt: integer().notNull(),
    odometer: integer(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    modelVersion: text().notNull(),
    durationMs: integer().notNull(),
    note: text(),
    errorCode: text({ enum: ERROR_CODES }),
  },
  (table) => [
    index('reportsByDate').on(table.createdAt, table.id),
    index('reportsByVehicle').on(table.vehicleId, table.createdAt, table.id),
    index('reportsByVehicleAndType').on(table.vehicleId, table.type, table.createdAt, table.id),
    index('reportsByInspection').on(table.inspectionId),
  ],
);

function referenceReport() {
  return text()
    .notNull()
    .references(() => reports.id, { onDelete: 'cascade' });
}

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    reportId: referenceReport(),
    kind: text({ enum: ['audio', 'photo'] }).notNull(),
    /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
    localUri: text().notNull(),
    capturedAt: integer().notNull(),
    errorCode: text({ enum: ERROR_CODES }),
    zone: text({ enum: BODY_ZONES }),
    tirePosition: text({ enum: TIRE_POSITIONS }),
    innerSide: text({ enum: PHOTO_SIDES }),
    guideFrame: text({ mode: 'json' }).$type<Box>(),
    width: integer(),
    height: integer(),
    agingScore: real(),
    durationS: real(),
    clippingRatio: real(),
    rpm: real(),
    spectrogramUri: text(),
  },
  (table) => [
    index('mediaByReport').on(table.reportId, table.kind),
    uniqueIndex('mediaByUri').on(table.localUri),
  ],
);

export const engineFindings = sqliteTable(
  'engineFindings',
  {
    id: text().primaryKey(),
    reportId: referenceReport(),
    issue: text({ enum: ENGINE_ISSUES }).notNull(),
    probability: real().notNull(),
    severity: text({ enum: SEVERITIES }).notNull(),
  },
  (table) => [uniqueIndex('engineFindingsByReport').on(table.reportId, table.issue)],
);

export const paintFindings = sqliteTable(
  'paintFindings',
  {
    id: text().primaryKey(),
    reportId: referenceReport(),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    kind: text({ enum: DAMAGE_KINDS }).notNull(),
    box: text({ mode: 'json' }).$type<Box>().notNull(),
    confidence: real().notNull(),
    depthClass: text({ enum: DEPTH_CLASSES }),
    agingScore: real(),
    origin: text({ enum: FINDING_ORIGINS }).notNull(),
    dismissedAt: integer(),
  },
  (table) => [
    index('paintFindingsByReport').on(table.reportId),
    index('paintFindingsByMedia').on(table.mediaId),
  ],
);

/** `safety` and `estReplaceKm` follow the alert threshold and tire changes, so they are derived. */
export const tireReadings = sqliteTable(
  'tireReadings',
  {
    id: text().primaryKey(),
    reportId: referenceReport(),
    /** Copied from the report with `measuredAt`, so that one index finds the latest reading. */
    vehicleId: referenceVehicle(),
    measuredAt: integer().notNull(),
    mediaId: text().references(() => media.id, { onDelete: 'set null' }),
    position: text({ enum: TIRE_POSITIONS }).notNull(),
    innerMm: real().notNull(),
    centerMm: real().notNull(),
    outerMm: real().notNull(),
    minMm: real().notNull(),
    uniformity: text({ enum: UNIFORMITIES }).notNull(),
    measurementMethod: text({ enum: MEASUREMENT_METHODS }).notNull(),
    lowerBoundMm: real(),
    upperBoundMm: real(),
  },
  (table) => [
    uniqueIndex('tireReadingsByReport').on(table.reportId, table.position),
    index('tireReadingsByPosition').on(table.vehicleId, table.position, table.measuredAt),
    index('tireReadingsByMedia').on(table.mediaId),
  ],
);

export const tireMounts = sqliteTable(
  'tireMounts',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    tireId: text().notNull(),
    position: text({ enum: TIRE_POSITIONS }),
    changeKind: text({ enum: TIRE_CHANGE_KINDS }).notNull(),
    mountedAt: integer().notNull(),
    odometer: integer().notNull(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
  },
  (table) => [index('tireMountsByVehicle').on(table.vehicleId, table.mountedAt)],
);
