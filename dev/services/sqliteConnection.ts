import type { SqliteConnection } from '@/services/database/connection';
import { openSqliteConnection } from '@/services/device/sqliteConnection';

import type { DevOptions } from '../options';

/** Opens the real database, with the fault that the `database` URL parameter selects. */
export async function openDevConnection({ database }: DevOptions): Promise<SqliteConnection> {
  if (database === 'corrupt') throw new Error('file is not a database');
  const connection = await openSqliteConnection();
  return {
    ...connection,
    query: (sql, parameters) =>
      database === 'unreadable' && sql.includes('from "reports"')
        ? Promise.reject(new Error('database disk image is malformed'))
        : connection.query(sql, parameters),
  };
}
