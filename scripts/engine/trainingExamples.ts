import { groups } from 'd3-array';

import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import { WINDOW_SAMPLE_COUNT } from '@/analysis/engine/modelInput';
import { createResampler } from '@/analysis/engine/resampler';
import { ENGINE_ISSUES, type EngineIssue } from '@/domain/engine/engine';

import { augmentSignal, mixBackground } from './augmentation';
import type { Clip } from './dataset';
import { addFaultVariant } from './faultVariants';
import { processAudio } from './processAudio';
import { estimateSimulationRpm } from './simulatedFault';
import type { Recording, TrainingSounds } from './trainingSounds';
import {
  synthesizeAirConditioner,
  synthesizeFan,
  synthesizeHum,
  synthesizeTraffic,
} from '../../dev/simulation/machineSounds';
import {
  synthesizeAlarm,
  synthesizeMusic,
  synthesizeNoise,
  synthesizeSpeech,
  synthesizeWind,
} from '../../dev/simulation/nonEngineSounds';
import type { SignalContext } from '../../dev/simulation/signals';
import { drawEngineParameters, synthesizeEngine } from '../../dev/simulation/synthesizeEngine';

const AUGMENTED_COUNT_PER_GROUP: Record<string, number> = {
  healthy: 24,
  knock: 36,
  belt: 40,
  bearing: 80,
  valve: 60,
  misfire: 80,
  low_oil: 30,
  power_steering: 20,
  other_fault: 16,
  not_engine: 32,
};
/** A group of n clips gives √n times as many augmented examples, up to this factor. */
const MAX_GROUP_SIZE_FACTOR = 3;
const HEALTHY_BACKGROUND_PROBABILITY = 0.3;
const AMBIENT_BACKGROUND_PROBABILITY = 0.15;
const SECOND_FAULT_PROBABILITY = 0.15;
const SIMULATED_COUNT_PER_GROUP: Record<EngineIssue, number> = {
  knock: 14,
  belt: 12,
  bearing: 5,
  valve: 5,
  misfire: 10,
};
const AMBIENT_COUNT_PER_WINDOW = 4;
const MAX_AMBIENT_COUNT_PER_SOUND = 20;
const SYNTHESIZED_ENGINE_COUNT = 80;
const NON_ENGINE_SYNTHESIZERS = [
  { synthesize: synthesizeHum, exampleCount: 400 },
  { synthesize: synthesizeFan, exampleCount: 400 },
  { synthesize: synthesizeAirConditioner, exampleCount: 600 },
  { synthesize: synthesizeTraffic, exampleCount: 300 },
  { synthesize: synthesizeNoise, exampleCount: 250 },
  { synthesize: synthesizeWind, exampleCount: 200 },
  { synthesize: synthesizeSpeech, exampleCount: 150 },
  { synthesize: synthesizeMusic, exampleCount: 200 },
  { synthesize: synthesizeAlarm, exampleCount: 100 },
];
const MAX_SPEED_RATIO = 1.15;

export interface TrainingExample {
  samples: Float32Array;
  label: string;
  /** A fault that is present as well as the one in `label`. */
  secondLabel?: string;
  /** The recording that the sound derives from; absent if the sound is wholly synthesized. */
  clip?: Clip;
  /** A recording mixed into the sound, from the same fold and licence tier as `clip`. */
  backgroundClip?: Clip;
}

function groupRecordings(recordings: Recording[]): Recording[][] {
  return groups(
    recordings,
    ({ clip }) => clip.group_id,
    ({ clip }) => clip.label,
  ).flatMap(([, recordingsByLabel]) => recordingsByLabel.map(([, group]) => group));
}

/** Returns one window from a random position in `samples`, played at a random `speed`. */
function drawExcerpt({ random }: SignalContext, samples: Float32Array) {
  const maxSpeed = Math.min(MAX_SPEED_RATIO, samples.length / WINDOW_SAMPLE_COUNT - 0.001);
  const speed = random.drawLogUniform(1 / MAX_SPEED_RATIO, maxSpeed);
  const sourceLength = Math.floor(WINDOW_SAMPLE_COUNT * (speed + 0.001));
  const offset = Math.floor(random.drawUniform(0, samples.length - sourceLength));
  const excerpt = createResampler(Math.round(SAMPLE_RATE_HZ * speed), SAMPLE_RATE_HZ)
    .push(samples.subarray(offset, offset + sourceLength))
    .subarray(0, WINDOW_SAMPLE_COUNT);
  return { excerpt, speed };
}

function* generateRecordedExamples(_: SignalContext, { recordings }: TrainingSounds) {
  for (const { clip, samples } of recordings) yield { samples, label: clip.label, clip };
}

function isFault(label: string): boolean {
  return ENGINE_ISSUES.some((issue) => issue === label);
}

/**
 * Returns a function that draws another engine to mix into `clip`, or nothing. A healthy one separates
 * a fault from the car that it was recorded on, and a faulty one gives an example with two faults.
 */
function createBackgroundSampler({ random }: SignalContext, clip: Clip, recordings: Recording[]) {
  const candidates = groupRecordings(
    recordings.filter(
      (other) => other.clip.fold === clip.fold && other.clip.licence_tier === clip.licence_tier,
    ),
  );
  const healthyGroups = candidates.filter(([other]) => other.clip.label === 'healthy');
  const faultyGroups = candidates.filter(
    ([other]) => isFault(other.clip.label) && other.clip.label !== clip.label,
  );
  const drawRecording = (groupsToDrawFrom: Recording[][]) =>
    groupsToDrawFrom.length > 0 ? random.drawItem(random.drawItem(groupsToDrawFrom)) : undefined;

  return function drawBackground(): Recording | undefined {
    if (clip.label === 'not_engine') return undefined;
    if (isFault(clip.label) && random.drawBoolean(SECOND_FAULT_PROBABILITY)) {
      return drawRecording(faultyGroups);
    }
    return random.drawBoolean(HEALTHY_BACKGROUND_PROBABILITY)
      ? drawRecording(healthyGroups)
      : undefined;
  };
}

