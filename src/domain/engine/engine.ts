import type { ErrorCode } from '../common/errors';
import { findWorst, type OverallStatus } from '../condition/status';

export const ENGINE_ISSUES = ['knock', 'belt', 'bearing', 'valve', 'misfire'] as const;
export type EngineIssue = (typeof ENGINE_ISSUES)[number];

/** Ordered from best to worst. */
export const SEVERITIES = ['none', 'low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const MIN_RECORDING_DURATION_S = 10;
export const MAX_RECORDING_DURATION_S = 15;
export const MAX_CLIPPING_RATIO = 0.05;
export const SILENCE_THRESHOLD_DBFS = -50;
/** A warm engine idles at 600 to 1,000 rpm, and a little higher under load. */
const MAX_IDLE_RPM = 1300;

export const MIN_PROBABILITY_BY_SEVERITY = { low: 0.3, medium: 0.55, high: 0.8 } as const;

export const STATUS_BY_SEVERITY: Record<Severity, OverallStatus> = {
  none: 'ok',
  low: 'attention',
  medium: 'attention',
  high: 'urgent',
};

export interface EngineFinding {
  issue: EngineIssue;
  probability: number;
  severity: Severity;
}

export function getSeverity(probability: number): Severity {
  if (!(probability >= 0 && probability <= 1)) {
    throw new RangeError(`probability must be in [0, 1], received ${probability}`);
  }
  if (probability >= MIN_PROBABILITY_BY_SEVERITY.high) return 'high';
  if (probability >= MIN_PROBABILITY_BY_SEVERITY.medium) return 'medium';
  if (probability >= MIN_PROBABILITY_BY_SEVERITY.low) return 'low';
  return 'none';
}

function getMaxSeverity(findings: readonly EngineFinding[]): Severity {
  const severities = findings.map((finding) => finding.severity);
  return findWorst(SEVERITIES, severities) ?? 'none';
}

export function isClipped({ clippingRatio }: { clippingRatio: number }): boolean {
  return clippingRatio > MAX_CLIPPING_RATIO;
}

/** Returns false for an unknown speed. */
export function isAboveIdle(rpm: number | null): boolean {
  return rpm !== null && rpm > MAX_IDLE_RPM;
}

/** Distortion can hide a fault, so a clipped recording without one is uncertain. */
export function getEngineStatus(recording: {
  findings: readonly EngineFinding[];
  clippingRatio: number;
}): OverallStatus | 'uncertain' {
  const status = STATUS_BY_SEVERITY[getMaxSeverity(recording.findings)];
  return status === 'ok' && isClipped(recording) ? 'uncertain' : status;
}

export function sortByProbability(findings: readonly EngineFinding[]): EngineFinding[] {
  return [...findings].sort((first, second) => second.probability - first.probability);
}

/** Returns the findings whose severity is above `none`, most probable first. */
export function getDetectedFaults(findings: readonly EngineFinding[]): EngineFinding[] {
  return sortByProbability(findings).filter((finding) => finding.severity !== 'none');
}

/** Returns why a recording cannot become a report, or null when it can. */
export function findRecordingError(recording: {
  durationS: number;
  rmsDbfs: number;
}): ErrorCode | null {
  if (recording.durationS < MIN_RECORDING_DURATION_S) return 'RECORDING_TOO_SHORT';
  return recording.rmsDbfs < SILENCE_THRESHOLD_DBFS ? 'RECORDING_SILENT' : null;
}
