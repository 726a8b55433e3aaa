import { group, sort } from 'd3-array';
import { and, desc, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import type { Report } from '@/domain/reports/report';
import type { Settings } from '@/domain/settings/settings';
import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { createTireReading } from '@/domain/tire/tireSets';

import { selectPhotos } from './photoRows';
import { toMeasurement } from './tireReadings';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { engineFindings, media, paintFindings, reports, tireReadings } from '../database/schema';
import { selectRows } from '../database/selectRows';
import { selectTireHistories } from '../tires/tireHistory';

/** The SQL form of `getActiveFindings`. */
export const IS_ACTIVE_FINDING = and(
  isNull(paintFindings.dismissedAt),
  or(eq(paintFindings.isSuggestion, false), isNotNull(paintFindings.confirmedAt)),
);

export function matchCompleteReports(vehicleId: string, type: CheckType): SQL | undefined {
  return and(
    eq(reports.vehicleId, vehicleId),
    eq(reports.type, type),
    eq(reports.status, 'complete'),
  );
}

type ReportRow = typeof reports.$inferSelect;

/** Resolves to a lookup by report id, and skips the query when no report is of one of `types`. */
async function selectChildRows<Row extends { reportId: string }>(
  rows: readonly ReportRow[],
  types: CheckType[],
  selectRows: (reportIds: string[]) => Promise<Row[]>,
): Promise<(reportId: string) => Row[]> {
  const ids = rows.filter((row) => types.includes(row.type)).map((row) => row.id);
  const rowsByReportId = group(ids.length > 0 ? await selectRows(ids) : [], (row) => row.reportId);
  return (reportId) => rowsByReportId.get(reportId) ?? [];
}

/** Returns at most `limit` reports that match `condition`, newest first, with their results. */
export async function selectReports(
  session: Session,
  settings: Settings,
  condition: SQL | undefined,
  limit: number,
): Promise<Report[]> {
  const rows = await session
    .select()
    .from(reports)
    .where(condition)
    .orderBy(desc(reports.sequence), desc(reports.id))
    .limit(limit);

  const getPhotos = await selectChildRows(rows, ['paint', 'tire'], (ids) =>
    selectPhotos(session, inArray(media.reportId, ids)),
  );
  const getRecordings = await selectChildRows(rows, ['engine'], (ids) =>
    session
      .select({ reportId: media.reportId, clippingRatio: media.clippingRatio })
      .from(media)
      .where(inArray(media.reportId, ids)),
  );
  const getEngineFindings = await selectChildRows(rows, ['engine'], (ids) =>
    session.select().from(engineFindings).where(inArray(engineFindings.reportId, ids)),
  );
  const getPaintFindings = await selectChildRows(rows, ['paint'], (ids) =>
    selectRows(session, paintFindings, inArray(paintFindings.reportId, ids)),
  );
  const getReadingRows = await selectChildRows(rows, ['tire'], (ids) =>
    selectRows(session, tireReadings, inArray(tireReadings.reportId, ids)),
  );
  const getTireHistory = await selectTireHistories(
    session,
    rows.filter((row) => row.type === 'tire').map((row) => row.vehicleId),
  );

  return rows.map(({ type, ...row }): Report => {
    const photos = getPhotos(row.id);
    switch (type) {
      case 'engine':
        return {
          ...row,
          type,
          engineFindings: getEngineFindings(row.id),
          clippingRatio: getRecordings(row.id).at(0)?.clippingRatio ?? 0,
        };
      case 'paint':
        return {
          ...row,
          type,
          photos: photos.filter((photo) => photo.type === 'paint'),
          paintFindings: getPaintFindings(row.id),
        };
      case 'tire':
        return {
          ...row,
          type,
          photos: photos.filter((photo) => photo.type === 'tire'),
          coinPhotos: photos.filter((photo) => photo.type === 'coin'),
          tireReadings: sort(getReadingRows(row.id), ({ position }) =>
            TIRE_POSITIONS.indexOf(position),
          ).map((readingRow) =>
            createTireReading(
              toMeasurement(readingRow),
              getTireHistory(row.vehicleId),
              settings.alertThresholdMm,
            ),
          ),
        };
    }
  });
}

export async function selectReport(
  session: Session,
  settings: Settings,
  reportId: string,
): Promise<Report | null> {
  return (await selectReports(session, settings, eq(reports.id, reportId), 1)).at(0) ?? null;
}

export function getReport({ database, settings }: ServiceContext, reportId: string) {
  return database.read((session) => selectReport(session, settings, reportId));
}
