import { planTireMoves, type TireChange, type TireMount } from '@/domain/tire/tireMounts';

/** Applies `changes` in order. Each `mountedAt` equals its odometer value, for readable tests. */
export function createTireMounts(changes: [odometerKm: number, change: TireChange][]): TireMount[] {
  const mounts: TireMount[] = [];
  let tireCount = 0;
  for (const [odometer, change] of changes) {
    for (const move of planTireMoves(change, mounts, () => `new-${++tireCount}`)) {
      mounts.push({
        ...move,
        changeKind: change.kind,
        mountedAt: odometer,
        odometer,
        odoUnit: 'km',
      });
    }
  }
  return mounts;
}
