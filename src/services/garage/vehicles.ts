import { max } from 'd3-array';
import { asc, eq } from 'drizzle-orm';

import { convertOdometer, type OdometerReading } from '@/domain/common/units';
import type { Vehicle, VehicleDetails } from '@/domain/garage/vehicle';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { reports, tireMounts, vehicles } from '../database/schema';

export async function selectVehicle(session: Session, vehicleId: string): Promise<Vehicle | null> {
  return (await session.select().from(vehicles).where(eq(vehicles.id, vehicleId)).get()) ?? null;
}

export function getVehicle({ database }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectVehicle(session, vehicleId));
}

export function listVehicles({ database }: ServiceContext): Promise<Vehicle[]> {
  return database.read((session) =>
    session.select().from(vehicles).orderBy(asc(vehicles.createdAt)),
  );
}

export interface VehicleUpdate {
  /** Omitted for a new vehicle. */
  vehicleId?: string;
  details: VehicleDetails;
}

/** Resolves to the vehicle's id. */
export async function saveVehicle(context: ServiceContext, update: VehicleUpdate): Promise<string> {
  const id = update.vehicleId ?? context.generateId();
  const columns = { ...update.details, updatedAt: Date.now() };
  await context.database.write((session) =>
    session
      .insert(vehicles)
      .values({ ...columns, id, createdAt: columns.updatedAt })
      .onConflictDoUpdate({ target: vehicles.id, set: columns }),
  );
  return id;
}

async function setVehicleOdometer(session: Session, vehicleId: string, odometer: number) {
  await session
    .update(vehicles)
    .set({ odometer, updatedAt: Date.now() })
    .where(eq(vehicles.id, vehicleId));
}

/** Sets the vehicle's odometer to `reading` when that is higher. */
export async function raiseVehicleOdometer(
  session: Session,
  vehicleId: string,
  reading: OdometerReading,
): Promise<void> {
  const vehicle = await selectVehicle(session, vehicleId);
  if (!vehicle) return;
  const odometer = convertOdometer(reading, vehicle.odoUnit);
  if (odometer !== null && (vehicle.odometer === null || odometer > vehicle.odometer)) {
    await setVehicleOdometer(session, vehicleId, odometer);
  }
}

/** Lowers the vehicle's odometer to the highest stored reading when it came from `removedReading`. */
export async function retractVehicleOdometer(
  session: Session,
  vehicleId: string,
  removedReading: OdometerReading,
): Promise<void> {
  const vehicle = await selectVehicle(session, vehicleId);
  if (!vehicle || convertOdometer(removedReading, vehicle.odoUnit) !== vehicle.odometer) return;

  const selectReadings = (table: typeof reports | typeof tireMounts) =>
    session
      .select({ odometer: table.odometer, odoUnit: table.odoUnit })
      .from(table)
      .where(eq(table.vehicleId, vehicleId));
  const readings = [...(await selectReadings(reports)), ...(await selectReadings(tireMounts))];
  const odometer = max(readings, (reading) => convertOdometer(reading, vehicle.odoUnit));
  if (odometer !== undefined) await setVehicleOdometer(session, vehicleId, odometer);
}
