import { eq } from 'drizzle-orm';

import type { Draft } from '@/domain/draft';

import type { AppResources } from '../context';
import { deleteMediaFiles, listMediaFiles } from './mediaFiles';
import { loadDrafts } from './preferences';
import { media, reports, vehicles } from '../database/schema';

function collectPaths(files: readonly { localUri: string }[]): Set<string> {
  return new Set(files.map((file) => file.localUri));
}

/**
 * Repairs what a termination can leave behind, and resolves to the drafts that are still valid.
 * Runs at launch, before any capture can write a file.
 */
export async function recoverStorage(resources: AppResources): Promise<Draft[]> {
  const { database, fileStorage, keyValueStorage } = resources;
  const { vehicleRows, mediaRows } = await database.write(async (session) => {
    await session
      .update(reports)
      .set({ status: 'failed', errorCode: 'INTERRUPTED' })
      .where(eq(reports.status, 'analysing'));
    return {
      vehicleRows: await session.select({ id: vehicles.id }).from(vehicles),
      mediaRows: await session.select({ localUri: media.localUri }).from(media),
    };
  });

  const files = await listMediaFiles(fileStorage);
  const existingPaths = collectPaths(files);
  const reportPaths = collectPaths(mediaRows);
  const drafts = (await loadDrafts(keyValueStorage))
    .filter((draft) => vehicleRows.some((vehicle) => vehicle.id === draft.vehicleId))
    .filter((draft) => !draft.photos.some((photo) => reportPaths.has(photo.localUri)))
    .map((draft) => ({
      ...draft,
      photos: draft.photos.filter((photo) => existingPaths.has(photo.localUri)),
    }));

  const draftPaths = collectPaths(drafts.flatMap((draft) => draft.photos));
  await deleteMediaFiles(
    fileStorage,
    files.filter(({ localUri }) => !reportPaths.has(localUri) && !draftPaths.has(localUri)),
  );
  return drafts;
}
