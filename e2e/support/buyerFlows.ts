import type { InspectionStepType } from '@/domain/inspection/inspection';

import type { AppDriver } from './appDriver';

/** Goes from Garage to Vehicle Detail of a new candidate. */
export async function addCandidate(app: AppDriver, nickname: string, askingPrice = '') {
  const { t } = app;
  await app.tapButton(t('vehicle.add'));
  await app.getField(t('vehicle.nickname')).fill(nickname);
  await app.chooseOption(t('vehicle.purposes.evaluating'));
  await app.getField(t('price.askingPrice')).fill(askingPrice);
  await app.tapButton(t('vehicle.save'));
  await app.getHeading(nickname).waitFor();
}

/** Goes from Vehicle Detail to the first step of a new inspection. */
export async function startInspection(app: AppDriver, odometer = '') {
  const { t } = app;
  await app.tapButton(t('inspection.title'));
  await app.getField(t('odometer.label')).fill(odometer);
  await app.tapButton(t('inspection.start'));
  await app.getButton(t('inspection.skip')).waitFor();
}

/** Waits until each of `types` is the current step, and skips it. */
export async function skipSteps(app: AppDriver, types: InspectionStepType[]) {
  const { t } = app;
  for (const type of types) {
    await app
      .getButton(t(type === 'checklist' ? 'checklist.start' : `vehicle.startCheck.${type}`))
      .waitFor();
    await app.tapButton(t('inspection.skip'));
  }
}

/** Goes from Vehicle Detail to the checklist of a new inspection. */
export async function openChecklist(app: AppDriver) {
  await startInspection(app);
  await app.tapRow(app.t('checklist.title'));
}
