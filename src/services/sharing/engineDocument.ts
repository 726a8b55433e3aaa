import { getFrequencyTicks, getTimeTicks } from '@/analysis/engine/spectrogramAxes';
import { getDetectedFaults, sortByProbability, type EngineFinding } from '@/domain/engine/engine';
import type { Recording } from '@/domain/reports/report';
import type { EngineReportDetail } from '@/domain/reports/reportDetail';
import {
  describeEngineSpeed,
  describeFrequency,
  describeSeverity,
  describeFaultSound,
  listEngineActions,
  listEngineCaveats,
} from '@/i18n/engineText';
import type { Localizer } from '@/i18n/localizer';

import {
  renderBar,
  renderCard,
  renderNotice,
  renderParagraph,
  renderStatus,
  type DocumentContext,
} from './documentParts';
import { markup, type Markup } from './markup';

const PLOT = { left: 44, top: 6, width: 616, height: 170 };
const TIME_AXIS_HEIGHT = 18;

function renderSpectrogram(
  localizer: Localizer,
  { spectrogramUri, durationS, rpm }: Recording,
): Markup {
  const { left, top, width, height } = PLOT;
  const bottom = top + height;
  const frequencyLabels = getFrequencyTicks().map(
    ({ frequencyHz, fraction }) => markup`
      <text x="${left - 6}" y="${bottom - height * fraction + 4}" text-anchor="end">
        ${describeFrequency(localizer, frequencyHz)}
      </text>`,
  );
  const timeLabels = getTimeTicks(durationS).map(
    ({ timeS, fraction }) => markup`
      <text x="${left + width * fraction}" y="${bottom + 15}" text-anchor="middle">
        ${localizer.t('engine.seconds', { value: timeS })}
      </text>`,
  );
  return markup`
    <section class="card">
      <svg viewBox="0 0 ${left + width} ${bottom + TIME_AXIS_HEIGHT}" overflow="visible" role="img"
        aria-label="${localizer.t('engine.spectrogram')}">
        <image href="${spectrogramUri}" x="${left}" y="${top}" width="${width}" height="${height}"
          preserveAspectRatio="none" />
        <g class="muted" fill="currentColor">${frequencyLabels}${timeLabels}</g>
      </svg>
      ${rpm !== null && markup`<p class="right">${describeEngineSpeed(localizer, rpm)}</p>`}
    </section>`;
}

function renderFindingRow(localizer: Localizer, { issue, probability, severity }: EngineFinding) {
  const status = describeSeverity(localizer, severity);
  const name = localizer.t(`engine.issues.${issue}.name`);
  const percent = localizer.formatPercent(probability);
  if (severity === 'none') {
    return markup`
      <tr class="muted">
        <td colspan="2">${name}</td>
        <td class="right">${percent}</td>
        <td>${status.text}</td>
      </tr>`;
  }
  return markup`
    <tr>
      <td><b>${name}</b></td>
      <td width="60%">${renderBar(probability, status.tone)}</td>
      <td class="right"><b>${percent}</b></td>
      <td>${renderStatus(status)}</td>
    </tr>`;
}

function renderFault(localizer: Localizer, fault: EngineFinding): Markup {
  return renderCard(
    localizer.t(`engine.issues.${fault.issue}.name`),
    describeFaultSound(localizer, fault).map(
      ({ label, text }) => markup`<p><span class="muted">${label}</span><br />${text}</p>`,
    ),
  );
}

export function renderEngineBody(
  { localizer }: DocumentContext,
  detail: EngineReportDetail,
): Markup {
  const { t } = localizer;
  const findings = sortByProbability(detail.report.engineFindings);
  const actions = listEngineActions(localizer, detail.report);
  return markup`
    ${renderCard(
      t('report.whatToDo'),
      actions.map((action) => renderParagraph(action)),
    )}
    ${listEngineCaveats(localizer, detail).map(({ text }) => renderNotice(text))}
    ${detail.recording && renderSpectrogram(localizer, detail.recording)}
    <section class="card">
      <table>${findings.map((finding) => renderFindingRow(localizer, finding))}</table>
      <p class="muted">${t('engine.limits')}</p>
    </section>
    ${getDetectedFaults(findings).map((fault) => renderFault(localizer, fault))}`;
}
