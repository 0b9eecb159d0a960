import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Role } from '@daily-routine/domain/accounts/schemas';
import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { computeKeyedHash } from './keyed-hash';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

export interface CodeAttempt {
  /** An `emailed` code signs in the owner of `email`; a `displayed` one signs in their child. */
  codeKind: 'emailed' | 'displayed';
  email: string;
  code: string;
}

/**
 * Creates a code that signs in `userId` when it is entered with the address of `recipientId`.
 * Earlier codes stay valid until they expire, because emails can arrive late or out of order.
 */
export async function issueCode(
  { database, config, clock }: ServerContext,
  { userId, recipientId }: { userId: string; recipientId: string },
): Promise<{ code: string; expiresAt: string }> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = computeKeyedHash(config.secret, [userId, code]);
  const expiresAt = addMilliseconds(clock.getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await database
    .insertInto('signInCodes')
    .values({ userId, recipientId, codeHash, expiresAt })
    .execute();
  return { code, expiresAt };
}

/**
 * Returns the user whom `attempt` signs in. Otherwise counts a failure against each live code and
 * returns null. The codes stay locked, so concurrent attempts are checked one at a time.
 */
export async function verifyCode(
  { config, clock }: ServerContext,
  transaction: Database,
  attempt: CodeAttempt,
): Promise<{ userId: string; role: Role } | null> {
  const liveCodes = await transaction
    .selectFrom('signInCodes')
    .innerJoin('users', 'users.id', 'signInCodes.userId')
    .innerJoin('users as recipients', 'recipients.id', 'signInCodes.recipientId')
    .select(['signInCodes.id', 'signInCodes.codeHash', 'signInCodes.userId', 'users.role'])
    .where('recipients.email', '=', attempt.email)
    .whereRef('users.id', attempt.codeKind === 'emailed' ? '=' : '<>', 'recipients.id')
    .where('users.active', '=', true)
    .where('signInCodes.expiresAt', '>', clock.getNow())
    .where('signInCodes.attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .orderBy('signInCodes.id')
    .forUpdate('signInCodes')
    .execute();

  const match = liveCodes.find(
    ({ userId, codeHash }) => codeHash === computeKeyedHash(config.secret, [userId, attempt.code]),
  );
  if (match === undefined && liveCodes.length > 0) {
    const codeIds = liveCodes.map((liveCode) => liveCode.id);
    await transaction
      .updateTable('signInCodes')
      .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where('id', 'in', codeIds)
      .execute();
  }
  return match ?? null;
}

/** Deletes the codes that sign in `userId`. */
export async function deleteCodesForUser(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('userId', '=', userId).execute();
}

/** Deletes the codes that sign in `userId`, and those that they displayed for a child. */
export async function revokeCodes(transaction: Database, userId: string): Promise<void> {
  await transaction
    .deleteFrom('signInCodes')
    .where((eb) => eb.or({ userId, recipientId: userId }))
    .execute();
}
