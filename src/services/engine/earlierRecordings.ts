import { and, eq, lt } from 'drizzle-orm';

import type { EarlierRecording } from '@/domain/engine/earlierRecording';
import type { EngineReport } from '@/domain/reports/report';

import type { ServiceContext } from '../context';
import { reports } from '../database/schema';
import { selectRecording } from '../reports/recordings';
import { selectReports } from '../reports/reportQueries';

/** Three years of quarterly checks. */
const MAX_RECORDING_COUNT = 12;

/** Lists the analysed recordings of the same vehicle that precede the report, newest first. */
export function listEarlierRecordings(
  { database, settings }: ServiceContext,
  { vehicleId, sequence }: Pick<EngineReport, 'vehicleId' | 'sequence'>,
): Promise<EarlierRecording[]> {
  const isEarlier = and(
    eq(reports.vehicleId, vehicleId),
    eq(reports.type, 'engine'),
    eq(reports.status, 'complete'),
    lt(reports.sequence, sequence),
  );
  return database.read(async (session) => {
    const earlierRecordings: EarlierRecording[] = [];
    for (const report of await selectReports(session, settings, isEarlier, MAX_RECORDING_COUNT)) {
      const recording = await selectRecording(session, report.id);
      if (report.type !== 'engine' || !recording) continue;
      const { id: reportId, createdAt, engineFindings: findings } = report;
      earlierRecordings.push({ reportId, createdAt, findings, recording });
    }
    return earlierRecordings;
  });
}
