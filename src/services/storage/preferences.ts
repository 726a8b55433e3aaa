import { z } from 'zod/v3';

import type { Draft } from '@/domain/capture/draft';
import { createSettingsSchema, type Language, type Settings } from '@/domain/settings/settings';

import { format1DraftSchema } from './format1Drafts';
import { draftSchema } from './storageSchemas';
import { logError } from '../diagnostics/errorLog';
import type { KeyValueStorage } from '../services';

const SETTINGS_KEY = 'settings';
const DRAFTS_KEY = 'drafts';
const UNREADABLE_DRAFTS_KEY = 'unreadableDrafts';
const RETAINED_FILES_KEY = 'retainedFiles';
const TIRE_ALERTS_KEY = 'tireAlerts';

/** Returns null for an absent or malformed value, which must not lock the user out. */
function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null') as unknown;
  } catch (error) {
    logError('parse preferences', error);
    return null;
  }
}

export async function loadSettings(storage: KeyValueStorage, defaultLanguage: Language) {
  const schema = createSettingsSchema(defaultLanguage);
  return schema.catch(schema.parse({})).parse(parseJson(await storage.getItem(SETTINGS_KEY)));
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Validates each draft alone. `unreadableJson` is the stored text when any part of it is invalid. */
export async function readStoredDrafts(
  storage: KeyValueStorage,
): Promise<{ drafts: Draft[]; unreadableJson: string | null }> {
  const json = (await storage.getItem(DRAFTS_KEY)) ?? '[]';
  const values = parseJson(json);
  if (!Array.isArray(values)) return { drafts: [], unreadableJson: json };
  const schema = draftSchema.or(format1DraftSchema);
  const drafts = values.flatMap((value) => schema.safeParse(value).data ?? []);
  return { drafts, unreadableJson: drafts.length < values.length ? json : null };
}

export async function loadDrafts(storage: KeyValueStorage): Promise<Draft[]> {
  return (await readStoredDrafts(storage)).drafts;
}

export function saveDrafts(storage: KeyValueStorage, drafts: readonly Draft[]): Promise<void> {
  return drafts.length > 0
    ? storage.setItem(DRAFTS_KEY, JSON.stringify(drafts))
    : storage.removeItem(DRAFTS_KEY);
}

/** Lines of plain text cannot fail to parse, unlike the JSON whose failure they record. */
async function readLines(storage: KeyValueStorage, key: string): Promise<Set<string>> {
  return new Set((await storage.getItem(key))?.split('\n'));
}

async function appendLines(storage: KeyValueStorage, key: string, lines: readonly string[]) {
  if (lines.length === 0) return;
  const allLines = new Set([...(await readLines(storage, key)), ...lines]);
  await storage.setItem(key, [...allLines].join('\n'));
}

/** Copies `json` to a key that `saveDrafts` does not overwrite. */
export function retainUnreadableDrafts(storage: KeyValueStorage, json: string): Promise<void> {
  return appendLines(storage, UNREADABLE_DRAFTS_KEY, [json]);
}

/** Exempts `files` from the cleanup at launch. */
export function retainMediaFiles(storage: KeyValueStorage, files: readonly { localUri: string }[]) {
  const paths = files.map((file) => file.localUri);
  return appendLines(storage, RETAINED_FILES_KEY, paths);
}

export function loadRetainedPaths(storage: KeyValueStorage): Promise<Set<string>> {
  return readLines(storage, RETAINED_FILES_KEY);
}

/** Maps the id of a report to the keys of the worn tires that it has raised an alert for. */
export type TireAlertLog = Record<string, string[]>;

export async function loadTireAlertLog(storage: KeyValueStorage): Promise<TireAlertLog> {
  const schema = z.record(z.string(), z.array(z.string())).catch({});
  return schema.parse(parseJson(await storage.getItem(TIRE_ALERTS_KEY)));
}

export function saveTireAlertLog(storage: KeyValueStorage, log: TireAlertLog): Promise<void> {
  return Object.keys(log).length > 0
    ? storage.setItem(TIRE_ALERTS_KEY, JSON.stringify(log))
    : storage.removeItem(TIRE_ALERTS_KEY);
}

export async function deletePreferences(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(TIRE_ALERTS_KEY);
  await storage.removeItem(DRAFTS_KEY);
  await storage.removeItem(UNREADABLE_DRAFTS_KEY);
  await storage.removeItem(RETAINED_FILES_KEY);
  await storage.removeItem(SETTINGS_KEY);
}
