import { groups, mean, sum } from 'd3-array';

import {
  ENGINE_ISSUES,
  getSeverity,
  SEVERITIES,
  MIN_PROBABILITY_BY_SEVERITY,
  type EngineIssue,
} from '@/domain/engine/engine';

import { measureRate, measureStatistic, type Metric } from '../common/metrics';

/** Valve and misfire have too few recordings to count toward the mean. */
const MACRO_AUROC_ISSUES: EngineIssue[] = ['knock', 'belt', 'bearing'];

export interface ClipPrediction {
  label: string;
  groupId: string;
  /** In the order of `ENGINE_ISSUES`; null if the clip was rejected. */
  probabilities: number[] | null;
}

interface GroupScore {
  label: string;
  probabilities: number[];
}

/** Averages the clips of each group; a rejected clip scores 0. */
function scoreGroups(predictions: ClipPrediction[]): GroupScore[] {
  return groups(predictions, ({ groupId, label }) => `${groupId} ${label}`).map(([, clips]) => ({
    label: clips[0].label,
    probabilities: ENGINE_ISSUES.map(
      (_, index) => sum(clips, (clip) => clip.probabilities?.[index] ?? 0) / clips.length,
    ),
  }));
}

function getProbability({ probabilities }: GroupScore, label: string): number {
  return probabilities[ENGINE_ISSUES.findIndex((issue) => issue === label)];
}

/** Returns the probability that a group with `issue` outscores one without it; a tie counts half. */
function computeAuroc(scores: readonly GroupScore[], issue: EngineIssue): number {
  const getProbabilities = (isPositive: boolean) =>
    scores
      .filter(({ label }) => (label === issue) === isPositive)
      .map((score) => getProbability(score, issue));
  const negatives = getProbabilities(false);
  const getRank = (positive: number) =>
    mean(negatives, (negative) => (1 + Math.sign(positive - negative)) / 2);
  return mean(getProbabilities(true), getRank) ?? NaN;
}

function computeMacroAuroc(scores: readonly GroupScore[]): number {
  return mean(MACRO_AUROC_ISSUES, (issue) => computeAuroc(scores, issue)) ?? NaN;
}

/** Measures calibration: how often a finding of each severity names the group's labelled fault. */
function measureCalibration(scores: GroupScore[]): Record<string, Metric> {
  const findings = scores.flatMap((score) =>
    ENGINE_ISSUES.map((issue) => ({
      severity: getSeverity(getProbability(score, issue)),
      isPresent: score.label === issue,
    })),
  );
  return Object.fromEntries(
    SEVERITIES.map((severity) => [
      `fault_rate_at_severity_${severity}`,
      measureRate(
        findings
          .filter((finding) => finding.severity === severity)
          .map(({ isPresent }) => isPresent),
      ),
    ]),
  );
}

/** Clips labelled `other_fault` count only as engines, because many resemble one of the faults. */
export function measureAccuracy(predictions: ClipPrediction[]): Record<string, Metric> {
  const { low, high } = MIN_PROBABILITY_BY_SEVERITY;
  const engines = predictions.filter(({ label }) => label !== 'not_engine');
  const nonEngines = predictions.filter(({ label }) => label === 'not_engine');
  const scores = scoreGroups(engines.filter(({ label }) => label !== 'other_fault'));
  const faulty = scores.filter(({ label }) => label !== 'healthy');
  const healthyMaxima = scores
    .filter(({ label }) => label === 'healthy')
    .map(({ probabilities }) => Math.max(...probabilities));
  const aurocs = ENGINE_ISSUES.map((issue): [string, Metric] => [
    `auroc_${issue}`,
    {
      ...measureStatistic(scores, (sample) => computeAuroc(sample, issue)),
      sampleCount: scores.filter(({ label }) => label === issue).length,
    },
  ]);
  const isRejected = ({ probabilities }: ClipPrediction) => probabilities === null;
  return {
    macro_auroc: measureStatistic(scores, computeMacroAuroc),
    ...Object.fromEntries(aurocs),
    fault_recall: measureRate(faulty.map((score) => getProbability(score, score.label) >= low)),
    misfire_recall: measureRate(
      engines
        .filter(({ label }) => label === 'misfire')
        .map(
          ({ probabilities }) => (probabilities?.[ENGINE_ISSUES.indexOf('misfire')] ?? 0) >= low,
        ),
    ),
    any_fault_recall: measureRate(faulty.map((score) => Math.max(...score.probabilities) >= low)),
    healthy_specificity: measureRate(healthyMaxima.map((maximum) => maximum < low)),
    urgent_false_positive_rate: measureRate(healthyMaxima.map((maximum) => maximum >= high)),
    non_engine_rejection_rate: measureRate(nonEngines.map(isRejected)),
    engine_rejection_rate: measureRate(engines.map(isRejected)),
    ...measureCalibration(scores),
  };
}
