import { group, sort } from 'd3-array';
import { and, asc, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import { getReportOverall, type Report, type ReportPhoto } from '@/domain/reports/report';
import type { Settings } from '@/domain/settings/settings';
import {
  getTireSafety,
  needsGaugeCheck,
  TIRE_POSITIONS,
  type TireReading,
} from '@/domain/tire/tire';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { engineFindings, media, paintFindings, reports, tireReadings } from '../database/schema';

export function applyAlertThreshold(
  row: typeof tireReadings.$inferSelect,
  { alertThresholdMm }: Settings,
): TireReading {
  return {
    ...row,
    safety: getTireSafety({ minMm: row.minMm, alertThresholdMm }),
    isGaugeCheckNeeded: needsGaugeCheck(row, alertThresholdMm),
  };
}

function toPhoto({ width, height, ...columns }: typeof media.$inferSelect): ReportPhoto {
  if (width === null || height === null) throw new Error(`photo ${columns.id} has no size`);
  return { ...columns, width, height };
}

export function matchCompleteReports(vehicleId: string, type: CheckType): SQL | undefined {
  return and(
    eq(reports.vehicleId, vehicleId),
    eq(reports.type, type),
    eq(reports.status, 'complete'),
  );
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
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(limit);

  /** Groups rows by report, and skips the query when no report is of one of `types`. */
  async function selectChildRows<Row extends { reportId: string }>(
    types: CheckType[],
    selectRows: (reportIds: string[]) => Promise<Row[]>,
  ): Promise<Map<string, Row[]>> {
    const ids = rows.filter((row) => types.includes(row.type)).map((row) => row.id);
    return group(ids.length > 0 ? await selectRows(ids) : [], (row) => row.reportId);
  }

  const photoRows = await selectChildRows(['paint', 'tire'], (ids) =>
    session
      .select()
      .from(media)
      .where(and(inArray(media.reportId, ids), eq(media.kind, 'photo')))
      .orderBy(asc(media.capturedAt)),
  );
  const engineRows = await selectChildRows(['engine'], (ids) =>
    session.select().from(engineFindings).where(inArray(engineFindings.reportId, ids)),
  );
  const paintRows = await selectChildRows(['paint'], (ids) =>
    session.select().from(paintFindings).where(inArray(paintFindings.reportId, ids)),
  );
  const tireRows = await selectChildRows(['tire'], (ids) =>
    session.select().from(tireReadings).where(inArray(tireReadings.reportId, ids)),
  );

  return rows.map((row) => {
    const readings = (tireRows.get(row.id) ?? []).map((reading) =>
      applyAlertThreshold(reading, settings),
    );
    const report = {
      ...row,
      photos: (photoRows.get(row.id) ?? []).map(toPhoto),
      engineFindings: engineRows.get(row.id) ?? [],
      paintFindings: paintRows.get(row.id) ?? [],
      tireReadings: sort(readings, (reading) => TIRE_POSITIONS.indexOf(reading.position)),
    };
    return { ...report, overall: getReportOverall(report) };
  });
}

export async function selectLatestReport(
  session: Session,
  settings: Settings,
  condition: SQL | undefined,
): Promise<Report | null> {
  return (await selectReports(session, settings, condition, 1)).at(0) ?? null;
}

export function selectReport(session: Session, settings: Settings, reportId: string) {
  return selectLatestReport(session, settings, eq(reports.id, reportId));
}

export function getReport({ database, settings }: ServiceContext, reportId: string) {
  return database.read((session) => selectReport(session, settings, reportId));
}
