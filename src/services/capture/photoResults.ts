import { eq } from 'drizzle-orm';

import type { PaintSubject, Photo, TireSubject } from '@/domain/capture/photo';
import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { getPhotosWithoutResult, type PhotoReport } from '@/domain/reports/report';
import { createTreadProfile, orientDepths, roundDepth } from '@/domain/tire/tire';

import type { ServiceContext } from '../context';
import type { ResultWriter } from './resultWriter';
import type { Session } from '../database/openDatabase';
import { media } from '../database/schema';
import { insertPaintFindings } from '../paint/insertPaintFindings';
import { upsertMeasurement } from '../reports/tireReadings';

async function updatePhoto(
  session: Session,
  photo: Photo,
  columns: Partial<typeof media.$inferInsert>,
) {
  await session.update(media).set(columns).where(eq(media.id, photo.id));
}

async function computePaintResult(
  context: ServiceContext,
  photo: Photo<PaintSubject>,
): Promise<ResultWriter> {
  const analysis = await context.analyzers.analyzePaint(photo);
  return async (session, report) => {
    await updatePhoto(session, photo, { errorCode: null, agingScore: analysis.agingScore });
    await insertPaintFindings(session, report, photo, analysis);
    return null;
  };
}

async function computeTireResult(
  context: ServiceContext,
  photo: Photo<TireSubject>,
): Promise<ResultWriter> {
  const estimate = await context.analyzers.analyzeTire(photo);
  const profile = createTreadProfile(orientDepths(estimate, photo.innerSide));
  return async (session, report) => {
    await updatePhoto(session, photo, { errorCode: null });
    await upsertMeasurement(session, report, {
      profile,
      minMm: profile.minMm,
      position: photo.tirePosition,
      measuredAt: photo.capturedAt,
      sequence: photo.sequence,
      qualityIssue: photo.qualityIssue,
      measurementMethod: 'photo',
      mediaId: photo.id,
      lowerBoundMm: roundDepth(estimate.lowerBoundMm),
      upperBoundMm: roundDepth(estimate.upperBoundMm),
    });
    return null;
  };
}

function createErrorWriter(photo: Photo, error: unknown): ResultWriter {
  const errorCode = getErrorCode(error);
  return async (session) => {
    await updatePhoto(session, photo, { errorCode });
    return errorCode;
  };
}

/** An error belongs to its photo. The report fails only when nothing in it has a result. */
export async function computePhotoResults(
  context: ServiceContext,
  initialReport: PhotoReport,
): Promise<ResultWriter> {
  const writersByPhotoId = new Map<string, ResultWriter>();
  for (const photo of getPhotosWithoutResult(initialReport)) {
    const result =
      photo.type === 'tire'
        ? computeTireResult(context, photo)
        : computePaintResult(context, photo);
    const writeResult = await result.catch((error: unknown) => createErrorWriter(photo, error));
    writersByPhotoId.set(photo.id, writeResult);
  }

  return async (session, report) => {
    if (report.type === 'engine') throw new TypeError(`report ${report.id} has no photos`);
    // A gauge value or a retake that arrived during the analysis takes precedence over its photo.
    const photos = getPhotosWithoutResult(report);
    const errorCodes: (ErrorCode | null)[] = [];
    for (const photo of photos) {
      const writeResult = writersByPhotoId.get(photo.id);
      if (writeResult) errorCodes.push(await writeResult(session, report));
    }
    const hadResult =
      report.type === 'tire'
        ? report.tireReadings.length > 0
        : photos.length < report.photos.length;
    if (hadResult || errorCodes.includes(null)) return null;
    return errorCodes.at(0) ?? 'MEDIA_MISSING';
  };
}
