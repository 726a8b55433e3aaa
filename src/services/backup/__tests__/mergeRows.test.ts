import { exportArchive, replaceColumns, restoreArchive } from '../../../../testing/backups';
import { createEvenMeasurement, createVehicleDetails } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addPhoto } from '../../../../testing/seed';
import { addInspectedVehicle } from '../../../../testing/seedGarage';
import { takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { amendReport } from '../../capture/amendReport';
import { getVehicle, saveVehicle } from '../../garage/vehicles';
import { updateInspection } from '../../inspection/inspections';
import { saveNote } from '../../reports/reportEdits';
import { deleteReport } from '../../storage/deletion';
import { saveMeasurement } from '../../tires/measurements';
import { deleteTireChange, listTireChanges, recordTireChange } from '../../tires/tireChanges';

let context, ids, archive;

beforeEach(async () => {
  context = await createTestContext();
  ids = await addInspectedVehicle(context);
  archive = await exportArchive(context);
});

function recordSwap(device) {
  return recordTireChange(device, {
    vehicleId: ids.vehicleId,
    action: { kind: 'swap', setId: 'winter' },
    odometer: 84_200,
    odoUnit: 'km',
  });
}

async function retakeTirePhoto() {
  const photos = [await addPhoto(context, { tirePosition: 'RR' })];
  await amendReport(context, {
    reportId: ids.tireReportId,
    content: { type: 'tire', photos, measurements: [] },
  });
}

async function replaceTireChange() {
  const [{ id }] = await listTireChanges(context, ids.vehicleId);
  await deleteTireChange(context, id);
  await recordSwap(context);
}

describe('restoreBackup into a garage with data', () => {
  it('counts nothing when everything is present', async () => {
    expect(await restoreArchive(context, archive)).toEqual({
      vehicleCount: 0,
      reportCount: 0,
      settings: {},
    });
  });

  it('keeps the vehicles that the backup lacks', async () => {
    const other = await createTestContext();
    await addInspectedVehicle(other);
    const snapshots = [await takeStorageSnapshot(context), await takeStorageSnapshot(other)];
    await restoreArchive(other, archive);
    expect((await takeStorageSnapshot(other)).rows.sort()).toEqual(
      snapshots.flatMap(({ rows }) => rows).sort(),
    );
  });

  it.each([
    [
      'nickname',
      () => saveVehicle(context, { vehicleId: ids.vehicleId, details: createVehicleDetails() }),
    ],
    ['note', () => saveNote(context, { reportId: ids.engineReportId, note: 'Belt replaced' })],
    [
      'gauge value',
      () =>
        saveMeasurement(context, {
          reportId: ids.tireReportId,
          measurement: createEvenMeasurement('RR', 1),
        }),
    ],
    [
      'inspection state',
      () => updateInspection(context, { id: ids.inspectionId, completedAt: Date.now() }),
    ],
    ['retake', retakeTirePhoto],
    ['tire history', replaceTireChange],
  ])('keeps a newer local %s', async (_description, editGarage) => {
    await editGarage();
    const expected = await takeStorageSnapshot(context);
    await restoreArchive(context, archive);
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });

  it('takes the vehicle from the backup when that was edited later', async () => {
    await restoreArchive(
      context,
      replaceColumns(archive, 'vehicles', { nickname: 'Renamed', updatedAt: Date.now() + 1000 }),
    );
    expect((await getVehicle(context, ids.vehicleId)).nickname).toBe('Renamed');
  });

  it('appends the tire changes that continue the local history', async () => {
    const other = await createTestContext();
    await restoreArchive(other, archive);
    await recordSwap(other);
    await restoreArchive(context, await exportArchive(other));
    expect(await takeStorageSnapshot(context)).toEqual(await takeStorageSnapshot(other));
  });

  it('returns a deleted report with its media', async () => {
    const expected = await takeStorageSnapshot(context);
    await deleteReport(context, ids.paintReportId);
    await restoreArchive(context, archive);
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });

  it('returns the missing file of a report that is present', async () => {
    const { fileStorage } = context;
    const expected = await takeStorageSnapshot(context);
    await fileStorage.deleteFile(fileStorage.getDocumentUri(fileStorage.listDocumentPaths()[0]));
    await restoreArchive(context, archive);
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });
});
