import type { Settings } from '@/domain/settings/settings';

import { createAppResources, type ServiceContext } from '../context';
import type { Services } from '../services';
import { getDatabaseFileName, loadGeneration, saveGeneration } from './databaseFiles';
import { allowEmptyGarage } from './emptyGarage';
import { listMediaFiles } from './mediaFiles';
import { selectMediaPaths } from './mediaPaths';
import { retainMediaFiles } from './preferences';

/**
 * Makes a new database the current one, once `populateDatabase` has resolved. The previous database
 * and the media files that only it can account for stay until Delete all data.
 */
export async function replaceDatabase<Result>(
  services: Services,
  settings: Settings,
  populateDatabase: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  const { fileStorage, keyValueStorage } = services;
  const generation = (await loadGeneration(keyValueStorage)) + 1;
  const connection = await services.openSqliteConnection(getDatabaseFileName(generation));
  try {
    const resources = await createAppResources(services, connection);
    await resources.database.write(allowEmptyGarage);
    const result = await populateDatabase({ ...resources, settings });
    const ownedPaths = await resources.database.read(selectMediaPaths);
    await retainMediaFiles(keyValueStorage, await listMediaFiles(fileStorage, ownedPaths));
    await saveGeneration(keyValueStorage, generation);
    return result;
  } finally {
    await connection.close();
  }
}
