import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { canJoinReport } from '@/domain/capture/retake';
import type { MeasurementEntry } from '@/domain/tire/measuring';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

import { listTireChanges } from './tireChanges';
import { analyzeReport } from '../capture/analyzeReport';
import { insertPhotoContent, insertPhotoReport } from '../capture/saveCapture';
import type { ServiceContext } from '../context';
import { media, reports, tireReadings } from '../database/schema';
import { getReport, selectReport } from '../reports/reportQueries';
import { toMeasurement } from '../reports/tireReadings';
import { deleteMediaFiles } from '../storage/mediaFiles';

/** Those of five checks. */
const RECENT_MEASUREMENT_COUNT = 20;

type ReportEntry = MeasurementEntry & { reportId: string };

/** Replaces the report's reading of that tire. Also completes a failed report, which now has one. */
export async function saveMeasurement(
  { database, fileStorage, settings }: ServiceContext,
  { reportId, measurement, photos = [] }: ReportEntry,
): Promise<void> {
  const replacedPhotos = await database.write(async (session) => {
    const report = await selectReport(session, settings, reportId);
    if (report?.type !== 'tire') throw new Error(`tire report ${reportId} does not exist`);
    const coinPhotos = report.coinPhotos.filter(
      ({ tirePosition }) => tirePosition === measurement.position,
    );
    const coinPhotoIds = coinPhotos.map(({ id }) => id);
    await session.delete(media).where(inArray(media.id, coinPhotoIds));
    await insertPhotoContent(session, report, {
      type: 'tire',
      photos,
      measurements: [measurement],
    });
    await session
      .update(reports)
      .set({ status: 'complete', errorCode: null })
      .where(and(eq(reports.id, reportId), eq(reports.status, 'failed')));
    return coinPhotos;
  });
  await deleteMediaFiles(fileStorage, replacedPhotos);
}

/**
 * Stores a new measurement in the report, or in a new report of the same inspection when it is of
 * another day or follows a tire change. Resolves to the id of the report that holds it.
 */
export async function addMeasurement(context: ServiceContext, entry: ReportEntry): Promise<string> {
  const { reportId, measurement, photos = [] } = entry;
  const report = await getReport(context, reportId);
  if (report?.type !== 'tire') throw new Error(`tire report ${reportId} does not exist`);
  const { vehicleId, inspectionId, odoUnit } = report;
  if (canJoinReport(measurement, report, await listTireChanges(context, vehicleId))) {
    await saveMeasurement(context, entry);
    return reportId;
  }

  const newReportId = await context.database.write((session) =>
    insertPhotoReport(context, session, {
      vehicleId,
      inspectionId,
      reading: { odometer: null, odoUnit },
      content: { type: 'tire', photos, measurements: [measurement] },
    }),
  );
  await analyzeReport(context, { reportId: newReportId });
  return newReportId;
}

/** Resolves to the latest coin and gauge measurements of all vehicles. */
export async function listRecentMeasurements({
  database,
}: ServiceContext): Promise<ManualMeasurement[]> {
  const rows = await database.read((session) =>
    session
      .select()
      .from(tireReadings)
      .where(ne(tireReadings.measurementMethod, 'photo'))
      .orderBy(desc(tireReadings.sequence))
      .limit(RECENT_MEASUREMENT_COUNT),
  );
  return rows.map(toMeasurement).filter((measurement) => measurement.measurementMethod !== 'photo');
}
