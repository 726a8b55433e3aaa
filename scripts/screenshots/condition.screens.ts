import { capturePdf, captureScreen, getOutputPath } from './captureScreen';
import { getSamplePath } from '../../e2e/support/appDriver';
import { test } from '../../e2e/support/fixtures';
import { checkPanel } from '../../e2e/support/paintCheck';

test('defects', async ({ app, page }) => {
  const { t } = app;
  const hood = t('paint.zones.hood');
  await app.launchWithVehicle('denied=camera,notifications');
  await app.runGaugeCheck(
    { FL: ['4.6', '5', '5'], FR: ['2.4', '3', '3'], RL: ['5.8', '6', '6'] },
    '84200',
  );
  await app.goBack();
  await checkPanel(app, hood, getSamplePath('paint', 'scratch'));
  await captureScreen(page, 'paint-finding');
  await app.tapButton(t('paint.correct', { number: 1 }));
  await captureScreen(page, 'paint-finding-correction');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('markDamage.title'));
  await app.tapButton(t('markDamage.zoomIn'));
  await captureScreen(page, 'mark-damage-zoomed');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('sharing.title'));
  await (await app.downloadFile(t('sharing.image'))).saveAs(getOutputPath('images', 'paint.png'));
  await app.tapButton(t('common.close'));
  await app.goBack();

  await checkPanel(app, hood, getSamplePath('paint', 'clean'));
  await captureScreen(page, 'paint-repair-question');
  await app.goBack();
  await captureScreen(page, 'vehicle-defects');

  await app.tapRow(t('conditionReport.title'));
  await captureScreen(page, 'share-condition');
  await capturePdf(await app.downloadFile(t('sharing.pdf')), 'condition-half-checked');
  await app.tapButton(t('common.close'));

  await app.tapRow(`1 · ${hood}`);
  await captureScreen(page, 'defect');
  await app.tapButton(t('defect.markRepaired'));
  await captureScreen(page, 'defect-resolution');
  await app.tapButton(t('common.save'));
  await app.getButton(t('defect.undo')).waitFor();
  await captureScreen(page, 'defect-repaired');
});
