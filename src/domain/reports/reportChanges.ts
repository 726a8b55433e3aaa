import { max } from 'd3-array';

import type { Report } from './report';
import { SEVERITIES, type EngineIssue, type Severity } from '../engine/engine';
import {
  DAMAGE_KINDS,
  DEPTH_CLASSES,
  getActiveFindings,
  getAgingLevel,
  type BodyZone,
  type DamageKind,
  type PaintFinding,
} from '../paint/paint';
import { roundDepth, type TirePosition, type TireReading } from '../tire/tire';
import type { DepthSample } from '../tire/tireWear';

/** A smaller gain is measurement error, and no sign of a tire change. */
const MIN_NOTABLE_GAIN_MM = 1;

export type Trend = 'new' | 'worse' | 'better' | 'gone';

export type ReportChange =
  | { type: 'engine'; issue: EngineIssue; trend: Trend }
  | { type: 'paint'; zone: BodyZone; kind: DamageKind; trend: 'new' | 'worse'; count: number }
  | { type: 'tire'; position: TirePosition; lostMm: number };

export interface ChangeSummary {
  previousCheckAt: number;
  changes: ReportChange[];
}

function getSeverityTrend(previous: Severity, current: Severity): Trend | null {
  if (current === previous) return null;
  if (previous === 'none') return 'new';
  if (current === 'none') return 'gone';
  return SEVERITIES.indexOf(current) > SEVERITIES.indexOf(previous) ? 'worse' : 'better';
}

export function findEngineChanges(previous: Report, current: Report): ReportChange[] {
  return current.engineFindings.flatMap(({ issue, severity }) => {
    const previousFinding = previous.engineFindings.find((finding) => finding.issue === issue);
    const trend = getSeverityTrend(previousFinding?.severity ?? 'none', severity);
    return trend ? [{ type: 'engine', issue, trend }] : [];
  });
}

export function findTreadChanges(previous: DepthSample, current: TireReading): ReportChange[] {
  const lostMm = roundDepth(previous.minMm - current.minMm);
  const isNotable = lostMm > 0 || -lostMm >= MIN_NOTABLE_GAIN_MM;
  return isNotable ? [{ type: 'tire', position: current.position, lostMm }] : [];
}

function getZoneFindings(report: Report, zone: BodyZone, kind: DamageKind): PaintFinding[] {
  const photoIds = report.photos.filter((photo) => photo.zone === zone).map((photo) => photo.id);
  return getActiveFindings(report.paintFindings).filter(
    (finding) => finding.kind === kind && photoIds.includes(finding.mediaId),
  );
}

/** Orders findings of one kind: a deeper scratch or severe aging ranks higher. */
function getDamageRank({ depthClass, agingScore }: PaintFinding): number {
  if (depthClass !== null) return DEPTH_CLASSES.indexOf(depthClass);
  return agingScore !== null && getAgingLevel(agingScore) === 'severe' ? 1 : 0;
}

/** Compares counts per kind, because two photos of a zone never share coordinates. */
export function findPaintChanges(previous: Report, current: Report, zone: BodyZone) {
  return DAMAGE_KINDS.flatMap((kind): ReportChange[] => {
    const previousFindings = getZoneFindings(previous, zone, kind);
    const currentFindings = getZoneFindings(current, zone, kind);
    const newCount = currentFindings.length - previousFindings.length;
    if (newCount > 0) return [{ type: 'paint', zone, kind, trend: 'new', count: newCount }];

    const previousRank = max(previousFindings, getDamageRank) ?? 0;
    const count = currentFindings.filter((finding) => getDamageRank(finding) > previousRank).length;
    return count > 0 ? [{ type: 'paint', zone, kind, trend: 'worse', count }] : [];
  });
}
