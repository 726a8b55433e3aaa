import { fitInside, toPixelRectangle, type Size } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';
import { numberFindings, type NumberedFinding } from '@/domain/paint/paintNumbering';
import { getReportAgingScore, type PaintReport } from '@/domain/reports/report';
import type { PaintReportDetail } from '@/domain/reports/reportDetail';
import type { Localizer } from '@/i18n/localizer';
import {
  describeAging,
  describeConfidence,
  describePhoto,
  describeRepair,
  describeUncheckedZones,
} from '@/i18n/paintText';
import { colors } from '@/theme/tokens';
import { DAMAGE_COLORS } from '@/theme/tones';

import {
  renderBar,
  renderCard,
  renderNotice,
  renderParagraph,
  renderPhotoErrors,
  renderStatus,
  type DocumentContext,
} from './documentParts';
import { markup, type Markup } from './markup';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const PHOTO_BOUNDS = { width: 360, height: 290 };
const NUMBER_RADIUS = 9;

function renderBox({ box, kind, number }: NumberedFinding, size: Size): Markup {
  const { left, top, width, height } = toPixelRectangle(box, size);
  const x = clamp(left - NUMBER_RADIUS / 2, NUMBER_RADIUS, size.width - NUMBER_RADIUS);
  const y = clamp(top - NUMBER_RADIUS / 2, NUMBER_RADIUS, size.height - NUMBER_RADIUS);
  return markup`
    <rect x="${left}" y="${top}" width="${width}" height="${height}" rx="3"
      fill="none" stroke="${DAMAGE_COLORS[kind]}" stroke-width="2" />
    <circle cx="${x}" cy="${y}" r="${NUMBER_RADIUS}" fill="${DAMAGE_COLORS[kind]}" />
    <text x="${x}" y="${y + 4}" text-anchor="middle" font-size="11" font-weight="700">${number}</text>`;
}

function renderFinding(localizer: Localizer, finding: NumberedFinding): Markup {
  return markup`
    <div class="row top finding">
      <span class="number" style="background: ${DAMAGE_COLORS[finding.kind]}">${finding.number}</span>
      <p class="fill">
        <b>${localizer.t(`paint.kinds.${finding.kind}`)}</b>
        <span class="muted">${describeConfidence(localizer, finding)}</span><br />
        ${describeRepair(localizer, finding)}
      </p>
    </div>`;
}

function renderPhoto(
  { localizer, photoUris }: DocumentContext,
  report: PaintReport,
  photoIndex: number,
  findings: NumberedFinding[],
): Markup {
  const { t } = localizer;
  const photo = report.photos[photoIndex];
  const size = fitInside(photo, PHOTO_BOUNDS);
  const dataUri = photoUris.get(photo.id);
  const emptyResult = photo.agingScore === null ? t('status.unchecked') : t('paint.noDamage');
  return markup`
    <section class="card">
      <div class="row top">
        <svg class="photo" width="${size.width}" height="${size.height}" style="background: ${colors.textSecondary}">
          ${dataUri && markup`<image href="${dataUri}" width="100%" height="100%" preserveAspectRatio="none" />`}
          ${findings.map((finding) => renderBox(finding, size))}
        </svg>
        <div class="fill">
          <h2>${describePhoto(localizer, report, photoIndex)}</h2>
          ${!dataUri && markup`<p class="muted">${t('errors.MEDIA_MISSING.title')}</p>`}
          ${findings.length === 0 && renderParagraph(emptyResult)}
          ${findings.map((finding) => renderFinding(localizer, finding))}
        </div>
      </div>
    </section>`;
}

function renderAging(localizer: Localizer, agingScore: number): Markup {
  const status = describeAging(localizer, agingScore);
  return markup`
    <section class="card">
      <div class="row"><h2>${localizer.t('paint.aging')}</h2>${renderStatus(status)}</div>
      ${renderBar(agingScore / 100, status.tone)}
    </section>`;
}

export async function renderPaintBody(
  context: DocumentContext,
  { report }: PaintReportDetail,
): Promise<Markup> {
  const { localizer } = context;
  const { t } = localizer;
  const findings = numberFindings(report);
  const agingScore = getReportAgingScore(report);
  const uncheckedZones = describeUncheckedZones(localizer, report);
  const photos: Markup[] = [];
  for (const index of report.photos.keys()) {
    const photoFindings = findings.filter((finding) => finding.photoIndex === index);
    photos.push(renderPhoto(context, report, index, photoFindings));
    await yieldAfterTimeSlice();
  }
  const advice = renderCard(t('report.whatToDo'), renderParagraph(t('paint.noDamageAdvice')));
  return markup`
    ${renderPhotoErrors(localizer, report)}
    ${uncheckedZones && renderNotice(uncheckedZones)}
    ${agingScore !== null && renderAging(localizer, agingScore)}
    ${photos}
    ${findings.length === 0 && advice}`;
}
