import { eq } from 'drizzle-orm';

import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { getErrorCode, type ErrorCode } from '@/domain/errors';

import type { ServiceContext } from '../context';
import { computeEngineResult } from './engineResult';
import { MODEL_VERSIONS } from './modelVersions';
import { computePhotoResults } from './photoResults';
import type { Session } from '../database/openDatabase';
import { reports } from '../database/schema';
import { getReport } from '../reports/reportQueries';

export interface AnalysisRequest {
  reportId: string;
  /** The features computed while recording. Retry omits them and reads the saved audio. */
  recording?: ProcessedRecording;
}

/** Resolves to false when the report no longer exists. */
async function finishReport(
  session: Session,
  reportId: string,
  columns: { errorCode: ErrorCode | null; durationMs: number; modelVersion?: string },
): Promise<boolean> {
  const updatedRows = await session
    .update(reports)
    .set({ ...columns, status: columns.errorCode ? 'failed' : 'complete' })
    .where(eq(reports.id, reportId))
    .returning({ id: reports.id });
  return updatedRows.length > 0;
}

/** Analyses the media that has no result, then stores results and status in one transaction. */
export async function analyzeReport(
  context: ServiceContext,
  { reportId, recording }: AnalysisRequest,
): Promise<void> {
  const startedAt = Date.now();
  try {
    const report = await getReport(context, reportId);
    if (!report) return;
    const { errorCode, storeResult } =
      report.type === 'engine'
        ? await computeEngineResult(context, reportId, recording)
        : await computePhotoResults(context, report);

    await context.database.write(async (session) => {
      const modelVersion = MODEL_VERSIONS[report.type];
      const columns = { errorCode, modelVersion, durationMs: Date.now() - startedAt };
      if (await finishReport(session, reportId, columns)) await storeResult(session);
    });
  } catch (error) {
    const columns = { errorCode: getErrorCode(error), durationMs: Date.now() - startedAt };
    await context.database.write((session) => finishReport(session, reportId, columns));
  }
}
