import { sortBySequence } from '@/domain/common/sequence';
import { locateSubject, type ResolvedDefect } from '@/domain/condition/defectEvents';
import { assessReport } from '@/domain/condition/reportCondition';
import type { Report } from '@/domain/reports/report';
import type { TireChange } from '@/domain/tire/tireChanges';
import { describeCheckStatus } from '@/i18n/conditionText';
import { describeSubject } from '@/i18n/defectText';
import { joinDetails, type Localizer } from '@/i18n/localizer';
import { describeVerdict } from '@/i18n/reportText';

import { selectResolutions } from '../../condition/resolutions';
import type { ServiceContext } from '../../context';
import { listReports } from '../../reports/history';
import { listTireChanges } from '../../tires/tireChanges';
import { selectTireHistory } from '../../tires/tireHistory';
import { renderStatus } from '../documentParts';
import { markup, type Markup } from '../markup';

/** About four pages. The document says when earlier checks are left out. */
const MAX_REPORT_COUNT = 150;

export interface ServiceHistory {
  reports: Report[];
  repairs: ResolvedDefect[];
  tireChanges: TireChange[];
}

export async function loadServiceHistory(
  context: ServiceContext,
  vehicleId: string,
): Promise<ServiceHistory> {
  const repairs = await context.database.read(async (session) => {
    const { periods } = await selectTireHistory(session, vehicleId);
    return (await selectResolutions(session, vehicleId))
      .filter(({ outcome }) => outcome === 'repaired')
      .map((resolution) => ({ ...locateSubject(resolution.subject, periods), resolution }));
  });
  return {
    repairs,
    reports: await listReports(context, { vehicleId, pageSize: MAX_REPORT_COUNT }),
    tireChanges: await listTireChanges(context, vehicleId),
  };
}

function listEntries(localizer: Localizer, { reports, repairs, tireChanges }: ServiceHistory) {
  const { t, formatOdometer } = localizer;
  const checkEntries = reports
    .filter(({ status }) => status === 'complete')
    .map((report) => ({
      sequence: report.sequence,
      date: report.createdAt,
      odometer: formatOdometer(report),
      text: joinDetails(t(`checks.${report.type}`), describeVerdict(localizer, report)),
      status: describeCheckStatus(localizer, report.type, assessReport(report)),
    }));
  const repairEntries = repairs.map((repair) => {
    const { title, kind } = describeSubject(localizer, repair);
    const { sequence, resolvedAt, note } = repair.resolution;
    const status = { text: t('defect.outcomes.repaired'), tone: 'fair' } as const;
    return {
      sequence,
      date: resolvedAt,
      odometer: null,
      text: joinDetails(title, kind, note),
      status,
    };
  });
  const changeEntries = tireChanges.map((change) => ({
    sequence: change.sequence,
    date: change.changedAt,
    odometer: formatOdometer(change),
    text: t(`conditionReport.tireChanges.${change.action.kind}`),
    status: null,
  }));
  return sortBySequence([...checkEntries, ...repairEntries, ...changeEntries]).reverse();
}

/** Each check has the status that it had on its day. */
export function renderServiceHistory(localizer: Localizer, history: ServiceHistory): Markup {
  const { t, formatDate } = localizer;
  const rows = listEntries(localizer, history).map(
    ({ date, odometer, text, status }) => markup`
      <tr>
        <td>${formatDate(date)}</td>
        <td class="muted right">${odometer}</td>
        <td class="wide">${text}</td>
        <td class="right">${status && renderStatus(status)}</td>
      </tr>`,
  );
  return markup`
    <h2 class="section">${t('conditionReport.history')}</h2>
    ${history.reports.length === MAX_REPORT_COUNT && markup`<p class="muted">${t('conditionReport.historyLimit', { limit: MAX_REPORT_COUNT })}</p>`}
    <table class="lines">${rows}</table>`;
}
