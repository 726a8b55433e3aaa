import { max, maxIndex } from 'd3-array';

import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { createResampler } from '@/analysis/engine/resampler';
import { decodePcm, encodePcm } from '@/analysis/engine/wav';
import type { Model } from '@/analysis/model';
import { ENGINE_ISSUES, SILENCE_THRESHOLD_DBFS, type EngineIssue } from '@/domain/engine/engine';

import { predictProbabilities } from './predictProbabilities';
import { processAudio } from './processAudio';
import { addSimulatedFault } from './simulatedFault';
import { createRandom } from '../../dev/simulation/random';
import { convertDbToGain, scaleSignal } from '../../dev/simulation/signals';
import { measureRate, measureStatistic, type Metric } from '../common/metrics';

const GAIN_CHANGE_DB = 12;
const ALTERNATE_SAMPLE_RATE_HZ = 48_000;
const SIMULATION_SEED = 1;

/** An accepted recording, the model that never trained on it, and that model's probabilities. */
interface Baseline {
  recording: ProcessedRecording;
  model: Model;
  probabilities: number[];
}

/** Lowers the gain unless that would make the recording silent, and rounds to 16 bits. */
function changeGain({ samples, rmsDbfs }: ProcessedRecording): ProcessedRecording {
  const sign = rmsDbfs - GAIN_CHANGE_DB > SILENCE_THRESHOLD_DBFS ? -1 : 1;
  const scaled = scaleSignal(samples, convertDbToGain(sign * GAIN_CHANGE_DB));
  return processAudio({ samples: decodePcm(encodePcm(scaled)) });
}

function changeSampleRate({ samples }: ProcessedRecording): ProcessedRecording {
  const resampler = createResampler(SAMPLE_RATE_HZ, ALTERNATE_SAMPLE_RATE_HZ);
  const head = resampler.push(samples);
  const tail = resampler.flush();
  const resampled = new Float32Array(head.length + tail.length);
  resampled.set(head);
  resampled.set(tail, head.length);
  return processAudio({ samples: resampled, sampleRateHz: ALTERNATE_SAMPLE_RATE_HZ });
}

/** Returns the change of each probability; a rejected `variant` scores 0. */
async function measureShifts({ model, probabilities }: Baseline, variant: ProcessedRecording) {
  const changed = await predictProbabilities(variant, model);
  return probabilities.map((probability, index) => (changed?.[index] ?? 0) - probability);
}

function measureMaxShift(shiftsByRecording: number[][]): Metric {
  const maxShifts = shiftsByRecording.map((shifts) => Math.max(...shifts.map(Math.abs)));
  return measureStatistic(maxShifts, (sample) => max(sample) ?? NaN);
}

/** Returns an accumulator of how probabilities respond to changes made to real recordings. */
export function createRobustnessEvaluator() {
  const random = createRandom(SIMULATION_SEED);
  const gainShifts: number[][] = [];
  const sampleRateShifts: number[][] = [];
  const simulations: { issue: EngineIssue; isRaisedMost: boolean }[] = [];

  return {
    async addInvarianceTrials(baseline: Baseline): Promise<void> {
      gainShifts.push(await measureShifts(baseline, changeGain(baseline.recording)));
      sampleRateShifts.push(await measureShifts(baseline, changeSampleRate(baseline.recording)));
    },

    async addSimulatedFaultTrials(baseline: Baseline): Promise<void> {
      for (const [index, issue] of ENGINE_ISSUES.entries()) {
        const shifts = await measureShifts(
          baseline,
          addSimulatedFault(baseline.recording, issue, random),
        );
        simulations.push({ issue, isRaisedMost: shifts[index] > 0 && maxIndex(shifts) === index });
      }
    },

    getMetrics(): Record<string, Metric> {
      const simulationRates = ENGINE_ISSUES.map((issue): [string, Metric] => {
        const trials = simulations.filter((trial) => trial.issue === issue);
        return [
          `simulated_${issue}_raised_most_rate`,
          measureRate(trials.map((trial) => trial.isRaisedMost)),
        ];
      });
      return {
        ...Object.fromEntries(simulationRates),
        max_shift_12_db: measureMaxShift(gainShifts),
        max_shift_48_khz: measureMaxShift(sampleRateShifts),
      };
    },
  };
}
