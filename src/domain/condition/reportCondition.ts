import { weakMapMemoize } from 'reselect';

import type { PaintDefect } from './defect';
import { computeEngineCondition } from './engineCondition';
import { collectEvidence } from './history';
import { computePaintCondition, type PaintCondition } from './paintCondition';
import {
  assessPart,
  combineParts,
  UNCHECKED_PART,
  type AgeContext,
  type CheckCondition,
} from './partCondition';
import type { ConditionStatus } from './status';
import type { PaintReport, Report, TireReport } from '../reports/report';
import { ROAD_POSITIONS } from '../tire/tire';
import { countRoadTires } from '../tire/tireReading';

/** Judges results as they were on the day of the check. */
export const UNAGED_CONTEXT: AgeContext = { now: 0, odometerEntries: [] };

function computeReportCondition(report: PaintReport, context: AgeContext): PaintCondition {
  return computePaintCondition({ ...collectEvidence([report]), resolutions: [] }, context);
}

/** Memoized, because each part of a report's screen asks, and a report can have 480 findings. */
export const assessPaintReport = weakMapMemoize((report: PaintReport) =>
  computeReportCondition(report, UNAGED_CONTEXT),
);

function assessTireReport({ tireReadings }: TireReport, context: AgeContext): CheckCondition {
  const parts = tireReadings.map((reading) => assessPart(reading.status, reading, context));
  const checkedCount = countRoadTires(tireReadings);
  const totalCount = ROAD_POSITIONS.length;
  return combineParts(checkedCount < totalCount ? [...parts, UNCHECKED_PART] : parts, {
    unit: 'tire',
    checkedCount,
    totalCount,
  });
}

/** Applies the rules of `computeCondition` to the evidence of `report` alone. */
export function assessReport(report: Report, context = UNAGED_CONTEXT): CheckCondition {
  switch (report.type) {
    case 'engine':
      return computeEngineCondition({ ...collectEvidence([report]), resolutions: [] }, context);
    case 'paint':
      return context === UNAGED_CONTEXT
        ? assessPaintReport(report)
        : computeReportCondition(report, context);
    case 'tire':
      return assessTireReport(report, context);
  }
}

/** `openDefects` are the vehicle's. A clean paint report that follows one may have missed it. */
export function getReportStatus(
  report: Report,
  context: AgeContext,
  openDefects: readonly PaintDefect[],
): ConditionStatus {
  const { status } = assessReport(report, context);
  const hasMissedDefect =
    report.type === 'paint' && openDefects.some((defect) => defect.firstSeenAt < report.createdAt);
  return status === 'ok' && hasMissedDefect ? 'uncertain' : status;
}
