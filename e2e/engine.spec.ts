import { expect } from '@playwright/test';

import { test } from './support/fixtures';

/** Goes from Vehicle Detail to the report of a recording that ends by itself. */
async function runEngineCheck(app) {
  await app.startCheck('engine');
  await app.tapButton('Start recording');
  await app.tapButton('Analyse');
  await app.waitForReport();
}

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

test('then and now: the switch changes the sound at the same position', async ({ app, page }) => {
  await app.launchWithVehicle('interruptAfter=12');
  await runEngineCheck(app);
  await app.launchApp('sound=belt&interruptAfter=12');
  await app.tapRow('Blue hatch');
  await runEngineCheck(app);
  await expect(app.getHeading(/^A new steady whine at [\d.]+\skHz$/)).toBeVisible();
  const spectrograms = page.getByRole('img', { name: /^Spectrogram/ });
  await expect(spectrograms).toHaveCount(2);

  await app.tapButton('Play recording');
  const clock = app.getText(/ \/ 0:12$/);
  await expect(clock).toHaveText(/^0:0[2-9]/);
  await app.tapButton('Pause recording');
  await app.getButton('Play recording').waitFor();
  const pausedTime = await clock.textContent();
  await app.chooseOption('Then');

  await expect(page.getByRole('radio', { name: 'Then' })).toBeChecked();
  await expect(clock).toHaveText(pausedTime);
  await app.tapButton('Play recording');
  await expect(clock).toHaveText(/^0:1[0-2]/);
});

test('sends the recording as a WAV file', async ({ app }) => {
  await app.launchWithVehicle('interruptAfter=10.5');
  await runEngineCheck(app);

  const download = await app.downloadFile('Send the recording');

  expect(download.suggestedFilename()).toMatch(/^Tappet-Engine-sound-Blue-hatch-.+\.wav$/);
});

test('says during the recording that mains hum is no engine', async ({ app }) => {
  await app.launchWithVehicle('sound=hum');
  await app.startCheck('engine');
  await app.tapButton('Start recording');

  await expect(app.getText("We can't hear an engine")).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`keeps Record again clear of Stop at ${viewport.width} pt`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.launchWithVehicle('interruptAfter=10.5');
    await app.startCheck('engine');
    await app.tapButton('Start recording');
    const stopBox = await app.getButton('Stop recording').boundingBox();

    const discardBox = await app.getButton('Record again').boundingBox();

    expect(discardBox.y + discardBox.height).toBeLessThan(stopBox.y - 44);
  });
}
