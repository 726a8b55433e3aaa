import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../database/connection';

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

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  return createConnection(await openDatabaseAsync(fileName));
}

export async function openScratchConnection(): Promise<SqliteConnection> {
  return createConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
