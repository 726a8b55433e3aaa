import { groups } from 'd3-array';

import { computeIou } from '@/analysis/paint/boxOverlap';
import { DAMAGE_KINDS, type PaintDetection } from '@/domain/paint/paint';

import type { Label, LabelledPhoto } from './dataset';
import { measureRate, type Metric } from '../common/metrics';

const MIN_MATCH_IOU = 0.3;

export interface PhotoResult extends LabelledPhoto {
  isRejected: boolean;
  /** Empty when `isRejected`. */
  findings: PaintDetection[];
}

function isMatch(finding: PaintDetection, label: Label): boolean {
  return computeIou(finding.box, label.box) >= MIN_MATCH_IOU;
}

function findSameKindMatch({ findings }: PhotoResult, label: Label): PaintDetection | undefined {
  return findings.find((finding) => finding.kind === label.kind && isMatch(finding, label));
}

function getVisibleDamage({ labels }: PhotoResult): Label[] {
  return labels.filter(({ kind, isVisible }) => isVisible && kind !== 'other_damage');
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

/** Scores real photos. `closeUpResults` are the undamaged cars of `results`, framed closely. */
export function measureRealMetrics(
  results: readonly PhotoResult[],
  closeUpResults: readonly PhotoResult[],
): Record<string, Metric> {
  const damaged = results.filter((result) => getVisibleDamage(result).length > 0);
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
    image_level_recall: damaged.map((result) =>
      getVisibleDamage(result).some((label) =>
        result.findings.some((finding) => isMatch(finding, label)),
      ),
    ),
    box_precision: damaged.flatMap(getPrecisionOutcomes),
    ...Object.fromEntries(recallEntries),
    clean_false_positive_rate: undamaged.map(hasFindings),
    close_up_false_positive_rate: closeUpResults.map(hasFindings),
    clean_aging_rate: [
      ...undamaged,
      ...closeUpResults.filter((result) => !result.isCloseUpCrop),
    ].map(({ findings }) => findings.some(({ kind }) => kind === 'aging')),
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
