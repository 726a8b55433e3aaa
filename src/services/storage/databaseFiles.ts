/*
 * Recovery leaves an unreadable database file where it is and continues in a file of the next
 * generation. One key-value write switches between them, so the switch is atomic.
 */
import type { SqliteConnection } from '../database/connection';
import type { KeyValueStorage, Services } from '../services';

const GENERATION_KEY = 'databaseGeneration';
/** The default directory of expo-sqlite, relative to the document directory. */
const DATABASE_DIRECTORY = 'SQLite';

export const FIRST_GENERATION = 1;

export function getDatabaseFileName(generation: number): string {
  return generation === FIRST_GENERATION ? 'tappet.db' : `tappet-${generation}.db`;
}

export async function loadGeneration(storage: KeyValueStorage): Promise<number> {
  return Number((await storage.getItem(GENERATION_KEY)) ?? FIRST_GENERATION);
}

export function saveGeneration(storage: KeyValueStorage, generation: number): Promise<void> {
  return storage.setItem(GENERATION_KEY, String(generation));
}

export async function openCurrentDatabase(services: Services): Promise<SqliteConnection> {
  const generation = await loadGeneration(services.keyValueStorage);
  return services.openSqliteConnection(getDatabaseFileName(generation));
}

/** Deletes the databases of all other generations, with their journals. */
export async function deleteUnusedDatabases({ fileStorage, keyValueStorage }: Services) {
  const currentFileName = getDatabaseFileName(await loadGeneration(keyValueStorage));
  const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(DATABASE_DIRECTORY));
  for (const fileName of fileNames.filter((name) => !name.startsWith(currentFileName))) {
    await fileStorage.deleteFile(fileStorage.getDocumentUri(`${DATABASE_DIRECTORY}/${fileName}`));
  }
}
