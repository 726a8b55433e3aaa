import { eq } from 'drizzle-orm';

import type { PaintFinding } from '@/domain/paint/paint';

import type { ServiceContext } from '../context';
import { media, paintFindings } from '../database/schema';

export async function setFindingDismissed(
  { database }: ServiceContext,
  { findingId, isDismissed }: { findingId: string; isDismissed: boolean },
): Promise<void> {
  await database.write((session) =>
    session
      .update(paintFindings)
      .set({ dismissedAt: isDismissed ? Date.now() : null })
      .where(eq(paintFindings.id, findingId)),
  );
}

/** The user says that the damage is there now, so the mark also reopens a resolved defect. */
export function addUserFinding(
  { database, generateId, sequenceClock }: ServiceContext,
  finding: Pick<PaintFinding, 'mediaId' | 'kind' | 'box' | 'depthClass'>,
): Promise<void> {
  return database.write(async (session) => {
    const photo = await session.select().from(media).where(eq(media.id, finding.mediaId)).get();
    if (!photo?.zone) throw new Error(`paint photo ${finding.mediaId} does not exist`);
    const { reportId, vehicleId, zone, panel } = photo;
    await session.insert(paintFindings).values({
      ...finding,
      id: generateId(),
      reportId,
      vehicleId,
      zone,
      panel,
      sequence: sequenceClock.getNext(),
      origin: 'user',
      confidence: 1,
      isSuggestion: false,
    });
  });
}

export async function confirmSuggestion(
  { database, sequenceClock }: ServiceContext,
  findingId: string,
): Promise<void> {
  const { measuredAt: confirmedAt, sequence } = sequenceClock.getMeasurementTime();
  await database.write((session) =>
    session
      .update(paintFindings)
      .set({ confirmedAt, sequence })
      .where(eq(paintFindings.id, findingId)),
  );
}

/** The finding becomes the user's own, so its depth no longer reads as an estimate. */
export async function correctFinding(
  { database }: ServiceContext,
  {
    findingId,
    kind,
    depthClass,
  }: Pick<PaintFinding, 'kind' | 'depthClass'> & { findingId: string },
): Promise<void> {
  const columns = {
    kind,
    depthClass,
    origin: 'user' as const,
    ...(kind !== 'aging' && { agingScore: null }),
  };
  await database.write((session) =>
    session.update(paintFindings).set(columns).where(eq(paintFindings.id, findingId)),
  );
}
