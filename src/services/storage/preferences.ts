import { z } from 'zod';

import type { Draft } from '@/domain/capture/draft';
import { createSettingsSchema, type Language, type Settings } from '@/domain/settings/settings';

import { format1DraftSchema } from './format1Drafts';
import { draftSchema } from './storageSchemas';
import { logError } from '../diagnostics/errorLog';
import type { KeyValueStorage } from '../services';

const SETTINGS_KEY = 'settings';
const DRAFTS_KEY = 'drafts';
const TIRE_ALERTS_KEY = 'tireAlerts';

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
  const schema = z.array(draftSchema.or(format1DraftSchema)).catch([]);
  return schema.parse(await readJson(storage, DRAFTS_KEY));
}

export function saveDrafts(storage: KeyValueStorage, drafts: readonly Draft[]): Promise<void> {
  return drafts.length > 0
    ? storage.setItem(DRAFTS_KEY, JSON.stringify(drafts))
    : storage.removeItem(DRAFTS_KEY);
}

/** Maps the id of a report to the keys of the worn tires that it has raised an alert for. */
export type TireAlertLog = Record<string, string[]>;

export async function loadTireAlertLog(storage: KeyValueStorage): Promise<TireAlertLog> {
  const schema = z.record(z.string(), z.array(z.string())).catch({});
  return schema.parse(await readJson(storage, TIRE_ALERTS_KEY));
}

export function saveTireAlertLog(storage: KeyValueStorage, log: TireAlertLog): Promise<void> {
  return Object.keys(log).length > 0
    ? storage.setItem(TIRE_ALERTS_KEY, JSON.stringify(log))
    : storage.removeItem(TIRE_ALERTS_KEY);
}

export async function deletePreferences(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(TIRE_ALERTS_KEY);
  await storage.removeItem(DRAFTS_KEY);
  await storage.removeItem(SETTINGS_KEY);
}
