import { max } from 'd3-array';
import { endOfDay } from 'date-fns/endOfDay';

import { clamp } from '../common/numbers';
import type { MeasurementTime } from '../common/sequence';

/** The readings that one report took on one day. */
export interface DayCheck {
  measuredAt: number;
  firstSequence: number;
  lastSequence: number;
  minMm: number;
}

interface ChangeDay {
  dayStart: number;
  /** Oldest first. */
  checks: readonly DayCheck[];
  /** The sequences of the vehicle's other changes. */
  changeSequences: readonly number[];
  now: number;
}

/**
 * Returns the time of a change that precedes `checks[slotIndex]` and follows the changes already
 * there. The last slot follows every check; today it is null, which stands for the time of saving.
 */
export function getSlotTime(day: ChangeDay, slotIndex: number): MeasurementTime | null {
  const { dayStart, checks, changeSequences, now } = day;
  const dayEnd = endOfDay(dayStart).getTime();
  const nextCheck = checks.at(slotIndex);
  if (!nextCheck && dayEnd >= now) return null;

  const slotStart = slotIndex === 0 ? dayStart : checks[slotIndex - 1].lastSequence;
  const slotEnd = nextCheck?.firstSequence ?? Math.max(dayEnd, slotStart + 1);
  const previousSequence =
    max([slotStart, ...changeSequences].filter((sequence) => sequence < slotEnd)) ?? slotEnd;
  // The midpoint leaves room for further changes in the same slot.
  const sequence = Math.ceil((previousSequence + slotEnd) / 2);
  return { sequence, measuredAt: clamp(sequence, dayStart, dayEnd) };
}
