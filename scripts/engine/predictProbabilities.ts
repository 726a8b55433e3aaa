import { detectFaults } from '@/analysis/engine/analyzeEngine';
import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import type { Model } from '@/analysis/model';
import { getErrorCode, type ErrorCode } from '@/domain/common/errors';

const REJECTION_CODES: ErrorCode[] = [
  'RECORDING_TOO_SHORT',
  'RECORDING_SILENT',
  'ENGINE_NOT_FOUND',
];

/** Resolves to the probabilities in the order of `ENGINE_ISSUES`, or to null on a rejection. */
export async function predictProbabilities(
  recording: ProcessedRecording,
  model: Model,
): Promise<number[] | null> {
  try {
    const findings = await detectFaults(recording, model);
    return findings.map(({ probability }) => probability);
  } catch (error) {
    if (REJECTION_CODES.includes(getErrorCode(error))) return null;
    throw error;
  }
}
