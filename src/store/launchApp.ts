import { getDeviceLanguage } from '@/i18n/deviceLocale';
import { i18n } from '@/i18n/i18n';
import { openAppResources } from '@/services/context';
import type { Services } from '@/services/services';
import { loadSettings } from '@/services/storage/preferences';
import { recoverStorage } from '@/services/storage/recovery';

import { createStore, type AppStore } from './createStore';

/** Loads the language first, so that the recovery screen can use it. */
export async function launchApp(services: Services): Promise<AppStore> {
  const settings = await loadSettings(services.keyValueStorage, getDeviceLanguage());
  await i18n.changeLanguage(settings.language);
  const resources = await openAppResources(services);
  return createStore(resources, { settings, drafts: await recoverStorage(resources) });
}
