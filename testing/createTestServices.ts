import type { Settings } from '@/domain/settings/settings';
import { openAppResources } from '@/services/context';

import { createSettings } from './builders';
import { createFakeAudioPlayer } from './fakes/audioPlayer';
import { createFakeAudioRecorder } from './fakes/audioRecorder';
import { createFakeCamera } from './fakes/camera';
import { createFakeExporter } from './fakes/exporter';
import { createFakeFilePicker } from './fakes/filePicker';
import { createFakeFileStorage } from './fakes/fileStorage';
import { createFakeImageDecoder } from './fakes/imageDecoder';
import { createFakeKeyValueStorage } from './fakes/keyValueStorage';
import { createFakeModelRuntime } from './fakes/modelRuntime';
import { createFakeNotificationScheduler } from './fakes/notificationScheduler';
import { createFakePermissions } from './fakes/permissions';
import { createSqliteDatabase } from './fakes/sqlite';
import { createFakeVinLookup } from './fakes/vinLookup';

let idCount = 0;

/** Ids are sequential, so that an order by id or by file name is the same in every run. */
function generateId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** Creates the `Services` of one device. Launching the app on them again simulates a restart. */
export function createTestServices({ databaseFile }: { databaseFile?: Uint8Array } = {}) {
  const fileStorage = createFakeFileStorage();
  const camera = createFakeCamera(fileStorage);
  const sqlite = createSqliteDatabase(databaseFile);
  const databasesByFileName = new Map([['tappet.db', sqlite]]);

  function openSqliteConnection(fileName = 'tappet.db') {
    const database = databasesByFileName.get(fileName) ?? createSqliteDatabase();
    databasesByFileName.set(fileName, database);
    return database.openConnection();
  }

  return {
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    camera,
    CameraPreview: camera.CameraPreview,
    exporter: createFakeExporter(fileStorage),
    filePicker: createFakeFilePicker(),
    fileStorage,
    generateId,
    imageDecoder: createFakeImageDecoder(fileStorage),
    keyValueStorage: createFakeKeyValueStorage(),
    modelRuntime: createFakeModelRuntime(),
    notificationScheduler: createFakeNotificationScheduler(),
    openScratchConnection: () => createSqliteDatabase().openConnection(),
    openSqliteConnection,
    permissions: createFakePermissions(),
    sqlite,
    vinLookup: createFakeVinLookup(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Opens the database of `services` and resolves to the first argument of a service function. */
export async function createTestContext(
  services = createTestServices(),
  settings: Partial<Settings> = {},
) {
  const resources = await openAppResources(services);
  return { ...services, ...resources, settings: createSettings(settings) };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
