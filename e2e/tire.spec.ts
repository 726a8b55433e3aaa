import { expect } from '@playwright/test';

import { getSamplePath } from './support/appDriver';
import { test } from './support/fixtures';

const INNER_WEAR_DEPTHS = ['2.4', '3.1', '3.0'];

function repeatDepth(depth: string) {
  return [depth, depth, depth];
}

test('acceptance 6: 2.4 / 3.1 / 3.0 mm reads replace soon, inner wear and attention', async ({
  app,
  page,
}) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: INNER_WEAR_DEPTHS });

  await expect(
    page.getByRole('img', { name: /Front left · 2\.4\smm · Replace soon/ }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Front left' })).toContainText('Inner wear');
  await expect(app.getText('Attention')).toBeVisible();
});

test('acceptance 7: 2.4 mm displays as 3/32 after switching units', async ({ app, page }) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: INNER_WEAR_DEPTHS });
  await app.goBack(2);
  await app.openTab('settings');
  await app.chooseOption('1/32 in');
  await app.openTab('history');
  await app.tapRow('Blue hatch · Today');

  await expect(
    page.getByRole('group', { name: 'Front left' }).getByText(/^3\/32\sin$/),
  ).toBeVisible();
});

test('acceptance 8: 4.0 mm then 3.5 mm over 5,000 km estimates about 19,000 km', async ({
  app,
}) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: repeatDepth('4.0') }, '80,000');
  await app.goBack();
  await app.runGaugeCheck({ FL: repeatDepth('3,5') }, '85 000');

  await expect(app.getText('About 19,000 km')).toBeVisible();
});

test('takes a photo of a bald tire through the model to an unsafe report', async ({ app }) => {
  await app.launchWithVehicle('photo=bald');
  await app.startCheck('tire');
  await app.tapButton('Take photo');
  await app.analyzePhotos('tire', 1);

  await expect(app.getHeading('1 tire is unsafe')).toBeVisible();
  await expect(app.getText('Likely range (80%)')).toBeVisible();
});

test('reports wear on the outer side after the sides of an imported photo are swapped', async ({
  app,
}) => {
  await app.launchWithVehicle('denied=camera');
  await app.startCheck('tire');
  await app.chooseFiles('Import from library', getSamplePath('tire', 'left-worn'));
  await app.tapButton('Swap inner and outer');
  await app.analyzePhotos('tire', 1);

  await expect(app.getText('Outer wear')).toBeVisible();
});

test('adds a retaken tire to the report in which its tread was not found', async ({ app }) => {
  await app.launchWithVehicle('photo=good,no-tread');
  await app.startCheck('tire');
  await app.tapButton('Take photo');
  await app.tapButton('Take photo');
  await app.analyzePhotos('tire', 2);
  await app.waitForReport();
  await expect(app.getText('Front right · Tread not found')).toBeVisible();

  await app.tapButton('Retake');
  await app.chooseFiles('Import from library', getSamplePath('tire', 'good'));
  await app.analyzePhotos('tire', 1);

  await expect(app.getHeading('2 tires look good')).toBeVisible();
});

test('keeps a draft after a restart', async ({ app }) => {
  await app.launchWithVehicle();
  await app.startCheck('tire');
  await app.tapButton('Take photo');
  await expect(app.getButton('Analyse 1 tire')).toBeEnabled();

  await app.launchApp();
  await app.tapRow('Blue hatch');
  await app.startCheck('tire');
  await app.analyzePhotos('tire', 1);

  await expect(app.getHeading('1 tire looks good')).toBeVisible();
});

test('tire change: estimates follow each tire through a rotation', async ({ app, page }) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: repeatDepth('5.0'), RL: repeatDepth('5.5') }, '50000');
  await app.goBack();
  await app.tapRow('Tire changes');
  await app.getField('Odometer at the change').fill('60000');
  await app.tapButton('Save tire change');
  await app.runGaugeCheck({ FL: repeatDepth('4.9'), RL: repeatDepth('3.5') }, '60000');

  await expect(page.getByRole('group', { name: 'Front left' })).toContainText('About 55,000 km');
  await expect(page.getByRole('group', { name: 'Rear left' })).toContainText('About 12,700 km');
});

test('tire change: new tires read as not checked', async ({ app }) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: repeatDepth('1.2') });
  await app.goBack();
  await app.tapRow('Tire changes');
  await app.chooseOption('New tires');
  await app.getField('Odometer at the change').fill('60000');
  await app.tapButton('Save tire change');

  await expect(app.getButton('Check tires · Not checked')).toBeVisible();
});

test('opens a report from its point in Trends', async ({ app, page }) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: repeatDepth('8') }, '10000');
  await app.goBack();
  await app.runGaugeCheck({ FL: repeatDepth('3.5') }, '50000');
  await app.goBack();
  await app.tapButton('Trends');
  // The first point has the maximum depth, so it lies at the top left of the plot.
  await page.getByRole('img', { name: /^FL: 8\.0/ }).click({ position: { x: 64, y: 12 } });

  await expect(app.getHeading('1 tire looks good')).toBeVisible();
});
