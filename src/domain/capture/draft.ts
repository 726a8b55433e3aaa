import type { Photo, PhotoSubject } from './photo';
import type { PhotoCheckType } from '../common/check';
import { ROAD_POSITIONS, type TirePosition, type TreadDepths } from '../tire/tire';

export interface GaugeEntry extends TreadDepths {
  position: TirePosition;
}

export interface DraftKey {
  vehicleId: string;
  type: PhotoCheckType;
}

/** A photo check that has not been analyzed. A tire position has a photo or a gauge entry. */
export interface Draft extends DraftKey {
  photos: Photo[];
  gaugeEntries: GaugeEntry[];
  /** Set while photos are on their way in. Android can restart the app during a library pick. */
  pendingImport: PhotoSubject | null;
}

export function createEmptyDraft({ vehicleId, type }: DraftKey): Draft {
  return { vehicleId, type, photos: [], gaugeEntries: [], pendingImport: null };
}

export function hasDraftKey(draft: DraftKey, key: DraftKey): boolean {
  return draft.vehicleId === key.vehicleId && draft.type === key.type;
}

export function countDraftItems(draft: Draft): number {
  return draft.photos.length + draft.gaugeEntries.length;
}

export function findTireItems(draft: Draft, position: TirePosition) {
  const photo = draft.photos.find(({ tirePosition }) => tirePosition === position);
  const gaugeEntry = draft.gaugeEntries.find((entry) => entry.position === position);
  return { photo, gaugeEntry, isFilled: Boolean(photo ?? gaugeEntry) };
}

/** Returns the first empty road position other than `position`, or `position` when none is left. */
export function getNextPosition(draft: Draft, position: TirePosition): TirePosition {
  const isEmpty = (other: TirePosition) =>
    other !== position && !findTireItems(draft, other).isFilled;
  return ROAD_POSITIONS.find(isEmpty) ?? position;
}
