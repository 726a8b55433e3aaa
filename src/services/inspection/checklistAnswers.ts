import { and, eq } from 'drizzle-orm';

import type { ChecklistAnswer } from '@/domain/inspection/checklist';

import { deleteUnattachedImages } from '../attachments/attachedImages';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { checklistAnswers } from '../database/schema';

type AnswerKey = Pick<ChecklistAnswer, 'inspectionId' | 'item'>;

function matchAnswer({ inspectionId, item }: AnswerKey) {
  return and(eq(checklistAnswers.inspectionId, inspectionId), eq(checklistAnswers.item, item));
}

/** A changed outcome keeps the answer's note and photo. */
export async function saveChecklistAnswer(
  { database, sequenceClock }: ServiceContext,
  answer: AnswerKey & Pick<ChecklistAnswer, 'outcome'> & { vehicleId: string },
): Promise<void> {
  const { measuredAt: answeredAt, sequence } = sequenceClock.getMeasurementTime();
  const columns = { ...answer, answeredAt, sequence };
  // The same id on every phone lets a restore keep the later answer instead of both.
  const id = `${answer.inspectionId}/${answer.item}`;
  await database.write((session) =>
    session
      .insert(checklistAnswers)
      .values({ ...columns, id })
      .onConflictDoUpdate({ target: checklistAnswers.id, set: columns }),
  );
}

/** Runs `change`, and then deletes the photo that it took from the answer. */
async function changeAnswer(
  context: ServiceContext,
  key: AnswerKey,
  change: (session: Session) => Promise<unknown>,
): Promise<void> {
  const previousPhoto = await context.database.write(async (session) => {
    const row = await session.select().from(checklistAnswers).where(matchAnswer(key)).get();
    await change(session);
    return row?.photo;
  });
  if (previousPhoto) await deleteUnattachedImages(context, [previousPhoto]);
}

/** Keeps the answer's `sequence`, so that a note does not reopen a resolved problem. */
export function updateChecklistAnswer(
  context: ServiceContext,
  { inspectionId, item, ...columns }: AnswerKey & Partial<Pick<ChecklistAnswer, 'note' | 'photo'>>,
): Promise<void> {
  const key = { inspectionId, item };
  return changeAnswer(context, key, (session) =>
    session.update(checklistAnswers).set(columns).where(matchAnswer(key)),
  );
}

export function deleteChecklistAnswer(context: ServiceContext, key: AnswerKey): Promise<void> {
  return changeAnswer(context, key, (session) =>
    session.delete(checklistAnswers).where(matchAnswer(key)),
  );
}
