import { assessReport } from '@/domain/condition/reportCondition';
import type { AssessedReport, Report } from '@/domain/reports/report';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import type { StatusText } from '@/theme/tones';

import { describeCheckStatus } from './conditionText';
import { describeEngineVerdict } from './engineText';
import { joinDetails, type Localizer } from './localizer';
import { describePaintVerdict } from './paintText';
import { describeTireVerdict } from './tireText';

/** Returns the report's verdict in the driver's words. */
export function describeVerdict(localizer: Localizer, report: Report): string {
  const { t } = localizer;
  if (report.status === 'analysing') return t(`report.titles.${report.type}`);
  if (report.status === 'failed') return t(`errors.${report.errorCode ?? 'UNKNOWN'}.title`);
  switch (report.type) {
    case 'engine':
      return assessReport(report).status === 'uncertain'
        ? t('engine.verdicts.distorted')
        : describeEngineVerdict(localizer, report.engineFindings);
    case 'paint':
      return describePaintVerdict(localizer, report);
    case 'tire':
      return describeTireVerdict(localizer, report.tireReadings);
  }
}

export function describeReportStatus(localizer: Localizer, report: AssessedReport): StatusText {
  const { t } = localizer;
  const { type, overall } = report;
  if (overall === 'outdated') return { text: t('status.outdatedReport'), tone: 'outdated' };
  if (overall) {
    return describeCheckStatus(localizer, type, { ...assessReport(report), status: overall });
  }
  return {
    text: t(report.status === 'analysing' ? 'status.analyzing' : 'status.failed'),
    tone: 'neutral',
  };
}

/** The opening lines of a report or an inspection summary. */
export interface VerdictText {
  headline: string;
  status: StatusText;
  subtitle: string;
}

export function summarizeReport(
  localizer: Localizer,
  { vehicle, report }: ReportDetail,
): VerdictText {
  const { formatDate, formatOdometer } = localizer;
  return {
    headline: describeVerdict(localizer, report),
    status: describeReportStatus(localizer, report),
    subtitle: joinDetails(vehicle.nickname, formatDate(report.createdAt), formatOdometer(report)),
  };
}
