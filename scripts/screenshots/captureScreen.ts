import { expect, test, type Download, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findLayoutProblems } from './findLayoutProblems';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_SIZE = { width: 390, height: 844 };
const SIZES = [{ width: 320, height: 568 }, { width: 1024, height: 768 }, PHONE_SIZE];
const LAYOUT_DELAY_MS = 400;

export function getOutputPath(directoryName: string, fileName: string): string {
  return path.join(OUTPUT_DIRECTORY, test.info().project.name, directoryName, fileName);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return overflows.at(-1) ?? 0;
  });
}

/** Saves the current screen at each size, and at phone width with all of its scrolled content. */
export async function captureBusyScreen(page: Page, name: string): Promise<void> {
  async function saveScreenshot(directoryName: string, size: typeof PHONE_SIZE) {
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: getOutputPath(directoryName, `${name}.png`) });
    expect.soft(await findLayoutProblems(page), `${directoryName}/${name}`).toEqual([]);
  }

  for (const size of SIZES) await saveScreenshot(`${size.width}x${size.height}`, size);
  const overflow = await measureScrollOverflow(page);
  if (overflow === 0) return;
  await saveScreenshot('full-height', { ...PHONE_SIZE, height: PHONE_SIZE.height + overflow });
  await page.setViewportSize(PHONE_SIZE);
}

/** Like `captureBusyScreen`, once nothing on the screen is loading. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await captureBusyScreen(page, name);
}

/** Prints the HTML that the development entry downloads instead of a PDF. */
export async function capturePdf(download: Download, name: string): Promise<void> {
  const page = await download.page().context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  for (const format of ['A4', 'Letter']) {
    await page.pdf({ path: getOutputPath('pdf', `${name}-${format}.pdf`), format });
  }
  await page.close();
}
