import { and, eq, exists, isNotNull, lt, type SQL } from 'drizzle-orm';

import { getCheckedZones, type Report } from '@/domain/reports/report';
import {
  findEngineChanges,
  findPaintChanges,
  findTreadChanges,
  type ChangeSummary,
} from '@/domain/reports/reportChanges';
import type { WearByPosition } from '@/domain/reports/reportDetail';
import type { Settings } from '@/domain/settings/settings';

import { matchCompleteReports, selectLatestReport } from './reportQueries';
import type { Session } from '../database/openDatabase';
import { media, reports } from '../database/schema';

function matchEarlierReports({ vehicleId, type, createdAt }: Report): SQL | undefined {
  return and(matchCompleteReports(vehicleId, type), lt(reports.createdAt, createdAt));
}

/** Zones and tires can have been checked on different days; the result counts from the earliest. */
function mergeSummaries(summaries: readonly ChangeSummary[]): ChangeSummary | null {
  if (summaries.length === 0) return null;
  return {
    previousCheckAt: Math.min(...summaries.map((summary) => summary.previousCheckAt)),
    changes: summaries.flatMap((summary) => summary.changes),
  };
}

async function selectEngineSummary(session: Session, settings: Settings, report: Report) {
  const previous = await selectLatestReport(session, settings, matchEarlierReports(report));
  if (!previous) return null;
  return { previousCheckAt: previous.createdAt, changes: findEngineChanges(previous, report) };
}

/** Compares each zone with the latest earlier report that covered that zone. */
async function selectPaintSummary(session: Session, settings: Settings, report: Report) {
  const summaries: ChangeSummary[] = [];
  for (const zone of getCheckedZones(report)) {
    const zonePhotos = session
      .select({ id: media.id })
      .from(media)
      .where(
        and(eq(media.reportId, reports.id), eq(media.zone, zone), isNotNull(media.agingScore)),
      );
    const condition = and(matchEarlierReports(report), exists(zonePhotos));
    const previous = await selectLatestReport(session, settings, condition);
    if (!previous) continue;
    const changes = findPaintChanges(previous, report, zone);
    summaries.push({ previousCheckAt: previous.createdAt, changes });
  }
  return mergeSummaries(summaries);
}

function getTireSummary(report: Report, tireWear: WearByPosition): ChangeSummary | null {
  return mergeSummaries(
    report.tireReadings.flatMap((reading): ChangeSummary[] => {
      const previous = tireWear[reading.position]?.previousSample;
      if (!previous) return [];
      return [
        { previousCheckAt: previous.measuredAt, changes: findTreadChanges(previous, reading) },
      ];
    }),
  );
}

export async function selectChangeSummary(
  session: Session,
  settings: Settings,
  report: Report,
  tireWear: WearByPosition,
): Promise<ChangeSummary | null> {
  if (report.status !== 'complete') return null;
  switch (report.type) {
    case 'engine':
      return selectEngineSummary(session, settings, report);
    case 'paint':
      return selectPaintSummary(session, settings, report);
    case 'tire':
      return getTireSummary(report, tireWear);
  }
}
