import type { StoredImage } from '@/domain/capture/photo';
import type { TireCondition } from '@/domain/condition/tireCondition';
import { isClipped, sortByProbability } from '@/domain/engine/engine';
import type { ChecklistAnswer } from '@/domain/inspection/checklist';
import { isOpenSuggestion } from '@/domain/paint/paint';
import { TREAD_ZONES } from '@/domain/tire/tire';
import { getEvidenceMediaId } from '@/domain/tire/tireReading';
import { describeArea } from '@/i18n/areaText';
import { describeStatus } from '@/i18n/conditionText';
import { describeDefectAdvice, describeReading } from '@/i18n/defectText';
import { describeSeverity } from '@/i18n/engineText';
import { joinDetails, type Localizer } from '@/i18n/localizer';
import { describeRepair, listPaintCaveats } from '@/i18n/paintText';
import { describeSafety, describeUniformity, listTireAdvice } from '@/i18n/tireText';

import type { ConditionContent, DamagePhoto } from './content';
import {
  renderNotice,
  renderParagraph,
  renderStatus,
  type DocumentContext,
} from '../documentParts';
import { markup, type Markup } from '../markup';
import { renderMarkedPhoto, renderThumbnail, renderThumbnailGrid } from '../photoParts';

function renderSection(title: string, body: Markup): Markup {
  return markup`<section class="unbroken"><h2 class="section">${title}</h2>${body}</section>`;
}

function renderDamagePhoto(context: DocumentContext, { photo, findings }: DamagePhoto): Markup {
  const { localizer } = context;
  const { t, formatDate } = localizer;
  const boxes = findings.map((finding) => ({ ...finding, isDashed: isOpenSuggestion(finding) }));
  const lines = findings.map((finding) =>
    isOpenSuggestion(finding)
      ? joinDetails(t('paint.suggestion.title'), t(`paint.suggestion.kinds.${finding.kind}`))
      : joinDetails(t(`paint.kinds.${finding.kind}`), describeRepair(localizer, finding, photo)),
  );
  return markup`
    <figure>
      ${renderMarkedPhoto(context, photo, boxes)}
      <figcaption>
        <b>${describeArea(localizer, photo)}</b> <span class="muted">${formatDate(photo.capturedAt)}</span>
        ${[...new Set(lines)].map((line) => markup`<p class="muted">${line}</p>`)}
      </figcaption>
    </figure>`;
}

function renderDamage(context: DocumentContext, { damagePhotos }: ConditionContent): Markup | null {
  if (damagePhotos.length === 0) return null;
  return markup`
    <h2 class="section">${context.localizer.t('conditionReport.damage')}</h2>
    <div class="photos">${damagePhotos.map((entry) => renderDamagePhoto(context, entry))}</div>`;
}

export function findTirePhoto(
  { reports }: ConditionContent,
  { reading }: TireCondition,
): StoredImage | null {
  const mediaId = reading && getEvidenceMediaId(reading);
  return (
    reports
      .filter((report) => report.type === 'tire')
      .flatMap((report) => [...report.photos, ...report.coinPhotos])
      .find(({ id }) => id === mediaId) ?? null
  );
}

function renderTires(context: DocumentContext, content: ConditionContent): Markup | null {
  const { localizer } = context;
  const { t, formatDate, formatDepth } = localizer;
  const tires = content.condition.tire.tires.flatMap((tire) =>
    tire.reading ? [{ ...tire, reading: tire.reading }] : [],
  );
  if (tires.length === 0) return null;

  const rows = tires.map((tire) => {
    const { position, reading, status } = tire;
    const { profile } = reading;
    const photo = findTirePhoto(content, tire);
    const zones =
      profile &&
      TREAD_ZONES.map((zone) => `${t(`tire.zones.${zone}`)} ${formatDepth(profile[`${zone}Mm`])}`);
    const isUneven = profile && profile.uniformity !== 'even';
    const issue = reading.measurementMethod === 'photo' && reading.qualityIssue;
    return markup`
      <tr>
        <td><b>${t(`tire.positions.${position}`)}</b></td>
        <td class="wide">
          ${joinDetails(describeReading(localizer, reading), formatDate(reading.measuredAt))}<br />
          <span class="muted">${joinDetails(...(zones ?? []), isUneven && describeUniformity(localizer, profile.uniformity).text, issue && t(`conditionReport.quality.${issue}`))}</span>
        </td>
        <td>${photo && renderThumbnail(context, photo)}</td>
        <td class="right">${renderStatus(status === 'outdated' ? describeStatus(localizer, status) : describeSafety(localizer, reading))}</td>
      </tr>`;
  });
  const advice = listTireAdvice(
    localizer,
    tires.map(({ reading, position }) => ({ ...reading, position })),
  );
  return renderSection(
    t('checks.tire'),
    markup`<table class="lines">${rows}</table><div class="advice">${advice.map(renderParagraph)}</div>`,
  );
}

