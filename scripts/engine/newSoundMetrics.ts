import { getReliableRpm } from '@/analysis/engine/engineSpeed';
import { extractSoundProfile } from '@/analysis/engine/extractSoundProfile';
import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { compareRecordings, type ComparedRecording } from '@/domain/engine/soundComparison';

import type { Clip } from './dataset';
import { addSimulatedFault } from './simulatedFault';
import { createRandom } from '../../dev/simulation/random';
import { measureRate, type Metric } from '../common/metrics';

const SIMULATED_ISSUES = ['belt', 'bearing', 'valve'] as const;
const SIMULATION_SEED = 2;
/** Shorter clips are mostly consecutive pieces of one recording. */
const MIN_DURATION_S = 3.9;
/** Keeps an engine with many clips from dominating the rates. */
const MAX_PAIR_COUNT_PER_GROUP = 3;

interface Trial {
  addedIssue: (typeof SIMULATED_ISSUES)[number] | null;
  /** Whether the manifest gives the two clips different nominal speeds. */
  isAtOtherSpeed: boolean;
  hasNewSound: boolean;
}

async function profileRecording(recording: ProcessedRecording): Promise<ComparedRecording> {
  return {
    clippingRatio: recording.clippingRatio,
    rpm: getReliableRpm(recording.engineSpeed),
    soundProfile: await extractSoundProfile(recording),
  };
}

/** Returns an accumulator that compares each healthy clip with the previous one of its engine. */
export function createNewSoundEvaluator() {
  const random = createRandom(SIMULATION_SEED);
  const previousByGroup = new Map<
    string,
    { rpm: string; profile: ComparedRecording; index: number }
  >();
  const trials: Trial[] = [];

  function measureNewSoundRate(isIncluded: (trial: Trial) => boolean): Metric {
    return measureRate(trials.filter(isIncluded).map(({ hasNewSound }) => hasNewSound));
  }

  return {
    async addClip({ label, group_id: groupId, rpm }: Clip, recording: ProcessedRecording) {
      const previous = previousByGroup.get(groupId);
      const index = previous ? previous.index + 1 : 0;
      if (label !== 'healthy' || recording.durationS < MIN_DURATION_S) return;
      if (index > MAX_PAIR_COUNT_PER_GROUP) return;
      const profile = await profileRecording(recording);
      previousByGroup.set(groupId, { rpm, profile, index });
      if (!previous) return;

      const addTrial = (addedIssue: Trial['addedIssue'], current: ComparedRecording) =>
        trials.push({
          addedIssue,
          isAtOtherSpeed: rpm !== previous.rpm,
          hasNewSound: compareRecordings(previous.profile, current).newSound !== null,
        });
      addTrial(null, profile);
      for (const issue of SIMULATED_ISSUES) {
        addTrial(issue, await profileRecording(addSimulatedFault(recording, issue, random)));
      }
    },

    getMetrics(): Record<string, Metric> {
      const recalls = SIMULATED_ISSUES.map((issue): [string, Metric] => [
        `new_sound_recall_${issue}`,
        measureNewSoundRate(({ addedIssue }) => addedIssue === issue),
      ]);
      return {
        new_sound_false_positive_rate: measureNewSoundRate(({ addedIssue }) => !addedIssue),
        new_sound_false_positive_rate_same_speed: measureNewSoundRate(
          ({ addedIssue, isAtOtherSpeed }) => !addedIssue && !isAtOtherSpeed,
        ),
        new_sound_recall: measureNewSoundRate(({ addedIssue }) => addedIssue !== null),
        ...Object.fromEntries(recalls),
      };
    },
  };
}
