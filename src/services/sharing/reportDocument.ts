import type { Vehicle } from '@/domain/garage/vehicle';
import type { ChangeSummary } from '@/domain/reports/reportChanges';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import { describeChange } from '@/i18n/changeText';
import { joinDetails, type Localizer } from '@/i18n/localizer';
import { summarizeReport, type VerdictText } from '@/i18n/reportText';
import { describeModel } from '@/i18n/vehicleText';

import { renderCard, renderParagraph, renderStatus, type DocumentContext } from './documentParts';
import { DOCUMENT_STYLES } from './documentStyles';
import { renderEngineBody } from './engineDocument';
import { markup, type Markup } from './markup';
import { renderPaintBody } from './paintDocument';
import { renderTireBody } from './tireDocument';

function renderBody(context: DocumentContext, detail: ReportDetail): Markup | Promise<Markup> {
  switch (detail.type) {
    case 'engine':
      return renderEngineBody(context, detail);
    case 'paint':
      return renderPaintBody(context, detail);
    case 'tire':
      return renderTireBody(context, detail);
  }
}

interface Article {
  title: string;
  vehicle: Vehicle;
  verdict: VerdictText;
  body: Markup;
}

function renderArticle({ t }: Localizer, { title, vehicle, verdict, body }: Article): Markup {
  const vin =
    vehicle.vin && t('formats.labelAndText', { label: t('vehicle.vin'), text: vehicle.vin });
  return markup`
    <article>
      <header>
        <p class="brand">${joinDetails(t('common.appName'), title)}</p>
        <div class="row"><h1>${verdict.headline}</h1>${renderStatus(verdict.status)}</div>
        <p>${verdict.subtitle}</p>
        <p>${joinDetails(describeModel(vehicle), vehicle.engine, vin)}</p>
      </header>
      <p class="muted disclaimer">${t('common.disclaimer')}</p>
      ${body}
    </article>`;
}

function renderChanges(localizer: Localizer, { previousCheckAt, changes }: ChangeSummary): Markup {
  const { t, formatDate } = localizer;
  const lines = changes.map((change) => describeChange(localizer, change).text);
  return renderCard(
    t('changes.title', { date: formatDate(previousCheckAt) }),
    (lines.length > 0 ? lines : [t('changes.none')]).map(renderParagraph),
  );
}

export async function renderReportArticle(
  context: DocumentContext,
  detail: ReportDetail,
): Promise<Markup> {
  const { localizer } = context;
  const { t } = localizer;
  const { report, vehicle, changeSummary } = detail;
  return renderArticle(localizer, {
    title: t(`report.titles.${report.type}`),
    vehicle,
    verdict: summarizeReport(localizer, detail),
    body: markup`
      ${await renderBody(context, detail)}
      ${changeSummary && renderChanges(localizer, changeSummary)}
      ${report.note && renderCard(t('report.note'), markup`<p class="note">${report.note}</p>`)}`,
  });
}

/** The content security policy confines the document to its embedded images and styles. */
export function renderDocument({ t, language }: Localizer, article: Markup): string {
  return markup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <title>${t('common.appName')}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>${article}</body>
    </html>`.fragments.join('');
}
