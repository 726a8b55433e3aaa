import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELED = { canceled: true, assets: null };
const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

async function pickPhotos(maxCount: number) {
  const uris = filePicker.pickPhotos(maxCount);
  await jest.runAllTimersAsync();
  return uris;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('waits for the dismissal of the picker only on iOS', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('a'));
  await pickPhotos(1);
  expect(Date.now()).toBe(Platform.select({ ios: 500, android: 0 }));
});

it('returns at most maxCount photos when the picker ignores the limit', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('a', 'b', 'c'));
  expect(await pickPhotos(2)).toEqual(['a', 'b']);
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELED);
  expect(await pickPhotos(8)).toEqual([]);
});

it.each([
  ['a pick that Android interrupted', createResult('a'), ['a']],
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
