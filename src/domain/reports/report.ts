import { max } from 'd3-array';

import type { CoinSubject, PaintSubject, Photo, TireSubject } from '../capture/photo';
import type { ErrorCode } from '../common/errors';
import type { Sequenced } from '../common/sequence';
import type { OdometerReading } from '../common/units';
import type { ConditionStatus } from '../condition/status';
import type { EngineFinding } from '../engine/engine';
import type { SoundProfile } from '../engine/soundProfile';
import { getActiveFindings, MIN_AGING_FINDING_SCORE, type PaintFinding } from '../paint/paint';
import type { TireReading } from '../tire/tireReading';

export const REPORT_STATUSES = ['analysing', 'complete', 'failed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** Later photos start a new report, so that a report's date and odometer stay true. */
const AMENDMENT_WINDOW_MS = 24 * 60 * 60 * 1000;

export type PaintPhoto = Photo<PaintSubject> & {
  reportId: string;
  errorCode: ErrorCode | null;
  /** Null until the photo has a result. */
  agingScore: number | null;
};
export type TirePhoto = Photo<TireSubject> & { errorCode: ErrorCode | null };
export type ReportPhoto = PaintPhoto | TirePhoto;

export interface Recording {
  /** Relative to the document directory. */
  localUri: string;
  durationS: number;
  clippingRatio: number;
  rpm: number | null;
  spectrogramUri: string | null;
  /** Null for a recording of format 1. */
  soundProfile: SoundProfile | null;
}

interface ReportHeader extends OdometerReading, Sequenced {
  id: string;
  vehicleId: string;
  inspectionId: string | null;
  createdAt: number;
  status: ReportStatus;
  modelVersion: string;
  durationMs: number;
  note: string | null;
  errorCode: ErrorCode | null;
}

export interface EngineReport extends ReportHeader {
  type: 'engine';
  engineFindings: EngineFinding[];
  clippingRatio: number;
}

export interface PaintReport extends ReportHeader {
  type: 'paint';
  photos: PaintPhoto[];
  paintFindings: PaintFinding[];
}

export interface TireReport extends ReportHeader {
  type: 'tire';
  photos: TirePhoto[];
  coinPhotos: Photo<CoinSubject>[];
  tireReadings: TireReading[];
}

export type PhotoReport = PaintReport | TireReport;
export type Report = EngineReport | PhotoReport;

/** `overall` is the status that the report shows, and null unless its `status` is `complete`. */
export type AssessedReport<Base extends Report = Report> = Base & {
  overall: ConditionStatus | null;
};

/** Returns the photos that have neither an aging score nor a tire reading. */
export function getPhotosWithoutResult(report: PhotoReport): ReportPhoto[] {
  if (report.type === 'paint') return report.photos.filter((photo) => photo.agingScore === null);
  return report.photos.filter(
    (photo) => !report.tireReadings.some((reading) => reading.position === photo.tirePosition),
  );
}

/** The user's verdict overrides the model's score: a mark raises it, and a dismissal voids it. */
function getPhotoAgingScore(photo: PaintPhoto, findings: readonly PaintFinding[]): number | null {
  const agingFindings = findings.filter(
    ({ mediaId, kind }) => mediaId === photo.id && kind === 'aging',
  );
  if (getActiveFindings(agingFindings).length > 0) {
    return Math.max(photo.agingScore ?? 0, MIN_AGING_FINDING_SCORE);
  }
  const isVoided = agingFindings.length > 0 && (photo.agingScore ?? 0) >= MIN_AGING_FINDING_SCORE;
  return isVoided ? null : photo.agingScore;
}

export function getReportAgingScore({ photos, paintFindings }: PaintReport): number | null {
  return max(photos, (photo) => getPhotoAgingScore(photo, paintFindings)) ?? null;
}

export function canAmendReport(report: Report, now: number): boolean {
  return Math.abs(now - report.createdAt) < AMENDMENT_WINDOW_MS;
}
