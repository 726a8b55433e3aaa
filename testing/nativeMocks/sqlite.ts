// expo-sqlite, on real SQLite. The database file is read on open and written on close.
import initSqlJs, { type Database } from 'sql.js';

import { DOCUMENT_URI, phone } from './phone';

const openDatabases = new Map<string, Database>();

/** SQLite writes nothing to a file whose schema it cannot read, and sql.js cannot export one. */
function isReadable(database: Database): boolean {
  try {
    database.exec('SELECT count(*) FROM sqlite_master');
    return true;
  } catch {
    return false;
  }
}

function closeDatabase(uri: string): void {
  const database = openDatabases.get(uri);
  if (!database) return;
  if (isReadable(database)) phone.files.set(uri, database.export());
  database.close();
  openDatabases.delete(uri);
}

/** Simulates the end of the process. */
export function closeAllDatabases(): void {
  [...openDatabases.keys()].forEach(closeDatabase);
}

/** Like `sqlite3_open`, it accepts any file: corruption shows in the first statement. */
export async function openDatabaseAsync(name: string) {
  const uri = `${DOCUMENT_URI}SQLite/${name}`;
  const sqlJs = await initSqlJs();
  const database = openDatabases.get(uri) ?? new sqlJs.Database(phone.files.get(uri)?.slice());
  const isInMemory = name === ':memory:';
  if (!isInMemory) openDatabases.set(uri, database);

  async function prepareAsync(sql: string) {
    const statement = database.prepare(sql);
    return {
      async executeForRawResultAsync(parameters) {
        statement.bind(parameters);
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => void statement.free(),
    };
  }

  return {
    prepareAsync,
    closeAsync: async () => (isInMemory ? database.close() : closeDatabase(uri)),
  };
}
