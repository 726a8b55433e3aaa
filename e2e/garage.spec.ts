import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const VIN = '1HGCM82633A004352';

test('acceptance 1: a fresh install shows the empty Garage after the disclaimer', async ({
  app,
}) => {
  await app.launchApp();
  await app.tapButton('I understand');

  await expect(app.getHeading('Your garage is empty')).toBeVisible();
  await expect(app.getButton('Add your first vehicle')).toBeVisible();
});

test('acceptance 2: a saved vehicle appears in Garage', async ({ app }) => {
  await app.launchToGarage();
  await app.tapButton('Add your first vehicle');
  await app.getField('Nickname').fill('Blue hatch');
  await app.getField('Year').fill('2016');
  await app.tapButton('Save vehicle');
  await expect(app.getHeading('Blue hatch')).toBeVisible();
  await app.goBack();

  await expect(app.getButton(/^Blue hatch · 2016/)).toBeVisible();
});

test('acceptance 2: year 1900 shows a validation error', async ({ app }) => {
  await app.launchToGarage();
  await app.tapButton('Add your first vehicle');
  await app.getField('Nickname').fill('Blue hatch');
  await app.getField('Year').fill('1900');
  await app.tapButton('Save vehicle');

  await expect(app.getText(/Enter a year from 1950 to \d{4}/)).toBeVisible();
});

test('keeps vehicles and the accepted disclaimer after a restart', async ({ app }) => {
  await app.launchWithVehicle();
  await app.launchApp();

  await expect(app.getButton(/^Blue hatch/)).toBeVisible();
});

test('acceptance 12: VIN lookup while offline shows the message and leaves the form editable', async ({
  app,
  context,
}) => {
  await app.launchToGarage();
  await context.setOffline(true);
  await app.tapButton('Add your first vehicle');
  await app.getField('VIN').fill(VIN);
  await app.tapButton('Look up VIN');

  await expect(app.getText('Lookup needs internet. Enter details manually')).toBeVisible();
  await expect(app.getField('VIN')).toHaveValue(VIN);
  await expect(app.getField('Make')).toBeEditable();
});

test('fills the form from a VIN typed in lower case with spaces', async ({ app }) => {
  await app.launchToGarage();
  await app.tapButton('Add your first vehicle');
  await app.getField('VIN').fill('1hg cm826 33a 004352');
  await app.tapButton('Look up VIN');

  await expect(app.getField('Make')).toHaveValue('Honda');
  await expect(app.getField('Year')).toHaveValue('2016');
  await expect(app.getButton('Powertrain Petrol')).toBeVisible();
});
