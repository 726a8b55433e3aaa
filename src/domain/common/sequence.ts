import { greatest, sort } from 'd3-array';

/**
 * `sequence` orders events, because a date is only as right as the device clock was. It equals the
 * event's timestamp, raised when necessary to exceed the sequence of every earlier event.
 */
export interface Sequenced {
  sequence: number;
}

export interface MeasurementTime extends Sequenced {
  measuredAt: number;
}

/** Returns `events` oldest first. */
export function sortBySequence<Event extends Sequenced>(events: readonly Event[]): Event[] {
  return sort(events, (event) => event.sequence);
}

export function findLatest<Event extends Sequenced>(events: readonly Event[]): Event | undefined {
  return greatest(events, (event) => event.sequence);
}
