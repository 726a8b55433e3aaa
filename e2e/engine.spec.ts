import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('acceptance 3: 12 s of idle gives five findings within 5 s while offline', async ({
  app,
  page,
  context,
}) => {
  await app.launchWithVehicle();
  await context.setOffline(true);
  await app.startCheck('engine');
  await app.recordEngine(12);
  await app.tapButton('Analyse');

  await expect(page.getByRole('listitem')).toHaveCount(5, { timeout: 5000 });
  await expect(app.getHeading('No fault heard')).toBeVisible();
});

test('acceptance 4: stopping at 7 s shows "Recording too short" and creates no report', async ({
  app,
}) => {
  await app.launchWithVehicle();
  await app.startCheck('engine');
  await app.recordEngine(7);

  await expect(app.getText('Recording too short')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getText('No reports yet')).toBeVisible();
});

test('acceptance 5: a denied microphone shows the explanation and a Settings button', async ({
  app,
}) => {
  await app.launchWithVehicle('denied=microphone');
  await app.startCheck('engine');

  await expect(app.getText('Tappet needs the microphone')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('reports a belt squeal from a 48 kHz microphone', async ({ app }) => {
  await app.launchWithVehicle('sound=belt&sampleRate=48000');
  await app.startCheck('engine');
  await app.tapButton('Start recording');
  await app.tapButton('Analyse');

  await expect(app.getHeading(/^Belt noise (possible|likely|very likely)$/)).toBeVisible();
});

test('plays a saved recording', async ({ app }) => {
  await app.launchApp('garage=sample');
  await app.tapRow('Dealer Golf');
  await app.tapButton(/^No fault heard/);
  await app.tapButton('Play recording');

  await expect(app.getText(/0:0[1-9] \/ 0:12/)).toBeVisible();
});
