import { captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';

test('engine capture', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('sound=speech');
  await app.startCheck('engine');
  await captureScreen(page, 'engine-idle');
  await app.recordEngine(1);
  await captureScreen(page, 'engine-too-short');
  await app.tapButton(t('engineCapture.start'));
  await app.waitUntilRecorded(7);
  await captureScreen(page, 'engine-recording');
  await app.getButton(t('capture.analyze')).waitFor();
  await captureScreen(page, 'engine-recorded');
  await app.tapButton(t('capture.analyze'));
  await app.getButton(t('report.delete')).waitFor();
  await captureScreen(page, 'report-not-an-engine');
});

test('clipped recording and slow analysis', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('sound=clipping&interruptAfter=10.5&model=slow');
  await app.startCheck('engine');
  await app.tapButton(t('engineCapture.start'));
  await app.getButton(t('capture.analyze')).waitFor();
  await captureScreen(page, 'engine-clipped');
  await app.tapButton(t('common.close'));
  await captureScreen(page, 'engine-leave');
  await app.tapButton(t('common.discard'));

  await app.startCheck('tire');
  await app.tapButton(t('capture.takePhoto'));
  await app.analyzePhotos('tire', 1);
  await captureScreen(page, 'report-analysing');
  await app.getHeading(t('report.stillAnalyzingTitle')).waitFor();
  await captureScreen(page, 'report-still-analysing');
});

test('silent recording and failed camera', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('sound=silence&camera=failed');
  await app.startCheck('engine');
  await app.recordEngine(10.2);
  await captureScreen(page, 'engine-silent');
  await app.tapButton(t('common.close'));
  await app.startCheck('paint');
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen(page, 'paint-camera-failed');
});

test('dark and rejected paint photos', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('photo=dark,clean,not-a-car');
  await app.startCheck('paint');
  await app.tapButton(t('capture.takePhoto'));
  await app.getButton(t('capture.useAnyway')).waitFor();
  await captureScreen(page, 'paint-dark');
  await app.tapButton(t('capture.retake'));
  await app.tapButton(t('capture.takePhoto'));
  await app.tapButton(t('capture.takePhoto'));
  await app.getText(t('errors.CAR_NOT_FOUND.title')).waitFor();
  await captureScreen(page, 'paint-not-a-car');
  await app.analyzePhotos('paint', 2);
  await app.waitForReport();
  await captureScreen(page, 'report-paint-no-damage');
});

test('tire capture', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('photo=good,fair,blurry,no-tread');
  await app.startCheck('tire');
  await app.tapButton(t('capture.takePhoto'));
  await app.getHeading(t('tireCapture.titles.FR')).waitFor();
  await captureScreen(page, 'tire-capture');
  await app.tapButton(t('capture.takePhoto'));
  await app.tapButton(t('capture.takePhoto'));
  await app.getButton(t('capture.useAnyway')).waitFor();
  await captureScreen(page, 'tire-blurry');
  await app.tapButton(t('capture.retake'));
  await app.tapButton(t('capture.takePhoto'));
  await app.tapButton(t('tireCapture.enterGauge'));
  await captureScreen(page, 'tire-gauge');
  await app.fillGaugeSheet(['2.4', '3.1', '3']);
  await app.chooseOption(t('tire.positions.RL'));
  await captureScreen(page, 'tire-not-found');
  await app.chooseOption(t('tire.positions.RR'));
  await app.tapButton(t('common.close'));
  await captureScreen(page, 'tire-leave');
  await app.tapButton(t('common.close'));
  await app.analyzePhotos('tire', 4);
  await app.waitForReport();
  await captureScreen(page, 'report-tire-partial');
});

test('paint capture', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('model=corrupt');
  await app.startCheck('paint');
  await app.tapButton(t('capture.takePhoto'));
  await app.chooseOption(t('paint.zones.left'));
  await app.tapButton(t('capture.takePhoto'));
  await app.getButton(t('paintCapture.analyze', { count: 2 })).waitFor();
  await captureScreen(page, 'paint-capture');
  await app.tapRow(t('paintCapture.photo', { zone: t('paint.zones.left'), number: 1 }));
  await captureScreen(page, 'paint-thumbnail');
  await app.tapButton(t('common.close'));
  await app.analyzePhotos('paint', 2);
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen(page, 'report-failed');
});

test('denied permissions and low storage', async ({ app, page }) => {
  await app.launchWithVehicle('denied=camera,microphone');
  await app.startCheck('engine');
  await captureScreen(page, 'engine-denied');
  await app.tapButton(app.t('common.close'));
  await app.startCheck('tire');
  await captureScreen(page, 'tire-denied');

  await app.launchApp('storage=low');
  await app.tapRow('Blue hatch');
  await app.startCheck('paint');
  await captureScreen(page, 'low-storage');
});
