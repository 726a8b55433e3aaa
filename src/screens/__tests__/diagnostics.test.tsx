import { screen } from '@testing-library/react-native';

import { clearErrorLog, logError, readErrorLog } from '@/services/diagnostics/errorLog';
import { deleteAllData } from '@/services/storage/deletion';
import { readFile } from '@/services/storage/mediaFiles';

import { createTestContext } from '../../../testing/createTestServices';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

jest.mock('../reports/HistoryScreen', () => ({
  HistoryScreen() {
    throw new TypeError('report is undefined');
  },
}));

beforeEach(clearErrorLog);
afterEach(() => jest.restoreAllMocks());

describe('after a screen throws while rendering', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp(await createTestContext());
    await pressControl('tab', 'History');
  });

  it('returns to the garage', async () => {
    await pressButton('Back to the garage');
    expect(await screen.findByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
  });

  it('logs the error', async () => {
    expect(await readErrorLog()).toContainEqual(
      expect.stringContaining('render screen\nTypeError'),
    );
  });
});

describe('About', () => {
  async function shareErrorLog(context) {
    await renderApp(context);
    await pressControl('tab', 'Settings');
    await pressButton(/About Tappet/);
    await pressButton('Share error log');
  }

  it('shares the error log as a text file', async () => {
    const context = await createTestContext();
    const shareFile = jest.spyOn(context.exporter, 'shareFile');
    logError('save vehicle', new RangeError());
    await shareErrorLog(context);

    const bytes = await readFile(context.fileStorage, shareFile.mock.calls[0][0]);
    expect(Buffer.from(bytes).toString()).toMatch(/^Tappet .*save vehicle\nRangeError/s);
  });

  it('says so when the error log is empty', async () => {
    await shareErrorLog(await createTestContext());
    expect(await screen.findByText('No errors have been recorded.')).toBeOnTheScreen();
  });
});

it('clears the error log with all other data', async () => {
  logError('save vehicle', new RangeError());
  await deleteAllData(await createTestContext());
  expect(await readErrorLog()).toEqual([]);
});
