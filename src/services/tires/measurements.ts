import { eq } from 'drizzle-orm';

import type { ManualMeasurement } from '@/domain/tire/tireReading';

import type { ServiceContext } from '../context';
import { reports } from '../database/schema';
import { selectReport } from '../reports/reportQueries';
import { upsertManualMeasurement } from '../reports/tireReadings';

/** Also completes a failed report, which now has a reading. */
export function saveMeasurement(
  { database, settings }: ServiceContext,
  { reportId, measurement }: { reportId: string; measurement: ManualMeasurement },
): Promise<void> {
  return database.write(async (session) => {
    const report = await selectReport(session, settings, reportId);
    if (!report) return;
    await upsertManualMeasurement(session, report, measurement);
    if (report.status !== 'failed') return;
    await session
      .update(reports)
      .set({ status: 'complete', errorCode: null })
      .where(eq(reports.id, reportId));
  });
}
