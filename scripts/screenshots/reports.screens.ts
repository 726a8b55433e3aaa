import { CHECK_TYPES } from '@/domain/common/check';

import { capturePdf, captureScreen } from './captureScreen';
import { skipSteps } from '../../e2e/support/buyerFlows';
import { test } from '../../e2e/support/fixtures';

test('reports', async ({ app, page }) => {
  const { t } = app;
  await app.launchApp('garage=sample');
  await app.openTab('history');
  await app.tapRow(t('history.allVehicles'));
  await app.chooseOption('Blue hatch');

  for (const type of CHECK_TYPES) {
    await app.chooseOption(t(`checks.${type}`));
    await page.waitForTimeout(1000);
    await app.tapRow('Blue hatch ·');
    await app.waitForReport();
    await captureScreen(page, `report-${type}`);
    if (type === 'paint') {
      await app.tapRow(t('paint.repairs.chip'));
      await captureScreen(page, 'report-paint-zoomed');
      await app.tapButton(t('markDamage.title'));
      await captureScreen(page, 'mark-damage');
      await app.tapButton(t('common.close'));
    }

    await app.tapButton(t('report.addNote'));
    await app.getField(t('report.note')).fill(t('report.noteHint'));
    if (type === 'engine') await captureScreen(page, 'report-note');
    await app.tapButton(t('common.save'));
    await app.tapButton(t('sharing.title'));
    await captureScreen(page, `share-${type}`);
    await capturePdf(await app.downloadFile(t('sharing.pdf')), `report-${type}`);
    await app.tapButton(t('common.close'));
    await app.goBack();
  }
});

test('report without a fault', async ({ app, page }) => {
  const { t } = app;
  await app.launchWithVehicle();
  await app.startCheck('engine');
  await app.recordEngine(10.2);
  await app.getField(t('odometer.label')).fill('84200');
  await app.tapButton(t('capture.analyze'));
  await app.waitForReport();
  await captureScreen(page, 'report-engine-no-fault');
  await app.tapRow(t('odometer.label'));
  await captureScreen(page, 'report-odometer');
  await app.tapButton(t('common.close'));
  await app.tapRow(t('report.delete'));
  await captureScreen(page, 'report-delete');
  await app.tapButton(t('common.cancel'));
  await app.goBack();

  await app.tapButton(t('inspection.title'));
  await app.getField(t('odometer.label')).fill('8420');
  await app.tapButton(t('inspection.start'));
  await captureScreen(page, 'odometer-lower');
});

test('full inspection', async ({ app, page }) => {
  const { t } = app;
  await app.launchToGarage('denied=notifications');
  await app.tapButton(t('garage.addFirst'));
  await app.getField(t('vehicle.nickname')).fill('Dealer Golf');
  await app.chooseOption(t('vehicle.purposes.evaluating'));
  await app.tapButton(t('vehicle.save'));
  await app.tapButton(t('inspection.title'));
  await captureScreen(page, 'inspection-start');
  await app.getField(t('odometer.label')).fill('61900');
  await app.tapButton(t('inspection.start'));
  await app.tapButton(t('inspection.skip'));
  await app.startCheck('paint');
  await app.tapButton(t('capture.takePhoto'));
  await app.analyzePhotos('paint', 1);
  await app.getButton(t('vehicle.startCheck.tire')).waitFor();
  await captureScreen(page, 'inspection-progress');

  await app.startCheck('tire');
  await app.enterGaugeValues('FL', ['2.4', '3.1', '3']);
  await app.analyzePhotos('tire', 1);
  await skipSteps(app, ['checklist']);
  await app.tapButton(t('inspection.finish'));
  await app.getHeading(t('inspection.summaryTitle')).waitFor();
  await captureScreen(page, 'inspection-summary');
  await app.tapButton(t('conditionReport.share'));
  await capturePdf(await app.downloadFile(t('sharing.pdf')), 'inspection');
});
