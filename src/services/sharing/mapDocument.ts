import type { TireCondition } from '@/domain/condition/tireCondition';
import { describeMap } from '@/i18n/conditionText';
import type { Localizer } from '@/i18n/localizer';
import {
  createMapShapes,
  getDepthLabelCenter,
  getMapBounds,
  listLegendStatuses,
  PIN_RADIUS,
  PRINT_PALETTE,
  type MapContent,
  type MapPin,
} from '@/theme/conditionMap';
import { colors } from '@/theme/tokens';

import { markup, type Markup } from './markup';

function renderDepth(
  { t, depthUnit, formatDepthValue }: Localizer,
  { position, reading }: TireCondition,
) {
  if (position === 'spare') return null;
  const { x, y } = getDepthLabelCenter(position);
  return markup`
    <text x="${x}" y="${y + 2}" font-size="15" font-weight="700">${reading ? formatDepthValue(reading.minMm) : '–'}</text>
    ${reading && markup`<text x="${x}" y="${y + 14}" font-size="9" opacity="0.7">${t(`units.${depthUnit}`)}</text>`}`;
}

function renderPin({ x, y, number }: MapPin): Markup {
  return markup`
    <circle cx="${x}" cy="${y}" r="${PIN_RADIUS}" fill="${colors.onLight}" stroke="${colors.attention}" />
    <text x="${x}" y="${y + 3.5}" font-size="10" font-weight="700" fill="white">${number}</text>`;
}

export function renderMap(
  localizer: Localizer,
  content: MapContent,
  pins: readonly MapPin[],
): Markup {
  const { x, y, width, height } = getMapBounds(content);
  const paths = createMapShapes(content, PRINT_PALETTE).map(
    ({ d, fill, stroke, strokeWidth, transform }) =>
      markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}" />`,
  );
  const legend = listLegendStatuses(content).map(
    (status) =>
      markup`<span><i style="background: ${PRINT_PALETTE.panels[status]}"></i>${localizer.t(`condition.legend.${status}`)}</span>`,
  );
  return markup`
    <div class="map">
      <svg viewBox="${x} ${y} ${width} ${height}" role="img" aria-label="${describeMap(localizer, content)}"
        fill="currentColor" text-anchor="middle" stroke-linejoin="round">
        ${paths}${content.tires?.map((tire) => renderDepth(localizer, tire))}${pins.map(renderPin)}
      </svg>
      <p class="legend muted">${legend}</p>
    </div>`;
}
