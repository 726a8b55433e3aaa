import { createFakeKeyValueStorage } from '../../../../testing/fakes/keyValueStorage';
import {
  clearErrorLog,
  flushErrorLog,
  logError,
  logRejection,
  MAX_ENTRY_COUNT,
  openErrorLog,
  readErrorLog,
} from '../errorLog';

let storage;

beforeEach(async () => {
  storage = createFakeKeyValueStorage();
  openErrorLog(storage);
  await clearErrorLog();
});

it('stores an entry with its operation and error type', async () => {
  logError('save vehicle', new RangeError('index is 7'));
  await flushErrorLog();
  expect(await storage.getItem('errorLog')).toMatch(/^\S+Z save vehicle\nRangeError\n/);
});

it('keeps only the newest MAX_ENTRY_COUNT entries', async () => {
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++) logError(`operation ${index}`, null);
  const entries = await readErrorLog();
  expect([entries.length, entries[0]]).toEqual([
    MAX_ENTRY_COUNT,
    expect.stringContaining('operation 1\n'),
  ]);
});

it('keeps an entry in memory while storage rejects writes', async () => {
  openErrorLog({ ...storage, setItem: () => Promise.reject(new Error('disk is full')) });
  logError('save vehicle', new Error());
  expect(await readErrorLog()).toHaveLength(1);
});

it('logs a rejection', async () => {
  await logRejection('clear cache', Promise.reject(new Error()));
  expect(await readErrorLog()).toEqual([expect.stringContaining('clear cache')]);
});

it('removes stored entries when cleared', async () => {
  logError('save vehicle', new Error());
  await clearErrorLog();
  expect(await storage.getItem('errorLog')).toBeNull();
});
