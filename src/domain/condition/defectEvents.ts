import { greatest } from 'd3-array';

import type { VehicleOverview } from './computeCondition';
import {
  getPaintSubject,
  isSameSubject,
  type Defect,
  type DefectResolution,
  type DefectSubject,
  type PaintDefectSubject,
} from './defect';
import type { StoredImage } from '../capture/photo';
import { findLatest, sortBySequence, type Sequenced } from '../common/sequence';
import { isClipped, type EngineFinding, type EngineIssue } from '../engine/engine';
import type { ChecklistAnswer } from '../inspection/checklist';
import { areAreasOverlapping } from '../paint/bodyAreas';
import { getActiveFindings, getDamageRank, type PaintFinding } from '../paint/paint';
import type { Report } from '../reports/report';
import type { TirePosition } from '../tire/tire';
import { isWithinPeriods, type MountPeriod } from '../tire/tireChanges';
import { getEvidenceMediaId, type TireReading } from '../tire/tireReading';

/** One line of a defect's evidence over time. */
export type DefectEvent = Sequenced & { occurredAt: number } & (
    | { type: 'recording'; reportId: string; finding: EngineFinding; isClipped: boolean }
    /** `finding` is null for a photo of the area that does not show the defect. */
    | { type: 'photo'; reportId: string; photo: StoredImage; finding: PaintFinding | null }
    | { type: 'reading'; reportId: string; reading: TireReading; photo: StoredImage | null }
    | { type: 'answer'; answer: ChecklistAnswer }
    | { type: 'resolution'; resolution: DefectResolution }
  );

/** A subject with the position that names it, when it is a tire. */
export interface LocatedSubject {
  subject: DefectSubject;
  position: TirePosition | null;
}

export interface DefectDetail extends VehicleOverview, LocatedSubject {
  /** Null when the defect is closed. */
  defect: Defect | null;
  /** Newest first. */
  events: DefectEvent[];
}

export interface ResolvedDefect extends LocatedSubject {
  resolution: DefectResolution;
}

interface EventSources {
  reports: readonly Report[];
  periods: readonly MountPeriod[];
  checklistAnswers: readonly ChecklistAnswer[];
  resolutions: readonly DefectResolution[];
}

export function locateSubject(
  subject: DefectSubject,
  periods: readonly MountPeriod[],
): LocatedSubject {
  const period = periods.findLast(
    ({ tireId }) => subject.type === 'tire' && tireId === subject.tireId,
  );
  return { subject, position: period?.position ?? null };
}

function listRecordingEvents(issue: EngineIssue, report: Report): DefectEvent[] {
  if (report.type !== 'engine') return [];
  const { id: reportId, createdAt: occurredAt, sequence } = report;
  return report.engineFindings
    .filter((finding) => finding.issue === issue)
    .map((finding) => ({
      type: 'recording',
      reportId,
      occurredAt,
      sequence,
      finding,
      isClipped: isClipped(report),
    }));
}

function listPhotoEvents(subject: PaintDefectSubject, report: Report): DefectEvent[] {
  if (report.type !== 'paint') return [];
  const findings = getActiveFindings(report.paintFindings).filter((finding) =>
    isSameSubject(getPaintSubject(finding), subject),
  );
  const finding = greatest(findings, getDamageRank) ?? null;
  const photo = findLatest(
    report.photos.filter((candidate) =>
      finding
        ? candidate.id === finding.mediaId
        : candidate.agingScore !== null && areAreasOverlapping(candidate, subject),
    ),
  );
  if (!photo) return [];
  const { sequence } = finding ?? photo;
  return [
    { type: 'photo', reportId: report.id, occurredAt: photo.capturedAt, sequence, photo, finding },
  ];
}

function listReadingEvents(tirePeriods: readonly MountPeriod[], report: Report): DefectEvent[] {
  if (report.type !== 'tire') return [];
  const photos = [...report.photos, ...report.coinPhotos];
  return report.tireReadings
    .filter((reading) => isWithinPeriods(reading, tirePeriods))
    .map((reading) => ({
      type: 'reading',
      reportId: report.id,
      occurredAt: reading.measuredAt,
      sequence: reading.sequence,
      reading,
      photo: photos.find(({ id }) => id === getEvidenceMediaId(reading)) ?? null,
    }));
}

function listEvidenceEvents(subject: DefectSubject, sources: EventSources): DefectEvent[] {
  switch (subject.type) {
    case 'engine':
      return sources.reports.flatMap((report) => listRecordingEvents(subject.issue, report));
    case 'paint':
      return sources.reports.flatMap((report) => listPhotoEvents(subject, report));
    case 'tire': {
      if (subject.cause === 'age') return [];
      const tirePeriods = sources.periods.filter(({ tireId }) => tireId === subject.tireId);
      return sources.reports.flatMap((report) => listReadingEvents(tirePeriods, report));
    }
    case 'checklist':
      return sources.checklistAnswers
        .filter((answer) => answer.item === subject.item)
        .map((answer) => ({
          type: 'answer',
          occurredAt: answer.answeredAt,
          sequence: answer.sequence,
          answer,
        }));
  }
}

/** Returns every check of `subject`, whatever it found, and every resolution, newest first. */
export function listDefectEvents(subject: DefectSubject, sources: EventSources): DefectEvent[] {
  const resolutionEvents = sources.resolutions
    .filter((resolution) => isSameSubject(resolution.subject, subject))
    .map((resolution): DefectEvent => {
      const { resolvedAt: occurredAt, sequence } = resolution;
      return { type: 'resolution', occurredAt, sequence, resolution };
    });
  return sortBySequence([...listEvidenceEvents(subject, sources), ...resolutionEvents]).reverse();
}
