import { min } from 'd3-array';

import type { EngineReport, PaintReport } from './report';
import {
  findResolution,
  isSameSubject,
  type DefectResolution,
  type PaintDefect,
  type PaintDefectSubject,
} from '../condition/defect';
import type { EngineCondition } from '../condition/engineCondition';
import type { PaintCondition } from '../condition/paintCondition';
import { assessPaintReport } from '../condition/reportCondition';
import { isClipped, SEVERITIES, type EngineIssue, type Severity } from '../engine/engine';
import { areAreasOverlapping } from '../paint/bodyAreas';
import { getDamageRank } from '../paint/paint';
import { roundDepth, type TirePosition } from '../tire/tire';
import type { DepthSample } from '../tire/tireWear';

/** A smaller gain is measurement error, and no sign of a tire change. */
const MIN_NOTABLE_GAIN_MM = 1;

export type EngineTrend = 'new' | 'worse' | 'better' | 'gone';
/** `first` is a finding in an area that had never been checked. */
export type PaintTrend = 'first' | 'new' | 'worse' | 'dismissedBefore';

export type ReportChange =
  | { type: 'engine'; issue: EngineIssue; trend: EngineTrend }
  | { type: 'paint'; subject: PaintDefectSubject; trend: PaintTrend }
  | { type: 'tire'; position: TirePosition; lostMm: number };

export interface ChangeSummary {
  previousCheckAt: number;
  changes: ReportChange[];
}

/** The state of the paint just before a report. */
export interface EarlierPaint {
  condition: PaintCondition;
  resolutions: readonly DefectResolution[];
  /** The subjects of which the user dismissed a single finding. */
  dismissedSubjects: readonly PaintDefectSubject[];
}

function getSeverityTrend(previous: Severity, current: Severity): EngineTrend | null {
  if (current === previous) return null;
  if (previous === 'none') return 'new';
  if (current === 'none') return 'gone';
  return SEVERITIES.indexOf(current) > SEVERITIES.indexOf(previous) ? 'worse' : 'better';
}

/** A clipped recording cannot show that anything improved, or that nothing changed. */
export function summarizeEngineChanges(
  earlier: EngineCondition,
  report: EngineReport,
): ChangeSummary | null {
  if (!earlier.source) return null;
  const changes = report.engineFindings.flatMap(({ issue, severity }): ReportChange[] => {
    const defect = earlier.defects.find(({ subject }) => subject.issue === issue);
    const trend = getSeverityTrend(defect?.finding.severity ?? 'none', severity);
    const isImprovement = trend === 'better' || trend === 'gone';
    return trend && !(isImprovement && isClipped(report)) ? [{ type: 'engine', issue, trend }] : [];
  });
  if (isClipped(report) && changes.length === 0) return null;
  return { previousCheckAt: earlier.source.measuredAt, changes };
}

function getPaintTrend(
  { subject, finding }: PaintDefect,
  earlier: EarlierPaint,
): PaintTrend | null {
  const earlierDefect = earlier.condition.defects.find(
    (defect) =>
      defect.subject.kind === subject.kind && areAreasOverlapping(defect.subject, subject),
  );
  if (earlierDefect) {
    return getDamageRank(finding) > getDamageRank(earlierDefect.finding) ? 'worse' : null;
  }
  const wasDismissed =
    findResolution(earlier.resolutions, subject)?.outcome === 'dismissed' ||
    earlier.dismissedSubjects.some((other) => isSameSubject(other, subject));
  if (wasDismissed) return 'dismissedBefore';
  const wasChecked = earlier.condition.panels.some(
    (panel) => panel.photo !== null && areAreasOverlapping(panel, subject),
  );
  return wasChecked ? 'new' : 'first';
}

/** Areas can have been checked on different days; the summary counts from the earliest. */
export function summarizePaintChanges(
  earlier: EarlierPaint,
  report: PaintReport,
): ChangeSummary | null {
  const { panels, defects } = assessPaintReport(report);
  const previousCheckAt = min(earlier.condition.panels, ({ photo }, index) =>
    panels[index].photo ? photo?.capturedAt : undefined,
  );
  if (previousCheckAt === undefined) return null;
  const changes = defects.flatMap((defect): ReportChange[] => {
    const trend = getPaintTrend(defect, earlier);
    return trend ? [{ type: 'paint', subject: defect.subject, trend }] : [];
  });
  return { previousCheckAt, changes };
}

export function summarizeTreadChanges(
  readings: readonly { position: TirePosition; minMm: number; previous: DepthSample }[],
): ChangeSummary | null {
  const previousCheckAt = min(readings, ({ previous }) => previous.measuredAt);
  if (previousCheckAt === undefined) return null;
  const changes = readings.flatMap(({ position, minMm, previous }): ReportChange[] => {
    const lostMm = roundDepth(previous.minMm - minMm);
    const isNotable = lostMm > 0 || -lostMm >= MIN_NOTABLE_GAIN_MM;
    return isNotable ? [{ type: 'tire', position, lostMm }] : [];
  });
  return { previousCheckAt, changes };
}
