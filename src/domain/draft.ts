import type { PhotoCheckType } from './check';
import type { Photo, PhotoSubject } from './photo';
import type { TirePosition, TreadDepths } from './tire';

export interface GaugeEntry extends TreadDepths {
  position: TirePosition;
}

export interface DraftKey {
  vehicleId: string;
  type: PhotoCheckType;
}

/** A photo check that has not been analysed. A tire position has a photo or a gauge entry. */
export interface Draft extends DraftKey {
  photos: Photo[];
  gaugeEntries: GaugeEntry[];
  /** Set while the photo library is open, so that a pick survives a restart of the app. */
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
