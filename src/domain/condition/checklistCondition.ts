import { getResolvedSequence, type ChecklistDefect } from './defect';
import type { VehicleHistory } from './history';
import { sortBySequence } from '../common/sequence';
import { CHECKLIST_ITEMS, type ChecklistAnswer } from '../inspection/checklist';

export interface ChecklistCondition {
  /** The latest answer of each item that has one. */
  answers: ChecklistAnswer[];
  defects: ChecklistDefect[];
}

/** A problem stays open until it is resolved, or until a later inspection finds the item fine. */
export function computeChecklistCondition({
  checklistAnswers,
  resolutions,
}: Pick<VehicleHistory, 'checklistAnswers' | 'resolutions'>): ChecklistCondition {
  const answersByItem = CHECKLIST_ITEMS.map((item) =>
    sortBySequence(checklistAnswers.filter((answer) => answer.item === item)),
  ).filter((answers) => answers.length > 0);

  const defects = answersByItem.flatMap((answers): ChecklistDefect[] => {
    const subject = { type: 'checklist', item: answers[0].item } as const;
    const resolvedSequence = getResolvedSequence(resolutions, subject);
    const problems = answers
      .slice(answers.findLastIndex(({ outcome }) => outcome === 'fine') + 1)
      .filter(({ sequence }) => sequence > resolvedSequence);
    const answer = problems.at(-1);
    if (!answer) return [];
    const dates = { firstSeenAt: problems[0].answeredAt, lastSeenAt: answer.answeredAt };
    return [{ type: 'checklist', subject, status: 'attention', answer, reportId: null, ...dates }];
  });
  return { answers: answersByItem.map((answers) => answers[answers.length - 1]), defects };
}
