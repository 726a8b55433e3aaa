import { difference } from 'd3-array';
import { setTimeout } from 'node:timers/promises';

import type { AppStore } from '@/store/createStore';
import { launchApp } from '@/store/launchApp';

import type { TestServices } from './createTestServices';
import { cloneServices, createFaultInjector, type Fault } from './faultInjection';

type Action = (store: AppStore, device: TestServices) => Promise<unknown>;

/** Store listeners continue after the action that started them has settled. */
async function waitUntilIdle(getCallCount: () => number): Promise<void> {
  let previousCount;
  do {
    previousCount = getCallCount();
    await setTimeout(2);
  } while (getCallCount() > previousCount);
}

/** Lists the orphan rows, the orphan and missing files, and the reports stuck in `analysing`. */
async function findInconsistencies({ sqlite, fileStorage }: TestServices, store: AppStore) {
  const draftPhotos = store.getState().drafts.flatMap((draft) => draft.photos);
  const reportPaths = (await sqlite.query('SELECT localUri FROM media')).flat();
  const expectedPaths = [...reportPaths, ...draftPhotos.map((photo) => photo.localUri)];
  const paths = fileStorage.listDocumentPaths();
  const orphanRows = await sqlite.query('PRAGMA foreign_key_check');
  const stuckReports = await sqlite.query("SELECT id FROM reports WHERE status = 'analysing'");
  return [
    ...orphanRows.map(([tableName]) => `orphan row in ${tableName}`),
    ...stuckReports.map(([id]) => `analysing report ${id}`),
    ...[...difference(paths, expectedPaths)].map((path) => `orphan file ${path}`),
    ...[...difference(expectedPaths, paths)].map((path) => `missing file ${path}`),
  ];
}

/**
 * Runs `action` on a clone of `initialDevice` once for each device call that it makes, with `fault`
 * at that call, and then once without a fault. Resolves to each outcome after a restart, and
 * rejects when `findInconsistencies` finds anything in one.
 */
export async function runWithFaults(initialDevice: TestServices, fault: Fault, action: Action) {
  const outcomes = [];
  for (let callIndex = 0, callCount = 0; callIndex <= callCount; callIndex++) {
    const device = await cloneServices(initialDevice);
    const injector = createFaultInjector(device);
    const faultyStore = await launchApp(injector.services);
    injector.scheduleFault(fault, callIndex);
    const [{ status }] = await Promise.allSettled([action(faultyStore, device)]);
    await waitUntilIdle(injector.getCallCount);
    callCount = injector.getCallCount();

    injector.scheduleFault('termination', 0);
    const store = await launchApp(device);
    const inconsistencies = await findInconsistencies(device, store);
    if (inconsistencies.length > 0) {
      throw new Error(`${fault} at call ${callIndex} left ${inconsistencies.join(', ')}`);
    }
    outcomes.push({ device, store, hasSucceeded: status === 'fulfilled' });
  }
  return outcomes;
}
