import type { DefectStatus } from './status';
import type { StoredImage } from '../capture/photo';
import type { Box } from '../common/geometry';
import { findLatest, type Sequenced } from '../common/sequence';
import type { EngineFinding, EngineIssue } from '../engine/engine';
import type { ChecklistAnswer, ChecklistItem } from '../inspection/checklist';
import type { BodyArea } from '../paint/bodyAreas';
import type { DamageKind, PaintFinding } from '../paint/paint';
import type { PaintPhoto } from '../reports/report';
import type { TirePosition } from '../tire/tire';
import type { TireReading } from '../tire/tireReading';
import type { Tire, TireAgeLimit } from '../tire/tireSets';

export const TIRE_DEFECT_CAUSES = ['depth', 'age'] as const;
export const RESOLUTION_OUTCOMES = ['repaired', 'dismissed'] as const;
export type ResolutionOutcome = (typeof RESOLUTION_OUTCOMES)[number];

export type EngineDefectSubject = { type: 'engine'; issue: EngineIssue };
/** One area and one kind, so two photos of one scratch are one defect. */
export type PaintDefectSubject = BodyArea & { type: 'paint'; kind: DamageKind };
export type TireDefectSubject = {
  type: 'tire';
  tireId: string;
  cause: (typeof TIRE_DEFECT_CAUSES)[number];
};
export type ChecklistDefectSubject = { type: 'checklist'; item: ChecklistItem };
export type DefectSubject =
  EngineDefectSubject | PaintDefectSubject | TireDefectSubject | ChecklistDefectSubject;

interface DefectOf<Subject extends DefectSubject> {
  subject: Subject;
  status: DefectStatus;
  /** The first evidence since the defect was last closed. */
  firstSeenAt: number;
  /** The date and the report of the evidence that the defect shows. */
  lastSeenAt: number;
  reportId: string | null;
}

export interface EngineDefect extends DefectOf<EngineDefectSubject> {
  type: 'engine';
  finding: EngineFinding;
}

export interface PaintDefect extends DefectOf<PaintDefectSubject> {
  type: 'paint';
  /** The worst finding in the latest report that has any. */
  finding: PaintFinding;
  photo: PaintPhoto;
}

export interface TreadDefect extends DefectOf<TireDefectSubject> {
  type: 'tread';
  /** Where the tire is now, which can differ from where `reading` was taken. */
  position: TirePosition;
  reading: TireReading;
  photo: StoredImage | null;
}

export interface TireAgeDefect extends DefectOf<TireDefectSubject> {
  type: 'tireAge';
  position: TirePosition;
  tire: Tire;
  advice: TireAgeLimit['advice'];
}

export interface ChecklistDefect extends DefectOf<ChecklistDefectSubject> {
  type: 'checklist';
  answer: ChecklistAnswer;
}

export type Defect = EngineDefect | PaintDefect | TreadDefect | TireAgeDefect | ChecklistDefect;

/** Closes the evidence of `subject` that precedes it. Later evidence reopens the defect. */
export interface DefectResolution extends Sequenced {
  id: string;
  subject: DefectSubject;
  outcome: ResolutionOutcome;
  resolvedAt: number;
  note: string | null;
}

/** Returns a string that is equal for equal subjects. */
export function getSubjectKey(subject: DefectSubject): string {
  switch (subject.type) {
    case 'engine':
      return `engine/${subject.issue}`;
    case 'paint':
      return `paint/${subject.zone}/${subject.panel ?? 'whole'}/${subject.kind}`;
    case 'tire':
      return `tire/${subject.tireId}/${subject.cause}`;
    case 'checklist':
      return `checklist/${subject.item}`;
  }
}

export function isSameSubject(first: DefectSubject, second: DefectSubject): boolean {
  return getSubjectKey(first) === getSubjectKey(second);
}

export function getPaintSubject({
  zone,
  panel,
  kind,
}: BodyArea & { kind: DamageKind }): PaintDefectSubject {
  return { type: 'paint', zone, panel, kind };
}

export function findResolution(
  resolutions: readonly DefectResolution[],
  subject: DefectSubject,
): DefectResolution | undefined {
  return findLatest(resolutions.filter((resolution) => isSameSubject(resolution.subject, subject)));
}

/** Returns the sequence up to which the evidence of `subject` is closed, or -1 when none is. */
export function getResolvedSequence(
  resolutions: readonly DefectResolution[],
  subject: DefectSubject,
): number {
  return findResolution(resolutions, subject)?.sequence ?? -1;
}

/** Returns the photo that shows `defect`, and the box of the damage in it. */
export function getDefectImage(defect: Defect): { photo: StoredImage | null; box: Box | null } {
  switch (defect.type) {
    case 'paint':
      return { photo: defect.photo, box: defect.finding.box };
    case 'tread':
      return { photo: defect.photo, box: null };
    case 'checklist':
      return { photo: defect.answer.photo, box: null };
    case 'engine':
    case 'tireAge':
      return { photo: null, box: null };
  }
}
