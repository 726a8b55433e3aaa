import initSqlJs, { type Database } from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/services/database/connection';

/** Creates a real SQLite database in memory, empty or with the file content `initialBytes`. */
export function createSqliteDatabase(initialBytes?: Uint8Array) {
  const databasePromise: Promise<Database> = initSqlJs().then(
    (sqlJs) => new sqlJs.Database(initialBytes?.slice()),
  );

  async function query(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    const results = (await databasePromise).exec(sql, parameters);
    return (results.at(0)?.values ?? []) as SqlValue[][];
  }

  async function exportFile(): Promise<Uint8Array> {
    return (await databasePromise).export();
  }

  /** Like a restart, this discards an open transaction and turns foreign keys off. */
  async function openConnection(): Promise<SqliteConnection> {
    await Promise.allSettled([query('ROLLBACK')]);
    await query('PRAGMA foreign_keys = OFF');
    // Resolved on each call, so that a test can spy on `query` after the app has launched.
    return { query: (sql, parameters) => sqlite.query(sql, parameters), close: async () => {} };
  }

  const sqlite = { query, exportFile, openConnection };
  return sqlite;
}
