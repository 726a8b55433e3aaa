import { getDetectedFaults, isAboveIdle, isClipped, type EngineFinding } from './engine';
import type { Recording } from '../reports/report';

export interface EarlierRecording {
  reportId: string;
  createdAt: number;
  findings: EngineFinding[];
  recording: Recording;
}

/**
 * Returns the recording to compare with by default: the latest undistorted idle, and one without a
 * fault if there is any, against which a noise is still new on its second recording. `candidates` are
 * newest first and not empty.
 */
export function findBaseline(candidates: readonly EarlierRecording[]): EarlierRecording {
  const comparable = candidates.filter(
    ({ recording }) => !isClipped(recording) && !isAboveIdle(recording.rpm),
  );
  const faultFree = comparable.find(({ findings }) => getDetectedFaults(findings).length === 0);
  return faultFree ?? comparable.at(0) ?? candidates[0];
}
