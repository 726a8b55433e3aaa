import type { TireReportDetail } from '@/domain/reports/reportDetail';
import {
  getTireSafety,
  LEGAL_LIMIT_MM,
  NEW_TIRE_DEPTH_MM,
  ROAD_POSITIONS,
  TREAD_ZONES,
  type TirePosition,
} from '@/domain/tire/tire';
import type { TireReading } from '@/domain/tire/tireReading';
import type { Localizer } from '@/i18n/localizer';
import {
  describeMeasuringRequest,
  describeSafety,
  listTireAdvice,
  describeUniformity,
  listTireFacts,
} from '@/i18n/tireText';
import { CAR_TOP_VIEW } from '@/theme/carShapes';
import { colors } from '@/theme/tokens';
import { SAFETY_TONES, TONE_FILLS } from '@/theme/tones';

import {
  renderCard,
  renderParagraph,
  renderPhotoErrors,
  renderStatus,
  type DocumentContext,
} from './documentParts';
import { markup, type Markup } from './markup';

function renderDiagram(localizer: Localizer, readings: readonly TireReading[]): Markup {
  const { width, height, wheels, wheelSize, body, windows } = CAR_TOP_VIEW;
  const findReading = (position: TirePosition) =>
    readings.find((reading) => reading.position === position);

  const renderLabel = (position: TirePosition) => {
    const reading = findReading(position);
    return markup`
      <p style="margin: 8pt">
        <span class="muted">${localizer.t(`tire.positions.${position}`)}</span><br />
        <span class="figure">${reading ? localizer.formatDepth(reading.minMm) : '–'}</span><br />
        ${renderStatus(describeSafety(localizer, reading))}
      </p>`;
  };
  const wheelShapes = ROAD_POSITIONS.map(
    (position) => markup`
      <rect x="${wheels[position].x}" y="${wheels[position].y}" rx="${wheelSize.rx}"
        width="${wheelSize.width}" height="${wheelSize.height}"
        fill="${TONE_FILLS[describeSafety(localizer, findReading(position)).tone]}" />`,
  );

  return markup`
    <section class="card">
      <div class="row">
        <div class="fill right">${renderLabel('FL')}${renderLabel('RL')}</div>
        <svg width="${width}" height="${height}">
          ${wheelShapes}
          <path d="${body}" fill="white" stroke="${colors.background}" stroke-width="1.5" />
          <path d="${windows}" fill="${colors.textMuted}" />
        </svg>
        <div class="fill">${renderLabel('FR')}${renderLabel('RR')}</div>
      </div>
    </section>`;
}

function renderDepth(
  localizer: Localizer,
  { label, depthMm }: { label: string; depthMm: number },
  alertThresholdMm: number,
) {
  const color = TONE_FILLS[SAFETY_TONES[getTireSafety({ minMm: depthMm, alertThresholdMm })]];
  return markup`
    <div class="fill center">
      <div class="column track">
        <div style="height: ${(100 * depthMm) / NEW_TIRE_DEPTH_MM}%; background: ${color}"></div>
        <div class="limit" style="height: ${(100 * LEGAL_LIMIT_MM) / NEW_TIRE_DEPTH_MM}%"></div>
      </div>
      <span class="muted">${label}</span>
      <b>${localizer.formatDepth(depthMm)}</b>
    </div>`;
}

function renderTire(
  context: DocumentContext,
  detail: TireReportDetail,
  reading: TireReading,
): Markup {
  const { localizer, photoUris } = context;
  const { t, formatDepth } = localizer;
  const { position, profile } = reading;
  const uniformity = profile?.uniformity;
  const name = t(`tire.positions.${position}`);
  const images = [...detail.report.photos, ...detail.report.coinPhotos]
    .filter(({ id, tirePosition }) => tirePosition === position && photoUris.has(id))
    .map(({ id, type }) => {
      const alternativeText = t(type === 'coin' ? 'tire.coinPhoto' : 'tire.photo', {
        position: name,
      });
      return markup`<img src="${photoUris.get(id)}" width="88" alt="${alternativeText}" />`;
    });
  const depths = profile
    ? TREAD_ZONES.map((zone) => ({ label: t(`tire.zones.${zone}`), depthMm: profile[`${zone}Mm`] }))
    : [{ label: t('measure.depth'), depthMm: reading.minMm }];
  const measuringRequest = describeMeasuringRequest(localizer, reading);
  const facts = listTireFacts(localizer, detail, reading).map(
    ({ label, text }) => markup`<p><span class="muted">${label}</span> <b>${text}</b></p>`,
  );

  return markup`
    <section class="card">
      <div class="row">
        <h2 class="fill">${name}</h2>
        ${uniformity && renderStatus(describeUniformity(localizer, uniformity))}
        ${renderStatus(describeSafety(localizer, reading))}
      </div>
      <div class="row">
        ${images}
        ${depths.map((depth) => renderDepth(localizer, depth, reading.alertThresholdMm))}
        <span class="muted urgent">${t('tire.limit')}<br />${formatDepth(LEGAL_LIMIT_MM)}</span>
      </div>
      <div class="row">${facts}</div>
      ${uniformity && uniformity !== 'even' && renderParagraph(t(`tire.wearCauses.${uniformity}`))}
      ${measuringRequest && markup`<p class="attention">${measuringRequest}</p>`}
    </section>`;
}

export function renderTireBody(context: DocumentContext, detail: TireReportDetail): Markup {
  const { localizer } = context;
  const readings = detail.report.tireReadings;
  const advice = listTireAdvice(localizer, readings).map(renderParagraph);
  return markup`
    ${renderPhotoErrors(localizer, detail.report)}
    ${renderDiagram(localizer, readings)}
    ${renderCard(localizer.t('report.whatToDo'), advice)}
    ${readings.map((reading) => renderTire(context, detail, reading))}`;
}
