import { and, eq, inArray, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DistanceUnit } from '@/domain/common/units';
import type { OdometerEntry } from '@/domain/garage/odometer';

import type { Session } from '../database/openDatabase';
import { inspections, reports, tireChanges, vehicles } from '../database/schema';

/** Enough to give the current value and the highest recent one. */
const RECENT_ENTRY_COUNT = 10;

type EntryTable = typeof vehicles | typeof reports | typeof inspections | typeof tireChanges;

interface EntrySource {
  table: EntryTable;
  vehicleId: SQLiteColumn;
  enteredAt: SQLiteColumn;
  sequence: SQLiteColumn;
}

const REPORT_SOURCE = {
  table: reports,
  vehicleId: reports.vehicleId,
  enteredAt: reports.createdAt,
  sequence: reports.sequence,
};
const SOURCES = [
  REPORT_SOURCE,
  {
    table: inspections,
    vehicleId: inspections.vehicleId,
    enteredAt: inspections.createdAt,
    sequence: inspections.sequence,
  },
  {
    table: tireChanges,
    vehicleId: tireChanges.vehicleId,
    enteredAt: tireChanges.changedAt,
    sequence: tireChanges.sequence,
  },
  {
    table: vehicles,
    vehicleId: vehicles.id,
    enteredAt: vehicles.odometerAt,
    sequence: vehicles.odometerSequence,
  },
];

function selectEntries(
  session: Session,
  { table, enteredAt, sequence }: EntrySource,
  condition: SQL | undefined,
) {
  return session
    .select({
      sourceId: sql<string>`${table.id}`,
      odometer: sql<number>`${table.odometer}`,
      odoUnit: sql<DistanceUnit>`${table.odoUnit}`,
      enteredAt: sql<number>`${enteredAt}`,
      sequence: sql<number>`${sequence}`.as('entrySequence'),
    })
    .from(table)
    .where(
      and(
        isNotNull(table.odometer),
        'deletedAt' in table ? isNull(table.deletedAt) : undefined,
        condition,
      ),
    );
}

/** Returns the vehicle's latest entries before `beforeSequence`, from every table that has any. */
export function selectRecentEntries(
  session: Session,
  vehicleId: string,
  beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<OdometerEntry[]> {
  const [first, second, ...others] = SOURCES.map((source) =>
    selectEntries(
      session,
      source,
      and(eq(source.vehicleId, vehicleId), lt(source.sequence, beforeSequence)),
    ),
  );
  return unionAll(first, second, ...others)
    .orderBy(sql`entrySequence DESC`)
    .limit(RECENT_ENTRY_COUNT);
}

/** Returns the entries that give the distance driven since each of `reportIds`. */
export async function selectOdometerEntries(
  session: Session,
  vehicleId: string,
  reportIds: readonly string[],
): Promise<OdometerEntry[]> {
  const recentEntries = await selectRecentEntries(session, vehicleId);
  if (recentEntries.length < RECENT_ENTRY_COUNT) return recentEntries;
  return [
    ...recentEntries,
    ...(await selectEntries(session, REPORT_SOURCE, inArray(reports.id, [...reportIds]))),
  ];
}

/** Keeps the numbers of the vehicle's entries in `from`, and declares them to be in `to`. */
export async function relabelEntries(
  session: Session,
  vehicleId: string,
  { from, to }: { from: DistanceUnit; to: DistanceUnit },
): Promise<void> {
  for (const { table, ...source } of SOURCES) {
    await session
      .update(table)
      .set({ odoUnit: to })
      .where(and(eq(source.vehicleId, vehicleId), eq(table.odoUnit, from)));
  }
}
