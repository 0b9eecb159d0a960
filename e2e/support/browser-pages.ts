import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { DevServer } from '../../dev/server';

/** The pages of one test. Each has its own storage, and its own clock set to the server's. */
export interface BrowserPages {
  uncaughtErrors: Error[];
  openPage(options: BrowserContextOptions): Promise<Page>;
  listContexts(): BrowserContext[];
}

export function createBrowserPages(browser: Browser, server: DevServer): BrowserPages {
  const contexts = new Set<BrowserContext>();
  const uncaughtErrors: Error[] = [];

  return {
    uncaughtErrors,
    listContexts: () => [...contexts],
    async openPage(options) {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.add(context);
      context.on('close', () => contexts.delete(context));
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.clock.install({ time: server.clock.getNow() });
      return context.newPage();
    },
  };
}
