import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { test } from './support/fixtures';

test('full inspection: three checks end in one PDF without a network request', async ({
  app,
  page,
}) => {
  await app.launchWithVehicle();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.tapButton('Full inspection');
  await app.getField('Odometer').fill('84200');
  await app.tapButton('Start inspection');
  await app.startCheck('engine');
  await app.recordEngine(10);
  await app.tapButton('Analyse');
  for (const type of ['paint', 'tire'] as const) {
    await app.startCheck(type);
    await app.tapButton('Take photo');
    await app.analyzePhotos(type, 1);
  }
  await app.tapButton('See the summary');
  const download = await app.downloadFile('Share full report as PDF');

  const html = await readFile(await download.path(), 'utf8');
  expect(html).toMatch(/Full inspection.*Engine report.*Paint report.*Tire report/s);
  expect(html.match(/84,200\skm/g)).toHaveLength(4);
  // The stand-ins read stored files and bundled samples by URL.
  const localFileUrl = /^(data:|blob:|http:\/\/localhost:\d+\/(files|assets)\/)/;
  expect(requestedUrls.filter((url) => !localFileUrl.test(url))).toEqual([]);
});

test('full inspection: resumes at the same step after a restart', async ({ app }) => {
  await app.launchWithVehicle();
  await app.tapButton('Full inspection');
  await app.tapButton('Start inspection');
  await app.tapButton('Skip this step');
  await expect(app.getButton('Check paint')).toBeVisible();

  await app.launchApp();
  await app.tapRow('Blue hatch');
  await app.tapButton('Resume inspection');

  await expect(app.getButton('Check paint')).toBeVisible();
});

test('full inspection: a skipped check keeps the summary from reading OK', async ({ app }) => {
  await app.launchWithVehicle('photo=clean');
  await app.tapButton('Full inspection');
  await app.tapButton('Start inspection');
  await app.tapButton('Skip this step');
  await app.startCheck('paint');
  await app.tapButton('Take photo');
  await app.analyzePhotos('paint', 1);
  await expect(app.getButton('Check tires')).toBeVisible();
  await app.tapButton('Skip this step');
  await app.tapButton('See the summary');

  await expect(app.getText('Partly checked')).toBeVisible();
});

test('compare: a check that was not run reads "Not checked"', async ({ app, page }) => {
  await app.launchApp('garage=sample');
  await app.tapButton('Compare');

  await expect(page.getByLabel('Red Mazda · Not checked')).toBeVisible();
  await expect(app.getButton('Check the paint of Red Mazda')).toBeVisible();
});

test('compare: questions for the seller follow from the findings', async ({ app }) => {
  await app.launchApp('garage=sample');
  await app.tapButton('Compare');

  await expect(app.getHeading(/^Ask the seller/)).toHaveText(['Ask the seller of Red Mazda']);
  await expect(app.getText('Some tires need replacing')).toBeVisible();
});
