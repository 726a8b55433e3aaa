import { and, eq, inArray } from 'drizzle-orm';

import type { StoredImage } from '@/domain/capture/photo';
import { getPhotosWithoutResult, type PhotoReport } from '@/domain/reports/report';
import type { TirePosition } from '@/domain/tire/tire';

import { getReport, selectReport } from './reportQueries';
import type { ServiceContext } from '../context';
import { media, reports, tireReadings } from '../database/schema';
import { logRejection } from '../diagnostics/errorLog';
import { deleteReport } from '../storage/deletion';
import { deleteMediaFiles } from '../storage/mediaFiles';

/** One photo with its findings, or everything that the report holds about one tire. */
export type Removal = { reportId: string } & ({ photoId: string } | { position: TirePosition });

function splitItems(report: PhotoReport, removal: Removal) {
  if (report.type === 'paint') {
    const photos = report.photos.filter(({ id }) => 'photoId' in removal && id === removal.photoId);
    return { photos, position: null, isLastItem: photos.length === report.photos.length };
  }
  const position =
    'position' in removal
      ? removal.position
      : (report.photos.find(({ id }) => id === removal.photoId)?.tirePosition ?? null);
  const allPhotos = [...report.photos, ...report.coinPhotos];
  const photos: StoredImage[] = allPhotos.filter((photo) => photo.tirePosition === position);
  const isLastItem =
    photos.length === allPhotos.length &&
    report.tireReadings.every((reading) => reading.position === position);
  return { photos, position, isLastItem };
}

/** Returns the columns of a report whose remaining photos all lack a result; null when one has any. */
function getFailureColumns(report: PhotoReport) {
  const photos = getPhotosWithoutResult(report);
  const hasResult =
    report.type === 'tire' ? report.tireReadings.length > 0 : photos.length < report.photos.length;
  if (hasResult) return null;
  return { status: 'failed', errorCode: photos.at(0)?.errorCode ?? 'INTERRUPTED' } as const;
}

/** Removing the last item deletes the report. Resolves to true when it did. */
export async function removeFromReport(
  context: ServiceContext,
  removal: Removal,
): Promise<boolean> {
  const { database, fileStorage, settings } = context;
  const { reportId } = removal;
  const report = await getReport(context, reportId);
  if (!report || report.type === 'engine') {
    throw new Error(`photo report ${reportId} does not exist`);
  }
  const { photos, position, isLastItem } = splitItems(report, removal);
  if (isLastItem) {
    await deleteReport(context, reportId);
    return true;
  }

  await logRejection('clear exports', fileStorage.clearCache());
  await database.write(async (session) => {
    if (position) {
      await session
        .delete(tireReadings)
        .where(and(eq(tireReadings.reportId, reportId), eq(tireReadings.position, position)));
    }
    await session.delete(media).where(
      inArray(
        media.id,
        photos.map(({ id }) => id),
      ),
    );
    const remainder = await selectReport(session, settings, reportId);
    const failure = remainder && remainder.type !== 'engine' ? getFailureColumns(remainder) : null;
    // The new `updatedAt` tells a restore that an older backup's copy of the item was removed.
    await session
      .update(reports)
      .set({ ...failure, updatedAt: Date.now() })
      .where(eq(reports.id, reportId));
  });
  await deleteMediaFiles(fileStorage, photos);
  return false;
}
