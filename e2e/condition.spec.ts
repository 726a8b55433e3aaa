import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getSamplePath, type AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { checkPanel } from './support/paintCheck';

/** Starts and ends on Vehicle Detail. `result` is the paint check's result in a few words. */
async function expectPaintEverywhere(app: AppDriver, status: string, result: string) {
  await expect(app.getButton(new RegExp(`^Paint result · .*${result}`))).toBeVisible();
  await expect(app.getText(new RegExp(`^${status}$`)).first()).toBeVisible();

  await app.tapButton('Trends');
  await expect(app.getText(result)).toBeVisible();
  await app.goBack(2);

  await expect(
    app.getButton(new RegExp(`^Blue hatch.*Paint.*(${status}|${result})`)),
  ).toBeVisible();
  await app.tapButton('Compare');
  await expect(app.getButton(new RegExp(`^Blue hatch.*${status}`))).toBeVisible();
  await expect(app.getText(result)).toBeVisible();
  await app.goBack();
  await app.tapRow('Blue hatch');
}

test('condition: damage keeps one status on every screen until it is repaired', async ({ app }) => {
  await app.launchWithVehicle('denied=camera', 'Other car');
  await app.goBack();
  await app.addVehicle('Blue hatch');

  await checkPanel(app, 'Hood', getSamplePath('paint', 'scratch'));
  await app.goBack();
  await expectPaintEverywhere(app, 'Attention', '1 to fix');

  await checkPanel(app, 'Front', getSamplePath('paint', 'clean'));
  await app.goBack();
  await expectPaintEverywhere(app, 'Attention', '1 to fix');

  await app.tapButton(/^1 · Hood · Scratch · found/);
  await app.tapButton('Mark repaired');
  await app.tapButton('Save');
  await expect(app.getText(/^Marked repaired on/)).toBeVisible();
  await app.goBack();
  await expectPaintEverywhere(app, 'Partly checked', '2 of 6');
});

test('condition report: shares the verdict, the map and the defects of a vehicle', async ({
  app,
  page,
}) => {
  await app.launchWithVehicle('denied=camera');
  await checkPanel(app, 'Hood', getSamplePath('paint', 'scratch'));
  await app.goBack();
  await app.tapRow('Condition report');
  const download = await app.downloadFile('Share as PDF');

  const document = await page.context().newPage();
  await document.setContent(await readFile(await download.path(), 'utf8'));
  await expect(document.getByRole('heading', { name: 'Paint damage in 1 place' })).toBeVisible();
  await expect(
    document.getByRole('img', { name: /^Condition map.*Hood: Attention/ }),
  ).toBeVisible();
  await expect(document.getByText('1 · Hood')).toBeVisible();
});
