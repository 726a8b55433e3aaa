import type { Box } from '../common/geometry';
import type { OverallStatus } from '../condition/status';

export const BODY_ZONES = ['front', 'hood', 'left', 'rear', 'right', 'roof'] as const;
export type BodyZone = (typeof BODY_ZONES)[number];

export const DAMAGE_KINDS = ['scratch', 'dent', 'chip', 'aging'] as const;
export type DamageKind = (typeof DAMAGE_KINDS)[number];

/** Ordered from shallowest to deepest. */
export const DEPTH_CLASSES = ['clear-coat', 'base-coat', 'primer/metal'] as const;
export type DepthClass = (typeof DEPTH_CLASSES)[number];

export const FINDING_ORIGINS = ['model', 'user'] as const;

export const MAX_PHOTOS_PER_ZONE = 8;
export const MIN_AGING_FINDING_SCORE = 40;
/** The midpoint between the lowest score of a finding and 100. */
const MIN_SEVERE_AGING_SCORE = 70;

export interface PaintDetection {
  kind: DamageKind;
  box: Box;
  confidence: number;
  /** Null unless `kind` is `scratch`. */
  depthClass: DepthClass | null;
  /** 0–100; null unless `kind` is `aging`. */
  agingScore: number | null;
}

export interface PaintFinding extends PaintDetection {
  id: string;
  mediaId: string;
  origin: (typeof FINDING_ORIGINS)[number];
  dismissedAt: number | null;
}

export function getActiveFindings(findings: readonly PaintFinding[]): PaintFinding[] {
  return findings.filter((finding) => finding.dismissedAt === null);
}

export function getPaintOverall(findingCount: number): OverallStatus {
  return findingCount > 0 ? 'attention' : 'ok';
}

export function getAgingLevel(agingScore: number): 'slight' | 'moderate' | 'severe' {
  if (agingScore >= MIN_SEVERE_AGING_SCORE) return 'severe';
  return agingScore >= MIN_AGING_FINDING_SCORE ? 'moderate' : 'slight';
}
