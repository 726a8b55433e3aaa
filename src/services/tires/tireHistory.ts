import { and, inArray, isNull } from 'drizzle-orm';

import { getMountPeriods } from '@/domain/tire/tireChanges';
import type { TireHistory } from '@/domain/tire/tireSets';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { tireChanges, tires, tireSets } from '../database/schema';

/** Loads the histories of `vehicleIds` together, and resolves to a lookup by vehicle id. */
export async function selectTireHistories(
  session: Session,
  vehicleIds: readonly string[],
): Promise<(vehicleId: string) => TireHistory> {
  const ids = [...new Set(vehicleIds)];
  const [changeRows, setRows, tireRows] =
    ids.length === 0
      ? [[], [], []]
      : [
          await session
            .select()
            .from(tireChanges)
            .where(and(inArray(tireChanges.vehicleId, ids), isNull(tireChanges.deletedAt))),
          await session.select().from(tireSets).where(inArray(tireSets.vehicleId, ids)),
          await session.select().from(tires).where(inArray(tires.vehicleId, ids)),
        ];

  const histories = new Map(
    ids.map((id) => {
      const isOwn = (row: { vehicleId: string }) => row.vehicleId === id;
      const periods = getMountPeriods(id, changeRows.filter(isOwn));
      return [id, { periods, sets: setRows.filter(isOwn), tires: tireRows.filter(isOwn) }];
    }),
  );
  return (vehicleId) => {
    const history = histories.get(vehicleId);
    if (!history) throw new RangeError(`vehicleIds does not contain ${vehicleId}`);
    return history;
  };
}

export async function selectTireHistory(session: Session, vehicleId: string): Promise<TireHistory> {
  return (await selectTireHistories(session, [vehicleId]))(vehicleId);
}

export function getTireHistory({ database }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectTireHistory(session, vehicleId));
}
