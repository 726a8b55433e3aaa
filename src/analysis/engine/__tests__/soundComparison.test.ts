import {
  compareRecordings,
  getMatchedVolume,
  type ComparedRecording,
} from '@/domain/engine/soundComparison';
import { soundProfileSchema } from '@/domain/engine/soundProfile';

import { addFault } from '../../../../dev/simulation/addFault';
import { addPulse, createDecayPulse } from '../../../../dev/simulation/pulses';
import { createRandom } from '../../../../dev/simulation/random';
import { addSignals, scaleSignal, scaleToLevel } from '../../../../dev/simulation/signals';
import { synthesizeEngine } from '../../../../dev/simulation/synthesizeEngine';
import { processAudio } from '../../../../scripts/engine/processAudio';
import { extractSoundProfile } from '../extractSoundProfile';
import { createSine } from './createSine';

const DURATION_S = 5;
const RPM = 750;
const context = { sampleCount: DURATION_S * 44_100, sampleRateHz: 44_100 };
const idle = scaleToLevel(
  synthesizeEngine(
    { ...context, sampleCount: 2 * context.sampleCount, random: createRandom(1) },
    { rpm: RPM, cylinderCount: 4 },
  ),
  -24,
);
const earlierIdle = idle.slice(0, context.sampleCount);
const currentIdle = idle.slice(context.sampleCount);

function addTone(samples: Float32Array, frequencyHz: number, amplitude = 0.02) {
  return addSignals(samples, createSine({ frequencyHz, amplitude, durationS: DURATION_S }));
}

async function profileSamples(samples: Float32Array, changes: Partial<ComparedRecording> = {}) {
  const soundProfile = await extractSoundProfile(processAudio({ samples }));
  return { clippingRatio: 0, rpm: RPM, soundProfile, ...changes };
}

async function findNewSound(
  earlier: Float32Array,
  current: Float32Array,
  changes?: Partial<ComparedRecording>,
) {
  return compareRecordings(await profileSamples(earlier), await profileSamples(current, changes))
    .newSound;
}

describe('compareRecordings', () => {
  it('finds nothing new in the same engine at another gain', async () => {
    expect(await findNewSound(earlierIdle, scaleSignal(currentIdle, 4))).toBeNull();
  });

  it('finds a new tone and its frequency', async () => {
    expect(await findNewSound(earlierIdle, addTone(currentIdle, 3100))).toEqual({
      kind: 'tone',
      frequencyHz: expect.closeTo(3100, -2),
    });
  });

  it('ignores a tone that has moved by 2%', async () => {
    expect(await findNewSound(addTone(earlierIdle, 3100), addTone(currentIdle, 3162))).toBeNull();
  });

  it('ignores a tone that has stopped', async () => {
    expect(await findNewSound(addTone(earlierIdle, 3100), currentIdle)).toBeNull();
  });

  it('ignores a beep of 0.3 s', async () => {
    const samples = currentIdle.slice();
    addPulse(samples, createSine({ frequencyHz: 3100, amplitude: 0.3, durationS: 0.3 }), 0, 1);

    expect(await findNewSound(earlierIdle, samples)).toBeNull();
  });

  it('finds a new regular tick', async () => {
    const faultContext = { ...context, random: createRandom(2), rpm: RPM, intensity: 0.6 };
    const samples = addFault('valve', { ...faultContext, engine: currentIdle });

    expect(await findNewSound(earlierIdle, samples)).toEqual({ kind: 'tick' });
  });

  it('ignores irregular clicks', async () => {
    const random = createRandom(2);
    const click = createDecayPulse({ ...context, random }, 0.002).map(
      (gain) => gain * random.drawUniform(-1, 1),
    );
    const samples = currentIdle.slice();
    for (let index = 0; index < 40; index++) {
      addPulse(samples, click, Math.floor(random.drawUniform(0, samples.length)), 0.5);
    }

    expect(await findNewSound(earlierIdle, samples)).toBeNull();
  });

  it('finds nothing new in a clipped recording', async () => {
    const samples = addTone(currentIdle, 3100);

    expect(await findNewSound(earlierIdle, samples, { clippingRatio: 0.2 })).toBeNull();
  });

  it.each([
    { rpm: 900, expected: false },
    { rpm: 1000, expected: true },
    { rpm: null, expected: false },
  ])('sets isAtOtherSpeed to $expected for $rpm rpm against 750', ({ rpm, expected }) => {
    const earlier = { clippingRatio: 0, rpm: RPM, soundProfile: null };

    expect(compareRecordings(earlier, { ...earlier, rpm }).isAtOtherSpeed).toBe(expected);
  });
});

describe('getMatchedVolume', () => {
  it('attenuates only the louder recording', async () => {
    const quiet = await profileSamples(earlierIdle);
    const loud = await profileSamples(scaleSignal(earlierIdle, 2));

    expect([getMatchedVolume(quiet, loud), getMatchedVolume(loud, quiet)]).toEqual([
      1,
      expect.closeTo(0.5),
    ]);
  });

  it('ignores rumble that a phone cannot play', async () => {
    const rumbling = await profileSamples(addTone(earlierIdle, 60, 0.4));

    expect(getMatchedVolume(rumbling, await profileSamples(earlierIdle))).toBeCloseTo(1);
  });
});

it('extracts a valid profile from digital silence', async () => {
  const { soundProfile } = await profileSamples(new Float32Array(2 * 44_100));

  expect(soundProfileSchema.safeParse(soundProfile).success).toBe(true);
});
