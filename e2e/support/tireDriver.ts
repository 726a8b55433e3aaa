import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Presses the coin handle `name` and moves it down by `distance` points, without releasing it. */
export async function holdHandle(page: Page, name: string, distance: number) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`handle "${name}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, { steps: 18 });
}

export async function dragHandle(page: Page, name: string, distance: number) {
  await holdHandle(page, name, distance);
  await page.mouse.up();
}

/** Goes from Vehicle Detail to the Tires screen. */
export function openTires(app: AppDriver) {
  return app.tapRow(app.t('tireChange.subtitle'));
}

/** Completes the open tire change, and ends on the Tires screen. */
export async function saveChange(app: AppDriver, odometer: string) {
  await app.getField(app.t('tireChange.odometer')).fill(odometer);
  await app.tapButton(app.t('tireChange.save'));
  await app.getButton(app.t('tires.recordChange')).waitFor();
}
