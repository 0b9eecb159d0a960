import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerConfig } from '../config';
import { INACTIVITY_LIMITS_MS } from './session-lifecycle';

const COOKIE_NAME = 'refresh_token';

function getCookieOptions({ publicUrl }: ServerConfig): CookieSerializeOptions {
  return {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
  };
}

export function readRefreshCookie(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE_NAME];
}

export function setRefreshCookie(
  reply: FastifyReply,
  config: ServerConfig,
  refreshToken: string,
): void {
  const maxAge = INACTIVITY_LIMITS_MS.portal / SECOND_MS;
  reply.setCookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(config), maxAge });
}

export function clearRefreshCookie(reply: FastifyReply, config: ServerConfig): void {
  reply.clearCookie(COOKIE_NAME, getCookieOptions(config));
}
