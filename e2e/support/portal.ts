import { createSession } from '@daily-routine/server/src/auth/session-lifecycle';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Actor } from '../../dev/seed/actors';
import type { DevServer } from '../../dev/server';
import type { BrowserPages } from './browser-pages';

interface PortalOptions extends BrowserContextOptions {
  path?: string;
}

/** Opens the portal in a new browser, signed in as `user` unless that is null. */
export type OpenPortal = (user: Actor | null, options?: PortalOptions) => Promise<Page>;

export function createPortalOpener(server: DevServer, pages: BrowserPages): OpenPortal {
  return async (user, { path = '/', ...contextOptions } = {}) => {
    const page = await pages.openPage({
      baseURL: server.apiUrl,
      viewport: { width: 1440, height: 900 },
      ...contextOptions,
    });
    if (user !== null) {
      const { refreshToken } = await createSession(
        server.apiServer.context.database,
        { userId: user.id, clientKind: 'portal', deviceName: 'Chrome on Linux' },
        server.clock.getNow(),
      );
      await page.context().addCookies([
        {
          name: 'refresh_token',
          value: refreshToken,
          domain: 'localhost',
          path: '/api/auth',
          httpOnly: true,
        },
      ]);
    }
    await page.goto(path);
    return page;
  };
}
