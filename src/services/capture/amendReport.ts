import { and, eq, inArray } from 'drizzle-orm';

import type { Photo } from '@/domain/capture/photo';
import { isSameArea } from '@/domain/paint/bodyAreas';
import type { PhotoReport } from '@/domain/reports/report';

import type { ServiceContext } from '../context';
import { insertPhotoContent, type PhotoContent } from './saveCapture';
import type { Session } from '../database/openDatabase';
import { media, reports, tireReadings } from '../database/schema';
import { getReport, selectReport } from '../reports/reportQueries';
import { deleteMediaFiles } from '../storage/mediaFiles';

async function markReportAnalyzing(session: Session, reportId: string): Promise<void> {
  await session
    .update(reports)
    .set({ status: 'analysing', errorCode: null })
    .where(eq(reports.id, reportId));
}

/** Returns a report to the `analysing` state, ahead of a retry. */
export function reopenReport({ database }: ServiceContext, reportId: string): Promise<void> {
  return database.write((session) => markReportAnalyzing(session, reportId));
}

function listTirePhotos(photos: readonly Photo[]) {
  return photos.filter((photo) => photo.type === 'tire');
}

/** A retake replaces the photos of its tire, or its area's photos that have no result or mark. */
function findReplacedPhotos(report: PhotoReport, retakes: readonly Photo[]): Photo[] {
  if (report.type === 'tire') {
    return [...report.photos, ...report.coinPhotos].filter((photo) =>
      listTirePhotos(retakes).some((retake) => retake.tirePosition === photo.tirePosition),
    );
  }
  return report.photos.filter(
    (photo) =>
      photo.agingScore === null &&
      !report.paintFindings.some((finding) => finding.mediaId === photo.id) &&
      retakes.some((retake) => retake.type === 'paint' && isSameArea(retake, photo)),
  );
}

/** Rejects with the error of a retake that would erase a tire's reading, possibly an unsafe one. */
async function assertReplacementsSucceed(
  context: ServiceContext,
  reportId: string,
  retakes: readonly Photo[],
): Promise<void> {
  const report = await getReport(context, reportId);
  if (report?.type !== 'tire') return;
  for (const photo of listTirePhotos(retakes)) {
    const hasReading = report.tireReadings.some(({ position }) => position === photo.tirePosition);
    if (hasReading) await context.analyzers.tire(photo);
  }
}

/** Adds retaken photos to a report and returns it to the `analysing` state. */
export async function amendReport(
  context: ServiceContext,
  { reportId, content }: { reportId: string; content: PhotoContent },
): Promise<void> {
  const { database, fileStorage, settings } = context;
  await assertReplacementsSucceed(context, reportId, content.photos);
  const replacedPhotos = await database.write(async (session) => {
    const report = await selectReport(session, settings, reportId);
    if (report?.type !== content.type) {
      throw new Error(`${content.type} report ${reportId} does not exist`);
    }

    const photos = findReplacedPhotos(report, content.photos);
    const photoIds = photos.map((photo) => photo.id);
    const positions = listTirePhotos(content.photos).map((photo) => photo.tirePosition);
    await session.delete(media).where(inArray(media.id, photoIds));
    await session
      .delete(tireReadings)
      .where(and(eq(tireReadings.reportId, reportId), inArray(tireReadings.position, positions)));
    await insertPhotoContent(session, report, content);
    await markReportAnalyzing(session, reportId);
    return photos;
  });
  await deleteMediaFiles(fileStorage, replacedPhotos);
}
