import { and, eq } from 'drizzle-orm';

import type { DistanceUnit } from '@/domain/common/units';
import { planTireMoves, type TireChange, type TireMount } from '@/domain/tire/tireMounts';

import type { ServiceContext } from '../context';
import { raiseVehicleOdometer, retractVehicleOdometer } from './vehicles';
import type { Session } from '../database/openDatabase';
import { tireMounts } from '../database/schema';

export interface TireChangeKey {
  vehicleId: string;
  mountedAt: number;
}

export interface TireChangeEntry extends TireChangeKey {
  change: TireChange;
  odometer: number;
  odoUnit: DistanceUnit;
}

export function selectTireMounts(session: Session, vehicleId: string): Promise<TireMount[]> {
  return session.select().from(tireMounts).where(eq(tireMounts.vehicleId, vehicleId));
}

export function listTireMounts({ database }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectTireMounts(session, vehicleId));
}

export function recordTireChange(context: ServiceContext, entry: TireChangeEntry): Promise<void> {
  const { change, ...columns } = entry;
  return context.database.write(async (session) => {
    const mounts = await selectTireMounts(session, entry.vehicleId);
    // Changes are replayed in the order of `mountedAt`, also when the clock has been set back.
    const mountedAt = Math.max(entry.mountedAt, ...mounts.map((mount) => mount.mountedAt + 1));
    const rows = planTireMoves(change, mounts, context.generateId).map((move) => ({
      ...columns,
      ...move,
      id: context.generateId(),
      changeKind: change.kind,
      mountedAt,
    }));
    await session.insert(tireMounts).values(rows);
    await raiseVehicleOdometer(session, entry.vehicleId, entry);
  });
}

/** `key` must identify the vehicle's latest change, because later ones build on it. */
export function undoTireChange({ database }: ServiceContext, key: TireChangeKey): Promise<void> {
  return database.write(async (session) => {
    const [deletedMount] = await session
      .delete(tireMounts)
      .where(and(eq(tireMounts.vehicleId, key.vehicleId), eq(tireMounts.mountedAt, key.mountedAt)))
      .returning();
    if (deletedMount) await retractVehicleOdometer(session, key.vehicleId, deletedMount);
  });
}
