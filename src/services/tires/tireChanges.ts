import { and, desc, eq, isNull } from 'drizzle-orm';

import type { MeasurementTime } from '@/domain/common/sequence';
import type { TireChange } from '@/domain/tire/tireChanges';

import type { ServiceContext } from '../context';
import { tireChanges } from '../database/schema';

export interface TireChangeEntry extends Pick<TireChange, 'action' | 'odometer' | 'odoUnit'> {
  vehicleId: string;
  /** Set for a change in the past. */
  time?: MeasurementTime;
}

/** Resolves to the changes newest first. */
export function listTireChanges(
  { database }: ServiceContext,
  vehicleId: string,
): Promise<TireChange[]> {
  return database.read((session) =>
    session
      .select()
      .from(tireChanges)
      .where(and(eq(tireChanges.vehicleId, vehicleId), isNull(tireChanges.deletedAt)))
      .orderBy(desc(tireChanges.sequence)),
  );
}

/** Resolves to the change's id. */
export async function recordTireChange(
  { database, generateId, sequenceClock }: ServiceContext,
  { time = sequenceClock.getMeasurementTime(), ...columns }: TireChangeEntry,
): Promise<string> {
  const id = generateId();
  await database.write((session) =>
    session
      .insert(tireChanges)
      .values({ ...columns, id, changedAt: time.measuredAt, sequence: time.sequence }),
  );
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
