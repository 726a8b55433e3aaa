import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { exporter } from '../exporter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/1.pdf', numberOfPages: 1 })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['DE', 595, 842],
  ['US', 612, 792],
])('prints on the paper of the region %s', async (regionCode, width, height) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);
  await exporter.printPdf('<p>Report</p>');
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width, height }),
  );
});

it('prints independently of the system font size', async () => {
  await exporter.printPdf('<p>Report</p>');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'resolves the capture location %s to a file URI',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);
    expect(await exporter.captureView({ current: null })).toBe('file:///tmp/card.png');
  },
);

it('shares a file with its MIME type and UTI', async () => {
  await exporter.shareFile('file:///backup.zip', 'zip');
  expect(shareAsync).toHaveBeenCalledWith('file:///backup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});
