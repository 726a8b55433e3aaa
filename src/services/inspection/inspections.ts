import { desc, eq } from 'drizzle-orm';

import type { OdometerReading } from '@/domain/common/units';
import type { Inspection, InspectionDetail } from '@/domain/inspection/inspection';

import type { ServiceContext } from '../context';
import { inspections, reports } from '../database/schema';
import { raiseVehicleOdometer, selectVehicle } from '../garage/vehicles';
import { selectReports } from '../reports/reportQueries';

/** Three checks and their failed attempts stay far below this. */
const MAX_REPORT_COUNT = 100;

/** Resolves to the inspection's id. */
export async function startInspection(
  { database, generateId }: ServiceContext,
  { vehicleId, reading }: { vehicleId: string; reading: OdometerReading },
): Promise<string> {
  const id = generateId();
  await database.write(async (session) => {
    await session
      .insert(inspections)
      .values({ ...reading, id, vehicleId, createdAt: Date.now(), skippedChecks: [] });
    await raiseVehicleOdometer(session, vehicleId, reading);
  });
  return id;
}

export async function updateInspection(
  { database }: ServiceContext,
  update: Pick<Inspection, 'id'> & Partial<Pick<Inspection, 'skippedChecks' | 'completedAt'>>,
): Promise<void> {
  const { id, ...columns } = update;
  await database.write((session) =>
    session.update(inspections).set(columns).where(eq(inspections.id, id)),
  );
}

export async function getLatestInspection(
  { database }: ServiceContext,
  vehicleId: string,
): Promise<Inspection | null> {
  const inspection = await database.read((session) =>
    session
      .select()
      .from(inspections)
      .where(eq(inspections.vehicleId, vehicleId))
      .orderBy(desc(inspections.createdAt))
      .limit(1)
      .get(),
  );
  return inspection ?? null;
}

export function getInspectionDetail(
  { database, settings }: ServiceContext,
  inspectionId: string,
): Promise<InspectionDetail | null> {
  return database.read(async (session) => {
    const inspection = await session
      .select()
      .from(inspections)
      .where(eq(inspections.id, inspectionId))
      .get();
    const vehicle = inspection && (await selectVehicle(session, inspection.vehicleId));
    if (!inspection || !vehicle) return null;

    const condition = eq(reports.inspectionId, inspectionId);
    return {
      inspection,
      vehicle,
      reports: await selectReports(session, settings, condition, MAX_REPORT_COUNT),
    };
  });
}
