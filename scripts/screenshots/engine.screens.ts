import { captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';

test('engine speed and then and now', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle();
  await app.startCheck('engine');
  await app.tapButton(t('engineCapture.start'));
  await app.getText(t('engine.rpm', { rpm: 700 })).waitFor();
  await captureScreen(page, 'engine-speed');
  await app.getButton(t('capture.analyze')).waitFor();
  await captureScreen(page, 'engine-ready');
  await app.tapButton(t('capture.analyze'));
  await app.waitForReport();
  await captureScreen(page, 'report-engine-first');

  await app.launchApp('sound=fast');
  await app.tapRow('Blue hatch');
  await app.startCheck('engine');
  await app.tapButton(t('engineCapture.start'));
  await app.getText(t('engineCapture.liveProblems.aboveIdle.title')).waitFor();
  await captureScreen(page, 'engine-above-idle');
  await app.getButton(t('capture.analyze')).waitFor();
  await captureScreen(page, 'engine-recorded-above-idle');
  await app.tapButton(t('capture.analyze'));
  await app.waitForReport();
  await captureScreen(page, 'report-engine-above-idle');

  await app.launchApp('sound=bearing');
  await app.tapRow('Blue hatch');
  await app.startCheck('engine');
  await app.recordEngine(11);
  await app.tapButton(t('capture.analyze'));
  await app.tapButton(t('engine.play'));
  await captureScreen(page, 'report-engine-then-and-now');
  await app.tapButton(t('engine.comparison.choose'));
  await captureScreen(page, 'report-engine-compare-with');
});

test('no engine while recording', async ({ app, page }) => {
  await app.launchWithVehicle('sound=hum');
  await app.startCheck('engine');
  await app.tapButton(app.t('engineCapture.start'));
  await app.getText(app.t('engineCapture.liveProblems.engineAbsent.title')).waitFor();
  await captureScreen(page, 'engine-absent');
});
