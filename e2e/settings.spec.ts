import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';

async function runPhotoCheck(app: AppDriver, type: 'paint' | 'tire') {
  await app.startCheck(type);
  await app.tapButton('Take photo');
  await app.analyzePhotos(type, 1);
  await app.waitForReport();
}

async function launchToSettingsWithReport(app: AppDriver) {
  await app.launchWithVehicle();
  await runPhotoCheck(app, 'tire');
  await app.goBack(2);
  await app.openTab('settings');
}

async function deleteAllData(app: AppDriver) {
  await app.tapButton('Delete all data');
  await app.tapButton('Continue');
  await app.tapButton('Delete everything');
}

test('acceptance 9: deleting a vehicle removes its three reports and their files', async ({
  app,
}) => {
  await app.launchWithVehicle();
  for (const type of ['paint', 'tire', 'paint'] as const) {
    await runPhotoCheck(app, type);
    await app.goBack();
  }
  await app.goBack();
  expect(await app.listMediaFiles()).toHaveLength(3);

  await app.tapButton('Edit or delete Blue hatch');
  await app.tapButton('Delete vehicle');
  await app.tapButton('Delete');
  await app.openTab('history');

  await expect(app.getHeading('No reports yet')).toBeVisible();
  expect(await app.listMediaFiles()).toEqual([]);
});

test('acceptance 10: Delete all data returns to First launch and an empty Garage', async ({
  app,
}) => {
  await launchToSettingsWithReport(app);
  await deleteAllData(app);
  await app.tapButton('I understand');

  await expect(app.getHeading('Your garage is empty')).toBeVisible();
  expect(await app.listMediaFiles()).toEqual([]);
});

test('acceptance 11: Simplified Chinese covers labels and finding names', async ({ app, page }) => {
  await app.launchApp('garage=sample');
  await app.openTab('settings');
  await app.chooseOption('简体中文');
  await expect(page.getByRole('tab')).toContainText(['车库', '历史记录', '设置']);
  await page.getByRole('tab', { name: '历史记录' }).click();
  await app.tapRow('皮带异响');

  for (const name of ['敲缸', '皮带异响', '轴承磨损', '气门异响', '缺缸']) {
    await expect(page.getByRole('list')).toContainText(name);
  }
  const latinTexts = await app.getText(/[a-z]/i).allTextContents();
  const unitsAndNicknames = /k?Hz|Blue hatch|Red Mazda|Dealer Golf/g;
  expect(latinTexts.join().replace(unitsAndNicknames, '')).not.toMatch(/[a-z]/i);
});

test('backup: export, Delete all data and restore bring back the report and its photo', async ({
  app,
}) => {
  await launchToSettingsWithReport(app);
  const mediaFiles = await app.listMediaFiles();
  const backup = await app.downloadFile('Export backup');
  await deleteAllData(app);
  await app.tapButton('I understand');
  await app.openTab('settings');
  await app.chooseFiles('Restore backup', await backup.path());

  await expect(app.getText('1 tire report')).toBeVisible();
  await app.tapButton('Done');
  expect(await app.listMediaFiles()).toEqual(mediaFiles);
  await app.openTab('history');
  await expect(app.getButton(/^1 tire looks good · Blue hatch/)).toBeVisible();
});

test('backup: the recovery screen restores a format 1 backup', async ({ app }) => {
  await app.launchApp('database=corrupt');
  await app.chooseFiles('Restore backup', 'testing/fixtures/format-1/backup.zip');

  await expect(app.getText('1 engine report')).toBeVisible();
});

test('backup: a truncated file gets a message that names the cause', async ({ app }) => {
  await launchToSettingsWithReport(app);
  const backup = await readFile(await (await app.downloadFile('Export backup')).path());
  await app.chooseFiles('Restore backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: backup.subarray(0, backup.length / 2),
  });

  await expect(app.getText('This backup is damaged')).toBeVisible();
});

test('shares an opaque summary image under a file name without the nickname’s slash', async ({
  app,
}) => {
  await app.launchWithVehicle('', 'Mum/Dad <b>');
  await runPhotoCheck(app, 'tire');
  await app.tapButton('Share report');
  const download = await app.downloadFile('Share as image');

  expect(download.suggestedFilename()).toMatch(/^Tappet-Tire-report-Mum-Dad-b-[\d-]+\.png$/);
  expect(await sharp(await download.path()).stats()).toMatchObject({ isOpaque: true });
});
