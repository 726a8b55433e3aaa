import type { CheckType } from '@/domain/common/check';
import type { VehicleCondition } from '@/domain/condition/computeCondition';
import { getDefectImage, type Defect } from '@/domain/condition/defect';
import { getDefectQuestion, getSellerQuestions } from '@/domain/condition/sellerQuestions';
import { computeCost, findDefectNote } from '@/domain/price/cost';
import { formatAmount } from '@/i18n/amountText';
import {
  describeCheckResult,
  describeCondition,
  describeCoverage,
  describeMissingParts,
  describeStatus,
} from '@/i18n/conditionText';
import { describeDefect, describeNumberedTitle } from '@/i18n/defectText';
import { joinDetails, type Localizer } from '@/i18n/localizer';
import { describeModel } from '@/i18n/vehicleText';
import { getMapContent, listMapPins } from '@/theme/conditionMap';

import type { ConditionContent } from './content';
import { renderStatus, type DocumentContext } from '../documentParts';
import { renderMap } from '../mapDocument';
import { markup, type Markup } from '../markup';
import { renderCrop, renderThumbnail } from '../photoParts';

/** Up to this many defects fit the first page in one column. */
const MAX_SINGLE_COLUMN_COUNT = 6;

function renderHeader(
  { localizer, photoUris }: DocumentContext,
  content: ConditionContent,
): Markup {
  const { t, formatDate, formatOdometer } = localizer;
  const { vehicle, condition, inspection } = content;
  const coverUri = vehicle.coverPhoto && photoUris.get(vehicle.coverPhoto.id);
  const count = condition.defects.length;
  const vin =
    vehicle.vin && t('formats.labelAndText', { label: t('vehicle.vin'), text: vehicle.vin });
  return markup`
    <header class="cover">
      <div class="fill">
        <p class="brand">${joinDetails(t('common.appName'), t('conditionReport.title'), formatDate(inspection?.createdAt ?? Date.now()))}</p>
        <h1>${describeCondition(localizer, condition)}</h1>
        <p>${joinDetails(vehicle.nickname, describeModel(vehicle), formatOdometer(inspection ?? vehicle))}</p>
        <p>${joinDetails(vehicle.engine, vin)}</p>
        <p class="badge">${renderStatus(describeStatus(localizer, condition.status))} ${count > 0 && t('condition.defectCount', { count })}</p>
      </div>
      ${coverUri && markup`<div class="picture" style="background-image: url('${coverUri}')"></div>`}
    </header>`;
}

function renderCheck(localizer: Localizer, condition: VehicleCondition, type: CheckType): Markup {
  const check = condition[type];
  const { source, coverage, status } = check;
  const isCoverageNeeded =
    source && status !== 'partial' && coverage.checkedCount < coverage.totalCount;
  return markup`
    <p>
      <b>${localizer.t(`checks.${type}`)}</b><br />${renderStatus(describeCheckResult(localizer, condition, type))}<br />
      <span class="muted">${joinDetails(isCoverageNeeded && describeCoverage(localizer, check), source && localizer.formatDate(source.measuredAt))}</span>
    </p>`;
}

function renderChecklistResult({ t }: Localizer, { checklist: { answers } }: VehicleCondition) {
  if (answers.length === 0) return null;
  const fineCount = answers.filter(({ outcome }) => outcome === 'fine').length;
  return markup`<p><b>${t('conditionReport.checklist')}</b><br />${t('conditionReport.fineCount', { fineCount, answerCount: answers.length })}</p>`;
}

function renderDefect(
  context: DocumentContext,
  content: ConditionContent,
  defect: Defect,
  hasQuotes: boolean,
): Markup {
  const { localizer } = context;
  const { vehicle, condition, notes } = content;
  const { detail, status } = describeDefect(localizer, defect);
  const { photo, box } = getDefectImage(defect);
  const quote = findDefectNote(notes, defect.subject)?.repairQuote ?? null;
  const quoteText =
    quote === null
      ? localizer.t('conditionReport.noQuote')
      : formatAmount(localizer, quote, vehicle.currency);
  return markup`
    <div class="defect">
      ${photo && box ? renderCrop(context, photo, box) : photo ? renderThumbnail(context, photo) : markup`<div class="photo crop symbol ${status.tone}">!</div>`}
      <p class="fill"><b>${describeNumberedTitle(localizer, defect, listMapPins(condition.paint.defects))}</b><br /><span class="muted">${detail}</span></p>
      <p class="outcome">${renderStatus(status)}${hasQuotes && markup`<b class="quote">${quoteText}</b>`}</p>
    </div>`;
}

