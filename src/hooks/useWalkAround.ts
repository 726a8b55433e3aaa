import { useState } from 'react';

import type { Draft } from '@/domain/capture/draft';
import type { Photo } from '@/domain/capture/photo';
import {
  countFreeSlots,
  findNextPanel,
  findRejectedShot,
  listAreaShots,
  listCoveringShots,
  type Shot,
} from '@/domain/capture/walkAround';
import { isSameArea, PANEL_AREAS, type BodyArea } from '@/domain/paint/bodyAreas';

import type { PhotoOrigin } from './usePhotoImport';

/** Where the camera is aimed. A photo that is being retaken stays until a usable one replaces it. */
interface Step {
  area: BodyArea;
  retakenPhotoId: string | null;
}

function createStep({ zone, panel }: BodyArea, retakenPhotoId: string | null = null): Step {
  return { area: { zone, panel }, retakenPhotoId };
}

/** A kept draft continues where it stopped. */
function getStartArea({ pendingImport }: Draft, shots: readonly Shot[]): BodyArea {
  if (pendingImport?.type === 'paint') return pendingImport;
  const lastPhoto = shots.at(-1)?.photo;
  return lastPhoto ? (findNextPanel(lastPhoto, shots, []) ?? lastPhoto) : PANEL_AREAS[0];
}

/** Tracks the user's way around the car. A retake for a report stays on its area. */
export function useWalkAround(draft: Draft, shots: readonly Shot[], initialArea?: BodyArea) {
  const [step, setStep] = useState(() => createStep(initialArea ?? getStartArea(draft, shots)));
  const [skippedAreas, setSkippedAreas] = useState<BodyArea[]>([]);
  const { area } = step;
  const isGuided = draft.target.kind !== 'retake';
  const findNext = (from: BodyArea) => (isGuided ? findNextPanel(from, shots, skippedAreas) : null);
  const nextPanel = findNext(area);

  const retakenShot = listAreaShots(shots, area).find(
    ({ photo }) => photo.id === step.retakenPhotoId,
  );
  const replacedShot = retakenShot ?? findRejectedShot(shots, area);

  function skipPanel(): void {
    if (!nextPanel) return;
    setSkippedAreas([...skippedAreas, area]);
    setStep(createStep(nextPanel));
  }

  /** Imported photos stay in view, so that the user can assign them. */
  function handlePhotoAdded(photo: Photo, origin: PhotoOrigin): void {
    if (photo.type !== 'paint') return;
    const nextArea = (origin === 'camera' ? findNext(photo) : null) ?? photo;
    // The user can have moved on while the photo was being stored.
    setStep((current) => (isSameArea(current.area, photo) ? createStep(nextArea) : current));
  }

  return {
    area,
    isGuided,
    nextPanel,
    isAreaCovered: listCoveringShots(shots, area).length > 0,
    isRetaking: retakenShot !== undefined,
    replacedPhotoId: replacedShot?.photo.id ?? null,
    remainingCount: replacedShot ? 1 : countFreeSlots(shots, area),
    selectArea: (selectedArea: BodyArea) => setStep(createStep(selectedArea)),
    retakeShot: ({ photo }: Shot) => setStep(createStep(photo, photo.id)),
    skipPanel,
    handlePhotoAdded,
  };
}

export type WalkAround = ReturnType<typeof useWalkAround>;
