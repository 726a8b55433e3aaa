import { z } from 'zod';

import type { Draft } from '@/domain/capture/draft';
import { draftSchema } from '@/domain/capture/storageSchemas';
import { createSettingsSchema, type Language, type Settings } from '@/domain/settings/settings';

import { logError } from '../diagnostics/errorLog';
import type { KeyValueStorage } from '../services';

const SETTINGS_KEY = 'settings';
const DRAFTS_KEY = 'drafts';

/** Resolves to null for an absent or malformed value, which must not lock the user out. */
async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const json = await storage.getItem(key);
  try {
    return JSON.parse(json ?? 'null') as unknown;
  } catch (error) {
    logError('parse preferences', error);
    return null;
  }
}

export async function loadSettings(storage: KeyValueStorage, defaultLanguage: Language) {
  const schema = createSettingsSchema(defaultLanguage);
  return schema.catch(schema.parse({})).parse(await readJson(storage, SETTINGS_KEY));
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function loadDrafts(storage: KeyValueStorage): Promise<Draft[]> {
  const schema = z.array(draftSchema).catch([]);
  return schema.parse(await readJson(storage, DRAFTS_KEY));
}

export function saveDrafts(storage: KeyValueStorage, drafts: readonly Draft[]): Promise<void> {
  return drafts.length > 0
    ? storage.setItem(DRAFTS_KEY, JSON.stringify(drafts))
    : storage.removeItem(DRAFTS_KEY);
}

export async function deletePreferences(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(DRAFTS_KEY);
  await storage.removeItem(SETTINGS_KEY);
}