function renderCost(localizer: Localizer, content: ConditionContent): Markup[] {
  const { askingPrice, currency } = content.vehicle;
  const { quoteTotal, quotedCount, unquotedCount, total } = computeCost(content, content.notes);
  const renderLine = (label: string, amount: number, suffix = '') =>
    markup`<p class="row total"><span>${label}</span><b>${formatAmount(localizer, amount, currency)}${suffix}</b></p>`;
  const { t } = localizer;
  // What an owner once paid is no part of a report for the next buyer.
  const hasPrice =
    content.vehicle.purpose === 'evaluating' && askingPrice !== null && total !== null;
  return [
    ...(quotedCount > 0 ? [renderLine(t('conditionReport.quoteTotal'), quoteTotal)] : []),
    ...(hasPrice ? [renderLine(t('conditionReport.askingPrice'), askingPrice)] : []),
    ...(hasPrice && quotedCount > 0
      ? [renderLine(t('conditionReport.total'), total, unquotedCount > 0 ? '+' : '')]
      : []),
  ];
}

function renderDefects(context: DocumentContext, content: ConditionContent): Markup | null {
  const { defects } = content.condition;
  if (defects.length === 0) return null;
  const hasQuotes = computeCost(content, content.notes).quotedCount > 0;
  return markup`
    <h2 class="section">${context.localizer.t('condition.legend.attention')}</h2>
    <div class="defects ${defects.length > MAX_SINGLE_COLUMN_COUNT && 'dense'}">
      ${defects.map((defect) => renderDefect(context, content, defect, hasQuotes))}
    </div>`;
}

/** Lists the answered questions with their defects, then the questions that remain. */
function renderSellerQuestions(localizer: Localizer, content: ConditionContent): Markup | null {
  const { t } = localizer;
  const answers = content.condition.defects.flatMap((defect) => {
    const answer = findDefectNote(content.notes, defect.subject)?.sellerAnswer;
    return answer
      ? [
          {
            question: getDefectQuestion(defect),
            title: describeDefect(localizer, defect).title,
            answer,
          },
        ]
      : [];
  });
  const openQuestions = getSellerQuestions(content).filter(
    (question) => !answers.some((entry) => entry.question === question),
  );
  if (answers.length + openQuestions.length === 0) return null;
  return markup`
    <h2 class="section">${t('conditionReport.questions')}</h2>
    ${answers.map(
      ({ question, title, answer }) =>
        markup`<p class="question"><b>${joinDetails(title, t(`seller.questions.${question}`))}</b><br /><span class="note">${answer}</span></p>`,
    )}
    ${openQuestions.map((question) => markup`<p class="question">${t(`seller.questions.${question}`)}</p>`)}`;
}

/** The first page, which stands alone: verdict, map, defects and cost. */
export function renderSummaryPage(context: DocumentContext, content: ConditionContent): Markup {
  const { localizer } = context;
  const { condition } = content;
  const missingParts = describeMissingParts(localizer, condition);
  return markup`
    ${renderHeader(context, content)}
    <p class="muted disclaimer">${localizer.t('common.disclaimer')}</p>
    <section class="row overview">
      ${renderMap(localizer, getMapContent(condition), listMapPins(condition.paint.defects))}
      <div class="checks">
        ${condition.applicableChecks.map((type) => renderCheck(localizer, condition, type))}
        ${renderChecklistResult(localizer, condition)}
      </div>
    </section>
    ${missingParts && markup`<p class="card notice">${missingParts}</p>`}
    ${renderDefects(context, content)}
    ${renderCost(localizer, content)}
    ${renderSellerQuestions(localizer, content)}`;
}
