import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const SERVICE_TESTS = 'apps/server/src/services/**/*.test.ts';

// With `isolate: false` a worker imports each module once, so a test must restore what it changes.
export default defineConfig({
  test: {
    // The default leaves one of two cores idle, and on many cores it exceeds PostgreSQL's default
    // limit of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'packages', include: ['packages/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: [...defaultExclude, SERVICE_TESTS],
          globalSetup: 'apps/server/src/testing/global-setup.ts',
          isolate: false,
        },
      },
      // These must stay isolated: Expo's SDK reads the URL of its stub once, when it is imported.
      { extends: true, test: { name: 'services', include: [SERVICE_TESTS] } },
      {
        extends: true,
        test: { name: 'simulation', include: ['reliability/simulation/*.test.ts'] },
      },
    ],
  },
});
