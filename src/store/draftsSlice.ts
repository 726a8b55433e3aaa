import { createSlice, type Action, type PayloadAction } from '@reduxjs/toolkit';

import {
  createEmptyDraft,
  hasDraftKey,
  isDraftEmpty,
  type Draft,
  type DraftKey,
} from '@/domain/capture/draft';
import type { Photo, PhotoSubject } from '@/domain/capture/photo';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import type { PhotoSide, TirePosition } from '@/domain/tire/tire';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

import { databaseApi } from './databaseApi';

const SLICE_NAME = 'drafts';

type DraftAction<Payload> = PayloadAction<{ key: DraftKey } & Payload>;

function findOrCreateDraft(drafts: Draft[], key: DraftKey): Draft {
  const existingDraft = drafts.find((draft) => hasDraftKey(draft, key));
  if (existingDraft) return existingDraft;
  const newDraft = createEmptyDraft(key);
  drafts.push(newDraft);
  return newDraft;
}

function clearPosition(draft: Draft, position: TirePosition): void {
  draft.photos = draft.photos.filter(
    (photo) => photo.type === 'paint' || photo.tirePosition !== position,
  );
  draft.measurements = draft.measurements.filter((entry) => entry.position !== position);
}

function removeDraft(drafts: Draft[], { payload: key }: PayloadAction<DraftKey>): Draft[] {
  return drafts.filter((draft) => !hasDraftKey(draft, key));
}

function isDraftAction({ type }: Action): boolean {
  return type.startsWith(`${SLICE_NAME}/`);
}

export const draftsSlice = createSlice({
  name: SLICE_NAME,
  initialState: [] as Draft[],
  reducers: {
    photoAdded(
      drafts,
      { payload }: DraftAction<{ photo: Photo; replacedPhotoId?: string | null }>,
    ) {
      const draft = findOrCreateDraft(drafts, payload.key);
      draft.photos = draft.photos.filter((photo) => photo.id !== payload.replacedPhotoId);
      if (payload.photo.type === 'tire') clearPosition(draft, payload.photo.tirePosition);
      draft.photos.push(payload.photo);
    },
    photoRemoved(drafts, { payload }: DraftAction<{ photoId: string }>) {
      const draft = findOrCreateDraft(drafts, payload.key);
      draft.photos = draft.photos.filter((photo) => photo.id !== payload.photoId);
    },
    photoMoved(drafts, { payload }: DraftAction<{ photoId: string; area: BodyArea }>) {
      const { photos } = findOrCreateDraft(drafts, payload.key);
      const photo = photos.find(({ id }) => id === payload.photoId);
      if (photo?.type !== 'paint') return;
      photo.zone = payload.area.zone;
      photo.panel = payload.area.panel;
    },
    innerSideChanged(drafts, { payload }: DraftAction<{ photoId: string; innerSide: PhotoSide }>) {
      const { photos } = findOrCreateDraft(drafts, payload.key);
      const photo = photos.find(({ id }) => id === payload.photoId);
      if (photo?.type === 'tire') photo.innerSide = payload.innerSide;
    },
    measurementAdded(drafts, { payload }: DraftAction<{ measurement: ManualMeasurement }>) {
      const draft = findOrCreateDraft(drafts, payload.key);
      clearPosition(draft, payload.measurement.position);
      draft.measurements.push(payload.measurement);
    },
    positionCleared(drafts, { payload }: DraftAction<{ position: TirePosition }>) {
      clearPosition(findOrCreateDraft(drafts, payload.key), payload.position);
    },
    odometerTextChanged(drafts, { payload }: DraftAction<{ text: string }>) {
      findOrCreateDraft(drafts, payload.key).odometerText = payload.text;
    },
    pendingImportChanged(drafts, { payload }: DraftAction<{ subject: PhotoSubject | null }>) {
      findOrCreateDraft(drafts, payload.key).pendingImport = payload.subject;
    },
    draftsRestored(drafts, { payload: restoredDrafts }: PayloadAction<Draft[]>) {
      drafts.push(...restoredDrafts);
    },
    draftDiscarded: removeDraft,
    /** Unlike every other removal, this keeps the files: they now belong to a report. */
    draftSubmitted: removeDraft,
  },
  extraReducers: (builder) => {
    const { deleteAllData, deleteVehicle } = databaseApi.endpoints;
    builder.addMatcher(isDraftAction, (drafts) => drafts.filter((draft) => !isDraftEmpty(draft)));
    builder.addMatcher(deleteAllData.matchFulfilled, () => []);
    builder.addMatcher(deleteVehicle.matchFulfilled, (drafts, { meta }) =>
      drafts.filter((draft) => draft.vehicleId !== meta.arg.originalArgs),
    );
  },
});

export const draftActions = draftsSlice.actions;
