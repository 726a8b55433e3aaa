import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.E2E_PORT ?? 8091);
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${BROWSER_COMMANDS.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/buildBundle'),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: `npm run dev -- -- --port ${PORT}`,
    cwd: __dirname,
    env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    url: `http://localhost:${PORT}`,
    timeout: 120_000,
    reuseExistingServer: !process.env.CI,
  },
});
