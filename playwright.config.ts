import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Playwright adds a file extension to a workspace import only if a tsconfig maps its path.
  tsconfig: 'e2e/tsconfig.paths.json',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  // Three keep two cores busy. More could exceed the 100 connections that PostgreSQL allows.
  workers: 3,
  forbidOnly: process.env.CI !== undefined,
  timeout: 120_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
