import { and, eq, inArray } from 'drizzle-orm';

import type { Draft } from '@/domain/capture/draft';

import type { AppResources } from '../context';
import { deleteMediaFiles, listMediaFiles } from './mediaFiles';
import { selectMediaPaths } from './mediaPaths';
import { loadDrafts, saveDrafts } from './preferences';
import type { Session } from '../database/openDatabase';
import { reports, vehicles } from '../database/schema';
import { logRejection } from '../diagnostics/errorLog';

function collectPaths(files: readonly { localUri: string }[]): Set<string> {
  return new Set(files.map((file) => file.localUri));
}

/** Marks the `analysing` reports as failed: those among `reportIds`, or else all of them. */
export async function failInterruptedReports(session: Session, reportIds?: string[]) {
  await session
    .update(reports)
    .set({ status: 'failed', errorCode: 'INTERRUPTED' })
    .where(and(eq(reports.status, 'analysing'), reportIds && inArray(reports.id, reportIds)));
}

/**
 * Repairs what a termination can leave behind, and resolves to the drafts that are still valid.
 * Runs at launch, before any capture can write a file.
 */
export async function recoverStorage(resources: AppResources): Promise<Draft[]> {
  const { database, fileStorage, keyValueStorage } = resources;
  // A full disk must not prevent the launch, because deleting reports is the way to free it.
  await logRejection(
    'fail interrupted reports',
    database.write((session) => failInterruptedReports(session)),
  );
  const { vehicleRows, reportPaths } = await database.read(async (session) => ({
    vehicleRows: await session.select({ id: vehicles.id }).from(vehicles),
    reportPaths: await selectMediaPaths(session),
  }));

  const unownedFiles = await listMediaFiles(fileStorage, reportPaths);
  const unownedPaths = collectPaths(unownedFiles);
  const drafts = (await loadDrafts(keyValueStorage))
    .filter((draft) => vehicleRows.some((vehicle) => vehicle.id === draft.vehicleId))
    .filter((draft) => !draft.photos.some((photo) => reportPaths.has(photo.localUri)))
    .map((draft) => ({
      ...draft,
      photos: draft.photos.filter((photo) => unownedPaths.has(photo.localUri)),
    }));
  await logRejection('save drafts', saveDrafts(keyValueStorage, drafts));

  for (const { sequence } of drafts.flatMap((draft) => [...draft.photos, ...draft.measurements])) {
    resources.sequenceClock.advanceTo(sequence);
  }

  const draftPaths = collectPaths(drafts.flatMap((draft) => draft.photos));
  await deleteMediaFiles(
    fileStorage,
    unownedFiles.filter(({ localUri }) => !draftPaths.has(localUri)),
  );
  return drafts;
}
