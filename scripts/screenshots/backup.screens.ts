import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';

const BACKUP_PATH = 'testing/fixtures/format-2/backup.zip';

/** Returns the backup as another phone could hold it: a later vehicle, and an earlier note. */
async function createDivergedBackup(): Promise<Buffer> {
  const entries = unzipSync(await readFile(BACKUP_PATH));
  const replaceText = (path: string, pattern: RegExp, text: string) => {
    entries[path] = strToU8(strFromU8(entries[path]).replace(pattern, text));
  };
  replaceText('tables/vehicles.jsonl', /"year":\d+/, '"year":2017');
  replaceText('tables/vehicles.jsonl', /"updatedAt":\d+/, '"updatedAt":4000000000000');
  replaceText('tables/reports.jsonl', /Cold start/, 'Warm start');
  replaceText('tables/tireChanges.jsonl', /"id":"/, '"id":"other-');
  replaceText('tables/media.jsonl', /media\//, 'media/absent-');
  replaceText('tables/media.jsonl', /"updatedAt":\d+/, '"updatedAt":4000000000000');
  return Buffer.from(zipSync(entries));
}

test('restore results', async ({ app, page }) => {
  const { t } = app;
  await app.launchToGarage();
  await app.openTab('settings');
  await app.chooseFiles(t('backup.restore'), BACKUP_PATH);
  await app.getButton(t('backup.done')).waitFor();
  await captureScreen(page, 'restore-added');
  await app.tapButton(t('backup.done'));

  const buffer = await createDivergedBackup();
  await app.chooseFiles(t('backup.restore'), {
    name: 'b.zip',
    mimeType: 'application/zip',
    buffer,
  });
  await app.getButton(t('backup.done')).waitFor();
  await captureScreen(page, 'restore-merged');
});
