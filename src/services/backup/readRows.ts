import { z } from 'zod/v3';

import { CodedError } from '@/domain/common/errors';

import type { Archive } from './archive';
import { FORMAT_VERSION, getTablePath, type Row, type TableName } from './format';
import { readJsonLines } from './readJsonLines';
import { ROW_SCHEMAS } from './rowSchemas';
import { selectPages } from './selectPages';
import type { SqliteConnection, SqlValue } from '../database/connection';
import {
  createSession,
  hasSqliteMessage,
  migrateDatabase,
  MIGRATIONS_TABLE,
} from '../database/openDatabase';
import type { Services } from '../services';
import { isMediaPath } from '../storage/mediaFiles';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

/** Streams the validated rows of a table, in the current format. Rejects with a `BACKUP_` code. */
export type RowReader = <Name extends TableName>(
  tableName: Name,
  handleBatch: (rows: Row<Name>[]) => unknown,
) => Promise<void>;

const rawRowSchema = z.record(z.string(), z.unknown());

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Table and column names come from the schema of `connection`, never from `archive`. */
async function copyTables(archive: Archive, connection: SqliteConnection): Promise<void> {
  const tables = await connection.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != ?",
    [MIGRATIONS_TABLE],
  );
  for (const tableName of tables.flat().map(String)) {
    const columns = await connection.query('SELECT name FROM pragma_table_info(?)', [tableName]);
    const columnNames = columns.flat().map(String);
    const statement = `INSERT INTO "${tableName}" VALUES (${columnNames.map(() => '?').join()})`;
    await readJsonLines(archive, getTablePath(tableName), rawRowSchema, async (rows) => {
      for (const row of rows) {
        await connection.query(
          statement,
          columnNames.map((name) => toSqlValue(row[name])),
        );
      }
    });
  }
}

async function loadAndMigrate(archive: Archive, connection: SqliteConnection): Promise<void> {
  try {
    await migrateDatabase(connection, archive.manifest.version);
    await copyTables(archive, connection);
    await migrateDatabase(connection);
  } catch (cause) {
    if (!hasSqliteMessage(cause, 'constraint failed')) throw cause;
    throw new CodedError('BACKUP_DAMAGED', 'a row violates a constraint', { cause });
  }
}

function parseRow<Name extends TableName>(tableName: Name, row: object): Row<Name> {
  const { data, error } = ROW_SCHEMAS[tableName].safeParse(row);
  if (error) {
    throw new CodedError('BACKUP_DAMAGED', `${tableName} has an invalid row`, { cause: error });
  }
  return data;
}

export function assertMediaPath(localUri: string): void {
  if (isMediaPath(localUri)) return;
  throw new CodedError('BACKUP_UNSAFE_ENTRY', `${localUri} is outside the media directory`);
}

function getRowFile(row: Row<TableName>): { localUri: string } | null {
  if ('localUri' in row) return row;
  if ('coverPhoto' in row) return row.coverPhoto;
  return 'photo' in row ? row.photo : null;
}

function checkMediaPaths(readRows: RowReader): RowReader {
  return (tableName, handleBatch) =>
    readRows(tableName, (rows) => {
      for (const file of rows.map(getRowFile)) if (file) assertMediaPath(file.localUri);
      return handleBatch(rows);
    });
}

/** An older backup passes through a scratch database, so it takes the database's own migrations. */
export async function withRowReader<Result>(
  { openScratchConnection }: Services,
  archive: Archive,
  operation: (readRows: RowReader) => Promise<Result>,
): Promise<Result> {
  if (archive.manifest.version === FORMAT_VERSION) {
    return operation(
      checkMediaPaths((tableName, handleBatch) =>
        readJsonLines(archive, getTablePath(tableName), ROW_SCHEMAS[tableName], handleBatch),
      ),
    );
  }
  const connection = await openScratchConnection();
  try {
    await loadAndMigrate(archive, connection);
    return await operation(
      checkMediaPaths((tableName, handleBatch) =>
        selectPages(createSession(connection), tableName, async (rows) => {
          await yieldAfterTimeSlice();
          await handleBatch(rows.map((row) => parseRow(tableName, row)));
        }),
      ),
    );
  } finally {
    await connection.close();
  }
}
