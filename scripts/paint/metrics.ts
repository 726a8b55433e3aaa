import { groups } from 'd3-array';

import { computeContainment, computeIou } from '@/analysis/paint/boxOverlap';
import { DAMAGE_KINDS, type PaintDetection } from '@/domain/paint/paint';

import type { Label, LabelledPhoto } from './dataset';
import { measureRate, type Metric } from '../common/metrics';

const MIN_MATCH_IOU = 0.3;
/** A box that overlaps damage by this fraction of the smaller of the two points the user at it. */
const MIN_FLAG_CONTAINMENT = 0.5;

export interface PhotoResult extends LabelledPhoto {
  isRejected: boolean;
  /** Empty when `isRejected`. */
  findings: PaintDetection[];
  suggestions: PaintDetection[];
}

/** The results of photos that the evaluation derives from those of the dataset. */
export interface VariantResults {
  /** The undamaged cars, framed closely. */
  closeUps: readonly PhotoResult[];
  /** The photos with visible damage, turned by 90°. */
  sideways: readonly PhotoResult[];
  /** The photos with visible damage, between black bars. */
  screenshots: readonly PhotoResult[];
}

function isMatch(finding: PaintDetection, label: Label): boolean {
  return computeIou(finding.box, label.box) >= MIN_MATCH_IOU;
}

function findSameKindMatch({ findings }: PhotoResult, label: Label): PaintDetection | undefined {
  return findings.find((finding) => finding.kind === label.kind && isMatch(finding, label));
}

function getVisibleDamage({ labels }: LabelledPhoto): Label[] {
  return labels.filter(({ kind, isVisible }) => isVisible && kind !== 'other_damage');
}

export function hasVisibleDamage(photo: LabelledPhoto): boolean {
  return getVisibleDamage(photo).length > 0;
}

function isDamageFound(result: PhotoResult): boolean {
  return getVisibleDamage(result).some((label) =>
    result.findings.some((finding) => isMatch(finding, label)),
  );
}

function getFlags({ findings, suggestions }: PhotoResult): PaintDetection[] {
  return [...findings, ...suggestions];
}

function isDamageFlagged(result: PhotoResult): boolean {
  return getVisibleDamage(result).some((label) =>
    getFlags(result).some(({ box }) => computeContainment(box, label.box) >= MIN_FLAG_CONTAINMENT),
  );
}

function hasFindings({ findings }: PhotoResult): boolean {
  return findings.length > 0;
}

export function isUndamagedCar({ isCar, labels }: LabelledPhoto): boolean {
  return isCar && labels.length === 0;
}

/** Returns whether each finding matches a label, omitting those that match only `other_damage`. */
function getPrecisionOutcomes({ findings, labels }: PhotoResult): boolean[] {
  return findings.flatMap((finding) => {
    const matches = labels.filter((label) => isMatch(finding, label));
    if (matches.length === 0) return [false];
    return matches.some(({ kind }) => kind !== 'other_damage') ? [true] : [];
  });
}

/** Measures each rate that has at least one outcome. */
function measureRates(outcomesByName: Record<string, boolean[]>): Record<string, Metric> {
  return Object.fromEntries(
    Object.entries(outcomesByName)
      .filter(([, outcomes]) => outcomes.length > 0)
      .map(([name, outcomes]) => [name, measureRate(outcomes)]),
  );
}

/** Scores real photos. */
export function measureRealMetrics(
  results: readonly PhotoResult[],
  { closeUps, sideways, screenshots }: VariantResults,
): Record<string, Metric> {
  const damaged = results.filter(hasVisibleDamage);
  const undamaged = results.filter(isUndamagedCar);
  const recallEntries = DAMAGE_KINDS.map((kind): [string, boolean[]] => [
    `recall_${kind}`,
    damaged.flatMap((result) =>
      getVisibleDamage(result)
        .filter((label) => label.kind === kind)
        .map((label) => findSameKindMatch(result, label) !== undefined),
    ),
  ]);
  return measureRates({
    image_level_recall: damaged.map(isDamageFound),
    box_precision: damaged.flatMap(getPrecisionOutcomes),
    ...Object.fromEntries(recallEntries),
    clean_false_positive_rate: undamaged.map(hasFindings),
    flagged_recall: damaged.map(isDamageFlagged),
    clean_flagged_rate: undamaged.map((result) => getFlags(result).length > 0),
    sideways_recall: sideways.map(isDamageFound),
    screenshot_recall: screenshots.map(isDamageFound),
    close_up_false_positive_rate: closeUps.map(hasFindings),
    clean_aging_rate: [...undamaged, ...closeUps.filter((result) => !result.isCloseUpCrop)].map(
      ({ findings }) => findings.some(({ kind }) => kind === 'aging'),
    ),
    non_car_rejection_rate: results
      .filter(({ isCar }) => !isCar)
      .map(({ isRejected }) => isRejected),
    car_rejection_rate: results.filter(({ isCar }) => isCar).map(({ isRejected }) => isRejected),
  });
}

/** Scores photos that each hold one composited defect, which their `source` names. */
export function measureSimulatedMetrics(results: readonly PhotoResult[]): Record<string, Metric> {
  const recallEntries = groups(results, ({ source }) => source).map(
    ([source, sourceResults]): [string, boolean[]] => [
      `simulated_recall_${source}`,
      sourceResults.map((result) => findSameKindMatch(result, result.labels[0]) !== undefined),
    ],
  );
  const depthOutcomes = results.flatMap((result) => {
    const [label] = result.labels;
    const match = findSameKindMatch(result, label);
    return match && label.depthClass ? [match.depthClass === label.depthClass] : [];
  });
  return measureRates({
    ...Object.fromEntries(recallEntries),
    simulated_depth_accuracy: depthOutcomes,
  });
}
