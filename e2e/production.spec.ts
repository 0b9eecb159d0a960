import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { systemClock } from '@daily-routine/domain/common/clock';
import { startStubServer } from '@daily-routine/server/src/services/testing/stub-server';
import { test as baseTest, expect } from '@playwright/test';
import { createThrowawayDatabase } from '../dev/database';
import { ROOT_DIRECTORY } from '../dev/environment';
import { startSmtpInbox, type SmtpInbox } from '../dev/inbox/smtp-inbox';
import {
  runProductionBuild,
  SERVER_OUTPUT_DIRECTORY,
  startProductionServer,
} from '../dev/production-server';
import { signIn } from './support/sign-in';

const ADMIN_EMAIL = 'morgan@example.com';
const PORTAL_ASSETS_DIRECTORY = join(ROOT_DIRECTORY, 'apps/portal/dist/assets');

const test = baseTest.extend<{ databaseUrl: string; inbox: SmtpInbox; serverUrl: string }>({
  databaseUrl: async ({}, use) => {
    const database = await createThrowawayDatabase();
    await use(database.url);
    await database.drop();
  },
  inbox: async ({}, use) => {
    const inbox = await startSmtpInbox(systemClock);
    await use(inbox);
    await inbox.close();
  },
  serverUrl: async ({ databaseUrl, inbox: { smtpUrl } }, use) => {
    const stub = await startStubServer();
    const server = await startProductionServer({
      databaseUrl,
      smtpUrl,
      pushUrl: stub.url,
      tomTomUrl: stub.url,
    });
    await use(server.url);
    await server.stop('SIGKILL');
    stub.close();
  },
});

/** esbuild writes each module's path in a comment above its code. */
function listServerModules(): string[] {
  return readdirSync(SERVER_OUTPUT_DIRECTORY)
    .map((name) => readFileSync(join(SERVER_OUTPUT_DIRECTORY, name), 'utf8'))
    .flatMap((code) => code.match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [])
    .map((path) => join('apps/server', path));
}

function listPortalModules(): string[] {
  return readdirSync(PORTAL_ASSETS_DIRECTORY)
    .filter((name) => name.endsWith('.js.map'))
    .map((name) => readFileSync(join(PORTAL_ASSETS_DIRECTORY, name), 'utf8'))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources)
    .map((path) => relative(ROOT_DIRECTORY, join(PORTAL_ASSETS_DIRECTORY, path)));
}

function isDevelopmentModule(path: string): boolean {
  return /^dev\/|^(apps|packages)\/.*\/testing\//.test(path);
}

// The tests share one worker, so that the build runs once.
test.describe.configure({ mode: 'default' });

// Hidden source maps name the portal's modules and leave its scripts unchanged.
test.beforeAll(() => runProductionBuild(['--sourcemap=hidden']));

test('the first administrator signs in to the production build', async ({
  serverUrl,
  databaseUrl,
  inbox,
  page,
}) => {
  await promisify(execFile)(process.execPath, ['create-admin.js', ADMIN_EMAIL], {
    cwd: SERVER_OUTPUT_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });
  await page.goto(serverUrl);

  await signIn(page, { inbox }, ADMIN_EMAIL);

  await expect(page.getByRole('button', { name: 'New household' })).toBeVisible();
});

test('the server build contains nothing from dev/', () => {
  const modulePaths = listServerModules();

  expect(modulePaths).toContain('apps/server/src/main.ts');
  expect(modulePaths.filter(isDevelopmentModule)).toEqual([]);
});

test('the portal build contains nothing from dev/', () => {
  const modulePaths = listPortalModules();

  expect(modulePaths).toContain('apps/portal/src/main.tsx');
  expect(modulePaths.filter(isDevelopmentModule)).toEqual([]);
});
