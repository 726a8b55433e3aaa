import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import type { EngineIssue } from '@/domain/engine/engine';

import { processAudio } from './processAudio';
import { addFault } from '../../dev/simulation/addFault';
import type { Random } from '../../dev/simulation/random';

const TYPICAL_IDLE_RPM = 750;
const EVALUATION_FAULT_INTENSITY = 0.6;

/** Returns the speed at which to simulate a fault: the best estimate, reliable or not. */
export function estimateSimulationRpm({ engineSpeed }: ProcessedRecording): number {
  return engineSpeed?.rpm ?? TYPICAL_IDLE_RPM;
}

/** Returns `recording` with a random instance of `issue`, at the intensity that evaluation uses. */
export function addSimulatedFault(
  recording: ProcessedRecording,
  issue: EngineIssue,
  random: Random,
): ProcessedRecording {
  const samples = addFault(issue, {
    sampleCount: recording.samples.length,
    sampleRateHz: SAMPLE_RATE_HZ,
    random,
    engine: recording.samples,
    rpm: estimateSimulationRpm(recording),
    intensity: EVALUATION_FAULT_INTENSITY,
  });
  return processAudio({ samples });
}
