import { eq } from 'drizzle-orm';

import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { getErrorCode, type ErrorCode } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import { computeEngineResult } from './engineResult';
import { MODEL_VERSIONS } from './modelVersions';
import { computePhotoResults } from './photoResults';
import type { Session } from '../database/openDatabase';
import { reports } from '../database/schema';
import { logError } from '../diagnostics/errorLog';
import { getReport, selectReport } from '../reports/reportQueries';

export interface AnalysisRequest {
  reportId: string;
  /** The features computed while recording. Retry omits them and reads the saved audio. */
  recording?: ProcessedRecording;
}

async function finishReport(
  session: Session,
  reportId: string,
  columns: { errorCode: ErrorCode | null; durationMs: number; modelVersion?: string },
): Promise<void> {
  await session
    .update(reports)
    .set({ ...columns, status: columns.errorCode ? 'failed' : 'complete' })
    .where(eq(reports.id, reportId));
}

/** Analyzes the media that has no result, then stores results and status in one transaction. */
export async function analyzeReport(
  context: ServiceContext,
  { reportId, recording }: AnalysisRequest,
): Promise<void> {
  const startedAt = Date.now();
  try {
    const report = await getReport(context, reportId);
    if (!report) return;
    const writeResult =
      report.type === 'engine'
        ? await computeEngineResult(context, reportId, recording)
        : await computePhotoResults(context, report);

    await context.database.write(async (session) => {
      const currentReport = await selectReport(session, context.settings, reportId);
      if (!currentReport) return;
      await finishReport(session, reportId, {
        errorCode: await writeResult(session, currentReport),
        modelVersion: MODEL_VERSIONS[report.type],
        durationMs: Date.now() - startedAt,
      });
    });
  } catch (error) {
    logError('analyze report', error);
    const columns = { errorCode: getErrorCode(error), durationMs: Date.now() - startedAt };
    await context.database.write((session) => finishReport(session, reportId, columns));
  }
}