function renderEngine(
  localizer: Localizer,
  { condition, reports, recording }: ConditionContent,
): Markup | null {
  const { t, formatPercent } = localizer;
  const report = reports.find(({ id }) => id === condition.engine.source?.reportId);
  if (report?.type !== 'engine') return null;

  const rows = sortByProbability(report.engineFindings).map(({ issue, probability, severity }) => {
    const status = describeSeverity(localizer, severity);
    return markup`
      <tr>
        <td class="wide">${t(`engine.issues.${issue}.name`)}</td>
        <td class="right">${severity === 'none' ? markup`<span class="muted">${status.text}</span>` : renderStatus(status)}</td>
        <td class="right">${formatPercent(probability)}</td>
      </tr>`;
  });
  const { defects } = condition.engine;
  const advice = [
    ...(isClipped(report) ? [t('engine.clippingCaveat')] : []),
    ...(defects.length > 0
      ? defects.map((defect) => describeDefectAdvice(localizer, defect))
      : [t('conditionReport.engineLimit')]),
  ];
  return renderSection(
    t('checks.engine'),
    markup`
      <div class="row">
        ${recording?.spectrogramUri && markup`<img class="spectrogram" src="${recording.spectrogramUri}" alt="${t('engine.spectrogram')}" />`}
        <table class="fill compact">${rows}</table>
      </div>
      <div class="advice">${advice.map(renderParagraph)}</div>`,
  );
}

function renderAnswer(
  context: DocumentContext,
  { item, outcome, note, photo }: ChecklistAnswer,
): Markup {
  const { t } = context.localizer;
  return markup`
    <div class="defect">
      <p class="fill">${t(`checklistItems.${item}`)}${note && markup`<br /><span class="muted note">${note}</span>`}</p>
      ${photo && renderThumbnail(context, photo)}
      ${renderStatus({ text: t(`defect.${outcome}`), tone: outcome === 'fine' ? 'ok' : 'attention' })}
    </div>`;
}

function renderChecklist(context: DocumentContext, { condition }: ConditionContent): Markup | null {
  const { answers } = condition.checklist;
  if (answers.length === 0) return null;
  return renderSection(
    context.localizer.t('conditionReport.checklist'),
    markup`<div class="defects dense">${answers.map((answer) => renderAnswer(context, answer))}</div>`,
  );
}

function renderNotes({ t, formatDate }: Localizer, { reports }: ConditionContent): Markup | null {
  const notes = reports
    .filter(({ note }) => note)
    .map(
      ({ type, createdAt, note }) =>
        markup`<p class="question"><b>${joinDetails(t(`checks.${type}`), formatDate(createdAt))}</b><br /><span class="note">${note}</span></p>`,
    );
  return notes.length > 0 ? renderSection(t('report.note'), markup`${notes}`) : null;
}

/** Damage comes first, and photos without any last. */
export function renderEvidence(context: DocumentContext, content: ConditionContent): Markup {
  const { localizer } = context;
  const paintPhotos = [...content.damagePhotos.map(({ photo }) => photo), ...content.cleanPhotos];
  return markup`
    ${renderDamage(context, content)}
    ${listPaintCaveats(localizer, { photos: paintPhotos }).map(renderNotice)}
    ${renderTires(context, content)}
    ${renderEngine(localizer, content)}
    ${renderChecklist(context, content)}
    ${renderNotes(localizer, content)}
    ${renderThumbnailGrid(context, content.cleanPhotos)}`;
}
