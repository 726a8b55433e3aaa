import { and, eq, inArray, isNull } from 'drizzle-orm';

import { findItemPosition } from '@/domain/capture/draft';
import type { Photo } from '@/domain/capture/photo';
import { canJoinReport } from '@/domain/capture/retake';
import type { OdometerReading } from '@/domain/common/units';
import { isSameArea } from '@/domain/paint/bodyAreas';
import type { PhotoReport } from '@/domain/reports/report';

import type { ServiceContext } from '../context';
import { findPhotoRejections, type PhotoRejections } from './importPhoto';
import { insertPhotoContent, insertPhotoReport, listItems, type PhotoContent } from './saveCapture';
import type { Session } from '../database/openDatabase';
import { media, reports, tireChanges, tireReadings } from '../database/schema';
import { selectVehicle } from '../garage/vehicles';
import { selectReport } from '../reports/reportQueries';
import { deleteMediaFiles } from '../storage/mediaFiles';

interface Retake {
  vehicleId: string;
  reportId: string;
  content: PhotoContent;
}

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

/** Resolves to null when the report no longer exists, or when an item does not belong in it. */
async function selectJoinableReport(
  { settings }: ServiceContext,
  session: Session,
  { reportId, content }: Retake,
): Promise<PhotoReport | null> {
  const report = await selectReport(session, settings, reportId);
  if (report?.type !== content.type) return null;
  const changes = await session
    .select({ sequence: tireChanges.sequence })
    .from(tireChanges)
    .where(and(eq(tireChanges.vehicleId, report.vehicleId), isNull(tireChanges.deletedAt)));
  return listItems(content).every((item) => canJoinReport(item, report, changes)) ? report : null;
}

/** Rejects with the error of a retake that would erase a tire's reading, possibly an unsafe one. */
async function assertReplacementsSucceed(context: ServiceContext, retake: Retake): Promise<void> {
  const report = await context.database.read((session) =>
    selectJoinableReport(context, session, retake),
  );
  if (report?.type !== 'tire') return;
  for (const photo of listTirePhotos(retake.content.photos)) {
    const hasReading = report.tireReadings.some(({ position }) => position === photo.tirePosition);
    if (hasReading) await context.analyzers.analyzeTire(photo);
  }
}

/**
 * A tire's new photo replaces all its photos, and its new measurement replaces its coin photos.
 * A usable paint photo replaces the failed photos of its area that the user has not marked.
 */
function findReplacedPhotos(
  report: PhotoReport,
  content: PhotoContent,
  rejections: PhotoRejections,
): Photo[] {
  if (report.type === 'tire') {
    const photoPositions = listTirePhotos(content.photos).map((photo) => photo.tirePosition);
    const itemPositions = listItems(content).map(findItemPosition);
    return [
      ...report.photos.filter((photo) => photoPositions.includes(photo.tirePosition)),
      ...report.coinPhotos.filter((photo) => itemPositions.includes(photo.tirePosition)),
    ];
  }
  const usablePhotos = content.photos.filter((photo) => !rejections[photo.id]);
  return report.photos.filter(
    (photo) =>
      photo.errorCode !== null &&
      !report.paintFindings.some((finding) => finding.mediaId === photo.id) &&
      usablePhotos.some((retake) => retake.type === 'paint' && isSameArea(retake, photo)),
  );
}

async function replaceItems(
  session: Session,
  report: PhotoReport,
  content: PhotoContent,
  replacedPhotos: readonly Photo[],
): Promise<void> {
  const photoIds = replacedPhotos.map((photo) => photo.id);
  const positions = listTirePhotos(content.photos).map((photo) => photo.tirePosition);
  await session.delete(media).where(inArray(media.id, photoIds));
  await session
    .delete(tireReadings)
    .where(and(eq(tireReadings.reportId, report.id), inArray(tireReadings.position, positions)));
  await insertPhotoContent(session, report, content);
  await markReportAnalyzing(session, report.id);
}

/** The report stays in the original's inspection. The car can have moved, so it has no odometer. */
async function insertSeparateReport(
  context: ServiceContext,
  session: Session,
  { vehicleId, reportId, content }: Retake,
): Promise<string> {
  const vehicle = await selectVehicle(session, vehicleId);
  if (!vehicle) throw new Error(`vehicle ${vehicleId} does not exist`);
  const original = await selectReport(session, context.settings, reportId);
  const inspectionId = original?.inspectionId ?? null;
  const reading: OdometerReading = { odometer: null, odoUnit: vehicle.odoUnit };
  return insertPhotoReport(context, session, { vehicleId, inspectionId, reading, content });
}

/**
 * Adds a retake to its report or, when it does not belong there, to a new one. Resolves to the id
 * of the report that holds it, which is in the `analysing` state.
 */
export async function amendReport(context: ServiceContext, retake: Retake): Promise<string> {
  const { content } = retake;
  await assertReplacementsSucceed(context, retake);
  const rejections =
    content.type === 'paint' ? await findPhotoRejections(context, content.photos) : {};
  const { reportId, replacedPhotos } = await context.database.write(async (session) => {
    const report = await selectJoinableReport(context, session, retake);
    if (!report) {
      return { reportId: await insertSeparateReport(context, session, retake), replacedPhotos: [] };
    }
    const photos = findReplacedPhotos(report, content, rejections);
    await replaceItems(session, report, content, photos);
    return { reportId: report.id, replacedPhotos: photos };
  });
  await deleteMediaFiles(context.fileStorage, replacedPhotos);
  return reportId;
}
