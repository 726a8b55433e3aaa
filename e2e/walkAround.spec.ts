import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const PANEL_NAMES = [
  'Front',
  'Hood',
  'Left front fender',
  'Left front door',
  'Left rear door',
  'Left rear quarter',
  'Rear',
  'Right rear quarter',
  'Right rear door',
  'Right front door',
  'Right front fender',
  'Roof',
];

test('walk-around: 12 shutter taps and one Analyse check all 12 panels', async ({ app }) => {
  await app.launchWithVehicle('photo=clean');
  await app.startCheck('paint');
  for (const name of PANEL_NAMES) {
    await expect(app.getHeading(name)).toBeVisible();
    await app.tapButton('Take photo');
  }
  await expect(app.getText('12 of 12 panels')).toBeVisible();
  await app.analyzePhotos('paint', 12);
  await app.waitForReport();

  expect(await app.listMediaFiles()).toHaveLength(12);
});

test('walk-around: shows a scratch while the user still stands at the car', async ({ app }) => {
  await app.launchWithVehicle('photo=scratch');
  await app.startCheck('paint');
  await app.tapButton('Take photo');

  await expect(app.getButton(/^Front · Scratch/)).toBeVisible();
});

test('the preview is 3:4 and as wide as the phone', async ({ app, page }) => {
  await app.launchWithVehicle();
  await app.startCheck('paint');

  await expect
    .poll(() => page.locator('img').last().boundingBox())
    .toMatchObject({ width: 390, height: 520 });
});
