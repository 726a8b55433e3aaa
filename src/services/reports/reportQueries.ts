import { group, sort } from 'd3-array';
import { and, asc, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { CheckType } from '@/domain/check';
import { getReportOverall, type Report, type ReportPhoto } from '@/domain/report';
import type { Settings } from '@/domain/settings';
import { getTireSafety, TIRE_POSITIONS, type TireReading } from '@/domain/tire';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { engineFindings, media, paintFindings, reports, tireReadings } from '../database/schema';

export function addSafety(
  row: typeof tireReadings.$inferSelect,
  { alertThresholdMm }: Settings,
): TireReading {
  return { ...row, safety: getTireSafety({ minMm: row.minMm, alertThresholdMm }) };
}

function toPhoto({ width, height, ...columns }: typeof media.$inferSelect): ReportPhoto {
  if (width === null || height === null) throw new Error(`photo ${columns.id} has no size`);
  return { ...columns, width, height };
}

function groupByReport<Row extends { reportId: string }>(rows: Row[]): Map<string, Row[]> {
  return group(rows, (row) => row.reportId);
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
  if (rows.length === 0) return [];

  const ids = rows.map((row) => row.id);
  const photoRows = groupByReport(
    await session
      .select()
      .from(media)
      .where(and(inArray(media.reportId, ids), eq(media.kind, 'photo')))
      .orderBy(asc(media.capturedAt)),
  );
  const engineRows = groupByReport(
    await session.select().from(engineFindings).where(inArray(engineFindings.reportId, ids)),
  );
  const paintRows = groupByReport(
    await session.select().from(paintFindings).where(inArray(paintFindings.reportId, ids)),
  );
  const tireRows = groupByReport(
    await session.select().from(tireReadings).where(inArray(tireReadings.reportId, ids)),
  );

  return rows.map((row) => {
    const readings = (tireRows.get(row.id) ?? []).map((reading) => addSafety(reading, settings));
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
