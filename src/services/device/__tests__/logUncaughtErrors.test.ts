import { createFakeKeyValueStorage } from '../../../../testing/fakes/keyValueStorage';
import { clearErrorLog, openErrorLog, readErrorLog } from '../../diagnostics/errorLog';
import { logUncaughtErrors } from '../logUncaughtErrors';

const storage = createFakeKeyValueStorage();

beforeEach(() => {
  jest.useFakeTimers();
  openErrorLog(storage);
  return clearErrorLog();
});
afterEach(() => {
  jest.useRealTimers();
  global.__DEV__ = true;
});

it('stores an uncaught exception before the default handler runs', async () => {
  const storedLog = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(storage.getItem('errorLog'))),
  );
  logUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new TypeError(), true);

  expect(await storedLog).toContain('uncaught exception\nTypeError');
});

it('logs an unhandled rejection in a release build', async () => {
  global.__DEV__ = false;
  global.HermesInternal = {
    enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(1, new RangeError()),
  };
  logUncaughtErrors();

  expect(await readErrorLog()).toEqual([expect.stringContaining('unhandled rejection')]);
});
