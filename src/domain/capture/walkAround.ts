import type { PaintSubject, Photo } from './photo';
import type { ErrorCode } from '../common/errors';
import type { PanelCondition } from '../condition/paintCondition';
import { areAreasOverlapping, isSameArea, PANEL_AREAS, type BodyArea } from '../paint/bodyAreas';
import { MAX_PHOTOS_PER_ZONE, type PaintDetection } from '../paint/paint';

/** What the background analysis of a photo found. */
export type ShotResult =
  | { state: 'pending' }
  | { state: 'analyzed'; findings: PaintDetection[]; suggestions: PaintDetection[] }
  /** The photo needs a retake. */
  | { state: 'rejected'; errorCode: ErrorCode }
  /** The analysis did not finish, and runs again for the report. */
  | { state: 'failed' };

/** A photo of a paint draft. */
export interface Shot {
  photo: Photo<PaintSubject>;
  result: ShotResult;
}

export type ShotStatus = 'ok' | 'uncertain' | 'attention';

export function getShotStatus({ photo, result }: Shot): ShotStatus {
  if (result.state !== 'analyzed') return 'uncertain';
  if (result.findings.length > 0) return 'attention';
  return result.suggestions.length > 0 || photo.qualityIssue ? 'uncertain' : 'ok';
}

function isRejected({ result }: Shot): boolean {
  return result.state === 'rejected';
}

export function listAreaShots(shots: readonly Shot[], area: BodyArea): Shot[] {
  return shots.filter(({ photo }) => isSameArea(photo, area));
}

export function findRejectedShot(shots: readonly Shot[], area: BodyArea): Shot | undefined {
  return listAreaShots(shots, area).find(isRejected);
}

/** Returns the shots that show `panel`, including those of its whole zone. */
export function listCoveringShots(shots: readonly Shot[], panel: BodyArea): Shot[] {
  return shots.filter((shot) => !isRejected(shot) && areAreasOverlapping(shot.photo, panel));
}

export function listCoveredPanels(shots: readonly Shot[]): BodyArea[] {
  return PANEL_AREAS.filter((panel) => listCoveringShots(shots, panel).length > 0);
}

/** Returns the status of the worst shot of `panel`. */
export function getPanelStatus(shots: readonly Shot[], panel: BodyArea): ShotStatus | 'unchecked' {
  const statuses = listCoveringShots(shots, panel).map(getShotStatus);
  const worstFirst = ['attention', 'uncertain', 'ok'] as const;
  return worstFirst.find((status) => statuses.includes(status)) ?? 'unchecked';
}

/**
 * Returns the first panel after `area` in walking order, wrapping around, that is neither covered
 * nor skipped; null when none is left.
 */
export function findNextPanel(
  area: BodyArea,
  shots: readonly Shot[],
  skippedAreas: readonly BodyArea[],
): BodyArea | null {
  const startIndex = PANEL_AREAS.findLastIndex((panel) => areAreasOverlapping(panel, area)) + 1;
  const isOpen = (panel: BodyArea) =>
    listCoveringShots(shots, panel).length === 0 &&
    ![area, ...skippedAreas].some((other) => areAreasOverlapping(other, panel));
  return (
    [...PANEL_AREAS.slice(startIndex), ...PANEL_AREAS.slice(0, startIndex)].find(isOpen) ?? null
  );
}

/** Returns how many more photos `area` accepts. Each uncovered panel of its zone reserves one. */
export function countFreeSlots(shots: readonly Shot[], area: BodyArea): number {
  const reservedCount = PANEL_AREAS.filter(
    (panel) =>
      panel.zone === area.zone &&
      !areAreasOverlapping(panel, area) &&
      !shots.some(({ photo }) => areAreasOverlapping(photo, panel)),
  ).length;
  const usedCount = shots.filter(({ photo }) => photo.zone === area.zone).length;
  return Math.max(0, MAX_PHOTOS_PER_ZONE - usedCount - reservedCount);
}

/** Returns the latest shot that needs the user's attention, or else the latest one. */
export function findFeaturedShot(shots: readonly Shot[]): Shot | undefined {
  const isNotable = ({ result }: Shot) =>
    result.state === 'rejected' ||
    (result.state === 'analyzed' && result.findings.length + result.suggestions.length > 0);
  return shots.findLast(isNotable) ?? shots.at(-1);
}

/** Returns the latest saved photo of exactly `area`: only that one shows the same view. */
export function findEarlierPhoto(panels: readonly PanelCondition[], area: BodyArea): Photo | null {
  return panels.find(({ photo }) => photo && isSameArea(photo, area))?.photo ?? null;
}
