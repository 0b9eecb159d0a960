import { HOUR_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { normalizeIP } from '@fastify/rate-limit';
import type { ServerContext } from '../context';
import { incrementCounter, resetCounters } from '../database/rate-limit-counters';
import { RateLimitedError } from '../http/errors';
import { computeKeyedHash } from './keyed-hash';

/**
 * Every limit counts per email address, known or not. The tight ones also count per IP address, so
 * a stranger who targets a family's address exhausts only their own allowance.
 */
const SIGN_IN_LIMITS = {
  codeRequestsPerIp: { maxCount: 5, windowMs: 15 * MINUTE_MS, isPerIp: true },
  codeRequests: { maxCount: 30, windowMs: HOUR_MS, isPerIp: false },
  codeAttemptsPerIp: { maxCount: 10, windowMs: 15 * MINUTE_MS, isPerIp: true },
};

type LimitName = keyof typeof SIGN_IN_LIMITS;

interface Requester {
  email: string;
  ip: string;
}

function getCounterKey(secret: string, limitName: LimitName, { email, ip }: Requester): string {
  const network = SIGN_IN_LIMITS[limitName].isPerIp ? normalizeIP(ip) : '';
  return computeKeyedHash(secret, [limitName, email, network]);
}

/** @throws RateLimitedError if this request exceeds the limit. */
export async function enforceSignInLimit(
  { database, config, clock }: ServerContext,
  limitName: LimitName,
  requester: Requester,
): Promise<void> {
  const { maxCount, windowMs } = SIGN_IN_LIMITS[limitName];
  const key = getCounterKey(config.secret, limitName, requester);
  if ((await incrementCounter(database, key, windowMs, clock.getNow())) > maxCount) {
    throw new RateLimitedError(`Too many sign-in requests: limit=${limitName}`);
  }
}

export async function resetSignInLimits(
  { database, config }: ServerContext,
  requester: Requester,
): Promise<void> {
  const limitNames = Object.keys(SIGN_IN_LIMITS) as LimitName[];
  const keys = limitNames.map((limitName) => getCounterKey(config.secret, limitName, requester));
  await resetCounters(database, keys);
}
