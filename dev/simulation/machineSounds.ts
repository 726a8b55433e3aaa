import { addRoomNoise, synthesizeNoise } from './nonEngineSounds';
import { createDecayPulse, createPulseTrain } from './pulses';
import {
  addSignals,
  createRandomCurve,
  createTone,
  createWhiteNoise,
  filterBand,
  filterLowPass,
  multiplySignals,
  scaleSignal,
  scaleToLevel,
  type SignalContext,
} from './signals';

const MAINS_FREQUENCIES_HZ = [50, 60];

/** Returns a tone of constant pitch whose harmonic gains fall as a random power of their number. */
function createSteadyTone(context: SignalContext, frequencyHz: number, harmonicCount: number) {
  const { random } = context;
  const rolloff = random.drawUniform(0.3, 2);
  const evenHarmonicGain = random.drawLogUniform(0.05, 3);
  const minGain = random.drawLogUniform(0.05, 1);
  return createTone(context, {
    frequencyHz,
    pitchCurve: new Float32Array(context.sampleCount).fill(1),
    harmonicGains: Array.from(
      { length: harmonicCount },
      (_, index) =>
        (index % 2 === 1 ? evenHarmonicGain : 1) *
        random.drawLogUniform(minGain, 1) *
        (index + 1) ** -rolloff,
    ),
  });
}

/** Returns turbulence with the resonances of a duct or a housing. */
function synthesizeAirflow(context: SignalContext): Float32Array {
  const { random } = context;
  const cutoffHz = random.drawLogUniform(300, 9000);
  const airflow = filterLowPass(context, synthesizeNoise(context), cutoffHz);
  const resonances = Array.from({ length: 5 }, () => {
    const band = {
      centerHz: random.drawLogUniform(50, 4000),
      qualityFactor: random.drawLogUniform(1, 30),
    };
    return scaleToLevel(filterBand(context, airflow, band), random.drawUniform(-25, 0));
  });
  return scaleToLevel(addSignals(scaleToLevel(airflow, 0), ...resonances), 0);
}

/** Returns mains hum with harmonics over room noise, as from a transformer or a ground loop. */
export function synthesizeHum(context: SignalContext): Float32Array {
  const { random } = context;
  const harmonicCount = Math.round(random.drawLogUniform(2, 60));
  const hum = createSteadyTone(context, random.drawItem(MAINS_FREQUENCIES_HZ), harmonicCount);
  const roomNoise = scaleToLevel(synthesizeNoise(context), random.drawUniform(-35, 3));
  return addSignals(scaleToLevel(hum, 0), roomNoise);
}

/** Returns an electric fan: airflow, the blade-pass tone and motor hum, without a firing rhythm. */
export function synthesizeFan(context: SignalContext): Float32Array {
  const { random } = context;
  const bladeTone = createSteadyTone(context, random.drawLogUniform(45, 500), 8);
  const hum = createSteadyTone(context, 2 * random.drawItem(MAINS_FREQUENCIES_HZ), 10);
  return addSignals(
    synthesizeAirflow(context),
    scaleToLevel(bladeTone, random.drawUniform(-30, 0)),
    scaleToLevel(hum, random.drawUniform(-30, 5)),
  );
}

/** Returns a fan and a compressor, whose induction motor turns a little below the mains frequency. */
export function synthesizeAirConditioner(context: SignalContext): Float32Array {
  const { random } = context;
  const shaftHz = random.drawItem(MAINS_FREQUENCIES_HZ) * random.drawUniform(0.94, 0.99);
  const compressor = createSteadyTone(context, shaftHz, Math.round(random.drawLogUniform(4, 40)));
  const strokes = createPulseTrain(context, {
    pulse: createDecayPulse(context, random.drawLogUniform(0.002, 0.008)),
    rateHz: shaftHz,
    gainJitter: random.drawUniform(0.05, 0.6),
    periodJitter: 0,
  });
  const panelRattle = multiplySignals(synthesizeAirflow(context), strokes);
  return addSignals(
    scaleToLevel(synthesizeFan(context), 0),
    scaleToLevel(compressor, random.drawUniform(-18, 5)),
    scaleToLevel(panelRattle, random.drawUniform(-30, -5)),
  );
}

/** Returns a road from a distance: rumble, and tire noise that swells as each vehicle passes. */
export function synthesizeTraffic(context: SignalContext): Float32Array {
  const { random } = context;
  const drawSwell = () =>
    createRandomCurve(context, { rateHz: random.drawLogUniform(0.2, 1.5), min: 0.2, max: 1 });
  const tireNoise = filterBand(context, createWhiteNoise(context), {
    centerHz: random.drawUniform(600, 1300),
    qualityFactor: random.drawUniform(0.5, 1.5),
  });
  const rumble = filterBand(context, synthesizeNoise(context), {
    centerHz: random.drawLogUniform(45, 160),
    qualityFactor: random.drawUniform(0.5, 3),
  });
  const passingEngine = createTone(context, {
    frequencyHz: random.drawUniform(45, 110),
    pitchCurve: scaleSignal(drawSwell(), 0.4, 0.7),
    harmonicGains: [1, 0.5, 0.25, 0.1],
  });
  const traffic = addSignals(
    scaleToLevel(multiplySignals(tireNoise, drawSwell()), 0),
    scaleToLevel(multiplySignals(rumble, drawSwell()), random.drawUniform(-6, 12)),
    scaleToLevel(multiplySignals(passingEngine, drawSwell()), random.drawUniform(-30, -3)),
  );
  return addRoomNoise(context, traffic);
}
