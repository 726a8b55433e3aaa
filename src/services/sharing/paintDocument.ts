import { assessPaintReport } from '@/domain/condition/reportCondition';
import { isOpenSuggestion } from '@/domain/paint/paint';
import { numberFindings, type NumberedFinding } from '@/domain/paint/paintNumbering';
import { getReportAgingScore, type PaintPhoto, type PaintReport } from '@/domain/reports/report';
import type { PaintReportDetail } from '@/domain/reports/reportDetail';
import { joinDetails, type Localizer } from '@/i18n/localizer';
import {
  describeAging,
  describePhoto,
  describeRepair,
  describeUncheckedZones,
  listOpenDamage,
  listPaintCaveats,
} from '@/i18n/paintText';
import { listReportPins } from '@/theme/conditionMap';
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
import { requestThumbnail, requestWholePhoto, type PhotoRequest } from './embedPhotos';
import { renderMap } from './mapDocument';
import { markup, type Markup } from './markup';
import { renderMarkedPhoto, renderThumbnailGrid } from './photoParts';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

/** A rejected photo is in neither list, because it can show anything, unless the user marked it. */
function splitPhotos({ photos, paintFindings }: PaintReport) {
  const isMarked = (photo: PaintPhoto) =>
    paintFindings.some(({ mediaId, dismissedAt }) => mediaId === photo.id && dismissedAt === null);
  return {
    markedPhotos: photos.filter(isMarked),
    cleanPhotos: photos.filter((photo) => photo.agingScore !== null && !isMarked(photo)),
  };
}

export function requestPaintPhotos(report: PaintReport): PhotoRequest[] {
  const { markedPhotos, cleanPhotos } = splitPhotos(report);
  return [
    ...markedPhotos.map(requestWholePhoto),
    ...cleanPhotos.map((photo) => requestThumbnail(photo)),
  ];
}

function renderFinding(localizer: Localizer, finding: NumberedFinding, photo: PaintPhoto): Markup {
  return markup`
    <div class="row top finding">
      <span class="number" style="background: ${DAMAGE_COLORS[finding.kind]}">${finding.number}</span>
      <p class="fill">
        <b>${localizer.t(`paint.kinds.${finding.kind}`)}</b><br />
        ${describeRepair(localizer, finding, photo)}
      </p>
    </div>`;
}

function renderPhoto(
  context: DocumentContext,
  report: PaintReport,
  photo: PaintPhoto,
  allFindings: readonly NumberedFinding[],
): Markup {
  const { localizer, photoUris } = context;
  const { t } = localizer;
  const findings = allFindings.filter(({ mediaId }) => mediaId === photo.id);
  const suggestions = report.paintFindings.filter(
    (finding) => finding.mediaId === photo.id && isOpenSuggestion(finding),
  );
  const boxes = [
    ...findings,
    ...suggestions.map((suggestion) => ({ ...suggestion, isDashed: true })),
  ];
  return markup`
    <section class="card">
      <div class="row top">
        ${renderMarkedPhoto(context, photo, boxes)}
        <div class="fill">
          <h2>${describePhoto(localizer, report, report.photos.indexOf(photo))}</h2>
          ${!photoUris.has(photo.id) && markup`<p class="muted">${t('errors.MEDIA_MISSING.title')}</p>`}
          ${findings.map((finding) => renderFinding(localizer, finding, photo))}
          ${suggestions.map(({ kind }) => markup`<p class="finding uncertain">${joinDetails(t('paint.suggestion.title'), t(`paint.suggestion.kinds.${kind}`))}</p>`)}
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
  detail: PaintReportDetail,
): Promise<Markup> {
  const { localizer } = context;
  const { t } = localizer;
  const { report } = detail;
  const findings = numberFindings(report);
  const paint = assessPaintReport(report);
  const agingScore = getReportAgingScore(report);
  const uncheckedZones = describeUncheckedZones(localizer, report);
  const { markedPhotos, cleanPhotos } = splitPhotos(report);
  const photoCards: Markup[] = [];
  for (const photo of markedPhotos) {
    photoCards.push(renderPhoto(context, report, photo, findings));
    await yieldAfterTimeSlice();
  }
  const advice = renderCard(t('report.whatToDo'), renderParagraph(t('paint.noDamageAdvice')));
  return markup`
    ${renderPhotoErrors(localizer, report)}
    ${[...listPaintCaveats(localizer, report), ...listOpenDamage(localizer, detail)].map(renderNotice)}
    <section class="card">
      ${renderMap(localizer, { paint }, listReportPins(paint.defects, findings))}
      ${uncheckedZones && markup`<p class="muted center">${uncheckedZones}</p>`}
    </section>
    ${photoCards}
    ${renderThumbnailGrid(context, cleanPhotos)}
    ${agingScore !== null && renderAging(localizer, agingScore)}
    ${findings.length === 0 && advice}`;
}
