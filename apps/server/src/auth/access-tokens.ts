import { subtle } from 'node:crypto';
import type { Clock } from '@daily-routine/domain/common/clock';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { jwtVerify, SignJWT } from 'jose';
import { UnauthorizedError } from '../http/errors';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_CACHED_TOKEN_COUNT = 10_000;

export interface AccessTokenClaims {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(claims: AccessTokenClaims): Promise<string>;
  /** @throws UnauthorizedError if `accessToken` is malformed, forged or expired. */
  verify(accessToken: string): Promise<AccessTokenClaims>;
}

export async function createAccessTokens(secret: string, clock: Clock): Promise<AccessTokens> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);
  // A device sends one token many times, and each check of its signature uses the thread pool.
  const verifiedTokens = new Map<string, { claims: AccessTokenClaims; expiryMs: number }>();

  return {
    sign({ userId, sessionId }) {
      return new SignJWT({ sub: userId, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(addMilliseconds(clock.getNow(), ACCESS_TOKEN_LIFETIME_MS)))
        .sign(key);
    },

    async verify(accessToken) {
      const currentDate = new Date(clock.getNow());
      const verifiedToken = verifiedTokens.get(accessToken);
      if (verifiedToken !== undefined && currentDate.getTime() < verifiedToken.expiryMs) {
        return verifiedToken.claims;
      }
      if (verifiedTokens.size >= MAX_CACHED_TOKEN_COUNT) {
        verifiedTokens.clear();
      }
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(accessToken, key, {
          algorithms: ['HS256'],
          currentDate,
        });
        const claims = { userId: payload.sub, sessionId: payload.sid };
        verifiedTokens.set(accessToken, { claims, expiryMs: (payload.exp ?? 0) * SECOND_MS });
        return claims;
      } catch {
        throw new UnauthorizedError(
          'The access token is missing, invalid or expired.',
          'invalid_token',
        );
      }
    },
  };
}
