import { groups, max, sum } from 'd3-array';

import type { BodyArea } from './bodyAreas';
import type { Box } from '../common/geometry';
import type { Sequenced } from '../common/sequence';
import type { OverallStatus } from '../condition/status';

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

/** The area is that of its photo. `sequence` is the photo's, or that of the user's confirmation. */
export interface PaintFinding extends PaintDetection, BodyArea, Sequenced {
  id: string;
  reportId: string;
  mediaId: string;
  /** `user` for a mark, and for a finding whose kind and depth the user has checked. */
  origin: (typeof FINDING_ORIGINS)[number];
  /** A weaker detection. It counts as damage only once `confirmedAt` is set. */
  isSuggestion: boolean;
  /** When the user or a close-up confirmed the suggestion. */
  confirmedAt: number | null;
  dismissedAt: number | null;
}

export function isOpenSuggestion(finding: PaintFinding): boolean {
  return finding.isSuggestion && finding.confirmedAt === null && finding.dismissedAt === null;
}

/** Returns the findings that count as damage: neither dismissed nor an open suggestion. */
export function getActiveFindings(findings: readonly PaintFinding[]): PaintFinding[] {
  return findings.filter((finding) => finding.dismissedAt === null && !isOpenSuggestion(finding));
}

/** Counts each area's photo with the most marks of `kind`: two views of one scratch are one scratch. */
export function countMarks(findings: readonly PaintFinding[], kind: DamageKind): number {
  const marks = getActiveFindings(findings).filter((finding) => finding.kind === kind);
  const photosByArea = groups(
    marks,
    ({ zone, panel }) => `${zone}/${panel}`,
    ({ mediaId }) => mediaId,
  );
  return sum(photosByArea, ([, photos]) => max(photos, ([, photoMarks]) => photoMarks.length));
}

/** Orders findings of one kind: a deeper scratch or severe aging ranks higher. */
export function getDamageRank({ depthClass, agingScore }: PaintDetection): number {
  if (depthClass !== null) return DEPTH_CLASSES.indexOf(depthClass);
  return agingScore !== null && getAgingLevel(agingScore) === 'severe' ? 1 : 0;
}

export function getPaintOverall(findingCount: number): OverallStatus {
  return findingCount > 0 ? 'attention' : 'ok';
}

export function getAgingLevel(agingScore: number): 'slight' | 'moderate' | 'severe' {
  if (agingScore >= MIN_SEVERE_AGING_SCORE) return 'severe';
  return agingScore >= MIN_AGING_FINDING_SCORE ? 'moderate' : 'slight';
}
