import { chromium, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 900_000;

/** Opens the app once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    await page.goto('/', { timeout: BUILD_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
