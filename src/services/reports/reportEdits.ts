import { eq } from 'drizzle-orm';

import type { GaugeEntry } from '@/domain/capture/draft';
import type { OdometerReading } from '@/domain/common/units';
import type { PaintFinding } from '@/domain/paint/paint';

import type { ServiceContext } from '../context';
import { selectReport } from './reportQueries';
import { upsertGaugeReading } from './tireReadings';
import { inspections, paintFindings, reports } from '../database/schema';
import { raiseVehicleOdometer, retractVehicleOdometer } from '../garage/vehicles';

export async function saveNote(
  { database }: ServiceContext,
  { reportId, note }: { reportId: string; note: string | null },
): Promise<void> {
  await database.write((session) =>
    session.update(reports).set({ note }).where(eq(reports.id, reportId)),
  );
}

/** The reports of a full inspection share one odometer entry, so they are corrected together. */
export function correctOdometer(
  { database, settings }: ServiceContext,
  { reportId, reading }: { reportId: string; reading: OdometerReading },
): Promise<void> {
  return database.write(async (session) => {
    const report = await selectReport(session, settings, reportId);
    if (!report) return;
    const { inspectionId, vehicleId } = report;
    if (inspectionId) {
      await session.update(inspections).set(reading).where(eq(inspections.id, inspectionId));
      await session.update(reports).set(reading).where(eq(reports.inspectionId, inspectionId));
    } else {
      await session.update(reports).set(reading).where(eq(reports.id, reportId));
    }
    await retractVehicleOdometer(session, vehicleId, report);
    await raiseVehicleOdometer(session, vehicleId, reading);
  });
}

/** Also completes a failed report, which now has a reading. */
export function saveGaugeReading(
  { database, settings }: ServiceContext,
  { reportId, entry }: { reportId: string; entry: GaugeEntry },
): Promise<void> {
  return database.write(async (session) => {
    const report = await selectReport(session, settings, reportId);
    if (!report) return;
    await upsertGaugeReading(session, report, entry);
    if (report.status !== 'failed') return;
    await session
      .update(reports)
      .set({ status: 'complete', errorCode: null })
      .where(eq(reports.id, reportId));
  });
}

export async function setFindingDismissed(
  { database }: ServiceContext,
  { findingId, isDismissed }: { findingId: string; isDismissed: boolean },
): Promise<void> {
  await database.write((session) =>
    session
      .update(paintFindings)
      .set({ dismissedAt: isDismissed ? Date.now() : null })
      .where(eq(paintFindings.id, findingId)),
  );
}

export async function addUserFinding(
  { database, generateId }: ServiceContext,
  finding: Pick<PaintFinding, 'mediaId' | 'kind' | 'box' | 'depthClass'> & { reportId: string },
): Promise<void> {
  await database.write((session) =>
    session
      .insert(paintFindings)
      .values({ ...finding, id: generateId(), origin: 'user', confidence: 1 }),
  );
}
