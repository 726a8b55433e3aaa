import { createDecayPulse, createHannPulse, createPulseTrain } from './pulses';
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

export interface EngineParameters {
  rpm: number;
  cylinderCount: number;
}

/** Returns one `pulse` per firing, with a fixed gain per cylinder within ±`imbalance`. */
function createFiringTrain(
  context: SignalContext,
  { rpm, cylinderCount }: EngineParameters,
  { pulse, imbalance }: { pulse: Float32Array; imbalance: number },
): Float32Array {
  return createPulseTrain(context, {
    pulse,
    rateHz: (rpm / 60) * (cylinderCount / 2),
    gainJitter: 0.08,
    gainPattern: Array.from({ length: cylinderCount }, () =>
      context.random.drawUniform(1 - imbalance, 1 + imbalance),
    ),
  });
}

function synthesizeExhaust(context: SignalContext, engine: EngineParameters): Float32Array {
  const { random } = context;
  const pulse = createHannPulse(context, random.drawUniform(0.006, 0.014));
  const pressure = createFiringTrain(context, engine, { pulse, imbalance: 0.06 });
  return filterBand(context, pressure, { centerHz: random.drawUniform(60, 140), qualityFactor: 2 });
}

/** Returns the noise of the block, which swells with each combustion and has two resonances. */
function synthesizeMechanicalNoise(context: SignalContext, engine: EngineParameters): Float32Array {
  const { random } = context;
  const pulse = createDecayPulse(context, random.drawUniform(0.003, 0.007));
  const combustions = createFiringTrain(context, engine, { pulse, imbalance: 0.2 });
  // Valves and injectors add a fixed pattern of faint clicks to every cycle.
  const clicks = createPulseTrain(context, {
    pulse: createDecayPulse(context, 0.003),
    rateHz: (engine.rpm / 120) * 24,
    gainJitter: 0.1,
    gainPattern: Array.from({ length: 24 }, () => random.drawUniform(0, 0.9)),
  });
  const envelope = addSignals(scaleSignal(combustions, random.drawUniform(0.2, 0.6), 1), clicks);
  const noise = multiplySignals(createWhiteNoise(context), envelope);
  const body = filterLowPass(context, noise, random.drawLogUniform(250, 1200));
  const resonances = [random.drawUniform(300, 900), random.drawUniform(1000, 2800)].map(
    (centerHz) => filterBand(context, body, { centerHz, qualityFactor: 3 }),
  );
  return addSignals(body, ...resonances);
}

function synthesizeAccessoryHum(context: SignalContext, { rpm }: EngineParameters): Float32Array {
  return createTone(context, {
    frequencyHz: (rpm / 60) * context.random.drawUniform(16, 38),
    pitchCurve: createRandomCurve(context, { rateHz: 1, min: 0.995, max: 1.005 }),
    harmonicGains: [1, 0.4],
  });
}

/** Returns a four-stroke engine idling without a fault, at an arbitrary level. */
export function synthesizeEngine(context: SignalContext, engine: EngineParameters): Float32Array {
  const { random } = context;
  return addSignals(
    scaleToLevel(synthesizeMechanicalNoise(context, engine), 0),
    scaleToLevel(synthesizeExhaust(context, engine), random.drawUniform(-3, 7)),
    scaleToLevel(synthesizeAccessoryHum(context, engine), random.drawUniform(-22, -12)),
  );
}

export function drawEngineParameters({ random }: SignalContext): EngineParameters {
  return { rpm: random.drawUniform(640, 940), cylinderCount: random.drawItem([3, 4, 4, 4, 6, 8]) };
}
