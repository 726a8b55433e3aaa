import { greatest, sort } from 'd3-array';

import { getResolvedSequence, type DefectResolution, type EngineDefect } from './defect';
import {
  assessPart,
  combineParts,
  UNCHECKED_PART,
  type AgeContext,
  type CheckCondition,
} from './partCondition';
import { isDefectStatus } from './status';
import { sortBySequence } from '../common/sequence';
import {
  ENGINE_ISSUES,
  getDetectedFaults,
  getEngineStatus,
  isClipped,
  STATUS_BY_SEVERITY,
  type EngineIssue,
} from '../engine/engine';
import type { EngineReport } from '../reports/report';

export interface EngineCondition extends CheckCondition {
  /** Most probable first. */
  defects: EngineDefect[];
}

export function findFault(report: EngineReport, issue: EngineIssue) {
  return getDetectedFaults(report.engineFindings).find((finding) => finding.issue === issue);
}

/** `reports` are oldest first. A clipped recording can raise a defect, but never lower or close it. */
function findDefect(
  issue: EngineIssue,
  reports: readonly EngineReport[],
  resolutions: readonly DefectResolution[],
): EngineDefect | null {
  const subject = { type: 'engine', issue } as const;
  const resolvedSequence = getResolvedSequence(resolutions, subject);
  const clearIndex = reports.findLastIndex(
    (report) => !isClipped(report) && !findFault(report, issue),
  );
  const sightings = reports.slice(clearIndex + 1).flatMap((report) => {
    const finding = findFault(report, issue);
    return finding && report.sequence > resolvedSequence ? [{ report, finding }] : [];
  });
  const undistortedIndex = sightings.findLastIndex(({ report }) => !isClipped(report));
  const worstSighting = greatest(
    sightings.slice(Math.max(0, undistortedIndex)),
    ({ finding }) => finding.probability,
  );
  if (!worstSighting) return null;

  const { report, finding } = worstSighting;
  const status = STATUS_BY_SEVERITY[finding.severity];
  if (!isDefectStatus(status)) return null;
  return {
    type: 'engine',
    subject,
    status,
    finding,
    firstSeenAt: sightings[0].report.createdAt,
    lastSeenAt: report.createdAt,
    reportId: report.id,
  };
}

export function computeEngineCondition(
  history: { engineReports: readonly EngineReport[]; resolutions: readonly DefectResolution[] },
  context: AgeContext,
): EngineCondition {
  const reports = sortBySequence(history.engineReports);
  const defects = sort(
    ENGINE_ISSUES.flatMap((issue) => findDefect(issue, reports, history.resolutions) ?? []),
    (defect) => -defect.finding.probability,
  );
  const worstDefect = defects.at(0);
  const report = reports.find(({ id }) => id === worstDefect?.reportId) ?? reports.at(-1);
  const coverage = { unit: 'engine', checkedCount: report ? 1 : 0, totalCount: 1 } as const;
  if (!report) return { ...combineParts([UNCHECKED_PART], coverage), defects };

  // Once its fault is resolved, a recording says nothing about how the engine sounds now.
  const isOk = getEngineStatus({ ...report, findings: report.engineFindings }) === 'ok';
  const status = worstDefect?.status ?? (isOk ? 'ok' : 'uncertain');
  const source = { reportId: report.id, measuredAt: report.createdAt, sequence: report.sequence };
  return { ...combineParts([assessPart(status, source, context)], coverage), defects };
}
