import { and, asc, eq, lte } from 'drizzle-orm';

import { convertOdometer } from '@/domain/common/units';
import type { Recording, Report } from '@/domain/reports/report';
import type { ReportDetail, WearByPosition } from '@/domain/reports/reportDetail';
import { getMountPeriods } from '@/domain/tire/tireMounts';
import { computeTireWear } from '@/domain/tire/tireWear';

import type { ServiceContext } from '../context';
import { selectChangeSummary } from './changeSummary';
import { matchCompleteReports, selectReport } from './reportQueries';
import type { Session } from '../database/openDatabase';
import { media, reports, tireReadings } from '../database/schema';
import { selectTireMounts } from '../garage/tireChanges';
import { selectVehicle } from '../garage/vehicles';

export async function selectRecording(
  session: Session,
  reportId: string,
): Promise<Recording | null> {
  const row = await session
    .select()
    .from(media)
    .where(and(eq(media.reportId, reportId), eq(media.kind, 'audio')))
    .get();
  if (!row) return null;
  return { ...row, durationS: row.durationS ?? 0, clippingRatio: row.clippingRatio ?? 0 };
}

async function selectTireWear(session: Session, report: Report): Promise<WearByPosition> {
  const periods = getMountPeriods(await selectTireMounts(session, report.vehicleId));
  const rows = await session
    .select({
      reportId: reports.id,
      odometer: reports.odometer,
      odoUnit: reports.odoUnit,
      position: tireReadings.position,
      measuredAt: tireReadings.measuredAt,
      minMm: tireReadings.minMm,
    })
    .from(reports)
    .innerJoin(tireReadings, eq(tireReadings.reportId, reports.id))
    .where(
      and(matchCompleteReports(report.vehicleId, 'tire'), lte(reports.createdAt, report.createdAt)),
    )
    .orderBy(asc(reports.createdAt));

  const history = rows.map((row) => ({ ...row, odometerKm: convertOdometer(row, 'km') }));
  return Object.fromEntries(
    history
      .filter((sample) => sample.reportId === report.id)
      .map((sample) => [sample.position, computeTireWear(sample, history, periods)]),
  );
}

export function getReportDetail(
  { database, settings }: ServiceContext,
  reportId: string,
): Promise<ReportDetail | null> {
  return database.read(async (session) => {
    const report = await selectReport(session, settings, reportId);
    const vehicle = report && (await selectVehicle(session, report.vehicleId));
    if (!report || !vehicle) return null;

    const tireWear = report.type === 'tire' ? await selectTireWear(session, report) : {};
    return {
      report,
      vehicle,
      tireWear,
      recording: await selectRecording(session, reportId),
      changeSummary: await selectChangeSummary(session, settings, report, tireWear),
    };
  });
}
