import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { CameraPreview } from './CameraPreview';
import { exporter } from './exporter';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { imageDecoder } from './imageDecoder';
import { modelRuntime } from './modelRuntime';
import { createNotificationScheduler } from './notificationScheduler';
import { createPermissions } from './permissions';
import { openScratchConnection, openSqliteConnection } from './sqliteConnection';
import { createVpicLookup } from '../vin/vpicLookup';

export function createDeviceServices(): Services {
  return {
    audioPlayer,
    audioRecorder,
    CameraPreview,
    exporter,
    filePicker,
    fileStorage,
    generateId: randomUUID,
    imageDecoder,
    keyValueStorage: AsyncStorage,
    modelRuntime,
    notificationScheduler: createNotificationScheduler(),
    openScratchConnection,
    openSqliteConnection,
    permissions: createPermissions(),
    vinLookup: createVpicLookup({ fetch }),
  };
}
