import type { Services } from '@/services/services';

import { createTestServices, type TestServices } from './createTestServices';

/** `error` fails one call, `full disk` every write from that call on, and `termination` all. */
export const FAULTS = ['error', 'full disk', 'termination'] as const;
export type Fault = (typeof FAULTS)[number];

/** expo-sqlite is built with `SQLITE_TEMP_STORE=2`, which keeps temporary objects in memory. */
const WRITE_PATTERN = /^(query (create (?!temp)|insert|update|delete)|openWriter|append|setItem)/i;
const READ_PATTERN = /^(query select|getItem|hasFile|openReader|read|listFileNames|getFreeBytes)/i;
const SYNCHRONOUS_METHODS = ['getDocumentUri', 'getCacheUri', 'subscribeToTaps'];

/** Keeps the count of device calls, and so of runs, independent of the recording's size. */
export function truncateFiles({ fileStorage }: TestServices): void {
  for (const [uri, bytes] of fileStorage.files) fileStorage.files.set(uri, bytes.slice(0, 1000));
}

/** Creates a second device with the same rows, files, preferences and notifications. */
export async function cloneServices(source: TestServices): Promise<TestServices> {
  const clone = createTestServices({ databaseFile: await source.sqlite.exportFile() });
  for (const [uri, bytes] of source.fileStorage.files) clone.fileStorage.files.set(uri, bytes);
  for (const [key, value] of source.keyValueStorage.items) {
    clone.keyValueStorage.items.set(key, value);
  }
  for (const notification of source.notificationScheduler.listNotifications()) {
    await clone.notificationScheduler.schedule(notification);
  }
  return clone;
}

export function isReadCall(description: string): boolean {
  return READ_PATTERN.test(description);
}

/**
 * Returns the indexes of the calls at which `fault` has a distinct effect. A lasting fault that
 * begins at a call that changes nothing leaves the same storage as one that begins at the next call.
 */
export function listFaultIndexes(fault: Fault, callDescriptions: readonly string[]): number[] {
  const isDistinct = {
    error: () => true,
    'full disk': (description: string) => WRITE_PATTERN.test(description),
    termination: (description: string) => !isReadCall(description),
  }[fault];
  return callDescriptions.flatMap((description, index) => (isDistinct(description) ? index : []));
}

/** Wraps `device` so that each SQL statement, storage call and notification call can fail. */
export function createFaultInjector(device: TestServices) {
  let plan: { fault: Fault; callIndex: number } | null = null;
  let callDescriptions: string[] = [];

  async function beginCall(description: string): Promise<void> {
    const callIndex = callDescriptions.push(description) - 1;
    if (!plan || callIndex < plan.callIndex) return;
    if (plan.fault === 'termination') throw new Error('the process has terminated');
    if (plan.fault === 'error' && callIndex === plan.callIndex) throw new Error('disk I/O error');
    if (plan.fault === 'full disk' && WRITE_PATTERN.test(description)) {
      // SQLite answers a full disk by rolling back the open transaction.
      if (description.startsWith('query')) {
        await Promise.allSettled([device.sqlite.query('ROLLBACK')]);
      }
      throw new Error('database or disk is full');
    }
  }

  function interceptCalls<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, method]) => {
      if (typeof method !== 'function' || SYNCHRONOUS_METHODS.includes(name)) return [name, method];
      const callMethod = async (...args: unknown[]) => {
        await beginCall(name === 'query' ? `query ${args[0]}` : name);
        const result = await method(...args);
        if (name === 'openWriter') return interceptCalls(result);
        return name === 'openReader' ? { ...interceptCalls(result), close: result.close } : result;
      };
      return [name, callMethod];
    });
    return Object.fromEntries(entries);
  }

  const services: Services = {
    ...device,
    fileStorage: interceptCalls(device.fileStorage),
    keyValueStorage: interceptCalls(device.keyValueStorage),
    modelRuntime: interceptCalls(device.modelRuntime),
    notificationScheduler: interceptCalls(device.notificationScheduler),
    openSqliteConnection: async (fileName) =>
      interceptCalls(await device.openSqliteConnection(fileName)),
  };

  return {
    services,
    listCalls: () => callDescriptions,
    /** Restarts the count of calls, and makes the one at `callIndex` the first to fail. */
    scheduleFault(fault: Fault, callIndex: number) {
      callDescriptions = [];
      plan = { fault, callIndex };
    },
  };
}
