import { and, desc, eq, isNull } from 'drizzle-orm';

import type { OdometerReading } from '@/domain/common/units';
import { getLatestOdometer, type DatedOdometer } from '@/domain/garage/odometer';
import type {
  Inspection,
  InspectionDetail,
  InspectionStepType,
} from '@/domain/inspection/inspection';

import type { ServiceContext } from '../context';
import { selectInspectionCondition } from './inspectionCondition';
import { selectAssessedReports } from '../condition/assessedReports';
import type { Session } from '../database/openDatabase';
import { checklistAnswers, inspections, reports } from '../database/schema';
import { selectRecentEntries } from '../garage/odometerEntries';
import { selectVehicle } from '../garage/vehicles';
import { deleteMediaFiles } from '../storage/mediaFiles';

/** Three checks and their failed attempts stay far below this. */
const MAX_REPORT_COUNT = 100;

/** Completes the vehicle's open inspection as it stands. Resolves to the new one's id. */
export async function startInspection(
  { database, generateId, sequenceClock }: ServiceContext,
  { vehicleId, reading }: { vehicleId: string; reading: OdometerReading },
): Promise<string> {
  const id = generateId();
  const { measuredAt: createdAt, sequence } = sequenceClock.getMeasurementTime();
  await database.write(async (session) => {
    await session
      .update(inspections)
      .set({ completedAt: createdAt })
      .where(and(eq(inspections.vehicleId, vehicleId), isNull(inspections.completedAt)));
    await session
      .insert(inspections)
      .values({ ...reading, id, vehicleId, createdAt, sequence, skippedChecks: [] });
  });
  return id;
}

/** Extends the stored list: a screen's copy of it can predate the previous skip. */
export function skipInspectionStep(
  { database }: ServiceContext,
  { inspectionId, type }: { inspectionId: string; type: InspectionStepType },
): Promise<void> {
  const hasId = eq(inspections.id, inspectionId);
  return database.write(async (session) => {
    const inspection = await session.select().from(inspections).where(hasId).get();
    if (!inspection || inspection.skippedChecks.includes(type)) return;
    await session
      .update(inspections)
      .set({ skippedChecks: [...inspection.skippedChecks, type] })
      .where(hasId);
  });
}

export async function updateInspection(
  { database }: ServiceContext,
  { id, completedAt }: Pick<Inspection, 'id' | 'completedAt'>,
): Promise<void> {
  await database.write((session) =>
    session.update(inspections).set({ completedAt }).where(eq(inspections.id, id)),
  );
}

/** The reports of an inspection repeat its reading, so they are corrected with it. */
export function correctInspectionOdometer(
  { database }: ServiceContext,
  { inspectionId, reading }: { inspectionId: string; reading: OdometerReading },
): Promise<void> {
  return database.write((session) => updateInspectionOdometer(session, inspectionId, reading));
}

/** An inspection and its reports share one odometer entry. */
export async function updateInspectionOdometer(
  session: Session,
  inspectionId: string,
  reading: OdometerReading,
): Promise<void> {
  await session.update(inspections).set(reading).where(eq(inspections.id, inspectionId));
  await session.update(reports).set(reading).where(eq(reports.inspectionId, inspectionId));
}

/** Deletes the inspection and its checklist. Its reports remain, as separate checks. */
export async function cancelInspection(
  { database, fileStorage }: ServiceContext,
  inspectionId: string,
): Promise<void> {
  const answers = await database.write(async (session) => {
    const rows = await session
      .select({ photo: checklistAnswers.photo })
      .from(checklistAnswers)
      .where(eq(checklistAnswers.inspectionId, inspectionId));
    await session.delete(inspections).where(eq(inspections.id, inspectionId));
    return rows;
  });
  await deleteMediaFiles(
    fileStorage,
    answers.flatMap(({ photo }) => photo ?? []),
  );
}

export function getOdometerBeforeInspection(
  { database }: ServiceContext,
  { vehicleId, sequence, odoUnit }: Pick<Inspection, 'vehicleId' | 'sequence' | 'odoUnit'>,
): Promise<DatedOdometer> {
  return database.read(async (session) =>
    getLatestOdometer(await selectRecentEntries(session, vehicleId, sequence), odoUnit),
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
