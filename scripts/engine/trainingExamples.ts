import { groups } from 'd3-array';

import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import { createEngineSpeedEstimator } from '@/analysis/engine/engineSpeed';
import { WINDOW_SAMPLE_COUNT } from '@/analysis/engine/modelInput';
import { createResampler } from '@/analysis/engine/resampler';
import { ENGINE_ISSUES } from '@/domain/engine/engine';

import { augmentSignal, mixBackground } from './augmentation';
import type { Clip } from './dataset';
import { addFault } from '../../dev/simulation/addFault';
import {
  synthesizeAlarm,
  synthesizeFan,
  synthesizeMusic,
  synthesizeNoise,
  synthesizeSpeech,
  synthesizeWind,
} from '../../dev/simulation/nonEngineSounds';
import type { SignalContext } from '../../dev/simulation/signals';
import { drawEngineParameters, synthesizeEngine } from '../../dev/simulation/synthesizeEngine';

const AUGMENTED_COUNT_PER_GROUP: Record<string, number> = {
  healthy: 20,
  knock: 30,
  belt: 40,
  bearing: 70,
  valve: 40,
  misfire: 40,
  other_fault: 8,
  not_engine: 16,
};
const SIMULATED_COUNT_PER_GROUP_AND_ISSUE = 4;
const SYNTHESIZED_ENGINE_COUNT = 120;
const NON_ENGINE_SYNTHESIZERS = [
  { synthesize: synthesizeFan, exampleCount: 500 },
  { synthesize: synthesizeNoise, exampleCount: 250 },
  { synthesize: synthesizeWind, exampleCount: 200 },
  { synthesize: synthesizeSpeech, exampleCount: 150 },
  { synthesize: synthesizeMusic, exampleCount: 200 },
  { synthesize: synthesizeAlarm, exampleCount: 100 },
];
const MAX_SPEED_RATIO = 1.15;
const TYPICAL_IDLE_RPM = 750;

export interface TrainingExample {
  samples: Float32Array;
  label: string;
  /** The recording that the sound derives from; absent if the sound is wholly synthesized. */
  clip?: Clip;
  /** A healthy recording mixed into the sound, from the same fold and licence tier as `clip`. */
  backgroundClip?: Clip;
}

export interface Recording {
  clip: Clip;
  samples: Float32Array;
}

export async function loadRecording(clip: Clip): Promise<Recording> {
  const { samples } = await clip.readAudio();
  return { clip, samples: samples.slice(0, MAX_SAMPLE_COUNT) };
}

/** Returns the best estimate of the engine speed, reliable or not. */
export function estimateRpm(samples: Float32Array): number {
  const estimator = createEngineSpeedEstimator();
  estimator.update(samples);
  return estimator.finish()?.rpm ?? TYPICAL_IDLE_RPM;
}

function groupRecordings(recordings: Recording[]): Recording[][] {
  return groups(
    recordings,
    ({ clip }) => clip.group_id,
    ({ clip }) => clip.label,
  ).flatMap(([, recordingsByLabel]) => recordingsByLabel.map(([, group]) => group));
}

/** Returns one window from a random position in `samples`, played at a random speed. */
function drawExcerpt({ random }: SignalContext, samples: Float32Array): Float32Array {
  const maxSpeed = Math.min(MAX_SPEED_RATIO, samples.length / WINDOW_SAMPLE_COUNT - 0.001);
  const speed = random.drawLogUniform(1 / MAX_SPEED_RATIO, maxSpeed);
  const sourceLength = Math.floor(WINDOW_SAMPLE_COUNT * (speed + 0.001));
  const offset = Math.floor(random.drawUniform(0, samples.length - sourceLength));
  return createResampler(Math.round(SAMPLE_RATE_HZ * speed), SAMPLE_RATE_HZ)
    .push(samples.subarray(offset, offset + sourceLength))
    .subarray(0, WINDOW_SAMPLE_COUNT);
}

function* generateRecordedExamples(_: SignalContext, recordings: Recording[]) {
  for (const { clip, samples } of recordings) yield { samples, label: clip.label, clip };
}

/** Mixing in another healthy engine separates a fault from the car that it was recorded on. */
function* generateAugmentedExamples(context: SignalContext, recordings: Recording[]) {
  const { random } = context;
  for (const group of groupRecordings(recordings)) {
    const { label, fold, licence_tier: tier } = group[0].clip;
    const backgrounds = recordings.filter(
      ({ clip }) => clip.label === 'healthy' && clip.fold === fold && clip.licence_tier === tier,
    );
    const backgroundGroups = label === 'not_engine' ? [] : groupRecordings(backgrounds);
    for (let index = 0; index < AUGMENTED_COUNT_PER_GROUP[label]; index++) {
      const { clip, samples } = random.drawItem(group);
      let excerpt = drawExcerpt(context, samples);
      let background: Recording | undefined;
      if (backgroundGroups.length > 0 && random.drawBoolean(0.35)) {
        background = random.drawItem(random.drawItem(backgroundGroups));
        const backgroundExcerpt = drawExcerpt(context, background.samples);
        excerpt = mixBackground(excerpt, backgroundExcerpt, random.drawUniform(-12, 0));
      }
      yield {
        samples: augmentSignal(context, excerpt),
        label,
        clip,
        backgroundClip: background?.clip,
      };
    }
  }
}

function* generateSimulatedExamples(context: SignalContext, recordings: Recording[]) {
  const { random } = context;
  for (const group of groupRecordings(recordings.filter(({ clip }) => clip.label === 'healthy'))) {
    for (const issue of ENGINE_ISSUES) {
      for (let index = 0; index < SIMULATED_COUNT_PER_GROUP_AND_ISSUE; index++) {
        const { clip, samples } = random.drawItem(group);
        const engine = drawExcerpt(context, samples);
        const intensity = random.drawUniform(0, 1);
        const faulty = addFault(issue, { ...context, engine, rpm: estimateRpm(engine), intensity });
        yield { samples: augmentSignal(context, faulty), label: issue, clip };
      }
    }
  }
}

function* generateSynthesizedExamples(context: SignalContext) {
  const { random } = context;
  const augmentMost = (signal: Float32Array) =>
    random.drawBoolean(0.7) ? augmentSignal(context, signal) : signal;
  for (let index = 0; index < SYNTHESIZED_ENGINE_COUNT; index++) {
    for (const issue of ENGINE_ISSUES) {
      const parameters = drawEngineParameters(context);
      const engine = synthesizeEngine(context, parameters);
      const intensity = random.drawUniform(0.2, 1);
      const faulty = addFault(issue, { ...context, engine, rpm: parameters.rpm, intensity });
      yield { samples: augmentMost(engine), label: 'healthy' };
      yield { samples: augmentMost(faulty), label: issue };
    }
  }
  for (const { synthesize, exampleCount } of NON_ENGINE_SYNTHESIZERS) {
    for (let index = 0; index < exampleCount; index++) {
      yield { samples: augmentMost(synthesize(context)), label: 'not_engine' };
    }
  }
}

export const EXAMPLE_GENERATORS_BY_ORIGIN: Record<
  string,
  (context: SignalContext, recordings: Recording[]) => Iterable<TrainingExample>
> = {
  recorded: generateRecordedExamples,
  augmented: generateAugmentedExamples,
  simulated: generateSimulatedExamples,
  synthesized: generateSynthesizedExamples,
};
