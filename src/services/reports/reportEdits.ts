import { eq } from 'drizzle-orm';

import type { OdometerReading } from '@/domain/common/units';

import type { ServiceContext } from '../context';
import { selectReport } from './reportQueries';
import { reports } from '../database/schema';
import { updateInspectionOdometer } from '../inspection/inspections';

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
    const { inspectionId } = report;
    if (inspectionId) {
      await updateInspectionOdometer(session, inspectionId, reading);
    } else {
      await session.update(reports).set(reading).where(eq(reports.id, reportId));
    }
  });
}
