import { eq, inArray } from 'drizzle-orm';

import type { Row, TableName } from './format';
import type { Session } from '../database/openDatabase';
import * as schema from '../database/schema';

/** Resolves to the local versions of `rows`, by id. */
export async function selectLocalVersions<Name extends TableName>(
  session: Session,
  tableName: Name,
  rows: readonly Row<Name>[],
): Promise<Map<string, Row<Name>>> {
  const table: (typeof schema)[TableName] = schema[tableName];
  const ids = rows.map((row) => row.id);
  const localRows = await session.select().from(table).where(inArray(table.id, ids));
  return new Map(localRows.map((row) => [row.id, row as Row<Name>]));
}

export async function insertRows(session: Session, tableName: TableName, rows: Row<TableName>[]) {
  if (rows.length > 0) await session.insert(schema[tableName]).values(rows);
}

/** Writes every column of `row`, including its `updatedAt`. */
export async function updateRow(session: Session, tableName: TableName, row: Row<TableName>) {
  const table = schema[tableName];
  await session.update(table).set(row).where(eq(table.id, row.id));
}
