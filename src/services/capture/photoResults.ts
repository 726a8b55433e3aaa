import { eq } from 'drizzle-orm';

import { getErrorCode } from '@/domain/errors';
import type { Photo } from '@/domain/photo';
import { getPhotosWithoutResult, type Report, type ReportPhoto } from '@/domain/report';
import { createTreadProfile, orientDepths, roundDepth } from '@/domain/tire';

import type { ServiceContext } from '../context';
import type { PendingResult } from './pendingResult';
import type { Session } from '../database/openDatabase';
import { media, paintFindings } from '../database/schema';
import { upsertTireReading } from '../reports/tireReadings';

async function updatePhoto(session: Session, photo: Photo, columns: Partial<ReportPhoto>) {
  await session.update(media).set(columns).where(eq(media.id, photo.id));
}

async function computePaintResult(
  context: ServiceContext,
  report: Report,
  photo: Photo,
): Promise<PendingResult> {
  const { findings, agingScore } = await context.analyzers.paint(photo);
  const rows = findings.map((finding, index) => ({
    ...finding,
    id: `${photo.id}-${index}`,
    reportId: report.id,
    mediaId: photo.id,
    origin: 'model' as const,
  }));
  return {
    errorCode: null,
    storeResult: async (session) => {
      await updatePhoto(session, photo, { errorCode: null, agingScore });
      if (rows.length > 0) await session.insert(paintFindings).values(rows).onConflictDoNothing();
    },
  };
}

async function computeTireResult(
  context: ServiceContext,
  report: Report,
  photo: Photo,
): Promise<PendingResult> {
  const { tirePosition, innerSide } = photo;
  if (!tirePosition || !innerSide) {
    throw new Error(`photo ${photo.id} lacks tirePosition or innerSide`);
  }
  const estimate = await context.analyzers.tire(photo);
  return {
    errorCode: null,
    storeResult: async (session) => {
      await updatePhoto(session, photo, { errorCode: null });
      await upsertTireReading(session, report, {
        ...createTreadProfile(orientDepths(estimate, innerSide)),
        position: tirePosition,
        measurementMethod: 'photo',
        mediaId: photo.id,
        lowerBoundMm: roundDepth(estimate.lowerBoundMm),
        upperBoundMm: roundDepth(estimate.upperBoundMm),
      });
    },
  };
}

/** An error belongs to its photo. The report fails only when nothing in it has a result. */
export async function computePhotoResults(
  context: ServiceContext,
  report: Report,
): Promise<PendingResult> {
  const computeResult = report.type === 'tire' ? computeTireResult : computePaintResult;
  const photos = getPhotosWithoutResult(report);
  const results = await Promise.all(
    photos.map((photo) =>
      computeResult(context, report, photo).catch((error: unknown): PendingResult => {
        const errorCode = getErrorCode(error);
        return { errorCode, storeResult: (session) => updatePhoto(session, photo, { errorCode }) };
      }),
    ),
  );

  const hasStoredResult = photos.length < report.photos.length || report.tireReadings.length > 0;
  const hasResult = hasStoredResult || results.some((result) => result.errorCode === null);
  return {
    errorCode: hasResult ? null : (results.at(0)?.errorCode ?? 'MEDIA_MISSING'),
    storeResult: async (session) => {
      for (const result of results) await result.storeResult(session);
    },
  };
}
