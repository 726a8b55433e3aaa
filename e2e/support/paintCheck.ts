import type { AppDriver } from './appDriver';

/** Goes from Vehicle Detail to a complete paint report of one imported photo. */
export async function checkPanel(app: AppDriver, panelName: string, photoPath: string) {
  await app.startCheck('paint');
  await app.tapRow(app.t('walkAround.choosePanel'));
  await app.chooseOption(`${panelName} · `);
  await app.chooseFiles(app.t('capture.importPhoto'), photoPath);
  await app.analyzePhotos('paint', 1);
  await app.waitForReport();
}
