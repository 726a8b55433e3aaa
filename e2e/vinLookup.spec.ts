import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

for (const [outcome, message] of [
  ['makeOnly', 'Enter the model and year yourself'],
  ['unavailable', 'Try again later, or enter details manually'],
]) {
  test(`shows the ${outcome} message without scrolling at 320 pt`, async ({ app }) => {
    await app.launchToGarage(`vin=${outcome}`);
    await app.tapButton('Add your first vehicle');
    await app.getField('VIN').fill('WDD2050082R123456');
    await app.tapButton('Look up VIN');

    await expect(app.page.getByText(message)).toBeInViewport({ ratio: 1 });
  });
}
