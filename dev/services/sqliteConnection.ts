import type { SqliteConnection } from '@/services/database/connection';
import { openSqliteConnection } from '@/services/device/sqliteConnection';
import { FIRST_GENERATION, getDatabaseFileName } from '@/services/storage/databaseFiles';

import type { DevOptions } from '../options';

/** Opens the real database, with the fault that the `database` URL parameter selects. */
export async function openDevConnection(
  fileName: string,
  { database }: DevOptions,
): Promise<SqliteConnection> {
  const connection = await openSqliteConnection(fileName);
  // The database that the recovery screen creates is intact.
  const isCorrupt = database === 'corrupt' && fileName === getDatabaseFileName(FIRST_GENERATION);
  return {
    ...connection,
    async query(sql, parameters) {
      if (isCorrupt) throw new Error('file is not a database');
      if (database === 'unreadable' && sql.includes('order by "reports"')) {
        throw new Error('database disk image is malformed');
      }
      return connection.query(sql, parameters);
    },
  };
}
