import { group } from 'd3-array';
import type { SQL } from 'drizzle-orm';

import { findPaintDefects } from '@/domain/condition/paintCondition';
import { assessReport, getReportStatus } from '@/domain/condition/reportCondition';
import type { ConditionStatus } from '@/domain/condition/status';
import type { AssessedReport, Report } from '@/domain/reports/report';
import type { Settings } from '@/domain/settings/settings';

import { selectPaintEvidence } from './paintEvidence';
import { createEvidenceScope } from './vehicleHistory';
import type { Session } from '../database/openDatabase';
import { selectOdometerEntries } from '../garage/odometerEntries';
import { selectReports } from '../reports/reportQueries';

async function selectPaintDefects(session: Session, settings: Settings, vehicleId: string) {
  const scope = await createEvidenceScope(session, settings, vehicleId);
  return findPaintDefects({
    ...(await selectPaintEvidence(scope)),
    resolutions: scope.resolutions,
  });
}

/** Like `selectReports`, with the status that each report shows. */
export async function selectAssessedReports(
  session: Session,
  settings: Settings,
  condition: SQL | undefined,
  limit: number,
): Promise<AssessedReport[]> {
  const now = Date.now();
  const reports = await selectReports(session, settings, condition, limit);
  const statuses = new Map<Report, ConditionStatus>(
    reports
      .filter((report) => report.status === 'complete')
      .map((report) => [report, assessReport(report, { now, odometerEntries: [] }).status]),
  );

  // Only a report that is ok by itself depends on the rest of its vehicle's history.
  const okReports = reports.filter((report) => statuses.get(report) === 'ok');
  for (const [vehicleId, vehicleReports] of group(okReports, (report) => report.vehicleId)) {
    const reportIds = vehicleReports.map((report) => report.id);
    const odometerEntries = await selectOdometerEntries(session, vehicleId, reportIds);
    const hasPaint = vehicleReports.some((report) => report.type === 'paint');
    const defects = hasPaint ? await selectPaintDefects(session, settings, vehicleId) : [];
    for (const report of vehicleReports) {
      statuses.set(report, getReportStatus(report, { now, odometerEntries }, defects));
    }
  }
  return reports.map((report) => ({ ...report, overall: statuses.get(report) ?? null }));
}
