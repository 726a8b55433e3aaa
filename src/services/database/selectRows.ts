import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './openDatabase';

/**
 * Selects whole rows of `table`, for tables of which one query returns hundreds. Drizzle's `select`
 * inspects the class of a column for every value, which takes ten times as long under Hermes.
 */
export async function selectRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  condition: SQL | undefined,
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const rows = await session.values(
    sql`SELECT ${columnNames} FROM ${table} WHERE ${condition ?? sql`true`}`,
  );
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < columns.length; index++) {
      const value = values[index];
      row[columns[index][0]] = value === null ? null : columns[index][1].mapFromDriverValue(value);
    }
    return row;
  });
}
