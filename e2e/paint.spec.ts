import { expect } from '@playwright/test';
import sharp from 'sharp';

import { getSamplePath } from './support/appDriver';
import { test } from './support/fixtures';

/** The middle of the scratch in the sample photo, in fractions of its width and height. */
const SCRATCH_CENTER = { x: 0.35, y: 0.64 };
const SCRATCH_PATH = getSamplePath('paint', 'scratch');

function createJpegFile(buffer: Buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

test('imports photos with the camera denied and reaches a report through the model', async ({
  app,
}) => {
  await app.launchWithVehicle('denied=camera');
  await app.startCheck('paint');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await app.chooseFiles('Import from library', [SCRATCH_PATH, getSamplePath('paint', 'clean')]);
  await app.analyzePhotos('paint', 2);

  await expect(app.getHeading('1 scratch').first()).toBeVisible();
});

test('keeps the other photos when one file is corrupt', async ({ app }) => {
  await app.launchWithVehicle();
  await app.startCheck('paint');
  await app.chooseFiles('Import from library', [
    createJpegFile(Buffer.from('not a photo')),
    createJpegFile(await sharp(SCRATCH_PATH).toBuffer()),
  ]);

  await expect(app.getText("We couldn't read this file")).toBeVisible();
  await expect(app.getButton('Analyse 1 photo')).toBeEnabled();
});

test('reports "No car body found" for a landscape', async ({ app }) => {
  await app.launchWithVehicle('photo=not-a-car');
  await app.startCheck('paint');
  await app.tapButton('Take photo');
  await app.analyzePhotos('paint', 1);

  await expect(app.getHeading('No car body found')).toBeVisible();
});

test('adds damage that the user draws on the photo', async ({ app, page }) => {
  await app.launchWithVehicle('photo=clean');
  await app.startCheck('paint');
  await app.tapButton('Take photo');
  await app.analyzePhotos('paint', 1);
  await app.tapButton('Mark damage');
  await app.chooseOption('Dent');
  const photo = await page.getByRole('img', { name: 'Drag across the damage' }).boundingBox();
  await page.mouse.move(photo.x + 40, photo.y + 40);
  await page.mouse.down();
  await page.mouse.move(photo.x + 240, photo.y + 100, { steps: 10 });
  await page.mouse.up();
  await app.tapButton('Add to report');

  await expect(app.getHeading('1 dent').first()).toBeVisible();
  await expect(page.getByTestId('finding-box')).toHaveAttribute('width', '200');
});

const PHOTO_VARIANTS = {
  landscape: { encode: () => sharp(SCRATCH_PATH), center: SCRATCH_CENTER },
  portrait: {
    encode: () => sharp(SCRATCH_PATH).extract({ left: 0, top: 0, width: 640, height: 768 }),
    center: { x: SCRATCH_CENTER.x * (1024 / 640), y: SCRATCH_CENTER.y },
  },
  'EXIF-rotated': {
    encode: () => sharp(SCRATCH_PATH).rotate(-90).withMetadata({ orientation: 6 }),
    center: SCRATCH_CENTER,
  },
};
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];

for (const [name, { encode, center }] of Object.entries(PHOTO_VARIANTS)) {
  test(`keeps the box on the scratch in the ${name} photo, on phone and tablet`, async ({
    app,
    page,
  }) => {
    await app.launchWithVehicle('denied=camera');
    await app.startCheck('paint');
    await app.chooseFiles('Import from library', createJpegFile(await encode().toBuffer()));
    await app.analyzePhotos('paint', 1);
    await app.waitForReport();

    async function measureCenterError() {
      const photo = await page.getByRole('img', { name: /1 of 1/ }).boundingBox();
      const box = await page.getByTestId('finding-box').first().boundingBox();
      return Math.hypot(
        (box.x + box.width / 2 - photo.x) / photo.width - center.x,
        (box.y + box.height / 2 - photo.y) / photo.height - center.y,
      );
    }
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await expect.poll(measureCenterError).toBeLessThan(0.08);
    }
  });
}
