import { eq } from 'drizzle-orm';

import type { Draft } from '@/domain/capture/draft';
import { CodedError } from '@/domain/common/errors';

import type { AppResources } from '../context';
import { isEmptyGarageAllowed } from './emptyGarage';
import { collectPaths, deleteMediaFiles, listMediaFiles } from './mediaFiles';
import { selectMediaPaths } from './mediaPaths';
import {
  loadRetainedPaths,
  readStoredDrafts,
  retainMediaFiles,
  retainUnreadableDrafts,
  saveDrafts,
} from './preferences';
import type { Session } from '../database/openDatabase';
import { reports, vehicles } from '../database/schema';
import { logError, logRejection } from '../diagnostics/errorLog';

export const INTERRUPTED_COLUMNS = { status: 'failed', errorCode: 'INTERRUPTED' } as const;

/** `updatedAt` stays: this is no edit, and must not outrank a finished analysis in a backup. */
async function failInterruptedReports(session: Session): Promise<void> {
  await session
    .update(reports)
    .set({ ...INTERRUPTED_COLUMNS, updatedAt: reports.updatedAt })
    .where(eq(reports.status, 'analysing'));
}

export function listDraftSequences({ photos, measurements }: Draft): number[] {
  return [...photos, ...measurements].map((item) => item.sequence);
}

/**
 * Repairs what a termination can leave behind, and resolves to the drafts that are still valid.
 * Runs at launch, before any capture can write a file. Rejects with `DATABASE_EMPTY`.
 */
export async function recoverStorage(resources: AppResources): Promise<Draft[]> {
  const { database, fileStorage, keyValueStorage, sequenceClock } = resources;
  // A full disk must not prevent the launch, because deleting reports is the way to free it.
  await logRejection('fail interrupted reports', database.write(failInterruptedReports));
  const { vehicleRows, ownedPaths } = await database.read(async (session) => ({
    vehicleRows: await session.select({ id: vehicles.id }).from(vehicles),
    ownedPaths: await selectMediaPaths(session),
  }));

  const unownedFiles = await listMediaFiles(fileStorage, ownedPaths);
  const hasOnlyFiles = vehicleRows.length === 0 && unownedFiles.length > 0;
  if (hasOnlyFiles && !(await database.read(isEmptyGarageAllowed))) {
    throw new CodedError('DATABASE_EMPTY', `no vehicle owns ${unownedFiles.length} media files`);
  }

  const unownedPaths = collectPaths(unownedFiles);
  const { drafts: storedDrafts, unreadableJson } = await readStoredDrafts(keyValueStorage);
  const drafts = storedDrafts
    .filter((draft) => vehicleRows.some((vehicle) => vehicle.id === draft.vehicleId))
    .filter((draft) => !draft.photos.some((photo) => ownedPaths.has(photo.localUri)))
    .map((draft) => ({
      ...draft,
      photos: draft.photos.filter((photo) => unownedPaths.has(photo.localUri)),
    }));
  for (const sequence of drafts.flatMap(listDraftSequences)) sequenceClock.advanceTo(sequence);

  const draftPaths = collectPaths(drafts.flatMap((draft) => draft.photos));
  const orphanFiles = unownedFiles.filter(({ localUri }) => !draftPaths.has(localUri));
  if (unreadableJson !== null) {
    logError('load drafts', new Error('a stored draft is invalid'));
    // A failure here stops the launch, because the next save would erase the only record.
    await retainMediaFiles(keyValueStorage, orphanFiles);
    await retainUnreadableDrafts(keyValueStorage, unreadableJson);
  }
  await logRejection('save drafts', saveDrafts(keyValueStorage, drafts));

  const retainedPaths = await loadRetainedPaths(keyValueStorage);
  await deleteMediaFiles(
    fileStorage,
    orphanFiles.filter(({ localUri }) => !retainedPaths.has(localUri)),
  );
  return drafts;
}