function* generateAugmentedExamples(context: SignalContext, sounds: TrainingSounds) {
  const { random } = context;
  const { recordings, ambientSounds } = sounds;
  for (const group of groupRecordings(recordings)) {
    const { label } = group[0].clip;
    const drawBackground = createBackgroundSampler(context, group[0].clip, recordings);
    const exampleCount =
      AUGMENTED_COUNT_PER_GROUP[label] * Math.min(MAX_GROUP_SIZE_FACTOR, Math.sqrt(group.length));
    for (let index = 0; index < exampleCount; index++) {
      const { clip, samples } = random.drawItem(group);
      const background = drawBackground();
      const secondLabel =
        background && isFault(background.clip.label) ? background.clip.label : undefined;
      let { excerpt } = drawExcerpt(context, samples);
      if (background) {
        const relativeDb = secondLabel ? random.drawUniform(-3, 3) : random.drawUniform(-12, 0);
        excerpt = mixBackground(
          excerpt,
          drawExcerpt(context, background.samples).excerpt,
          relativeDb,
        );
      }
      if (random.drawBoolean(AMBIENT_BACKGROUND_PROBABILITY)) {
        const ambience = drawExcerpt(context, random.drawItem(ambientSounds)).excerpt;
        excerpt = mixBackground(excerpt, ambience, random.drawUniform(-18, -3));
      }
      yield {
        samples: augmentSignal(context, excerpt),
        label,
        secondLabel,
        clip,
        backgroundClip: background?.clip,
      };
    }
  }
}

function* generateSimulatedExamples(context: SignalContext, { recordings }: TrainingSounds) {
  const { random } = context;
  for (const group of groupRecordings(recordings.filter(({ clip }) => clip.label === 'healthy'))) {
    const engines = group.map((recording) => ({
      ...recording,
      rpm: estimateSimulationRpm(processAudio({ samples: recording.samples })),
    }));
    for (const issue of ENGINE_ISSUES) {
      for (let index = 0; index < SIMULATED_COUNT_PER_GROUP[issue]; index++) {
        const { clip, samples, rpm } = random.drawItem(engines);
        const { excerpt, speed } = drawExcerpt(context, samples);
        const addRandomFault = (addedIssue: EngineIssue, engine: Float32Array) =>
          addFaultVariant(addedIssue, {
            ...context,
            engine,
            rpm: rpm * speed,
            intensity: random.drawUniform(0, 1),
          });
        const secondIssue = random.drawBoolean(SECOND_FAULT_PROBABILITY)
          ? random.drawItem(ENGINE_ISSUES.filter((otherIssue) => otherIssue !== issue))
          : undefined;
        const faulty = addRandomFault(issue, excerpt);
        yield {
          samples: augmentSignal(
            context,
            secondIssue ? addRandomFault(secondIssue, faulty) : faulty,
          ),
          label: issue,
          secondLabel: secondIssue,
          clip,
        };
      }
    }
  }
}

function augmentOrKeep(context: SignalContext, signal: Float32Array): Float32Array {
  return context.random.drawBoolean(0.7) ? augmentSignal(context, signal) : signal;
}

function* generateAmbientExamples(context: SignalContext, { ambientSounds }: TrainingSounds) {
  for (const samples of ambientSounds) {
    const exampleCount = Math.min(
      MAX_AMBIENT_COUNT_PER_SOUND,
      (AMBIENT_COUNT_PER_WINDOW * samples.length) / WINDOW_SAMPLE_COUNT,
    );
    for (let index = 0; index < exampleCount; index++) {
      const { excerpt } = drawExcerpt(context, samples);
      yield { samples: augmentOrKeep(context, excerpt), label: 'not_engine' };
    }
  }
}

function* generateSynthesizedExamples(context: SignalContext) {
  const { random } = context;
  for (let index = 0; index < SYNTHESIZED_ENGINE_COUNT; index++) {
    for (const issue of ENGINE_ISSUES) {
      const parameters = drawEngineParameters(context);
      const engine = synthesizeEngine(context, parameters);
      const intensity = random.drawUniform(0.2, 1);
      const faulty = addFaultVariant(issue, { ...context, engine, rpm: parameters.rpm, intensity });
      yield { samples: augmentOrKeep(context, engine), label: 'healthy' };
      yield { samples: augmentOrKeep(context, faulty), label: issue };
    }
  }
  for (const { synthesize, exampleCount } of NON_ENGINE_SYNTHESIZERS) {
    for (let index = 0; index < exampleCount; index++) {
      yield { samples: augmentOrKeep(context, synthesize(context)), label: 'not_engine' };
    }
  }
}

export const EXAMPLE_GENERATORS_BY_ORIGIN: Record<
  string,
  (context: SignalContext, sounds: TrainingSounds) => Iterable<TrainingExample>
> = {
  recorded: generateRecordedExamples,
  augmented: generateAugmentedExamples,
  simulated: generateSimulatedExamples,
  synthesized: generateSynthesizedExamples,
  ambient: generateAmbientExamples,
};
