import { group } from 'd3-array';
import { and, eq, lt } from 'drizzle-orm';

import { CodedError } from '@/domain/common/errors';

import type { Archive } from './archive';
import type { Row, TableName } from './format';
import { readRows } from './readRows';
import { hasSqliteMessage, type Session } from '../database/openDatabase';
import * as schema from '../database/schema';
import { isMediaPath } from '../storage/mediaFiles';
import { failInterruptedReports } from '../storage/recovery';

const { tireMounts, vehicles } = schema;

/** Resolves to the ids of the rows that were new. */
async function insertNewRows(session: Session, tableName: TableName, rows: Row<TableName>[]) {
  const table = schema[tableName];
  const insertedRows = await session
    .insert(table)
    .values(rows)
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  return insertedRows.map((row) => row.id);
}

/** Of two versions of a vehicle, the one edited last wins. Resolves to the count of new ones. */
async function mergeVehicles(session: Session, archive: Archive): Promise<number> {
  let vehicleCount = 0;
  await readRows(archive, 'vehicles', async (rows) => {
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

/** Each tire change builds on the earlier ones, so a history that has diverged stays as it is. */
async function mergeTireMounts(session: Session, archive: Archive): Promise<void> {
  const allMounts: Row<'tireMounts'>[] = [];
  await readRows(archive, 'tireMounts', (rows) => allMounts.push(...rows));
  for (const [vehicleId, mounts] of group(allMounts, (mount) => mount.vehicleId)) {
    const localMounts = await session
      .select({ id: tireMounts.id })
      .from(tireMounts)
      .where(eq(tireMounts.vehicleId, vehicleId));
    const ids = new Set(mounts.map((mount) => mount.id));
    if (!localMounts.every((mount) => ids.has(mount.id))) continue;
    for (const mount of mounts) await insertNewRows(session, 'tireMounts', [mount]);
  }
}

function assertMediaPath({ localUri }: Row<'media'>): void {
  if (!isMediaPath(localUri)) {
    throw new CodedError('BACKUP_UNSAFE_ENTRY', `${localUri} is outside the media directory`);
  }
}

/**
 * Adds each unknown report with its media and results. A known report gains no row, because the
 * backup can hold a photo that a retake has replaced since. Resolves to the count of new reports.
 */
async function mergeReports(session: Session, archive: Archive): Promise<number> {
  const newIds = new Set<string>();
  const knownIds = new Set<string>();
  await readRows(archive, 'reports', async (rows) => {
    const insertedIds = await insertNewRows(session, 'reports', rows);
    for (const { id } of rows) (insertedIds.includes(id) ? newIds : knownIds).add(id);
    await failInterruptedReports(session, insertedIds);
  });

  for (const tableName of ['media', 'engineFindings', 'paintFindings', 'tireReadings'] as const) {
    await readRows(archive, tableName, async (rows) => {
      for (const row of rows) if ('localUri' in row) assertMediaPath(row);
      const newRows = rows.filter((row) => !knownIds.has(row.reportId));
      if (newRows.length > 0) await session.insert(schema[tableName]).values(newRows);
    });
  }
  return newIds.size;
}

/** Merges every table of `archive` by id, and resolves to the counts of what was added. */
export async function mergeRows(session: Session, archive: Archive) {
  try {
    const vehicleCount = await mergeVehicles(session, archive);
    await readRows(archive, 'inspections', (rows) => insertNewRows(session, 'inspections', rows));
    await mergeTireMounts(session, archive);
    return { vehicleCount, reportCount: await mergeReports(session, archive) };
  } catch (cause) {
    if (!hasSqliteMessage(cause, 'constraint failed')) throw cause;
    throw new CodedError('BACKUP_DAMAGED', 'a row violates a constraint', { cause });
  }
}
