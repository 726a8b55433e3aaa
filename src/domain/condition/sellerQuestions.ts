import type { VehicleOverview } from './computeCondition';
import type { Defect } from './defect';
import type { EngineIssue } from '../engine/engine';
import type { DamageKind } from '../paint/paint';
import { findDefectNote, type OverviewWithNotes } from '../price/cost';
import type { Uniformity } from '../tire/tire';

export type SellerQuestion =
  | EngineIssue
  | DamageKind
  | 'deepScratch'
  | 'wornTires'
  | 'oldTires'
  | 'checklistProblem'
  | 'alignment'
  | 'pressure';

const QUESTIONS_BY_UNIFORMITY: Record<Uniformity, SellerQuestion[]> = {
  even: [],
  'inner wear': ['alignment'],
  'outer wear': ['alignment'],
  'center wear': ['pressure'],
  'edge wear': ['pressure'],
};

export function getDefectQuestion(defect: Defect): SellerQuestion {
  switch (defect.type) {
    case 'engine':
      return defect.subject.issue;
    case 'paint':
      return defect.finding.depthClass === 'primer/metal' ? 'deepScratch' : defect.subject.kind;
    case 'tread':
      return 'wornTires';
    case 'tireAge':
      return 'oldTires';
    case 'checklist':
      return 'checklistProblem';
  }
}

/** Returns each question once: those about defects, worst first, then those about uneven wear. */
export function getSellerQuestions({ vehicle, condition }: VehicleOverview): SellerQuestion[] {
  if (vehicle.purpose === 'owned') return [];
  const wearQuestions = condition.tire.tires.flatMap(({ reading }) =>
    reading?.profile ? QUESTIONS_BY_UNIFORMITY[reading.profile.uniformity] : [],
  );
  return [...new Set([...condition.defects.map(getDefectQuestion), ...wearQuestions])];
}

export interface QuestionEntry {
  question: SellerQuestion;
  /** The defects that prompt the question, which hold its answers. Uneven wear is no defect. */
  defects: Defect[];
  isAnswered: boolean;
}

export function listQuestionEntries(overview: OverviewWithNotes): QuestionEntry[] {
  const hasAnswer = ({ subject }: Defect) =>
    Boolean(findDefectNote(overview.notes, subject)?.sellerAnswer);
  return getSellerQuestions(overview).map((question) => {
    const defects = overview.condition.defects.filter(
      (defect) => getDefectQuestion(defect) === question,
    );
    return { question, defects, isAnswered: defects.some(hasAnswer) };
  });
}
