import type { FrequencyBand } from '@/analysis/engine/bandPassFilter';
import { computeLevelDbfs } from '@/analysis/engine/levels';
import type { EngineIssue } from '@/domain/engine/engine';

import { createDecayPulse, createHannPulse, createPulseTrain } from './pulses';
import {
  addSignals,
  createRandomCurve,
  createTone,
  createWhiteNoise,
  filterBand,
  multiplySignals,
  scaleSignal,
  scaleToLevel,
  type SignalContext,
} from './signals';

export interface FaultContext extends SignalContext {
  /** The sound of the engine without the fault, real or synthesized. */
  engine: Float32Array;
  rpm: number;
  /** From 0, just audible, to 1, dominant. */
  intensity: number;
}

function interpolateByIntensity({ intensity }: FaultContext, min: number, max: number): number {
  return min + (max - min) * intensity;
}

/** Filters twice, so that the engine's strong low frequencies do not leak into `band`. */
function isolateBand(context: FaultContext, signal: Float32Array, band: FrequencyBand) {
  return filterBand(context, filterBand(context, signal, band), band);
}

/** Scales `signal` to `excessDb` above the engine's own level in `band`. */
export function scaleAboveEngine(
  context: FaultContext,
  signal: Float32Array,
  band: FrequencyBand,
  excessDb: number,
): Float32Array {
  const engineDbfs = computeLevelDbfs(isolateBand(context, context.engine, band));
  return scaleToLevel(signal, engineDbfs + excessDb);
}

/** Returns noise in `band` that rings at two structural resonances, like struck metal. */
function createMetallicNoise(context: FaultContext, band: FrequencyBand, excessDb: number) {
  const { random } = context;
  const noise = isolateBand(context, createWhiteNoise(context), band);
  const resonances = [random.drawUniform(0.6, 1), random.drawUniform(1, 1.5)].map((ratio) => {
    const resonance = { centerHz: band.centerHz * ratio, qualityFactor: random.drawUniform(6, 20) };
    return scaleSignal(filterBand(context, noise, resonance), random.drawUniform(0, 3));
  });
  return scaleAboveEngine(context, addSignals(noise, ...resonances), band, excessDb);
}

/** A worn rod bearing: a deep impact per revolution, harder on the power stroke. */
function addKnock(context: FaultContext): Float32Array {
  const { random, rpm } = context;
  const band = {
    centerHz: random.drawLogUniform(600, 2600),
    qualityFactor: random.drawUniform(0.35, 0.9),
  };
  const impacts = createPulseTrain(context, {
    pulse: createDecayPulse(context, random.drawLogUniform(0.003, 0.012)),
    rateHz: rpm / 60,
    gainJitter: random.drawUniform(0.1, 0.4),
    gainPattern: [1, random.drawUniform(0.5, 1)],
  });
  const noise = createMetallicNoise(context, band, interpolateByIntensity(context, 9, 22));
  return addSignals(context.engine, multiplySignals(noise, impacts));
}

/** Excess valve clearance: a sharp tick above 3 kHz per camshaft revolution. */
function addValveTapping(context: FaultContext): Float32Array {
  const { random, rpm } = context;
  const band = {
    centerHz: random.drawUniform(3600, 6500),
    qualityFactor: random.drawUniform(0.8, 2),
  };
  const impacts = createPulseTrain(context, {
    pulse: createDecayPulse(context, random.drawLogUniform(0.0015, 0.005)),
    rateHz: rpm / 120,
    gainJitter: random.drawUniform(0.05, 0.3),
  });
  const noise = createMetallicNoise(context, band, interpolateByIntensity(context, 13, 27));
  return addSignals(context.engine, multiplySignals(noise, impacts));
}

