import pLimit from 'p-limit';

import type { KeyValueStorage } from '../services';
import { redactError } from './redactError';

const ERROR_LOG_KEY = 'errorLog';
const ENTRY_SEPARATOR = '\n\n';
export const MAX_ENTRY_COUNT = 100;

/** The log is module state so that code without a `ServiceContext` can write to it. */
let storage: KeyValueStorage | null = null;
let unsavedEntries: string[] = [];
const runExclusively = pLimit(1);

async function readEntries(): Promise<string[]> {
  const savedEntries = (await storage?.getItem(ERROR_LOG_KEY))?.split(ENTRY_SEPARATOR) ?? [];
  return [...savedEntries, ...unsavedEntries].slice(-MAX_ENTRY_COUNT);
}

/** Resolves when the entries so far are stored, or remain in memory because storage failed. */
export function flushErrorLog(): Promise<void> {
  return runExclusively(async () => {
    if (!storage || unsavedEntries.length === 0) return;
    await storage.setItem(ERROR_LOG_KEY, (await readEntries()).join(ENTRY_SEPARATOR));
    unsavedEntries = [];
    // Logging this failure would recurse. The next entry retries the write.
  }).catch(() => undefined);
}

/** Stores earlier and later entries in `keyValueStorage`. */
export function openErrorLog(keyValueStorage: KeyValueStorage): void {
  storage = keyValueStorage;
  void flushErrorLog();
}

/** Adds an entry to the local error log. `operation` must be a constant, never user data. */
export function logError(operation: string, error: unknown): void {
  const entry = [`${new Date().toISOString()} ${operation}`, ...redactError(error)].join('\n');
  void runExclusively(() => {
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
  });
  void flushErrorLog();
}

/** For work whose failure must not stop the caller: logs a rejection and resolves to undefined. */
export function logRejection<Result>(
  operation: string,
  promise: Promise<Result>,
): Promise<Result | undefined> {
  return promise.catch((error: unknown) => {
    logError(operation, error);
    return undefined;
  });
}

/** Resolves to the entries, oldest first. */
export function readErrorLog(): Promise<string[]> {
  return runExclusively(readEntries);
}

export function clearErrorLog(): Promise<void> {
  return runExclusively(async () => {
    unsavedEntries = [];
    await storage?.removeItem(ERROR_LOG_KEY);
  });
}
