import sharp from 'sharp';

import { captureScreen } from './captureScreen';
import { getSamplePath } from '../../e2e/support/appDriver';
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

test('walk-around', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle('photo=clean,clean,scratch,clean,chips');
  await app.startCheck('paint');
  await captureScreen(page, 'walk-around-start');
  for (let count = 1; count <= 4; count++) {
    await app.tapButton(t('capture.takePhoto'));
    await app.getButton(t('paintCapture.analyze', { count })).waitFor();
  }
  await app.getText(t('paint.kinds.scratch')).waitFor();
  await captureScreen(page, 'walk-around');
  await app.tapButton(t('walkAround.choosePanel'));
  await captureScreen(page, 'walk-around-panels');
  await app.chooseOption(t('paint.sides.left.frontFender'));
  await captureScreen(page, 'walk-around-close-up');
  await app.tapRow(t('paintCapture.photo', { area: t('paint.sides.left.frontFender'), number: 1 }));
  await captureScreen(page, 'walk-around-photo');
  await app.tapButton(t('common.close'));
  await app.analyzePhotos('paint', 4);
  await app.waitForReport();
  await app.goBack();
  await app.startCheck('paint');
  await page.getByRole('switch', { name: t('walkAround.overlayEarlier') }).click();
  await captureScreen(page, 'walk-around-recheck');
});

test('import questions', async ({ app, page }) => {
  const { t } = app;
  const createFile = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'image/jpeg' });
  const oldPhoto = await sharp(getSamplePath('paint', 'chips'))
    .withExif({ IFD2: { DateTimeOriginal: '2021:06:05 14:30:00' } })
    .toBuffer();
  await app.launchWithVehicle('denied=camera');
  await app.startCheck('paint');
  await app.chooseFiles(t('capture.importPhoto'), [
    createFile('IMG_2041.jpg', oldPhoto),
    createFile('IMG_2041 copy.jpg', oldPhoto),
    createFile('IMG_2042.jpg', Buffer.from('damaged')),
    createFile('IMG_2043.jpg', Buffer.from('also damaged')),
  ]);
  await app.getButton(t('capture.dismiss')).waitFor();
  await captureScreen(page, 'import-failures');
  await app.tapButton(t('capture.dismiss'));
  await captureScreen(page, 'import-date');
  await app.tapButton(t('capture.oldImport.useToday'));
  await captureScreen(page, 'walk-around-imported');
});

test('paint analysis in progress', async ({ app, page }) => {
  const photoPaths = ['scratch', 'clean', 'chips', 'aging'].map((name) =>
    getSamplePath('paint', name),
  );
  await app.launchWithVehicle('model=slow');
  await app.startCheck('paint');
  await app.chooseFiles(app.t('capture.importPhoto'), photoPaths);
  await app.analyzePhotos('paint', photoPaths.length);
  await captureScreen(page, 'paint-analysing');
  await app.getHeading(app.t('paint.progress', { finishedCount: 1, count: 4 })).waitFor();
  await captureScreen(page, 'paint-first-results');
});

test('failed paint analysis', async ({ app, page }) => {
  await app.launchWithVehicle('model=corrupt');
  await app.startCheck('paint');
  await app.tapButton(app.t('capture.takePhoto'));
  await app.analyzePhotos('paint', 1);
  await app.getButton(app.t('common.retry')).waitFor();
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
