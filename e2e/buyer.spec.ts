import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getSamplePath, type AppDriver } from './support/appDriver';
import { addCandidate, openChecklist, skipSteps, startInspection } from './support/buyerFlows';
import { test } from './support/fixtures';

/** Goes from Vehicle Detail through the three checks to the summary's PDF, and returns its HTML. */
async function inspectAndPrint(app: AppDriver): Promise<string> {
  await startInspection(app, '84200');
  await app.startCheck('engine');
  await app.recordEngine(10);
  await app.tapButton('Analyse');
  for (const type of ['paint', 'tire'] as const) {
    await app.startCheck(type);
    await app.tapButton('Take photo');
    await app.analyzePhotos(type, 1);
  }
  await skipSteps(app, ['checklist']);
  await app.tapButton('See the summary');
  await app.tapButton('Share the condition report');
  const download = await app.downloadFile('Share as PDF');
  return readFile(await download.path(), 'utf8');
}

/** Ends on Vehicle Detail of a candidate whose only defect is a leak. */
async function addLeakingCandidate(app: AppDriver, askingPrice = '') {
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch', askingPrice);
  await openChecklist(app);
  await app.chooseOption('Leaks · Problem');
  await app.tapButton('Done');
  await app.goBack();
}

test('full inspection: three checks end in one PDF', async ({ app }) => {
  await app.launchWithVehicle();

  expect(await inspectAndPrint(app)).toMatch(/84,200\skm.*Engine.*Paint.*Tires/s);
});

test('full inspection: sends no network request', async ({ app, page }) => {
  await app.launchWithVehicle();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await inspectAndPrint(app);

  // The stand-ins read stored files and bundled samples by URL.
  const localFileUrl = /^(data:|blob:|http:\/\/localhost:\d+\/(files|assets)\/)/;
  expect(requestedUrls.filter((url) => !localFileUrl.test(url))).toEqual([]);
});

test("full inspection: a step's report has the corrected odometer", async ({ app }) => {
  await app.launchWithVehicle();
  await startInspection(app, '842000');
  await app.tapRow('Correct the odometer');
  await app.getField('Odometer').fill('84200');
  await app.tapButton('Save');
  await skipSteps(app, ['engine']);
  await app.startCheck('paint');
  await app.tapButton('Take photo');
  await app.analyzePhotos('paint', 1);
  await expect(app.getButton('Check tires')).toBeVisible();
  await app.tapRow(' · Paint · ');
  await app.waitForReport();

  await expect(app.getText(/84,200\skm/).first()).toBeVisible();
});

test('full inspection: resumes at the same step after a restart', async ({ app }) => {
  await app.launchWithVehicle();
  await startInspection(app);
  await skipSteps(app, ['engine']);
  await expect(app.getButton('Check paint')).toBeVisible();

  await app.launchApp();
  await app.tapRow('Blue hatch');
  await app.tapButton('Resume inspection');

  await expect(app.getButton('Check paint')).toBeVisible();
});

test('full inspection: a double tap skips one step', async ({ app }) => {
  await app.launchWithVehicle();
  await startInspection(app);
  await app.getButton('Skip this step').dblclick({ delay: 100 });

  await expect(app.getButton('Check paint')).toBeEnabled();
});

test('full inspection: a skipped check keeps the summary from reading OK', async ({ app }) => {
  await app.launchWithVehicle('photo=clean');
  await startInspection(app);
  await skipSteps(app, ['engine']);
  await app.startCheck('paint');
  await app.tapButton('Take photo');
  await app.analyzePhotos('paint', 1);
  await skipSteps(app, ['tire', 'checklist']);
  await app.tapButton('See the summary');

  await expect(app.getText('Partly checked').first()).toBeVisible();
});

test('checklist: a problem becomes a defect with its note', async ({ app }) => {
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch');
  await openChecklist(app);
  await app.chooseOption('Leaks · Problem');
  await app.tapButton('Note');
  await app.getField('Note').fill('Oil under the sump');
  await app.tapButton('Save');
  await app.tapButton('Done');
  await app.goBack();

  await expect(app.getButton(/^Leaks · Oil under the sump/)).toBeVisible();
});

