import { and, eq, lt } from 'drizzle-orm';

import { CodedError } from '@/domain/common/errors';

import type { Row, TableName } from './format';
import type { RowReader } from './readRows';
import { hasSqliteMessage, type Session } from '../database/openDatabase';
import * as schema from '../database/schema';
import { isMediaPath } from '../storage/mediaFiles';
import { failInterruptedReports } from '../storage/recovery';

const { vehicles } = schema;
const VEHICLE_RECORD_TABLES = [
  'inspections',
  'checklistAnswers',
  'tireSets',
  'tires',
  'tireChanges',
  'defectResolutions',
  'defectNotes',
] as const;

/** Resolves to the ids of the rows that were new. */
async function insertNewRows(session: Session, tableName: TableName, rows: Row<TableName>[]) {
  assertMediaPaths(rows);
  const table = schema[tableName];
  const insertedRows = await session
    .insert(table)
    .values(rows)
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  return insertedRows.map((row) => row.id);
}

/** Of two versions of a vehicle, the one edited last wins. Resolves to the count of new ones. */
async function mergeVehicles(session: Session, readRows: RowReader): Promise<number> {
  let vehicleCount = 0;
  await readRows('vehicles', async (rows) => {
    vehicleCount += (await insertNewRows(session, 'vehicles', rows)).length;
    for (const { id, ...columns } of rows) {
      await session
        .update(vehicles)
        .set(columns)
        .where(and(eq(vehicles.id, id), lt(vehicles.updatedAt, columns.updatedAt)));
    }
  });
  return vehicleCount;
}

function assertMediaPaths(rows: readonly Row<TableName>[]): void {
  for (const row of rows) {
    const file =
      'localUri' in row ? row : 'coverPhoto' in row ? row.coverPhoto : 'photo' in row && row.photo;
    if (file && !isMediaPath(file.localUri)) {
      throw new CodedError(
        'BACKUP_UNSAFE_ENTRY',
        `${file.localUri} is outside the media directory`,
      );
    }
  }
}

/**
 * Adds each unknown report with its media and results. A known report gains no row, because the
 * backup can hold a photo that a retake has replaced since. Resolves to the count of new reports.
 */
async function mergeReports(session: Session, readRows: RowReader): Promise<number> {
  const newIds = new Set<string>();
  const knownIds = new Set<string>();
  await readRows('reports', async (rows) => {
    const insertedIds = await insertNewRows(session, 'reports', rows);
    for (const { id } of rows) (insertedIds.includes(id) ? newIds : knownIds).add(id);
    await failInterruptedReports(session, insertedIds);
  });

  for (const tableName of ['media', 'engineFindings', 'paintFindings', 'tireReadings'] as const) {
    await readRows(tableName, async (rows) => {
      assertMediaPaths(rows);
      const newRows = rows.filter((row) => !knownIds.has(row.reportId));
      if (newRows.length > 0) await session.insert(schema[tableName]).values(newRows);
    });
  }
  return newIds.size;
}

/** Merges every table by id, and resolves to the counts of what was added. */
export async function mergeRows(session: Session, readRows: RowReader) {
  try {
    const vehicleCount = await mergeVehicles(session, readRows);
    for (const tableName of VEHICLE_RECORD_TABLES) {
      await readRows(tableName, (rows) => insertNewRows(session, tableName, rows));
    }
    return { vehicleCount, reportCount: await mergeReports(session, readRows) };
  } catch (cause) {
    if (!hasSqliteMessage(cause, 'constraint failed')) throw cause;
    throw new CodedError('BACKUP_DAMAGED', 'a row violates a constraint', { cause });
  }
}
