import { databaseApi } from '@/store/databaseApi';
import { draftActions } from '@/store/draftsSlice';
import { launchApp } from '@/store/launchApp';
import { taskApi } from '@/store/taskApi';

import { createArchiveFile, exportArchive } from '../../../../testing/backups';
import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { createPhotoFile } from '../../../../testing/fakes/imageDecoder';
import {
  cloneServices,
  createFaultInjector,
  FAULTS,
  listFaultIndexes,
  truncateFiles,
} from '../../../../testing/faultInjection';
import { runWithFaults } from '../../../../testing/runWithFaults';
import { createCapture, getDefaultRecording } from '../../../../testing/seed';
import { addInspectedVehicle } from '../../../../testing/seedGarage';
import { EMPTY_SNAPSHOT, takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { updateNotifications } from '../../notifications/notifications';
import { listReports } from '../../reports/history';
import { getReport } from '../../reports/reportQueries';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('@/analysis/scheduling', () => ({ yieldToEventLoop: async () => {} }));

let garage, ids;

beforeAll(async () => {
  // The store logs every listener that a fault makes fail.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  garage = await createTestContext();
  ids = await addInspectedVehicle(garage);
  truncateFiles(garage);
  await updateNotifications(garage);
  await addDraftPhoto(await launchApp(garage), garage, 'RR');
});

function callEndpoint(store, name, argument) {
  const endpoint = databaseApi.endpoints[name] ?? taskApi.endpoints[name];
  return store.dispatch(endpoint.initiate(argument)).unwrap();
}

async function addDraftPhoto(store, device, tirePosition) {
  const key = { vehicleId: ids.vehicleId, type: 'tire', target: { kind: 'newReport' } };
  const { photo } = await callEndpoint(store, 'importPhoto', {
    sourceUri: createPhotoFile(device.fileStorage),
    subject: { type: 'tire', tirePosition, innerSide: 'left' },
    guide: null,
  });
  store.dispatch(draftActions.photoAdded({ key, photo }));
}

async function submitDraft(store) {
  const [draft] = store.getState().drafts;
  const reportId = await callEndpoint(store, 'saveCapture', createCapture(draft, draft));
  store.dispatch(draftActions.draftSubmitted(draft));
  await callEndpoint(store, 'analyzeReport', { reportId });
}

async function submitRetake(store) {
  const [draft] = store.getState().drafts;
  const reportId = ids.tireReportId;
  await callEndpoint(store, 'amendReport', { reportId, content: draft });
  store.dispatch(draftActions.draftSubmitted(draft));
  await callEndpoint(store, 'analyzeReport', { reportId });
}

async function listNewReports(device) {
  const reports = await listReports(await createTestContext(device), { pageSize: 10 });
  return reports.filter(({ inspectionId }) => inspectionId === null);
}

/** Asserts that `action` has its whole effect when it resolves, and none when it rejects. */
async function expectAtomicity(fault, action) {
  const outcomes = await runWithFaults(garage, fault, action);
  const initialSnapshot = await takeStorageSnapshot(garage);
  const finalSnapshot = await takeStorageSnapshot(outcomes.at(-1).device);
  expect(finalSnapshot).not.toEqual(initialSnapshot);
  for (const { device, hasSucceeded } of outcomes) {
    expect(await takeStorageSnapshot(device)).toEqual(
      hasSucceeded ? finalSnapshot : initialSnapshot,
    );
  }
}

describe.each(FAULTS)('after a restart that follows the fault "%s" at any call', (fault) => {
  it('importing a photo has kept the earlier photos of the draft', async () => {
    const outcomes = await runWithFaults(garage, fault, (store, device) =>
      addDraftPhoto(store, device, 'FR'),
    );
    for (const { store } of outcomes) {
      expect(store.getState().drafts[0].photos[0].tirePosition).toBe('RR');
    }
  });

  it('a submitted photo is in either the draft or one report', async () => {
    for (const { device, store } of await runWithFaults(garage, fault, submitDraft)) {
      const owners = [...store.getState().drafts, ...(await listNewReports(device))];
      expect(owners).toMatchObject([{ photos: [{ tirePosition: 'RR' }] }]);
    }
  });

  it('Retry gives an amended report all its readings', async () => {
    const reportId = ids.tireReportId;
    for (const { device, store } of await runWithFaults(garage, fault, submitRetake)) {
      await callEndpoint(store, 'analyzeReport', { reportId });
      expect(await getReport(await createTestContext(device), reportId)).toMatchObject({
        status: 'complete',
        tireReadings: [{ position: 'FL' }, { position: 'RR' }],
      });
    }
  });

  it('an engine report has five findings or has failed without any', async () => {
    const recording = getDefaultRecording();
    const outcomes = await runWithFaults(garage, fault, async (store) => {
      const capture = createCapture({ vehicleId: ids.vehicleId }, { type: 'engine', recording });
      const reportId = await callEndpoint(store, 'saveCapture', capture);
      await callEndpoint(store, 'analyzeReport', { reportId, recording });
    });
    const reports = (
      await Promise.all(outcomes.map(({ device }) => listNewReports(device)))
    ).flat();
    const states = reports.map(
      ({ status, engineFindings }) => `${status} ${engineFindings.length}`,
    );
    expect(new Set(states)).toEqual(new Set(['failed 0', 'complete 5']));
  });

  it('a report is deleted wholly or not at all', async () => {
    await expectAtomicity(fault, (store) => callEndpoint(store, 'deleteReport', ids.tireReportId));
  });

  it('a vehicle and its draft are deleted wholly or not at all', async () => {
    await expectAtomicity(fault, (store) => callEndpoint(store, 'deleteVehicle', ids.vehicleId));
  });

  it('all data is either intact or gone', async () => {
    const expected = [await takeStorageSnapshot(garage), EMPTY_SNAPSHOT];
    for (const { device } of await runWithFaults(garage, fault, (store) =>
      callEndpoint(store, 'deleteAllData'),
    )) {
      expect(expected).toContainEqual(await takeStorageSnapshot(device));
    }
  });

  it('a backup is restored wholly or not at all', async () => {
    const source = await createTestContext();
    await addInspectedVehicle(source);
    truncateFiles(source);
    const archive = await exportArchive(source);
    await expectAtomicity(fault, (store, device) =>
      callEndpoint(store, 'restoreBackup', {
        archiveUri: createArchiveFile(device, archive),
        onProgress: () => {},
      }),
    );
  });

  it.each([
    ['the first launch', createTestServices],
    ['a later launch', () => cloneServices(garage)],
  ])('%s has lost nothing', async (_description, createDevice) => {
    const referenceDevice = await createDevice();
    const reference = createFaultInjector(referenceDevice);
    await launchApp(reference.services);
    const expected = await takeStorageSnapshot(referenceDevice);

    for (const callIndex of listFaultIndexes(fault, reference.listCalls())) {
      const device = await createDevice();
      const injector = createFaultInjector(device);
      injector.scheduleFault(fault, callIndex);
      await Promise.allSettled([launchApp(injector.services)]);
      await launchApp(device);
      expect(await takeStorageSnapshot(device)).toEqual(expected);
    }
  });
});

describe('a termination at any call', () => {
  it('of a restore into an empty garage does not lead to the recovery screen', async () => {
    const archive = await exportArchive(await createTestContext(await cloneServices(garage)));
    const outcomes = await runWithFaults(
      await createTestContext(),
      'termination',
      (store, device) =>
        callEndpoint(store, 'restoreBackup', {
          archiveUri: createArchiveFile(device, archive),
          onProgress: () => {},
        }),
    );
    expect(outcomes.map(({ hasSucceeded }) => hasSucceeded)).toContain(false);
  });

  it.each(['deleteVehicle', 'deleteAllData'])(
    'of %s leaves no notification without its vehicle',
    async (endpointName) => {
      const outcomes = await runWithFaults(garage, 'termination', (store) =>
        callEndpoint(store, endpointName, ids.vehicleId),
      );
      for (const { device } of outcomes) {
        const hasVehicle = (await device.sqlite.query('SELECT id FROM vehicles')).length > 0;
        expect(hasVehicle || device.notificationScheduler.listNotifications().length === 0).toBe(
          true,
        );
      }
    },
  );
});

describe('launchApp', () => {
  it('succeeds on a full disk, so that the user can delete reports', async () => {
    const injector = createFaultInjector(await cloneServices(garage));
    injector.scheduleFault('full disk', 0);
    expect((await launchApp(injector.services)).getState().drafts).toHaveLength(1);
  });
});
