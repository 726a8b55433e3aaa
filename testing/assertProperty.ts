import { assert, type IProperty } from 'fast-check';

/** Checks `property` on the same inputs in every run. */
export function assertProperty<Inputs>(property: IProperty<Inputs>): void {
  assert(property, { seed: 1, numRuns: 300 });
}
