import { eq } from 'drizzle-orm';

import type { Photo } from '@/domain/capture/photo';
import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { getPhotosWithoutResult, type Report, type ReportPhoto } from '@/domain/reports/report';
import { createTreadProfile, orientDepths, roundDepth } from '@/domain/tire/tire';

import type { ServiceContext } from '../context';
import type { ResultWriter } from './resultWriter';
import type { Session } from '../database/openDatabase';
import { media, paintFindings } from '../database/schema';
import { upsertTireReading } from '../reports/tireReadings';

async function updatePhoto(session: Session, photo: Photo, columns: Partial<ReportPhoto>) {
  await session.update(media).set(columns).where(eq(media.id, photo.id));
}

async function computePaintResult(context: ServiceContext, photo: Photo): Promise<ResultWriter> {
  const { findings, agingScore } = await context.analyzers.paint(photo);
  return async (session, report) => {
    const rows = findings.map((finding, index) => ({
      ...finding,
      id: `${photo.id}-${index}`,
      reportId: report.id,
      mediaId: photo.id,
      origin: 'model' as const,
    }));
    await updatePhoto(session, photo, { errorCode: null, agingScore });
    if (rows.length > 0) await session.insert(paintFindings).values(rows);
    return null;
  };
}

async function computeTireResult(context: ServiceContext, photo: Photo): Promise<ResultWriter> {
  const { tirePosition, innerSide } = photo;
  if (!tirePosition || !innerSide) {
    throw new Error(`photo ${photo.id} lacks tirePosition or innerSide`);
  }
  const estimate = await context.analyzers.tire(photo);
  return async (session, report) => {
    await updatePhoto(session, photo, { errorCode: null });
    await upsertTireReading(session, report, {
      ...createTreadProfile(orientDepths(estimate, innerSide)),
      position: tirePosition,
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
  initialReport: Report,
): Promise<ResultWriter> {
  const computeResult = initialReport.type === 'tire' ? computeTireResult : computePaintResult;
  const writersByPhotoId = new Map<string, ResultWriter>();
  for (const photo of getPhotosWithoutResult(initialReport)) {
    const writeResult = await computeResult(context, photo).catch((error: unknown) =>
      createErrorWriter(photo, error),
    );
    writersByPhotoId.set(photo.id, writeResult);
  }

  return async (session, report) => {
    // A gauge value or a retake that arrived during the analysis takes precedence over its photo.
    const photos = getPhotosWithoutResult(report);
    const errorCodes: (ErrorCode | null)[] = [];
    for (const photo of photos) {
      const writeResult = writersByPhotoId.get(photo.id);
      if (writeResult) errorCodes.push(await writeResult(session, report));
    }
    const hadResult = photos.length < report.photos.length || report.tireReadings.length > 0;
    if (hadResult || errorCodes.includes(null)) return null;
    return errorCodes.at(0) ?? 'MEDIA_MISSING';
  };
}
