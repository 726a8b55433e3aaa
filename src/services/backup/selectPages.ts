import { getTableColumns, sql } from 'drizzle-orm';

import type { TableName } from './format';
import type { Session } from '../database/openDatabase';
import * as schema from '../database/schema';

const PAGE_SIZE = 20;

/** Passes the rows of a table to `handlePage`, a few at a time, in insertion order. */
export async function selectPages(
  session: Session,
  tableName: TableName,
  handlePage: (rows: object[]) => unknown,
): Promise<void> {
  const table = schema[tableName];
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const page: { rowid: number; row: object }[] = await session
      .select({ rowid: sql<number>`rowid`, row: getTableColumns(table) })
      .from(table)
      .where(sql`rowid > ${cursor}`)
      .orderBy(sql`rowid`)
      .limit(PAGE_SIZE);
    if (page.length > 0) await handlePage(page.map(({ row }) => row));
    cursor = page.at(PAGE_SIZE - 1)?.rowid;
  }
}
