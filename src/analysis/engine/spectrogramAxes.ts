import { range } from 'd3-array';

import { getMelFraction } from './melFilterBank';

const TICK_FREQUENCIES_HZ = [100, 1000, 3000, 7000];
const TIME_TICK_INTERVAL_S = 3;

/** `fraction` is the distance from the bottom of the image, 0–1. */
export function getFrequencyTicks(): { frequencyHz: number; fraction: number }[] {
  return TICK_FREQUENCIES_HZ.map((frequencyHz) => ({
    frequencyHz,
    fraction: getMelFraction(frequencyHz),
  }));
}

/** `fraction` is the distance from the left of the image, 0–1. */
export function getTimeTicks(durationS: number): { timeS: number; fraction: number }[] {
  return range(0, durationS, TIME_TICK_INTERVAL_S).map((timeS) => ({
    timeS,
    fraction: timeS / durationS,
  }));
}
