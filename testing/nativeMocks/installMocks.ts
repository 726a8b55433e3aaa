// Import this module before the app. It replaces the native libraries and the model asset ids.
import { Asset } from 'expo-asset';
import { Image } from 'react-native';

import { MODEL_NAMES } from '@/analysis/modelNames';

import { decodeImage } from './images';
import { CACHE_URI, phone as mockPhone } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => jest.requireActual('./audio'));
jest.mock('expo-camera', () => jest.requireActual('./images').expoCamera);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => jest.requireActual('./documents').expoDocumentPicker);
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-image', () => jest.requireActual('./images').expoImage);
jest.mock('expo-image-manipulator', () => jest.requireActual('./images').expoImageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./documents').expoImagePicker);
jest.mock('expo-linking', () => ({
  openSettings: async () => void (mockPhone.isSettingsOpen = true),
}));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-print', () => jest.requireActual('./documents').expoPrint);
jest.mock('expo-sharing', () => jest.requireActual('./documents').expoSharing);
jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('react-native-fast-tflite', () => jest.requireActual('./tflite'));
jest.mock('react-native-nitro-image', () => jest.requireActual('./images').nitroImage);
jest.mock('react-native-view-shot', () => jest.requireActual('./documents').viewShot);
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockPhone.keyValues.get(key) ?? null,
  setItem: async (key: string, value: string) => void mockPhone.keyValues.set(key, value),
  removeItem: async (key: string) => void mockPhone.keyValues.delete(key),
}));

jest.spyOn(Image, 'getSize').mockImplementation(async (uri: string) => decodeImage(uri));

// Jest gives every asset the id 1, whereas Metro gives each its own.
for (const name of MODEL_NAMES) {
  jest.doMock(`../../assets/models/${name}.tflite`, () => `${name}.tflite`);
}
const resolveAsset = Asset.fromModule.bind(Asset);
jest
  .spyOn(Asset, 'fromModule')
  .mockImplementation((id) =>
    String(id).endsWith('.tflite')
      ? ({ downloadAsync: async () => ({ localUri: `${CACHE_URI}${id}` }) } as Asset)
      : resolveAsset(id),
  );
