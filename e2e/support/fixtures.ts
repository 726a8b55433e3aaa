import { test as baseTest, expect } from '@playwright/test';

import { getLanguageForLocale } from '@/domain/settings/settings';

import { AppDriver } from './appDriver';

/** Provides `app`, and fails a test during which the page throws or logs an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    // Without Metro's sockets, saving a file cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(new AppDriver(page, getLanguageForLocale(locale ?? 'en')));
    expect(errors).toEqual([]);
  },
});
