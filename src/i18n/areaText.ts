import type { PanelCondition } from '@/domain/condition/paintCondition';
import { BODY_ZONES, type BodyArea } from '@/domain/paint/bodyAreas';

import type { Localizer } from './localizer';

/** Returns a name such as "Hood", "Left front door" or "Left side". */
export function describeArea({ t }: Localizer, { zone, panel }: BodyArea): string {
  if (zone !== 'left' && zone !== 'right') return t(`paint.zones.${zone}`);
  return t(`paint.sides.${zone}.${panel ?? 'whole'}`);
}

/** Names the unchecked panels, and a side without any checked panel as a whole. */
export function listUncheckedAreas(
  localizer: Localizer,
  panels: readonly PanelCondition[],
): string[] {
  return BODY_ZONES.flatMap((zone): BodyArea[] => {
    const zonePanels = panels.filter((panel) => panel.zone === zone);
    const uncheckedPanels = zonePanels.filter((panel) => panel.status === 'unchecked');
    return uncheckedPanels.length === zonePanels.length ? [{ zone, panel: null }] : uncheckedPanels;
  }).map((area) => describeArea(localizer, area));
}
