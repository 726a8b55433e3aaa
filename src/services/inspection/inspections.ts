import { desc, eq } from 'drizzle-orm';

import type { OdometerReading } from '@/domain/common/units';
import type { Inspection, InspectionDetail } from '@/domain/inspection/inspection';

import type { ServiceContext } from '../context';
import { selectInspectionCondition } from './inspectionCondition';
import { selectAssessedReports } from '../condition/assessedReports';
import { inspections, reports } from '../database/schema';
import { selectVehicle } from '../garage/vehicles';

/** Three checks and their failed attempts stay far below this. */
const MAX_REPORT_COUNT = 100;

/** Resolves to the inspection's id. */
export async function startInspection(
  { database, generateId, sequenceClock }: ServiceContext,
  { vehicleId, reading }: { vehicleId: string; reading: OdometerReading },
): Promise<string> {
  const id = generateId();
  const { measuredAt: createdAt, sequence } = sequenceClock.getMeasurementTime();
  await database.write((session) =>
    session
      .insert(inspections)
      .values({ ...reading, id, vehicleId, createdAt, sequence, skippedChecks: [] }),
  );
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
      .orderBy(desc(inspections.sequence))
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

    const ownReports = await selectAssessedReports(
      session,
      settings,
      eq(reports.inspectionId, inspectionId),
      MAX_REPORT_COUNT,
    );
    const detail = { inspection, vehicle, reports: ownReports };
    return { ...detail, condition: await selectInspectionCondition(session, settings, detail) };
  });
}
