import { createSettings } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import {
  addPaintReport,
  addPhoto,
  addVehicle,
  createCapture,
  getDefaultRecording,
} from '../../../../testing/seed';
import { addCompleteVehicle } from '../../../../testing/seedGarage';
import { EMPTY_SNAPSHOT, takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { analyzeReport } from '../../capture/analyzeReport';
import { saveCapture } from '../../capture/saveCapture';
import { updateNotifications } from '../../notifications/notifications';
import { deleteAllData, deleteReport, deleteVehicle } from '../deletion';
import { saveSettings } from '../preferences';

const DELETIONS = [
  ['deleteReport', ({ reportId }) => deleteReport(context, reportId)],
  ['deleteVehicle', ({ vehicleId }) => deleteVehicle(context, vehicleId)],
  ['deleteAllData', () => deleteAllData(context)],
];

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function addVehicleWithNotifications() {
  const { vehicleId, tireReportId: reportId } = await addCompleteVehicle(context);
  await updateNotifications(context);
  return { vehicleId, reportId };
}

function listNotificationTargets() {
  return context.notificationScheduler.listNotifications().map(({ target }) => target);
}

describe.each(DELETIONS)('%s', (_name, runDeletion) => {
  it('clears exported files', async () => {
    const ids = await addVehicleWithNotifications();
    await context.exporter.printPdf('report');
    await runDeletion(ids);
    expect(context.fileStorage.listCachePaths()).toEqual([]);
  });

  it('leaves no row or file of a report that is being analysed', async () => {
    const vehicleId = await addVehicle(context);
    const recording = getDefaultRecording();
    const reportId = await saveCapture(
      context,
      createCapture({ vehicleId }, { type: 'engine', recording }),
    );
    const model = await context.modelRuntime.loadModel('engine');
    jest.spyOn(context.modelRuntime, 'loadModel').mockImplementation(async () => {
      await runDeletion({ vehicleId, reportId });
      return model;
    });

    await analyzeReport(context, { reportId, recording });

    const { rows, files } = await takeStorageSnapshot(context);
    expect([...rows.filter((row) => !row.startsWith('vehicles')), ...files]).toEqual([]);
  });
});

describe('deleteReport', () => {
  it('removes its rows and files, and no others', async () => {
    const { vehicleId } = await addCompleteVehicle(context);
    const expected = await takeStorageSnapshot(context);
    await deleteReport(
      context,
      await addPaintReport(context, { vehicleId, photos: [{ findings: [{ kind: 'dent' }] }, {}] }),
    );
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });

  it('withdraws its alert', async () => {
    const { vehicleId, reportId } = await addVehicleWithNotifications();
    await deleteReport(context, reportId);
    expect(listNotificationTargets()).toEqual([{ vehicleId }]);
  });
});

describe('deleteVehicle', () => {
  it('removes its rows and files, and no others', async () => {
    await addCompleteVehicle(context);
    const expected = await takeStorageSnapshot(context);
    await deleteVehicle(context, (await addCompleteVehicle(context)).vehicleId);
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });

  it('withdraws its notifications, and no others', async () => {
    const { vehicleId, reportId } = await addVehicleWithNotifications();
    await deleteVehicle(context, (await addVehicleWithNotifications()).vehicleId);
    expect(listNotificationTargets()).toEqual([{ reportId }, { vehicleId }]);
  });
});

describe('deleteAllData', () => {
  beforeEach(async () => {
    await addVehicleWithNotifications();
    await saveSettings(context.keyValueStorage, createSettings());
  });

  it('removes every row and file, including those of drafts', async () => {
    await addPhoto(context, { zone: 'hood' });
    await deleteAllData(context);
    expect(await takeStorageSnapshot(context)).toEqual(EMPTY_SNAPSHOT);
  });

  it('withdraws every notification', async () => {
    await deleteAllData(context);
    expect(listNotificationTargets()).toEqual([]);
  });

  it('removes the settings', async () => {
    await deleteAllData(context);
    expect(context.keyValueStorage.items.size).toBe(0);
  });

  it('leaves no deleted text in the database file', async () => {
    await deleteAllData(context);
    expect(Buffer.from(await context.sqlite.exportFile()).includes('Cold start')).toBe(false);
  });

  it('rejects when a file remains', async () => {
    jest.spyOn(context.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));
    await expect(deleteAllData(context)).rejects.toThrow('I/O error');
  });
});
