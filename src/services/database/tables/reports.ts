import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { PHOTO_QUALITY_ISSUES } from '@/domain/capture/photo';
import { CHECK_TYPES } from '@/domain/common/check';
import { ERROR_CODES } from '@/domain/common/errors';
import type { Box } from '@/domain/common/geometry';
import { DISTANCE_UNITS } from '@/domain/common/units';
import { ENGINE_ISSUES, SEVERITIES } from '@/domain/engine/engine';
import type { SoundProfile } from '@/domain/engine/soundProfile';
import { BODY_PANELS, BODY_ZONES } from '@/domain/paint/bodyAreas';
import { DAMAGE_KINDS, DEPTH_CLASSES, FINDING_ORIGINS } from '@/domain/paint/paint';
import { REPORT_STATUSES } from '@/domain/reports/report';
import { MEASUREMENT_METHODS, PHOTO_SIDES, TIRE_POSITIONS, UNIFORMITIES } from '@/domain/tire/tire';
import type { CoinMark, PhotoMeasurement } from '@/domain/tire/tireReading';

import { defineUpdatedAt } from './columns';
import { inspections } from './inspections';
import { referenceVehicle } from './vehicles';

// A result repeats its vehicle and subject, so that one index finds the latest of each subject.

/** `overall` has no column: it follows dismissals, thresholds and time, so it is derived. */
export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    vehicleId: referenceVehicle(),
    inspectionId: text().references(() => inspections.id, { onDelete: 'set null' }),
    type: text({ enum: CHECK_TYPES }).notNull(),
    createdAt: integer().notNull(),
    sequence: integer().notNull(),
    odometer: integer(),
    odoUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    modelVersion: text().notNull(),
    durationMs: integer().notNull(),
    note: text(),
    errorCode: text({ enum: ERROR_CODES }),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [
    index('reportsBySequence').on(table.sequence, table.id),
    index('reportsByVehicle').on(table.vehicleId, table.sequence, table.id),
    index('reportsByVehicleAndType').on(table.vehicleId, table.type, table.sequence, table.id),
    index('reportsWithOdometer')
      .on(table.vehicleId, table.sequence)
      .where(sql`odometer IS NOT NULL`),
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
    vehicleId: referenceVehicle(),
    kind: text({ enum: ['audio', 'photo', 'coin'] }).notNull(),
    /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
    localUri: text().notNull(),
    contentHash: text(),
    capturedAt: integer().notNull(),
    sequence: integer().notNull(),
    errorCode: text({ enum: ERROR_CODES }),
    qualityIssue: text({ enum: PHOTO_QUALITY_ISSUES }),
    zone: text({ enum: BODY_ZONES }),
    panel: text({ enum: BODY_PANELS }),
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
    soundProfile: text({ mode: 'json' }).$type<SoundProfile>(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [
    index('mediaByReport').on(table.reportId, table.kind),
    index('mediaByArea').on(table.vehicleId, table.zone, table.panel, table.sequence),
    index('mediaByHash').on(table.contentHash),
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
    vehicleId: referenceVehicle(),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    zone: text({ enum: BODY_ZONES }).notNull(),
    panel: text({ enum: BODY_PANELS }),
    sequence: integer().notNull(),
    kind: text({ enum: DAMAGE_KINDS }).notNull(),
    box: text({ mode: 'json' }).$type<Box>().notNull(),
    confidence: real().notNull(),
    depthClass: text({ enum: DEPTH_CLASSES }),
    agingScore: real(),
    origin: text({ enum: FINDING_ORIGINS }).notNull(),
    isSuggestion: integer({ mode: 'boolean' }).notNull(),
    confirmedAt: integer(),
    dismissedAt: integer(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [
    index('paintFindingsByReport').on(table.reportId),
    index('paintFindingsByMedia').on(table.mediaId),
    index('paintFindingsBySubject').on(
      table.vehicleId,
      table.zone,
      table.panel,
      table.kind,
      table.sequence,
    ),
  ],
);

/** `safety`, `estReplaceKm` and the physical tire follow settings and tire changes: all derived. */
export const tireReadings = sqliteTable(
  'tireReadings',
  {
    id: text().primaryKey(),
    reportId: referenceReport(),
    vehicleId: referenceVehicle(),
    measuredAt: integer().notNull(),
    sequence: integer().notNull(),
    mediaId: text().references(() => media.id, { onDelete: 'set null' }),
    position: text({ enum: TIRE_POSITIONS }).notNull(),
    /** The zones and `uniformity` are null when only one groove was measured. */
    innerMm: real(),
    centerMm: real(),
    outerMm: real(),
    minMm: real().notNull(),
    uniformity: text({ enum: UNIFORMITIES }),
    measurementMethod: text({ enum: MEASUREMENT_METHODS }).notNull(),
    lowerBoundMm: real(),
    upperBoundMm: real(),
    qualityIssue: text({ enum: PHOTO_QUALITY_ISSUES }),
    coinMarks: text({ mode: 'json' }).$type<CoinMark[]>(),
    photoEstimate: text({ mode: 'json' }).$type<PhotoMeasurement>(),
    updatedAt: defineUpdatedAt(),
  },
  (table) => [
    uniqueIndex('tireReadingsByReport').on(table.reportId, table.position),
    index('tireReadingsByPosition').on(table.vehicleId, table.position, table.sequence),
    index('tireReadingsByMedia').on(table.mediaId),
  ],
);
