import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { test as serverTest } from '../testing/fixtures';

const INDEX_HTML = '<!doctype html>';

const portalDirectory = await mkdtemp(path.join(tmpdir(), 'portal-'));
await mkdir(path.join(portalDirectory, 'assets'));
await writeFile(path.join(portalDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(portalDirectory, 'assets/index-1a2b.js'), '');

const test = serverTest.extend('configOverrides', { portalDirectory, maxRequestsPerMinute: 1 });
test.afterAll(() => rm(portalDirectory, { recursive: true }));

test.for(['/', '/admin/households?search=a.b'])(
  '%s serves index.html, to be revalidated',
  async (url, { server }) => {
    const { statusCode, body, headers } = await server.inject(url);

    expect([statusCode, body, headers['cache-control']]).toEqual([200, INDEX_HTML, 'no-cache']);
  },
);

test('an asset is cached as immutable', async ({ server }) => {
  const { headers } = await server.inject('/assets/index-1a2b.js');

  expect(headers['cache-control']).toContain('immutable');
});

test.for(['/api/missing', '/assets/missing.js'])('%s is a 404', async (url, { server }) => {
  expect((await server.inject(url)).json().code).toBe('not_found');
});

test('files do not count towards the rate limit', async ({ server }) => {
  await server.inject('/');

  expect((await server.inject('/')).statusCode).toBe(200);
});
