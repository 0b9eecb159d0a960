import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    globalSetup: 'global-setup.ts',
    reporters: 'verbose',
    hookTimeout: 300_000,
    // A scenario holds about 60 database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 1,
  },
});
