import { greatest } from 'd3-array';

import { isClipped } from './engine';
import { TONE_BIN_WIDTH_HZ, type SoundProfile } from './soundProfile';

const MIN_TONE_FREQUENCY_HZ = 300;
/** Below this lie the engine's own orders, whose strength depends on where the phone is held. */
const MAX_ORDER_FREQUENCY_HZ = 700;
/** A tone that follows the engine moves by about this fraction between two idles. */
const TONE_FREQUENCY_TOLERANCE = 0.03;
const MIN_TONE_INCREASE_DB = 6;
/** Applies among the engine's orders, and at another speed, where every ordinary tone has moved. */
const MIN_DOUBTFUL_TONE_INCREASE_DB = 10;
const MAX_SAME_SPEED_RATIO = 1.25;

const MIN_IMPACT_INCREASE_DB = 3;
const MIN_IMPACT_PERIODICITY = 0.4;

export interface ComparedRecording {
  clippingRatio: number;
  rpm: number | null;
  soundProfile: SoundProfile | null;
}

export type NewSound = { kind: 'tone'; frequencyHz: number } | { kind: 'tick' };

export interface SoundComparison {
  /** The steady tone or regular tick that the current recording clearly has and the earlier lacks. */
  newSound: NewSound | null;
  /** False when either speed is unknown. */
  isAtOtherSpeed: boolean;
}

function getProminenceNear({ toneProminencesDb }: SoundProfile, binIndex: number): number {
  const radius = 1 + Math.round(binIndex * TONE_FREQUENCY_TOLERANCE);
  const neighbors = toneProminencesDb.slice(Math.max(0, binIndex - radius), binIndex + radius + 1);
  return Math.max(0, ...neighbors);
}

function findNewTone(
  earlier: SoundProfile,
  current: SoundProfile,
  isAtOtherSpeed: boolean,
): NewSound | null {
  const newTones = current.toneProminencesDb
    .map((prominenceDb, binIndex) => ({
      frequencyHz: binIndex * TONE_BIN_WIDTH_HZ,
      increaseDb: prominenceDb - getProminenceNear(earlier, binIndex),
    }))
    .filter(({ frequencyHz, increaseDb }) => {
      const isDoubtful = isAtOtherSpeed || frequencyHz < MAX_ORDER_FREQUENCY_HZ;
      const minIncreaseDb = isDoubtful ? MIN_DOUBTFUL_TONE_INCREASE_DB : MIN_TONE_INCREASE_DB;
      return frequencyHz >= MIN_TONE_FREQUENCY_HZ && increaseDb >= minIncreaseDb;
    });
  const strongest = greatest(newTones, ({ increaseDb }) => increaseDb);
  return strongest ? { kind: 'tone', frequencyHz: strongest.frequencyHz } : null;
}

function findNewTick(earlier: SoundProfile, current: SoundProfile): NewSound | null {
  const hasNewTick = current.impacts.some(({ prominenceDb, periodicity }, bandIndex) => {
    const increaseDb = prominenceDb - (earlier.impacts.at(bandIndex)?.prominenceDb ?? prominenceDb);
    return increaseDb >= MIN_IMPACT_INCREASE_DB && periodicity >= MIN_IMPACT_PERIODICITY;
  });
  return hasNewTick ? { kind: 'tick' } : null;
}

/** Distortion adds tones and flattens ticks, so nothing is new if either recording is clipped. */
export function compareRecordings(
  earlier: ComparedRecording,
  current: ComparedRecording,
): SoundComparison {
  const speedRatio = earlier.rpm !== null && current.rpm !== null ? current.rpm / earlier.rpm : 1;
  const isAtOtherSpeed = Math.max(speedRatio, 1 / speedRatio) > MAX_SAME_SPEED_RATIO;
  if (!earlier.soundProfile || !current.soundProfile || [earlier, current].some(isClipped)) {
    return { newSound: null, isAtOtherSpeed };
  }
  const newSound =
    findNewTone(earlier.soundProfile, current.soundProfile, isAtOtherSpeed) ??
    findNewTick(earlier.soundProfile, current.soundProfile);
  return { newSound, isAtOtherSpeed };
}

/** Returns the volume (0–1) at which `recording` is no louder than `other`. */
export function getMatchedVolume(recording: ComparedRecording, other: ComparedRecording): number {
  if (!recording.soundProfile || !other.soundProfile) return 1;
  const differenceDb = other.soundProfile.loudnessDb - recording.soundProfile.loudnessDb;
  return Math.min(1, 10 ** (differenceDb / 20));
}