test('checklist: an answer and its photo survive a restart', async ({ app, page }) => {
  await app.launchWithVehicle();
  await openChecklist(app);
  await app.chooseOption('Tire sidewalls · Problem');
  await app.chooseFiles('Choose from library', getSamplePath('tire', 'worn'));
  await expect(app.getButton('Remove photo')).toBeVisible();

  await app.launchApp();
  await app.tapRow('Blue hatch');
  await app.tapButton('Resume inspection');
  await app.tapRow('Checklist · 1 of 6 answered');

  const photo = page.getByRole('img', { name: 'Your photo: Tire sidewalls' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('price: a defect without a quote leaves the total open', async ({ app }) => {
  await addLeakingCandidate(app, '14.9k');

  await expect(app.getButton('With repairs · 1 repair has no quote · $14,900+')).toBeVisible();
});

test('price: a repair quote adds to the asking price', async ({ app }) => {
  await addLeakingCandidate(app, '$14,900');
  await app.tapRow('Leaks · Problem');
  await app.tapRow('Repair quote');
  await app.getField('Repair quote').fill('250');
  await app.tapButton('Save');
  await expect(app.getButton('Repair quote · $250')).toBeVisible();
  await app.goBack();

  await expect(app.getButton('With repairs · $14,900 + $250 · $15,150')).toBeVisible();
});

test("price: the seller's answer counts its question as answered", async ({ app }) => {
  await addLeakingCandidate(app);
  await app.tapRow('1 question for the seller');
  await app.tapRow('Leaks · Add their answer');
  await app.getField("Seller's answer").fill('The seal was ordered');
  await app.tapButton('Save');
  await expect(app.getButton('Leaks · The seal was ordered')).toBeVisible();
  await app.goBack();

  await expect(app.getButton('1 question for the seller · 1 answered')).toBeVisible();
});

test('price: the currency can be changed', async ({ app }) => {
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch', '14900');
  await app.tapRow('Asking price');
  await app.tapRow('Currency for this car');
  await app.chooseOption('EUR');
  await app.tapButton('Save vehicle');

  await expect(app.getButton('Asking price · €14,900')).toBeVisible();
});

test('archive: a car that the user is not buying leaves Garage', async ({ app }) => {
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch');
  await app.tapRow('Not buying');
  await app.goBack();

  await expect(app.getHeading('Your garage is empty')).toBeVisible();
});

test('archive: a sold car comes back with its history', async ({ app }) => {
  await app.launchWithVehicle();
  await startInspection(app, '84200');
  await app.goBack();
  await app.tapRow('Sold');
  await app.goBack();
  await app.tapRow('Archive · 1 vehicle');
  await app.tapRow('Blue hatch · Sold');
  await app.tapButton('Bring back');
  await app.goBack();

  await expect(app.getButton(/^Blue hatch · 84,200\skm/)).toBeVisible();
});

test('archive: a bought car moves to My vehicles instead', async ({ app }) => {
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch');
  await app.tapRow('I bought it');
  await app.goBack();

  await expect(app.getHeading(/^(My vehicles|Considering)$/)).toHaveText(['My vehicles']);
});

test('compare: opens with the car that needs less work', async ({ app }) => {
  await app.launchApp('garage=sample');
  await app.tapButton('Compare');

  await expect(app.getHeading('Dealer Golf needs less work')).toBeVisible();
});

test('compare: offers a check that was not run', async ({ app }) => {
  await app.launchApp('garage=sample');
  await app.tapButton('Compare');

  await expect(app.getButton('Check the paint of Red Mazda')).toBeVisible();
});

test('compare: questions for the seller follow from the findings', async ({ app }) => {
  await app.launchApp('garage=sample');
  await app.tapButton('Compare');
  await app.tapRow('questions for the seller');

  await expect(app.getText('Some tires need replacing')).toBeVisible();
});
