import { launchApp, recoverWithNewDatabase } from '@/store/launchApp';

import { createArchiveFile, exportArchive } from '../../../../testing/backups';
import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { cloneServices } from '../../../../testing/faultInjection';
import { addPaintReport } from '../../../../testing/seed';
import { addCompleteVehicle } from '../../../../testing/seedGarage';
import { restoreBackup } from '../../backup/restoreBackup';
import { listVehicles } from '../../garage/vehicles';
import { deleteAllData } from '../deletion';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

let garage, archive, mediaPaths;

beforeAll(async () => {
  garage = await createTestContext();
  const { vehicleId } = await addCompleteVehicle(garage);
  archive = await exportArchive(garage);
  await addPaintReport(garage, { vehicleId });
  mediaPaths = garage.fileStorage.listDocumentPaths();
});

async function createNewerFile() {
  const { sqlite } = await cloneServices(garage);
  await sqlite.query("INSERT INTO __drizzle_migrations (hash, created_at) VALUES ('', 9e12)");
  return sqlite.exportFile();
}

describe.each([
  ['a zero-byte database', 'DATABASE_EMPTY', async () => new Uint8Array()],
  [
    'a database without rows',
    'DATABASE_EMPTY',
    async () => (await createTestContext()).sqlite.exportFile(),
  ],
  [
    'a corrupt database',
    'DATABASE_DAMAGED',
    async () => (await garage.sqlite.exportFile()).fill(7, 100),
  ],
  ["a newer version's database", 'DATABASE_NEWER_VERSION', createNewerFile],
])('with %s beside media files', (_description, code, createFile) => {
  let device;

  beforeEach(async () => {
    const { fileStorage } = await cloneServices(garage);
    device = { ...createTestServices({ databaseFile: await createFile() }), fileStorage };
  });

  function restoreInRecovery(bytes) {
    const request = { archiveUri: createArchiveFile(device, bytes), onProgress: () => {} };
    return recoverWithNewDatabase(device, (context) => restoreBackup(context, request));
  }

  it(`every launch rejects with ${code} and deletes no file`, async () => {
    await expect(launchApp(device)).rejects.toMatchObject({ code });
    await expect(launchApp(device)).rejects.toMatchObject({ code });
    expect(device.fileStorage.listDocumentPaths()).toEqual(mediaPaths);
  });

  it('a restore returns the vehicle', async () => {
    await restoreInRecovery(archive);
    expect(await listVehicles(await createTestContext(device))).toHaveLength(1);
  });

  it('the launch after a restore keeps the photo that the backup lacks', async () => {
    await restoreInRecovery(archive);
    await launchApp(device);
    expect(device.fileStorage.listDocumentPaths()).toEqual(mediaPaths);
  });

  it('a failed restore leaves the previous database in use', async () => {
    await expect(restoreInRecovery(archive.subarray(0, 500))).rejects.toThrow();
    await expect(launchApp(device)).rejects.toMatchObject({ code });
  });

  it('the launch into an empty garage keeps every file', async () => {
    await recoverWithNewDatabase(device, async () => {});
    await launchApp(device);
    expect(device.fileStorage.listDocumentPaths()).toEqual(mediaPaths);
  });

  it('Delete all data removes the previous database and its files', async () => {
    const { fileStorage } = device;
    for (const fileName of ['tappet.db', 'tappet.db-journal', 'tappet-2.db']) {
      fileStorage.files.set(fileStorage.getDocumentUri(`SQLite/${fileName}`), new Uint8Array());
    }
    await restoreInRecovery(archive);
    await deleteAllData(await createTestContext(device));
    expect(fileStorage.listDocumentPaths()).toEqual(['SQLite/tappet-2.db']);
  });
});
