import { expect } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';

/** Opens the Powertrain sheet, drags its heading down slowly and returns the heading. */
async function dragSheet(app: AppDriver, distancePt: number) {
  await app.launchToGarage();
  await app.tapButton('Add your first vehicle');
  await app.tapButton(/^Powertrain/);
  const heading = app.getHeading('Powertrain');
  await heading.hover();
  const { x, y, height } = (await heading.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + 20, y + height / 2 + distancePt, { steps: 20 });
  await app.page.mouse.up();
  return heading;
}

test('closes a sheet that is dragged down', async ({ app }) => {
  await expect(await dragSheet(app, 300)).toBeHidden();
});

test('keeps a sheet usable after a short drag', async ({ app }) => {
  await dragSheet(app, 24);
  await app.chooseOption('Diesel');
  await expect(app.getButton('Powertrain Diesel')).toBeVisible();
});
