import { CodedError } from '@/domain/common/errors';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { i18n } from '@/i18n/i18n';
import { createAppResources, type ServiceContext } from '@/services/context';
import { hasSqliteMessage } from '@/services/database/openDatabase';
import { logRejection } from '@/services/diagnostics/errorLog';
import type { Services } from '@/services/services';
import { openCurrentDatabase } from '@/services/storage/databaseFiles';
import { loadSettings } from '@/services/storage/preferences';
import { recoverStorage } from '@/services/storage/recovery';
import { replaceDatabase } from '@/services/storage/replaceDatabase';

import { createStore, type AppStore } from './createStore';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. */
const CORRUPTION_MESSAGES = ['file is not a database', 'malformed'];

/** Loads the language first, so that the recovery screen can use it. */
export async function launchApp(services: Services): Promise<AppStore> {
  const settings = await loadSettings(services.keyValueStorage, getDeviceLanguage());
  await i18n.changeLanguage(settings.language);
  const connection = await openCurrentDatabase(services);
  try {
    const resources = await createAppResources(services, connection);
    return createStore(resources, { settings, drafts: await recoverStorage(resources) });
  } catch (cause) {
    await logRejection('close database', connection.close());
    if (!CORRUPTION_MESSAGES.some((message) => hasSqliteMessage(cause, message))) throw cause;
    throw new CodedError('DATABASE_DAMAGED', 'the database file is corrupt', { cause });
  }
}

/** For use after a failed launch, when there is no store to supply the settings. */
export async function recoverWithNewDatabase<Result>(
  services: Services,
  populateDatabase: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  const settings = await loadSettings(services.keyValueStorage, getDeviceLanguage());
  return replaceDatabase(services, settings, populateDatabase);
}
