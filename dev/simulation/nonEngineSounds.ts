import { addPulse, createDecayPulse, createHannPulse } from './pulses';
import {
  addSignals,
  createRandomCurve,
  createTone,
  createWhiteNoise,
  filterBand,
  filterLowPass,
  multiplySignals,
  scaleToLevel,
  type SignalContext,
} from './signals';

/** The first three formants of five vowels. */
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9, 12, 14, 16, 19, 21, 24];

/** Returns steady noise with a random slope between white and brown. */
export function synthesizeNoise(context: SignalContext): Float32Array {
  const { random } = context;
  const noise = createWhiteNoise(context);
  return addSignals(
    scaleToLevel(filterLowPass(context, noise, random.drawLogUniform(200, 40_000)), 0),
    scaleToLevel(
      filterLowPass(context, noise, random.drawLogUniform(20, 300)),
      random.drawUniform(-20, 20),
    ),
  );
}

export function addRoomNoise(context: SignalContext, signal: Float32Array): Float32Array {
  const noise = scaleToLevel(synthesizeNoise(context), context.random.drawUniform(-45, -15));
  return addSignals(scaleToLevel(signal, 0), noise);
}

/** Returns syllables: a glottal buzz or a hiss through the formants of random vowels. */
export function synthesizeSpeech(context: SignalContext): Float32Array {
  const { sampleCount, sampleRateHz } = context;
  const random = context.random.fork();
  const hiss = createWhiteNoise(context);
  const buzz = createTone(context, {
    frequencyHz: random.drawUniform(95, 230),
    pitchCurve: createRandomCurve(context, { rateHz: 4, min: 0.8, max: 1.25 }),
    harmonicGains: Array.from({ length: 30 }, (_, index) => 1 / (index + 1)),
  });
  const speech = new Float32Array(sampleCount);
  for (let offset = 0; offset < sampleCount;) {
    const envelope = createHannPulse(context, random.drawUniform(0.12, 0.36));
    const source = (random.drawBoolean(0.8) ? buzz : hiss).slice(offset, offset + envelope.length);
    for (const centerHz of random.drawItem(VOWEL_FORMANTS_HZ)) {
      const formant = filterBand(context, source, { centerHz, qualityFactor: 8 });
      addPulse(speech, multiplySignals(formant, envelope), offset, random.drawUniform(0.5, 1));
    }
    const pauseS = random.drawBoolean(0.2) ? random.drawUniform(0.1, 0.4) : 0;
    offset += Math.round(0.8 * envelope.length + pauseS * sampleRateHz);
  }
  return addRoomNoise(context, speech);
}

/** Returns plucked notes and a drum on a steady beat. */
export function synthesizeMusic(context: SignalContext): Float32Array {
  const random = context.random.fork();
  const beatLength = Math.round(random.drawUniform(0.12, 0.5) * context.sampleRateHz);
  const rootHz = random.drawLogUniform(55, 330);
  const rolloff = random.drawUniform(0.5, 2);
  const harmonicGains = Array.from({ length: 10 }, (_, index) => (index + 1) ** -rolloff);
  const noteEnvelope = createDecayPulse(context, random.drawLogUniform(0.08, 0.5));
  const pitchCurve = new Float32Array(noteEnvelope.length).fill(1);
  const drumEnvelope = createDecayPulse(context, random.drawLogUniform(0.015, 0.1));
  const drumNoise = synthesizeNoise({ ...context, sampleCount: drumEnvelope.length });
  const drum = multiplySignals(scaleToLevel(drumNoise, random.drawUniform(-35, 3)), drumEnvelope);
  const music = new Float32Array(context.sampleCount);
  for (let offset = -2 * beatLength; offset < music.length; offset += beatLength) {
    const frequencyHz = rootHz * 2 ** (random.drawItem(PENTATONIC_SEMITONES) / 12);
    const note = createTone(context, { frequencyHz, pitchCurve, harmonicGains });
    addPulse(music, multiplySignals(note, noteEnvelope), offset, random.drawUniform(0.5, 1));
    addPulse(music, drum, offset, random.drawUniform(0.2, 1));
  }
  return addRoomNoise(context, music);
}

/** Returns gusts of low-frequency turbulence on a microphone. */
export function synthesizeWind(context: SignalContext): Float32Array {
  const { random } = context;
  const turbulence = filterLowPass(
    context,
    synthesizeNoise(context),
    random.drawLogUniform(60, 900),
  );
  const gusts = createRandomCurve(context, {
    rateHz: random.drawLogUniform(0.5, 8),
    min: 0.15,
    max: 1,
  });
  return addRoomNoise(context, multiplySignals(turbulence, gusts));
}

/** Returns a steady electronic tone, such as an alarm or a test signal. */
export function synthesizeAlarm(context: SignalContext): Float32Array {
  const { random } = context;
  const rolloff = random.drawLogUniform(0.7, 12);
  const tone = createTone(context, {
    frequencyHz: random.drawLogUniform(60, 5000),
    pitchCurve: new Float32Array(context.sampleCount).fill(1),
    harmonicGains: Array.from({ length: 8 }, (_, index) => (index + 1) ** -rolloff),
  });
  return random.drawBoolean(0.7) ? addRoomNoise(context, tone) : tone;
}
