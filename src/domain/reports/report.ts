import type { Photo } from '../capture/photo';
import type { CheckType } from '../common/check';
import type { ErrorCode } from '../common/errors';
import type { OdometerReading } from '../common/units';
import type { OverallStatus } from '../condition/status';
import { getEngineOverall, type EngineFinding } from '../engine/engine';
import {
  BODY_ZONES,
  getActiveFindings,
  getPaintOverall,
  type BodyZone,
  type PaintFinding,
} from '../paint/paint';
import { getTireOverall, type TireReading } from '../tire/tire';

export const REPORT_STATUSES = ['analysing', 'complete', 'failed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** Later photos start a new report, so that a report's date and odometer stay true. */
const AMENDMENT_WINDOW_MS = 24 * 60 * 60 * 1000;

export interface ReportPhoto extends Photo {
  errorCode: ErrorCode | null;
  /** Set once a paint photo is analyzed. */
  agingScore: number | null;
}

export interface Recording {
  /** Relative to the document directory. */
  localUri: string;
  durationS: number;
  clippingRatio: number;
  rpm: number | null;
  spectrogramUri: string | null;
}

/** The findings and readings of the other check types are empty. */
export interface Report extends OdometerReading {
  id: string;
  vehicleId: string;
  inspectionId: string | null;
  type: CheckType;
  createdAt: number;
  status: ReportStatus;
  overall: OverallStatus | null;
  modelVersion: string;
  durationMs: number;
  note: string | null;
  errorCode: ErrorCode | null;
  photos: ReportPhoto[];
  engineFindings: EngineFinding[];
  paintFindings: PaintFinding[];
  tireReadings: TireReading[];
}

export function getReportOverall(report: Omit<Report, 'overall'>): OverallStatus | null {
  if (report.status !== 'complete') return null;
  switch (report.type) {
    case 'engine':
      return getEngineOverall(report.engineFindings);
    case 'paint':
      return getPaintOverall(getActiveFindings(report.paintFindings).length);
    case 'tire':
      return getTireOverall(report.tireReadings);
  }
}

/** Returns the photos that have neither an aging score nor a tire reading. */
export function getPhotosWithoutResult(report: Report): ReportPhoto[] {
  return report.photos.filter(
    (photo) =>
      photo.agingScore === null &&
      !report.tireReadings.some((reading) => reading.position === photo.tirePosition),
  );
}

export function getCheckedZones(report: Report): BodyZone[] {
  return BODY_ZONES.filter((zone) =>
    report.photos.some((photo) => photo.zone === zone && photo.agingScore !== null),
  );
}

/** Returns the highest score, leaving out photos whose aging findings were all dismissed. */
export function getReportAgingScore({ photos, paintFindings }: Report): number | null {
  const scores = photos.flatMap(({ id, agingScore }) => {
    const findings = paintFindings.filter(
      ({ mediaId, kind }) => mediaId === id && kind === 'aging',
    );
    const isDismissed = findings.length > 0 && getActiveFindings(findings).length === 0;
    return agingScore === null || isDismissed ? [] : [agingScore];
  });
  return scores.length > 0 ? Math.max(...scores) : null;
}

export function canAmendReport(report: Report, now: number): boolean {
  return now - report.createdAt < AMENDMENT_WINDOW_MS;
}
