import { max as findMax } from 'd3-array';
import { max } from 'drizzle-orm';

import type { MeasurementTime } from '@/domain/common/sequence';

import type { Session } from './openDatabase';
import * as schema from './schema';

const SEQUENCE_COLUMNS = [
  schema.vehicles.odometerSequence,
  schema.inspections.sequence,
  schema.checklistAnswers.sequence,
  schema.tireChanges.sequence,
  schema.defectResolutions.sequence,
  schema.reports.sequence,
  schema.media.sequence,
  schema.paintFindings.sequence,
  schema.tireReadings.sequence,
];

/** Issues increasing `sequence` values, also after the device clock has been set back. */
export function createSequenceClock(getNow = () => Date.now()) {
  let lastSequence = 0;
  const getNext = () => (lastSequence = Math.max(getNow(), lastSequence + 1));
  return {
    getNext,
    getMeasurementTime: (): MeasurementTime => ({ measuredAt: getNow(), sequence: getNext() }),
    /** Makes every later value exceed `sequence`, which was read from storage. */
    advanceTo(sequence: number): void {
      lastSequence = Math.max(lastSequence, sequence);
    },
  };
}

export type SequenceClock = ReturnType<typeof createSequenceClock>;

export async function selectMaxSequence(session: Session): Promise<number> {
  const rows = [];
  for (const column of SEQUENCE_COLUMNS) {
    rows.push(
      await session
        .select({ sequence: max(column) })
        .from(column.table)
        .get(),
    );
  }
  return findMax(rows, (row) => row?.sequence) ?? 0;
}
