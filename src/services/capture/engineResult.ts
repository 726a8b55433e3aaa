import { eq } from 'drizzle-orm';

import { analyzeEngine } from '@/analysis/engine/analyzeEngine';
import { processWavFile, type ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { CodedError } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import type { ResultWriter } from './resultWriter';
import { engineFindings, media } from '../database/schema';
import { readRecordingFile } from '../engine/recordingFiles';
import { selectRecording } from '../reports/recordings';

async function processSavedRecording({ database, fileStorage }: ServiceContext, reportId: string) {
  const recording = await database.read((session) => selectRecording(session, reportId));
  if (!recording) throw new CodedError('MEDIA_MISSING', `report ${reportId} has no audio row`);
  return processWavFile(await readRecordingFile(fileStorage, recording.localUri));
}

export async function computeEngineResult(
  context: ServiceContext,
  reportId: string,
  recording?: ProcessedRecording,
): Promise<ResultWriter> {
  const { findings, ...description } = await analyzeEngine(
    recording ?? (await processSavedRecording(context, reportId)),
    await context.analyzers.getModel('engine'),
  );
  const rows = findings.map((finding) => ({
    ...finding,
    id: `${reportId}-${finding.issue}`,
    reportId,
  }));

  return async (session) => {
    await session.update(media).set(description).where(eq(media.reportId, reportId));
    await session.delete(engineFindings).where(eq(engineFindings.reportId, reportId));
    await session.insert(engineFindings).values(rows);
    return null;
  };
}
