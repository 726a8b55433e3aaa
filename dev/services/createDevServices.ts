import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { audioPlayer } from '@/services/device/audioPlayer';
import { openScratchConnection } from '@/services/device/sqliteConnection';
import type { Services } from '@/services/services';
import { createVpicLookup } from '@/services/vin/vpicLookup';

import type { DevOptions } from '../options';
import { createAudioRecorder } from './audioRecorder';
import { createCameraPreview } from './CameraPreview';
import { exporter } from './exporter';
import { filePicker } from './filePicker';
import { createFileStorage } from './fileStorage';
import { imageDecoder } from './imageDecoder';
import { createModelRuntime } from './modelRuntime';
import { createNotificationScheduler } from './notificationScheduler';
import { createPermissions } from './permissions';
import { openDevConnection } from './sqliteConnection';
import { createVpicFetch } from './vpicFetch';

/** Combines the device adapters that work in a browser with stand-ins for the others. */
export async function createDevServices(options: DevOptions): Promise<Services> {
  const [fileStorage, modelRuntime] = await Promise.all([
    createFileStorage(options),
    createModelRuntime(options),
  ]);
  return {
    audioPlayer,
    audioRecorder: createAudioRecorder(options),
    CameraPreview: createCameraPreview(fileStorage, options),
    exporter,
    filePicker,
    fileStorage,
    generateId: randomUUID,
    imageDecoder,
    keyValueStorage: AsyncStorage,
    modelRuntime,
    notificationScheduler: createNotificationScheduler(options),
    openScratchConnection,
    openSqliteConnection: (fileName) => openDevConnection(fileName, options),
    permissions: createPermissions(options),
    vinLookup: createVpicLookup({ fetch: createVpicFetch(options) }),
  };
}
