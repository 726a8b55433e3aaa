import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
  use: { ...testConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [{ name: 'en' }, { name: 'zh-Hans', use: { locale: 'zh-CN' } }],
});
