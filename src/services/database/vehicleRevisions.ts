/*
 * Counts the changes to each vehicle's rows, so that a result can be cached until the next one.
 * Triggers see every write, cascades included. They are temporary: nothing is added to the file.
 */
import { getTableName, sql } from 'drizzle-orm';

import type { SqliteConnection } from './connection';
import type { Session } from './openDatabase';
import * as schema from './schema';

const ROW_NAMES_BY_EVENT = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

type Table = (typeof schema)[keyof typeof schema];

/** Returns the query for the id of the vehicle that owns the trigger's row `rowName`. */
function selectOwnerId(table: Table, rowName: string): string {
  if ('vehicleId' in table) return `SELECT ${rowName}.vehicleId AS id`;
  if ('reportId' in table) {
    return `SELECT vehicleId AS id FROM reports WHERE reports.id = ${rowName}.reportId`;
  }
  return `SELECT ${rowName}.id AS id`;
}

export async function trackVehicleRevisions(connection: SqliteConnection): Promise<void> {
  await connection.query(
    'CREATE TEMP TABLE IF NOT EXISTS vehicleRevisions (id TEXT PRIMARY KEY, revision INTEGER)',
    [],
  );
  for (const table of Object.values(schema)) {
    const tableName = getTableName(table);
    for (const [event, rowName] of Object.entries(ROW_NAMES_BY_EVENT)) {
      // SQLite needs the `WHERE` to parse an upsert after a `SELECT`.
      await connection.query(
        `CREATE TEMP TRIGGER IF NOT EXISTS ${tableName}_${event} AFTER ${event} ON main.${tableName}
         BEGIN
           INSERT INTO vehicleRevisions SELECT id, 1 FROM (${selectOwnerId(table, rowName)}) WHERE true
           ON CONFLICT DO UPDATE SET revision = revision + 1;
         END`,
        [],
      );
    }
  }
}

/** A vehicle that has not changed since the database was opened has no entry. */
export async function selectVehicleRevisions(session: Session): Promise<Map<string, number>> {
  return new Map(
    await session.values<[string, number]>(sql`SELECT id, revision FROM vehicleRevisions`),
  );
}
