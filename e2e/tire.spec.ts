import { expect } from '@playwright/test';

import { getSamplePath, type AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { dragHandle, openTires, saveChange } from './support/tireDriver';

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
  await openTires(app);
  await app.tapButton('Record change');
  await app.getField('Odometer at the change').fill('60000');
  await app.tapButton('Save tire change');
  await app.tapButton('Use this reading');
  await app.getHeading('Changes').waitFor();
  await app.goBack();
  await app.runGaugeCheck({ FL: repeatDepth('4.9'), RL: repeatDepth('3.5') }, '60000');

  await expect(page.getByRole('group', { name: 'Front left' })).toContainText('About 55,000 km');
  await expect(page.getByRole('group', { name: 'Rear left' })).toContainText('About 12,700 km');
});

test('tire change: new tires read as not checked', async ({ app }) => {
  await app.launchWithVehicle();
  await app.runGaugeCheck({ FL: repeatDepth('1.2') });
  await app.goBack();
  await openTires(app);
  await app.tapButton('Record change');
  await app.chooseOption('New tires');
  await saveChange(app, '60000');
  await app.goBack();

  await expect(app.getHeading('Not checked yet')).toBeVisible();
});

test('tire set: a swap recorded after two winter checks leaves the summer tires at 2 mm', async ({
  app,
  page,
}) => {
  await app.launchWithVehicle();
  for (const depth of ['2', '7', '7']) {
    await app.runGaugeCheck({ FL: [depth] });
    await app.goBack();
  }
  await openTires(app);
  await app.tapButton('Record change');
  await app.chooseOption('Seasonal');
  await page
    .getByRole('radio', { name: /^Before .*Lowest 7\.0/ })
    .first()
    .click();
  await saveChange(app, '60000');
  await expect(app.getButton(/^Winter set · On the car/)).toBeVisible();
  await app.tapButton('Record change');
  await app.chooseOption('Seasonal');
  await saveChange(app, '60100');

  await expect(
    page.getByRole('img', { name: /Front left · 2\.0\smm · Replace soon/ }),
  ).toBeVisible();
  await expect(app.getButton(/^Winter set · Stored since .*Lowest 7\.0/)).toBeVisible();
});

test('tire set: takes a name, season, size and DOT code', async ({ app }) => {
  await app.launchWithVehicle();
  await openTires(app);
  await app.tapRow('On the car');
  await app.getField('Name').fill('Steel rims');
  await app.getField('Size').fill('205 55r16');
  await app.chooseOption('Winter');
  await app.getField('DOT code: Front left').fill('2309');
  await app.tapButton('Same for the other tires');
  await app.tapButton('Save');

  await expect(
    app.getButton(/^Steel rims · On the car · Winter · 205\/55 R16 · Made 2009 · Alert at 4\.0/),
  ).toBeVisible();
  await expect(app.getText(/years old: replace them/)).toBeVisible();
});

test('tire change: shows its odometer error above Save on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchWithVehicle();
  await openTires(app);
  await app.tapButton('Record change');
  await app.tapButton('Save tire change');

  await expect(app.getText('Enter the odometer reading')).toBeInViewport({ ratio: 1 });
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

test('a retake stays on its tire, and leaves the unsafe one as it is', async ({ app, page }) => {
  await app.launchWithVehicle('photo=bald,no-tread,good,good,no-tread,good');
  await app.startCheck('tire');
  for (let shotCount = 1; shotCount <= 4; shotCount++) await app.tapButton('Take photo');
  await app.analyzePhotos('tire', 4);
  await app.waitForReport();
  await app.tapButton('Retake');
  await app.tapButton('Take photo');
  await app.tapButton('Take photo');
  await app.analyzePhotos('tire', 1);

  await expect(page.getByRole('group', { name: 'Front right' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Front left' })).toContainText('Unsafe');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  async function photographCoin(app: AppDriver, sampleNames: string) {
    await app.launchWithVehicle(`photo=${sampleNames}`);
    await app.startCheck('tire');
    await app.tapButton('Measure with a coin or gauge');
    await app.tapButton('Take photo');
  }

  test('coin: measures a worn tread, and reports it with its photo', async ({ app, page }) => {
    await photographCoin(app, 'coin-worn');
    await app.tapButton('Save, next tire');
    await expect(app.getHeading('Front right · coin')).toBeVisible();
    await app.tapButton('Close');
    await app.analyzePhotos('tire', 1);

    // The sample is rendered with a depth of 2.4 mm.
    await expect(page.getByRole('img', { name: /^Depth: 2\.\d\smm.*Replace soon/ })).toBeVisible();
    await expect(app.getButton('Photo of the coin: Front left')).toBeVisible();
  });

  test('coin: dragging the line down lowers the depth', async ({ app, page }) => {
    await photographCoin(app, 'coin-deep');
    await expect(page.getByRole('img', { name: /^Depth: .*Good/ })).toBeVisible();
    await dragHandle(page, 'Top of the tread, left', 36);
    await dragHandle(page, 'Top of the tread, right', 36);

    await expect(page.getByRole('img', { name: /^Depth: .*Unsafe/ })).toBeVisible();
  });

  test('coin: asks for a retake when the view is too steep', async ({ app }) => {
    await photographCoin(app, 'coin-steep');

    await expect(app.getText('The view is too steep')).toBeVisible();
    await expect(app.getButton('Save, next tire')).toBeDisabled();
  });

  test('coin: three grooves give the wear pattern', async ({ app }) => {
    await app.launchWithVehicle('photo=coin-worn,coin-deep,coin-deep');
    await app.startCheck('tire');
    await app.tapButton('Measure with a coin or gauge');
    await app.chooseOption('All three');
    for (const label of ['Next groove', 'Next groove', 'Save, next tire']) {
      await app.tapButton('Take photo');
      await app.tapButton(label);
    }
    await app.tapButton('Close');
    await app.analyzePhotos('tire', 1);

    await expect(app.getText('Inner wear')).toBeVisible();
  });
});
