import { captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';
import { holdHandle } from '../../e2e/support/tireDriver';

test('measuring', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('photo=fair,coin-steep,no-coin,coin-worn');
  await app.startCheck('tire');
  await captureScreen(page, 'tire-guide-frame');
  await app.tapButton(t('capture.takePhoto'));
  await app.getHeading(t('tireCapture.titles.FR')).waitFor();
  await app.tapButton(t('tireCapture.enterGauge'));
  await captureScreen(page, 'coin-camera');
  await app.tapButton(t('measure.help'));
  await captureScreen(page, 'coin-help');
  await app.tapButton(t('common.close'));
  await page.getByRole('button', { name: / · .*\d/ }).click();
  await app.chooseOption('USD');
  await captureScreen(page, 'coin-choice');
  await app.chooseOption(t('coin.names.usQuarter'));

  for (const name of ['coin-steep', 'coin-not-found']) {
    await app.tapButton(t('capture.takePhoto'));
    await app.getButton(t('capture.retake')).waitFor();
    await captureScreen(page, name);
    await app.tapButton(t('capture.retake'));
  }
  await app.tapButton(t('capture.takePhoto'));
  await app.getButton(t('capture.retake')).waitFor();
  await captureScreen(page, 'coin-review');
  await holdHandle(page, t('coin.handles.edgeLeft'), 2);
  await captureScreen(page, 'coin-magnifier');
  await page.mouse.up();
  await app.tapButton(t('measure.saveAndNext'));

  await app.chooseOption(t('tire.methods.gauge'));
  await app.getField(t('measure.depth')).fill('3.4');
  await captureScreen(page, 'gauge');
  await app.tapButton(t('measure.saveAndNext'));
  await app.fillGaugeSheet(['2.4', '3.1', '3']);
  await captureScreen(page, 'tire-capture-measured');
  await app.analyzePhotos('tire', 4);
  await app.waitForReport();
  await captureScreen(page, 'report-tire-measured');
});
