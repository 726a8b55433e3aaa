import { and, eq, inArray } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';

import { countDraftItems, hasDraftKey, type Draft } from '@/domain/capture/draft';

import type { Archive } from './archive';
import { DRAFTS_PATH } from './format';
import type { MergeLog } from './mergeLog';
import { readJsonLines } from './readJsonLines';
import { assertMediaPath } from './readRows';
import type { Session } from '../database/openDatabase';
import { reports, tireReadings } from '../database/schema';
import { listDraftSequences } from '../storage/recovery';
import { draftSchema } from '../storage/storageSchemas';

export interface DraftChanges {
  /** Local drafts to remove without their files, which a report or an added draft now owns. */
  removed: Draft[];
  added: Draft[];
}

/** Omits empty drafts, and the import that was pending on the other phone. */
export async function readBackupDrafts(archive: Archive): Promise<Draft[]> {
  if (!archive.entriesByPath.has(DRAFTS_PATH)) return [];
  const drafts: Draft[] = [];
  await readJsonLines(archive, DRAFTS_PATH, draftSchema, (batch) => drafts.push(...batch));
  for (const photo of drafts.flatMap((draft) => draft.photos)) assertMediaPath(photo.localUri);
  return drafts
    .filter((draft) => countDraftItems(draft) > 0)
    .map((draft) => ({ ...draft, pendingImport: null }));
}

export function filterPhotos(draft: Draft, isKept: (localUri: string) => boolean): Draft {
  return { ...draft, photos: draft.photos.filter((photo) => isKept(photo.localUri)) };
}

function hasOwnedPhoto(draft: Draft, ownedPaths: Set<string>): boolean {
  return draft.photos.some((photo) => ownedPaths.has(photo.localUri));
}

/** A report and its readings take their sequences from the items of their draft. */
async function hasSubmittedItem(session: Session, draft: Draft): Promise<boolean> {
  for (const table of [reports, tireReadings]) {
    const condition = and(
      eq(table.vehicleId, draft.vehicleId),
      inArray(table.sequence, listDraftSequences(draft)),
    );
    if ((await session.$count(table, condition)) > 0) return true;
  }
  return false;
}

/** `ownedPaths` are the files that the merged rows refer to. */
export async function mergeDrafts(
  session: Session,
  sources: { localDrafts: Draft[]; backupDrafts: Draft[]; ownedPaths: Set<string> },
  log: MergeLog,
): Promise<DraftChanges> {
  const { localDrafts, backupDrafts, ownedPaths } = sources;
  // Discarding a draft that the other phone has submitted would delete the report's photos.
  const removed = localDrafts.filter((draft) => hasOwnedPhoto(draft, ownedPaths));
  const added = removed
    .map((draft) => filterPhotos(draft, (localUri) => !ownedPaths.has(localUri)))
    .filter((draft) => draft.photos.length > 0);
  const keptDrafts = [...localDrafts.filter((draft) => !removed.includes(draft)), ...added];

  for (const draft of backupDrafts) {
    const label = { kind: 'draft', vehicleId: draft.vehicleId, recordedAt: null } as const;
    const localDraft = keptDrafts.find((other) => hasDraftKey(other, draft));
    if (localDraft && countDraftItems(localDraft) > 0) {
      if (!isDeepEqual(localDraft, draft)) log.skipped.push({ ...label, reason: 'localDraftKept' });
    } else if (hasOwnedPhoto(draft, ownedPaths) || (await hasSubmittedItem(session, draft))) {
      log.skipped.push({ ...label, reason: 'draftSubmitted' });
    } else {
      if (localDraft) removed.push(localDraft);
      added.push(draft);
      log.added.push(label);
    }
  }
  return { removed, added };
}
