import { captureBusyScreen, captureScreen } from './captureScreen';
import { test } from '../../e2e/support/fixtures';

const LONGEST_NICKNAME = 'Grandmother’s well-kept weekend roadster';

test('first use', async ({ app, page }) => {
  const { t } = app;
  await app.launchApp('vin=throw');
  await captureScreen(page, 'first-launch');
  await app.tapButton(t('onboarding.accept'));
  await captureScreen(page, 'garage-empty');
  await app.openTab('history');
  await captureScreen(page, 'history-empty');
  await app.openTab('garage');

  await app.tapButton(t('garage.addFirst'));
  await captureScreen(page, 'vehicle-form');
  await app.getField(t('vehicle.vin')).fill('1HGCM82633A004352');
  await app.tapButton(t('vehicle.lookUpVin'));
  await app.getField(t('vehicle.year')).fill('1900');
  await app.tapButton(t('vehicle.save'));
  await captureScreen(page, 'vehicle-form-errors');
  await app.goBack();
  await captureScreen(page, 'vehicle-form-discard');
  await app.tapButton(t('common.cancel'));

  await app.getField(t('vehicle.nickname')).fill(LONGEST_NICKNAME);
  await app.getField(t('vehicle.year')).fill('2016');
  await app.tapButton(t('vehicle.save'));
  await app.getHeading(LONGEST_NICKNAME).waitFor();
  await captureScreen(page, 'vehicle-unchecked');
  await app.tapButton(t('trends.title'));
  await captureScreen(page, 'trends-empty');
  await app.goBack(2);
  await app.tapButton(t('garage.actionsFor', { nickname: LONGEST_NICKNAME }));
  await captureScreen(page, 'garage-actions');
  await app.tapButton(t('vehicle.delete'));
  await captureScreen(page, 'garage-delete');
});

test('sample garage', async ({ app, page }) => {
  const { t } = app;
  await app.launchApp('garage=sample');
  await captureScreen(page, 'garage');
  await app.tapButton(t('compare.title'));
  await captureScreen(page, 'compare');
  await page.getByRole('checkbox', { name: 'Blue hatch' }).click();
  await captureScreen(page, 'compare-three');
  await app.goBack();

  await app.tapRow('Blue hatch');
  await captureScreen(page, 'vehicle');
  await app.tapButton(t('trends.title'));
  await captureScreen(page, 'trends');
  await app.goBack();
  await app.tapRow(t('tireChange.title'));
  await captureScreen(page, 'tire-change-rotation');
  await app.chooseOption(t('tireChange.kinds.replacement'));
  await captureScreen(page, 'tire-change-replacement');
  await app.chooseOption(t('tireChange.kinds.swap'));
  await app.getField(t('tireChange.odometer')).fill('84300');
  await app.tapButton(t('tireChange.save'));
  await app.tapRow(t('tireChange.subtitle'));
  await app.chooseOption(t('tireChange.kinds.swap'));
  await captureScreen(page, 'tire-change-swap');
  await app.goBack(2);

  await app.openTab('history');
  await captureScreen(page, 'history');
  await app.chooseOption(t('checks.paint'));
  await app.tapRow(t('history.allVehicles'));
  await captureScreen(page, 'history-vehicles');
  await app.chooseOption('Red Mazda');
  await captureScreen(page, 'history-no-match');
});

test('settings', async ({ app, page }) => {
  const { t } = app;
  await app.launchToGarage('denied=notifications');
  await app.openTab('settings');
  await captureScreen(page, 'settings');
  await app.tapRow(t('about.subtitle'));
  await captureScreen(page, 'about');
  await app.goBack();
  await app.tapButton(t('settings.deleteAll'));
  await app.tapButton(t('settings.deleteAllSteps.first.confirm'));
  await captureScreen(page, 'settings-delete-all');
  await app.tapButton(t('common.cancel'));
  await app.chooseFiles(t('backup.restore'), __filename);
  await app.getText(t('errors.BACKUP_FOREIGN.title')).waitFor();
  await captureScreen(page, 'settings-restore-error');
});

test('backup progress', async ({ app, page }) => {
  await app.launchWithVehicle('storage=slow');
  await app.goBack();
  await app.openTab('settings');
  await app.tapRow(app.t('backup.export'));
  await page.getByRole('progressbar', { name: app.t('backup.exporting') }).waitFor();
  await captureBusyScreen(page, 'settings-backup-progress');
});

test('load error', async ({ app, page }) => {
  await app.launchToGarage('database=unreadable');
  await app.openTab('history');
  await app.getButton(app.t('common.retry')).waitFor();
  await captureScreen(page, 'history-load-error');
});

test('recovery', async ({ app, page }) => {
  await app.launchApp('database=corrupt');
  await captureScreen(page, 'recovery');
});
