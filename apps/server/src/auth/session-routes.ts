import { refreshSessionEndpoint, signOutEndpoint } from '@daily-routine/domain/accounts/endpoints';
import type { FastifyInstance } from 'fastify';
import { loadAccount } from '../accounts/load-account';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { reportChildSignOut } from '../devices/report-sign-out';
import { UnauthorizedError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';
import { clearRefreshCookie, readRefreshCookie, setRefreshCookie } from './refresh-cookie';
import { endSession, findSession, renewSession } from './session-lifecycle';

async function signOutSession(transaction: Database, refreshToken: string): Promise<void> {
  const session = await findSession(transaction, refreshToken);
  if (session === undefined) {
    return;
  }
  await endSession(transaction, session.id);
  if (session.role === 'child') {
    await reportChildSignOut(transaction, session.userId);
  }
}

export function registerSessionRoutes(
  server: FastifyInstance,
  { database, config, clock, accessTokens }: ServerContext,
): void {
  registerEndpoint(
    server,
    refreshSessionEndpoint,
    async ({ body, request, reply }) => {
      const refreshToken = body.refreshToken ?? readRefreshCookie(request) ?? '';
      const claims = await renewSession(database, refreshToken, clock.getNow());
      if (claims === undefined) {
        throw new UnauthorizedError('The refresh token has no live session.', 'session_ended');
      }
      if (body.refreshToken === undefined) {
        setRefreshCookie(reply, config, refreshToken);
      }
      return {
        accessToken: await accessTokens.sign(claims),
        account: await loadAccount(database, claims),
      };
    },
    // An urgent alert may need a new access token first, so no limit may refuse this.
    { rateLimit: false },
  );

  registerEndpoint(server, signOutEndpoint, async ({ body, request, reply }) => {
    const refreshToken = body.refreshToken ?? readRefreshCookie(request) ?? '';
    await database
      .transaction()
      .execute((transaction) => signOutSession(transaction, refreshToken));
    if (body.refreshToken === undefined) {
      clearRefreshCookie(reply, config);
    }
    return {};
  });
}
