import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../services';

const DATABASE_NAME = 'tappet.db';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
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
