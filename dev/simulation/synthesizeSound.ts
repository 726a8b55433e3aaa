import { clamp } from '@/domain/common/numbers';
import { ENGINE_ISSUES } from '@/domain/engine/engine';

import { addFault } from './addFault';
import { synthesizeHum } from './machineSounds';
import { synthesizeNoise, synthesizeSpeech } from './nonEngineSounds';
import { createRandom } from './random';
import { scaleToLevel } from './signals';
import { drawEngineParameters, synthesizeEngine } from './synthesizeEngine';

export const SIMULATED_SOUNDS = [
  'healthy',
  ...ENGINE_ISSUES,
  'fast',
  'hum',
  'speech',
  'noise',
  'silence',
  'clipping',
] as const;
export type SimulatedSound = (typeof SIMULATED_SOUNDS)[number];

const NORMAL_LEVEL_DBFS = -24;
const SILENT_LEVEL_DBFS = -70;
const OVERLOADED_LEVEL_DBFS = -4;
const FAULT_INTENSITY = 0.7;
const FAST_ENGINE = { rpm: 2000, cylinderCount: 4 };

export interface SoundOptions {
  sound: SimulatedSound;
  durationS: number;
  sampleRateHz: number;
  /** An integer that selects the engine and the character of the fault. */
  seed: number;
}

function synthesizeUnclipped({ sound, durationS, sampleRateHz, seed }: SoundOptions): Float32Array {
  const sampleCount = Math.round(durationS * sampleRateHz);
  const context = { sampleCount, sampleRateHz, random: createRandom(seed) };
  const parameters = drawEngineParameters(context);
  switch (sound) {
    case 'fast':
      return scaleToLevel(synthesizeEngine(context, FAST_ENGINE), NORMAL_LEVEL_DBFS);
    case 'hum':
      return scaleToLevel(synthesizeHum(context), NORMAL_LEVEL_DBFS);
    case 'speech':
      return scaleToLevel(synthesizeSpeech(context), NORMAL_LEVEL_DBFS);
    case 'noise':
      return scaleToLevel(synthesizeNoise(context), NORMAL_LEVEL_DBFS);
    case 'silence':
      return scaleToLevel(synthesizeNoise(context), SILENT_LEVEL_DBFS);
    case 'healthy':
      return scaleToLevel(synthesizeEngine(context, parameters), NORMAL_LEVEL_DBFS);
    case 'clipping':
      return scaleToLevel(synthesizeEngine(context, parameters), OVERLOADED_LEVEL_DBFS);
    case 'knock':
    case 'belt':
    case 'bearing':
    case 'valve':
    case 'misfire': {
      const engine = synthesizeEngine(context, parameters);
      const faultContext = { ...context, engine, rpm: parameters.rpm, intensity: FAULT_INTENSITY };
      return scaleToLevel(addFault(sound, faultContext), NORMAL_LEVEL_DBFS);
    }
  }
}

/** Returns wholly generated mono samples in [-1, 1]. Equal options give equal samples. */
export function synthesizeSound(options: SoundOptions): Float32Array {
  return synthesizeUnclipped(options).map((sample) => clamp(sample, -1, 1));
}
