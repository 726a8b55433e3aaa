import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELED = { canceled: true, assets: null };
const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

const createPhoto = (uri) => ({ uri, fileName: null, takenAt: null });

async function resolveWithTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

const pickPhotos = (maxCount: number) => resolveWithTimers(filePicker.pickPhotos(maxCount));

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('waits for the dismissal of the picker only on iOS', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('a'));
  await pickPhotos(1);
  expect(Date.now()).toBe(Platform.select({ ios: 500, android: 0 }));
});

it('returns at most maxCount photos when the picker ignores the limit', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('a', 'b', 'c'));
  expect(await pickPhotos(2)).toEqual(['a', 'b'].map(createPhoto));
});

it.each([
  ['2021:06:05 14:30:00', new Date(2021, 5, 5, 14, 30).getTime()],
  ['0000:00:00 00:00:00', null],
  ['0000:01:01 00:00:00', null],
  ['    :  :     :  :  ', null],
  [undefined, null],
])('returns the file name and the EXIF date "%s"', async (DateTimeOriginal, takenAt) => {
  const asset = { uri: 'a', fileName: 'IMG_1.HEIC', exif: { DateTimeOriginal } };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await pickPhotos(1)).toEqual([{ uri: 'a', fileName: 'IMG_1.HEIC', takenAt }]);
});

it('requests the permission before it opens the system camera', async () => {
  let isGranted = false;
  jest.mocked(requestCameraPermissionsAsync).mockImplementation(async () => (isGranted = true));
  jest
    .mocked(launchCameraAsync)
    .mockImplementation(async () => (isGranted ? createResult('a') : Promise.reject(new Error())));
  expect(await resolveWithTimers(filePicker.takePhoto())).toEqual(createPhoto('a'));
});

it('returns no photo when the user cancels the system camera', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELED);
  expect(await resolveWithTimers(filePicker.takePhoto())).toBeNull();
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELED);
  expect(await pickPhotos(8)).toEqual([]);
});

it.each([
  ['a pick that Android interrupted', createResult('a'), [createPhoto('a')]],
  ['no pick', null, []],
  ['a failed pick', { code: 'ERR_READ', message: 'Failed to read a file' }, []],
])('returns the pending photos of %s', async (_description, result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);
  expect(await filePicker.getPendingPhotos()).toEqual(expected);
});

it('returns the URI of the picked archive', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(createResult('file:///backup.zip'));
  expect(await filePicker.pickArchive()).toBe('file:///backup.zip');
});

it('returns no archive when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELED);
  expect(await filePicker.pickArchive()).toBeNull();
});
