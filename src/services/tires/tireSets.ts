import { eq } from 'drizzle-orm';

import type { ManufactureDate } from '@/domain/tire/dotCode';
import type { TireSet } from '@/domain/tire/tireSets';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { tires, tireSets } from '../database/schema';

export interface TireSetEntry {
  vehicleId: string;
  set: TireSet;
  /** A null `date` deletes the tire's date. */
  dates: { tireId: string; date: ManufactureDate | null }[];
}

export async function upsertTireSet(
  session: Session,
  vehicleId: string,
  { id, name, season, size }: TireSet,
): Promise<void> {
  await session
    .insert(tireSets)
    .values({ id, vehicleId, name, season, size })
    .onConflictDoUpdate({ target: tireSets.id, set: { name, season, size } });
}

export function saveTireSet(
  { database }: ServiceContext,
  { vehicleId, set, dates }: TireSetEntry,
): Promise<void> {
  return database.write(async (session) => {
    await upsertTireSet(session, vehicleId, set);
    for (const { tireId: id, date } of dates) {
      if (date === null) {
        await session.delete(tires).where(eq(tires.id, id));
      } else {
        await session
          .insert(tires)
          .values({ ...date, id, vehicleId })
          .onConflictDoUpdate({ target: tires.id, set: date });
      }
    }
  });
}