/** A slipping belt: a rough tone that is continuous, or chirps once per revolution. */
function addBeltNoise(context: FaultContext): Float32Array {
  const { random, rpm } = context;
  const frequencyHz = random.drawUniform(1800, 6000);
  const roughness = random.drawLogUniform(0.01, 0.15);
  const pitchCurve = multiplySignals(
    createRandomCurve(context, { rateHz: random.drawLogUniform(2, 30), min: 0.97, max: 1.03 }),
    createRandomCurve(context, { rateHz: 900, min: 1 - roughness, max: 1 + roughness }),
  );
  const harmonicGains = [1, random.drawUniform(0.05, 0.5), random.drawUniform(0, 0.2)];
  const tone = createTone(context, { frequencyHz, pitchCurve, harmonicGains });
  const envelope = random.drawBoolean(0.5)
    ? createRandomCurve(context, { rateHz: random.drawLogUniform(1, 12), min: 0.15, max: 1 })
    : createPulseTrain(context, {
        pulse: createHannPulse(context, random.drawUniform(0.025, 0.07)),
        rateHz: rpm / 60,
        gainJitter: 0.5,
      });
  const band = { centerHz: frequencyHz, qualityFactor: 1.5 };
  const squeal = scaleAboveEngine(context, tone, band, interpolateByIntensity(context, 6, 24));
  return addSignals(context.engine, multiplySignals(squeal, envelope));
}

/** A worn accessory bearing: a steady whine, and grinding at the rate at which its balls pass. */
function addBearingNoise(context: FaultContext): Float32Array {
  const { random, rpm } = context;
  const ballPassHz = (rpm / 60) * random.drawUniform(4, 12);
  const frequencyHz = ballPassHz * random.drawItem([2, 3, 4, 6]);
  const tone = createTone(context, {
    frequencyHz,
    pitchCurve: createRandomCurve(context, { rateHz: 20, min: 0.992, max: 1.008 }),
    harmonicGains: Array.from({ length: 12 }, () => random.drawLogUniform(0.15, 1)),
  });
  const impacts = createPulseTrain(context, {
    pulse: createDecayPulse(context, random.drawUniform(0.4, 1) / ballPassHz),
    rateHz: ballPassHz,
    gainJitter: 0.9,
    periodJitter: random.drawLogUniform(0.02, 0.6),
  });
  const band = { centerHz: random.drawLogUniform(900, 3500), qualityFactor: 0.7 };
  const excessDb = interpolateByIntensity(context, 0, 10);
  const balanceDb = random.drawUniform(-6, 4);
  const whine = scaleAboveEngine(
    context,
    filterBand(context, tone, band),
    band,
    excessDb + balanceDb - 3,
  );
  const grinding = createMetallicNoise(context, band, excessDb - balanceDb);
  return addSignals(context.engine, whine, multiplySignals(grinding, impacts));
}

/** A dead cylinder: once per cycle the sound dips, and the missing pulse adds half orders. */
function addMisfire(context: FaultContext): Float32Array {
  const { random, rpm } = context;
  const cycleHz = rpm / 120;
  const gaps = createPulseTrain(context, {
    pulse: createHannPulse(context, random.drawUniform(0.25, 0.5) / cycleHz),
    rateHz: cycleHz,
    gainJitter: 0.12,
    periodJitter: 0.025,
  });
  const envelope = scaleSignal(gaps, -interpolateByIntensity(context, 0.35, 0.85), 1);
  const pressure = filterBand(context, gaps, {
    centerHz: random.drawUniform(20, 60),
    qualityFactor: 1,
  });
  const exhaustBand = { centerHz: 60, qualityFactor: 0.5 };
  const halfOrders = scaleAboveEngine(context, pressure, exhaustBand, random.drawUniform(-12, 4));
  return addSignals(multiplySignals(context.engine, envelope), halfOrders);
}

const SIMULATORS_BY_ISSUE: Record<EngineIssue, (context: FaultContext) => Float32Array> = {
  knock: addKnock,
  belt: addBeltNoise,
  bearing: addBearingNoise,
  valve: addValveTapping,
  misfire: addMisfire,
};

/** Returns `context.engine` with a random instance of `issue` at the engine's own speed. */
export function addFault(issue: EngineIssue, context: FaultContext): Float32Array {
  return SIMULATORS_BY_ISSUE[issue](context);
}
