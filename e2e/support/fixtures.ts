import fastifyStatic from '@fastify/static';
import { expect } from '@playwright/test';
import Fastify from 'fastify';
import { listenOnLoopback } from '../../dev/server';
import { createBrowserPages, type BrowserPages } from './browser-pages';
import { PREVIEW_BUILD_DIRECTORY } from './builds';
import { createPhoneOpener, type OpenPhone } from './phone';
import { createPortalOpener, type OpenPortal } from './portal';
import { serverTest } from './server-fixtures';
import { createTestClock, type TestClock } from './test-clock';

interface BrowserFixtures {
  pages: BrowserPages;
  clock: TestClock;
  openPortal: OpenPortal;
  openPhone: OpenPhone;
}

export { expect };

export const test = serverTest.extend<BrowserFixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, use) => {
      const staticServer = Fastify({ forceCloseConnections: true });
      await staticServer.register(fastifyStatic, { root: PREVIEW_BUILD_DIRECTORY });
      await use(await listenOnLoopback(staticServer, 0));
      await staticServer.close();
    },
    { scope: 'worker' },
  ],

  pages: async ({ browser, server }, use) => {
    const pages = createBrowserPages(browser, server);
    await use(pages);
    await Promise.all(pages.listContexts().map((context) => context.close()));
    expect(
      pages.uncaughtErrors.map(({ stack, message }) => stack ?? message),
      'uncaught errors in pages',
    ).toEqual([]);
  },

  clock: ({ server, pages }, use) => use(createTestClock(server, pages)),
  openPortal: ({ server, pages }, use) => use(createPortalOpener(server, pages)),
  openPhone: ({ server, pages, previewUrl }, use) =>
    use(createPhoneOpener(server, pages, previewUrl)),
});
