import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { CodedError } from '@/domain/common/errors';

import type { SqliteConnection, SqlValue } from './connection';
import { logRejection } from '../diagnostics/errorLog';
import migrations from './migrations/migrations';
import { trackVehicleRevisions } from './vehicleRevisions';

export const MIGRATIONS_TABLE = '__drizzle_migrations';

export type Session = BaseSQLiteDatabase<'async', SqliteRemoteResult>;
type Operation<Result> = (session: Session) => Promise<Result>;

/**
 * Runs one operation at a time on a single connection, so that no read sees half a transaction.
 * An operation must not call `read` or `write`: it would wait for itself.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/** Drivers expose no result code, and Drizzle wraps their error as its `cause`. */
export function hasSqliteMessage(error: unknown, message: string): boolean {
  return error instanceof Error && String((error.cause as Error) ?? error).includes(message);
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.query('BEGIN', []);
    const result = await operation();
    await connection.query('COMMIT', []);
    return result;
  } catch (cause) {
    // When the disk is full SQLite rolls back by itself, and this failure must not hide `cause`.
    await logRejection('roll back transaction', connection.query('ROLLBACK', []));
    if (!hasSqliteMessage(cause, 'disk is full')) throw cause;
    throw new CodedError('LOW_STORAGE', 'database or disk is full', { cause });
  }
}

export function createSession(connection: SqliteConnection): Session {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/** Format `n` is the schema after the first `n` migrations. By default this applies them all. */
export async function migrateDatabase(
  connection: SqliteConnection,
  formatVersion = migrations.journal.entries.length,
): Promise<void> {
  const journal = { entries: migrations.journal.entries.slice(0, formatVersion) };
  // Foreign keys stay off during migration: rebuilding a table would cascade to its children.
  await connection.query('PRAGMA foreign_keys = OFF', []);
  // The proxy driver's migrator needs node:fs. Expo's uses only the dialect and the session.
  await migrate(createSession(connection) as unknown as ExpoSQLiteDatabase, {
    ...migrations,
    journal,
  });
}

/** Drizzle's migrator accepts a database that has later migrations than its own. */
async function assertKnownFormat(connection: SqliteConnection): Promise<void> {
  const tables = await connection.query('SELECT 1 FROM sqlite_master WHERE name = ?', [
    MIGRATIONS_TABLE,
  ]);
  if (tables.length === 0) return;
  const [[formatVersion]] = await connection.query(`SELECT count(*) FROM ${MIGRATIONS_TABLE}`, []);
  const maxVersion = migrations.journal.entries.length;
  if (Number(formatVersion) > maxVersion) {
    throw new CodedError(
      'DATABASE_NEWER_VERSION',
      `format must be at most ${maxVersion}, received ${formatVersion}`,
    );
  }
}

/** Migrates the database behind `connection`. A failure changes nothing. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await assertKnownFormat(connection);
  // This precedes the migration, which frees the pages of the tables that it rebuilds.
  await connection.query('PRAGMA secure_delete = ON', []);
  await migrateDatabase(connection);
  await connection.query('PRAGMA foreign_keys = ON', []);
  await trackVehicleRevisions(connection);

  const session = createSession(connection);
  const enqueue = pLimit(1);
  return {
    read: (operation) => enqueue(() => operation(session)),
    write: (operation) => enqueue(() => runTransaction(connection, () => operation(session))),
  };
}
