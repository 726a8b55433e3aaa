export const BODY_ZONES = ['front', 'hood', 'left', 'rear', 'right', 'roof'] as const;
export type BodyZone = (typeof BODY_ZONES)[number];

/** The panels of the left and the right zone, front to rear. */
export const BODY_PANELS = ['frontFender', 'frontDoor', 'rearDoor', 'rearQuarter'] as const;
export type BodyPanel = (typeof BODY_PANELS)[number];

/** One panel of a side, or a whole zone when `panel` is null. */
export interface BodyArea {
  zone: BodyZone;
  panel: BodyPanel | null;
}

/** The 12 panels in walking order. A zone other than a side is one panel. */
export const PANEL_AREAS: readonly BodyArea[] = [
  { zone: 'front', panel: null },
  { zone: 'hood', panel: null },
  ...BODY_PANELS.map((panel) => ({ zone: 'left' as const, panel })),
  { zone: 'rear', panel: null },
  ...BODY_PANELS.map((panel) => ({ zone: 'right' as const, panel })).reverse(),
  { zone: 'roof', panel: null },
];

/** Every area that a photo can show. */
export const BODY_AREAS: readonly BodyArea[] = [
  ...PANEL_AREAS,
  { zone: 'left', panel: null },
  { zone: 'right', panel: null },
];

export function isSameArea(first: BodyArea, second: BodyArea): boolean {
  return first.zone === second.zone && first.panel === second.panel;
}

/** Returns true when the areas are the same, or one is the whole zone of the other. */
export function areAreasOverlapping(first: BodyArea, second: BodyArea): boolean {
  if (first.zone !== second.zone) return false;
  return first.panel === null || second.panel === null || first.panel === second.panel;
}
