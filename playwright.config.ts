import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Playwright adds a file extension to a workspace import only if a tsconfig maps its path.
  tsconfig: 'e2e/tsconfig.paths.json',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  timeout: 90_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
