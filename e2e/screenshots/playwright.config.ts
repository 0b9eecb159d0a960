import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

/** `npm run screenshots -- portal/tasks` captures one feature and keeps the other images. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  // `npm test` collects only *.spec.ts, so it never runs these files.
  testMatch: '*.screenshots.ts',
  tsconfig: '../tsconfig.paths.json',
  globalSetup: '../support/global-setup.ts',
  globalTeardown: './support/write-index-page.ts',
  timeout: 600_000,
});
