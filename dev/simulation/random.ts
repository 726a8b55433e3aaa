import { randomLcg } from 'd3-random';

export interface Random {
  drawUniform(min: number, max: number): number;
  drawLogUniform(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  /**
   * Returns an independent generator. Draws whose count depends on a sound's duration use one, so
   * that a seed gives the same sound at every duration and sample rate.
   */
  fork(): Random;
}

/** Returns a generator whose sequence is determined by the integer `seed`. */
export function createRandom(seed: number): Random {
  // Consecutive seeds would start a linear congruential generator at nearly equal values.
  const drawFraction = randomLcg(Math.abs(Math.sin(seed + 1) * 1e6) % 1);
  const drawUniform = (min: number, max: number) => min + (max - min) * drawFraction();
  return {
    drawUniform,
    drawLogUniform: (min, max) => min * (max / min) ** drawFraction(),
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[Math.floor(drawUniform(0, items.length))],
    fork: () => createRandom(Math.floor(drawUniform(0, 2 ** 30))),
  };
}
