import { and, desc, eq, isNull } from 'drizzle-orm';

import type { MeasurementTime } from '@/domain/common/sequence';
import type { TireChange } from '@/domain/tire/tireChanges';
import type { TireSet } from '@/domain/tire/tireSets';

import { upsertTireSet } from './tireSets';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { tireChanges } from '../database/schema';

export interface TireChangeEntry extends Pick<TireChange, 'action' | 'odometer' | 'odoUnit'> {
  /** Set to overwrite that change. */
  id?: string;
  vehicleId: string;
  /** By default it is now. */
  time?: MeasurementTime;
  /** The set that a swap fits for the first time. */
  newSet?: TireSet;
}

/** Resolves to the changes newest first. */
export function selectTireChanges(session: Session, vehicleId: string): Promise<TireChange[]> {
  return session
    .select()
    .from(tireChanges)
    .where(and(eq(tireChanges.vehicleId, vehicleId), isNull(tireChanges.deletedAt)))
    .orderBy(desc(tireChanges.sequence));
}

export function listTireChanges({ database }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectTireChanges(session, vehicleId));
}

/** Resolves to the change's id. */
export async function recordTireChange(
  { database, generateId, sequenceClock }: ServiceContext,
  {
    id = generateId(),
    time = sequenceClock.getMeasurementTime(),
    newSet,
    ...entry
  }: TireChangeEntry,
): Promise<string> {
  const columns = { ...entry, changedAt: time.measuredAt, sequence: time.sequence };
  await database.write(async (session) => {
    if (newSet) await upsertTireSet(session, entry.vehicleId, newSet);
    await session
      .insert(tireChanges)
      .values({ ...columns, id })
      .onConflictDoUpdate({ target: tireChanges.id, set: columns });
  });
  return id;
}

export async function deleteTireChange(
  { database }: ServiceContext,
  changeId: string,
): Promise<void> {
  await database.write((session) =>
    session.update(tireChanges).set({ deletedAt: Date.now() }).where(eq(tireChanges.id, changeId)),
  );
}
