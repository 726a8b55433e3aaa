import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../database/connection';

const DATABASE_NAME = 'tappet.db';

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function openSqliteConnection(): Promise<SqliteConnection> {
  return createConnection(await openDatabaseAsync(DATABASE_NAME));
}

export async function openScratchConnection(): Promise<SqliteConnection> {
  return createConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
