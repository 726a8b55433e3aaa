import { asc, eq } from 'drizzle-orm';

import { convertOdometer, type OdometerReading } from '@/domain/common/units';
import { getLatestOdometer } from '@/domain/garage/odometer';
import type { Vehicle, VehicleDecision, VehicleDetails } from '@/domain/garage/vehicle';

import { relabelEntries, selectRecentEntries } from './odometerEntries';
import { deleteUnattachedImages } from '../attachments/attachedImages';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { vehicles } from '../database/schema';

export type VehicleName = Pick<Vehicle, 'id' | 'nickname'>;

function selectVehicleRow(session: Session, vehicleId: string) {
  return session.select().from(vehicles).where(eq(vehicles.id, vehicleId)).get();
}

export async function selectVehicle(session: Session, vehicleId: string): Promise<Vehicle | null> {
  const row = await selectVehicleRow(session, vehicleId);
  if (!row) return null;
  return {
    ...row,
    ...getLatestOdometer(await selectRecentEntries(session, vehicleId), row.odoUnit),
  };
}

export function getVehicle({ database }: ServiceContext, vehicleId: string) {
  return database.read((session) => selectVehicle(session, vehicleId));
}

export function listVehicles({ database }: ServiceContext): Promise<VehicleName[]> {
  return database.read((session) =>
    session
      .select({ id: vehicles.id, nickname: vehicles.nickname })
      .from(vehicles)
      .orderBy(asc(vehicles.createdAt)),
  );
}

export interface VehicleUpdate {
  /** Omitted for a new vehicle. */
  vehicleId?: string;
  /** An omitted cover photo, price or currency stays as it is. */
  details: VehicleDetails & Partial<Pick<Vehicle, 'coverPhoto' | 'askingPrice' | 'currency'>>;
  /** Says that the vehicle's earlier entries were in the new unit all along. */
  isUnitCorrected?: boolean;
}

/** The form shows the latest entry of any source. Only a changed value becomes an entry itself. */
async function getOdometerColumns(
  { sequenceClock }: ServiceContext,
  session: Session,
  vehicleId: string,
  { odometer, odoUnit }: OdometerReading,
) {
  const row = await selectVehicleRow(session, vehicleId);
  const shown = getLatestOdometer(await selectRecentEntries(session, vehicleId), odoUnit);
  if (row && shown.odometer === odometer) return { odometer: convertOdometer(row, odoUnit) };
  if (odometer === null) return { odometer, odometerAt: null, odometerSequence: null };
  return { odometer, odometerAt: Date.now(), odometerSequence: sequenceClock.getNext() };
}

/** Resolves to the vehicle's id. */
export async function saveVehicle(context: ServiceContext, update: VehicleUpdate): Promise<string> {
  const { details, isUnitCorrected } = update;
  const id = update.vehicleId ?? context.generateId();
  const previousPhoto = await context.database.write(async (session) => {
    const row = await selectVehicleRow(session, id);
    if (row && isUnitCorrected) {
      await relabelEntries(session, id, { from: row.odoUnit, to: details.odoUnit });
    }
    const columns = { ...details, ...(await getOdometerColumns(context, session, id, details)) };
    await session
      .insert(vehicles)
      .values({ ...columns, id, createdAt: Date.now() })
      .onConflictDoUpdate({ target: vehicles.id, set: columns });
    return row?.coverPhoto;
  });
  if (previousPhoto) await deleteUnattachedImages(context, [previousPhoto]);
  return id;
}

export async function saveCoverPhoto(
  context: ServiceContext,
  { id, coverPhoto }: Pick<Vehicle, 'id' | 'coverPhoto'>,
): Promise<void> {
  const previousPhoto = await context.database.write(async (session) => {
    const row = await selectVehicleRow(session, id);
    await session.update(vehicles).set({ coverPhoto }).where(eq(vehicles.id, id));
    return row?.coverPhoto;
  });
  if (previousPhoto) await deleteUnattachedImages(context, [previousPhoto]);
}

function getDecisionColumns(decision: VehicleDecision): Partial<Vehicle> {
  switch (decision) {
    case 'bought':
      return { purpose: 'owned' };
    case 'notBuying':
    case 'sold':
      return { archivedAt: Date.now(), archiveReason: decision };
    case 'unarchived':
      return { archivedAt: null, archiveReason: null };
  }
}

export async function recordDecision(
  { database }: ServiceContext,
  { vehicleId, decision }: { vehicleId: string; decision: VehicleDecision },
): Promise<void> {
  await database.write((session) =>
    session.update(vehicles).set(getDecisionColumns(decision)).where(eq(vehicles.id, vehicleId)),
  );
}
