import { computeLevelDbfs } from '@/analysis/engine/levels';
import type { EngineIssue } from '@/domain/engine/engine';

import { addFault, scaleAboveEngine, type FaultContext } from '../../dev/simulation/addFault';
import { createDecayPulse, createHannPulse, createPulseTrain } from '../../dev/simulation/pulses';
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
} from '../../dev/simulation/signals';

/** Whether each cylinder knocks, in firing order. */
const KNOCKING_CYLINDER_PATTERNS = [
  [true, false, false, false],
  [true, false, true, false],
  [true, true, true, true],
];

/** With its pitch deviations, a harmonic at this frequency stays below the Nyquist frequency. */
const MAX_HARMONIC_HZ = 14_000;

type FaultSimulator = (context: FaultContext) => Float32Array;

interface FaultVariant {
  addVariant: FaultSimulator;
  /** How often the variant is used instead of `addFault`. */
  probability: number;
}

/** Returns `signal` played at 1 + `speedDeviations` times its speed, by linear interpolation. */
function warpTime(signal: Float32Array, speedDeviations: Float32Array): Float32Array {
  const warped = new Float32Array(signal.length);
  let position = 0;
  for (let index = 0; index < signal.length; index++) {
    const sourceIndex = Math.max(0, Math.min(signal.length - 2, Math.floor(position)));
    const fraction = position - Math.floor(position);
    warped[index] = (1 - fraction) * signal[sourceIndex] + fraction * signal[sourceIndex + 1];
    position += 1 + speedDeviations[index];
  }
  return warped;
}

/**
 * One or two dead cylinders, heard from the engine bay: the crankshaft slows in each gap, the level
 * dips by a different depth in each band, and the block rocks at the orders below the firing order.
 */
const addCylinderCutout: FaultSimulator = (context) => {
  const { random, rpm, engine, intensity } = context;
  const gapRateHz = (rpm / 120) * (random.drawBoolean(0.2) ? 2 : 1);
  const gaps = createPulseTrain(context, {
    pulse: createHannPulse(context, random.drawUniform(0.3, 0.95) / gapRateHz),
    rateHz: gapRateHz,
    gainJitter: 0.15,
  });
  const gapDeviations = addSignals(gaps, scaleSignal(filterLowPass(context, gaps, 1), -1));
  const warped = warpTime(engine, scaleSignal(gapDeviations, -random.drawUniform(0.03, 0.2)));
  const lowBand = filterLowPass(context, warped, random.drawLogUniform(300, 2500));
  const highBand = addSignals(warped, scaleSignal(lowBand, -1));
  const maxDepth = 0.25 + 0.45 * intensity;
  const applyDip = (band: Float32Array, minFraction: number) =>
    multiplySignals(band, scaleSignal(gaps, -maxDepth * random.drawUniform(minFraction, 1), 1));

  const jolts = createPulseTrain(context, {
    pulse: createHannPulse(context, random.drawLogUniform(0.01, 0.05)),
    rateHz: gapRateHz,
    gainJitter: 0.15,
  });
  const rumbleBand = { centerHz: random.drawLogUniform(15, 70), qualityFactor: 0.8 };
  const rumbleDbfs = computeLevelDbfs(filterBand(context, engine, rumbleBand));
  const rocking = scaleToLevel(
    filterBand(context, jolts, rumbleBand),
    rumbleDbfs + random.drawUniform(-8, 6),
  );
  return addSignals(applyDip(lowBand, 0.6), applyDip(highBand, 0.2), rocking);
};

/** A knock of one, two or all of four cylinders, whose impacts ring over a wide band. */
const addRingingKnock: FaultSimulator = (context) => {
  const { random, rpm, engine, intensity } = context;
  const impacts = createPulseTrain(context, {
    pulse: createDecayPulse(context, random.drawLogUniform(0.002, 0.02)),
    rateHz: rpm / 30,
    gainJitter: random.drawUniform(0.1, 0.8),
    periodJitter: random.drawLogUniform(0.005, 0.08),
    gainPattern: random
      .drawItem(KNOCKING_CYLINDER_PATTERNS)
      .map((isKnocking) => (isKnocking ? random.drawUniform(0.5, 1) : random.drawUniform(0, 0.3))),
  });
  const noise = createWhiteNoise(context);
  const centerHz = random.drawLogUniform(600, 3500);
  const modes = Array.from({ length: 5 }, () => {
    const band = {
      centerHz: centerHz * random.drawLogUniform(0.5, 2),
      qualityFactor: random.drawLogUniform(1.5, 25),
    };
    return scaleToLevel(filterBand(context, noise, band), random.drawUniform(-10, 0));
  });
  const engineDbfs = computeLevelDbfs(filterBand(context, engine, { centerHz, qualityFactor: 1 }));
  const knock = multiplySignals(addSignals(modes[0], ...modes.slice(1)), impacts);
  return addSignals(engine, scaleToLevel(knock, engineDbfs - 7 + 14 * intensity));
};

/** A belt that slips at irregular intervals, with a gliding pitch and strong harmonics. */
const addIrregularChirps: FaultSimulator = (context) => {
  const { random, rpm, engine, intensity } = context;
  const createPitchCurve = (rateHz: number, maxDeviation: number) =>
    createRandomCurve(context, { rateHz, min: 1 - maxDeviation, max: 1 + maxDeviation });
  const glide = createPitchCurve(random.drawLogUniform(3, 50), random.drawLogUniform(0.01, 0.12));
  const roughness = createPitchCurve(1200, random.drawLogUniform(0.01, 0.35));
  const frequencyHz = random.drawLogUniform(900, 6500);
  const overtoneGains = Array.from({ length: Math.floor(MAX_HARMONIC_HZ / frequencyHz) - 1 }, () =>
    random.drawLogUniform(0.03, 1),
  );
  const tone = createTone(context, {
    frequencyHz,
    pitchCurve: multiplySignals(glide, roughness),
    harmonicGains: [1, ...overtoneGains],
  });
  const slipRateHz = (rpm / 60) * random.drawLogUniform(0.15, 2);
  const slips = createPulseTrain(context, {
    pulse: createHannPulse(context, random.drawUniform(0.15, 1.3) / slipRateHz),
    rateHz: slipRateHz,
    gainJitter: random.drawUniform(0.2, 1),
    periodJitter: random.drawLogUniform(0.01, 0.5),
  });
  const band = { centerHz: frequencyHz, qualityFactor: 1.5 };
  const chirps = multiplySignals(tone, slips);
  return addSignals(engine, scaleAboveEngine(context, chirps, band, -4 + 26 * intensity));
};

const VARIANTS_BY_ISSUE: Partial<Record<EngineIssue, FaultVariant>> = {
  knock: { addVariant: addRingingKnock, probability: 0.7 },
  // With a larger share, the model misses more of the regular squeals of `addFault`.
  belt: { addVariant: addIrregularChirps, probability: 0.4 },
  misfire: { addVariant: addCylinderCutout, probability: 0.7 },
};

/** Adds `issue` with one of its simulators, so that training does not learn the traits of one. */
export function addFaultVariant(issue: EngineIssue, context: FaultContext): Float32Array {
  const variant = VARIANTS_BY_ISSUE[issue];
  return variant && context.random.drawBoolean(variant.probability)
    ? variant.addVariant(context)
    : addFault(issue, context);
}
