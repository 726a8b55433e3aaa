import { captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';
import { holdHandle, openTires, saveChange } from '../../e2e/support/tireDriver';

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

test('tire sets', async ({ app, page }) => {
  const { t } = app;
  await app.launchApp('garage=sample');
  await app.tapRow('Blue hatch');
  await openTires(app);
  await captureScreen(page, 'tires-one-set');
  await app.tapRow(t('tires.mounted'));
  await app.getField(t('tireSet.size')).fill('205 55 16');
  await app.chooseOption(t('tires.seasons.summer'));
  await app.getField(t('tireSet.dotCode', { position: t('tire.positions.FL') })).fill('2319');
  await captureScreen(page, 'tire-set');
  await app.tapButton(t('tireSet.copyCode'));
  await app.tapButton(t('common.save'));

  await app.tapButton(t('tires.recordChange'));
  await captureScreen(page, 'tire-change-rotation');
  await app.chooseOption(t('tireChange.kinds.replacement'));
  await captureScreen(page, 'tire-change-replacement');
  await app.chooseOption(t('tireChange.kinds.swap'));
  await app.tapRow(t('tireChange.date'));
  await captureScreen(page, 'tire-change-date');
  await app.tapButton(t('common.close'));
  await saveChange(app, '84300');
  await app.goBack();
  await app.runGaugeCheck({ FL: ['6'], FR: ['3.4'], RL: ['6'], RR: ['6'] }, '85500');
  await app.goBack();
  await openTires(app);
  await captureScreen(page, 'tires');
  await app.tapRow(t('tireChange.fitted', { name: t('tires.setNames.winter') }));
  await captureScreen(page, 'tire-change-swap');
  await app.goBack(2);
  await app.tapButton(t('trends.title'));
  await captureScreen(page, 'trends-tire-change');
});
