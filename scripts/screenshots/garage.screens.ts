import { test as baseTest } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { getLanguageForLocale } from '@/domain/settings/settings';

import { captureBusyScreen, captureScreen } from './captureScreen';
import { AppDriver, getSamplePath } from '../../e2e/support/appDriver';
import { addCandidate, openChecklist, skipSteps } from '../../e2e/support/buyerFlows';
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
  await app.tapButton(t('compare.share'));
  await captureScreen(page, 'compare-share');
  await app.tapButton(t('common.close'));
  await app.tapRow(t('seller.answeredCount', { answeredCount: 2 }));
  await captureScreen(page, 'seller-questions');
  await app.tapRow(t('checklistItems.leaks'));
  await captureScreen(page, 'seller-answer');
  await app.tapButton(t('common.close'));
  await app.goBack();
  await app.tapRow(t('compare.chooseVehicles'));
  await page.getByRole('checkbox', { name: 'Blue hatch' }).click();
  await captureScreen(page, 'compare-choice');
  await app.tapButton(t('compare.title'));
  await app.getButton(/^Blue hatch/).waitFor();
  await captureScreen(page, 'compare-three');
  await app.tapButton(t('compare.share'));
  await captureScreen(page, 'compare-three-share');
  await app.tapButton(t('common.close'));
  await app.goBack();

  await app.tapRow('Red Mazda');
  await captureScreen(page, 'vehicle-candidate');
  await app.tapRow(`${t('checklistItems.leaks')} · `);
  await captureScreen(page, 'defect-quote');
  await app.goBack();
  await app.tapRow(t('inspection.latest'));
  await captureScreen(page, 'inspection-with-checklist');
  await app.goBack();
  await app.tapButton(t('vehicle.edit'));
  await captureScreen(page, 'vehicle-form-candidate');
  await app.goBack(2);

  await app.tapRow('Blue hatch');
  await captureScreen(page, 'vehicle');
  await app.tapButton(t('trends.title'));
  await captureScreen(page, 'trends');
  await app.goBack(2);

  await app.openTab('history');
  await captureScreen(page, 'history');
  await app.chooseOption(t('checks.paint'));
  await app.tapRow(t('history.allVehicles'));
  await captureScreen(page, 'history-vehicles');
  await app.chooseOption('Red Mazda');
  await captureScreen(page, 'history-no-match');
});

test('seven months later', async ({ app, page }) => {
  const { t } = app;
  await app.launchApp('garage=sample');
  await app.getButton(t('compare.title')).waitFor();
  await page.clock.setSystemTime(addMonths(Date.now(), 7));
  await app.launchApp();
  await captureScreen(page, 'later-garage');
  await app.tapButton(t('compare.title'));
  await captureScreen(page, 'later-compare');
  await app.goBack();
  await app.tapRow('Dealer Golf');
  await captureScreen(page, 'later-candidate');
  await app.goBack();
  await app.tapRow('Blue hatch');
  await captureScreen(page, 'later-vehicle');
  await app.runGaugeCheck({ FL: ['7.9'], FR: ['7.8'] }, '91000');
  await captureScreen(page, 'later-tire-report');
  await app.goBack(2);
  await app.openTab('history');
  await captureScreen(page, 'later-history');
});

test('checklist and archive', async ({ app, page }) => {
  const { t } = app;
  await app.launchToGarage();
  await addCandidate(app, 'Red hatch', '14900');
  await app.tapButton(t('inspection.title'));
  await captureScreen(page, 'inspection-cover-offer');
  await app.goBack();
  await openChecklist(app);
  await app.chooseOption(`${t('checklistItems.papers')} · ${t('checklist.choices.skip')}`);
  await app.chooseOption(`${t('checklistItems.panelGaps')} · ${t('checklist.choices.problem')}`);
  await app.chooseFiles(t('photoButtons.library'), getSamplePath('paint', 'scratch'));
  await app.getButton(t('photoButtons.remove')).waitFor();
  await app.chooseOption(`${t('checklistItems.rust')} · ${t('checklist.choices.fine')}`);
  await app.getText(t('checklist.progress', { answeredCount: 2, totalCount: 12 })).waitFor();
  await captureScreen(page, 'checklist');
  await app.tapButton(t('checklist.finish'));
  await skipSteps(app, ['engine']);
  await app.getButton(t('vehicle.startCheck.paint')).waitFor();
  await captureScreen(page, 'inspection-skipped-step');
  await app.tapRow(t('inspection.cancel'));
  await captureScreen(page, 'inspection-cancel');
  await app.tapButton(t('inspection.keep'));
  await app.goBack();

  await app.tapRow(t('decisions.notBuying.title'));
  await app.getButton(t('decisions.unarchived.title')).waitFor();
  await page.clock.setFixedTime(addDays(Date.now(), 180));
  await app.launchApp();
  await app.tapRow(t('garage.archive'));
  await captureScreen(page, 'garage-archive');
  await app.tapRow('Red hatch');
  await captureScreen(page, 'vehicle-archived');
  await app.tapButton(t('inspection.resume'));
  await captureScreen(page, 'inspection-expired');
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

// The `app` fixture would fail on the error that this screen needs.
baseTest('crash', async ({ page, locale }) => {
  const app = new AppDriver(page, getLanguageForLocale(locale ?? 'en'));
  await app.launchApp('garage=sample');
  await app.getButton(app.t('compare.title')).waitFor();
  await page.evaluate(() => {
    const throwError = () => {
      throw new Error('formatting an odometer fails');
    };
    Reflect.set(Number.prototype, 'toLocaleString', throwError);
  });
  await app.tapButton(app.t('compare.title'));
  await app.getButton(app.t('errorLog.share')).waitFor();
  await captureScreen(page, 'crash');
});

test('recovery', async ({ app, page }) => {
  await app.launchApp('database=corrupt');
  await captureScreen(page, 'recovery');
});
