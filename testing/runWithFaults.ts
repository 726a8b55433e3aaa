import { difference } from 'd3-array';
import { setImmediate } from 'node:timers/promises';

import type { AppStore } from '@/store/createStore';
import { launchApp } from '@/store/launchApp';

import type { TestServices } from './createTestServices';
import {
  cloneServices,
  createFaultInjector,
  isReadCall,
  listFaultIndexes,
  type Fault,
} from './faultInjection';

const OWNED_PATHS_QUERY = `
  SELECT localUri FROM media
  UNION SELECT coverPhoto ->> 'localUri' FROM vehicles WHERE coverPhoto IS NOT NULL
  UNION SELECT photo ->> 'localUri' FROM checklistAnswers WHERE photo IS NOT NULL`;

type Action = (store: AppStore, device: TestServices) => Promise<unknown>;

/** Lists the orphan rows, the orphan and missing files, and the reports stuck in `analysing`. */
async function findInconsistencies({ sqlite, fileStorage }: TestServices, store: AppStore) {
  const draftPhotos = store.getState().drafts.flatMap((draft) => draft.photos);
  const ownedPaths = (await sqlite.query(OWNED_PATHS_QUERY)).flat();
  const expectedPaths = [...ownedPaths, ...draftPhotos.map((photo) => photo.localUri)];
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

async function runOnce(
  initialDevice: TestServices,
  fault: Fault,
  callIndex: number,
  action: Action,
) {
  const device = await cloneServices(initialDevice);
  const injector = createFaultInjector(device);
  const faultyStore = await launchApp(injector.services);
  injector.scheduleFault(fault, callIndex);
  const [{ status }] = await Promise.allSettled([action(faultyStore, device)]);
  const actionCallCount = injector.listCalls().length;
  // Store listeners continue after the action has settled, in microtasks.
  await setImmediate();
  const callDescriptions = injector.listCalls();

  injector.scheduleFault('termination', 0);
  const store = await launchApp(device);
  const inconsistencies = await findInconsistencies(device, store);
  if (inconsistencies.length > 0) {
    throw new Error(`${fault} at call ${callIndex} left ${inconsistencies.join(', ')}`);
  }
  return { device, store, callDescriptions, actionCallCount, hasSucceeded: status === 'fulfilled' };
}

/**
 * Runs `action` on a clone of `initialDevice` once for each device call at which `fault` has a
 * distinct effect, and once without a fault. Resolves to each outcome after a restart, the faultless
 * one last, and rejects when `findInconsistencies` finds anything in one. The caller must mock
 * `yieldToEventLoop`, so that no work waits for a timer.
 */
export async function runWithFaults(initialDevice: TestServices, fault: Fault, action: Action) {
  const faultlessOutcome = await runOnce(initialDevice, fault, Infinity, action);
  const { callDescriptions, actionCallCount } = faultlessOutcome;
  // The notification update that follows a write makes many reads, and any failed read just ends it.
  const callIndexes = listFaultIndexes(fault, callDescriptions).filter(
    (index) => index <= actionCallCount || !isReadCall(callDescriptions[index]),
  );
  const outcomes = [];
  for (const callIndex of callIndexes) {
    outcomes.push(await runOnce(initialDevice, fault, callIndex, action));
  }
  return [...outcomes, faultlessOutcome];
}
