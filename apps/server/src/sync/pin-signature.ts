import { randomUUID } from 'node:crypto';
import { findSigningKey, type StoredKey } from '@daily-routine/domain/credentials/stored-keys';
import { rejectMutation } from '@daily-routine/domain/sync/mutator';
import type { ServerContext } from '../context';
import { RateLimitedError } from '../http/errors';
import { countRemainingSignatureAttempts, recordResults } from './mutation-results';

/**
 * Checks a `parentSignature` on a request that is not a mutation, under the same attempt limit.
 * @throws RateLimitedError if the household has no attempts left.
 */
export function isValidPinSignature(
  { database, clock }: ServerContext,
  householdId: string,
  signedBody: { body: string; signature: string },
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const { credentialKeys } = await transaction
      .selectFrom('households')
      .select('credentialKeys')
      .where('id', '=', householdId)
      .forNoKeyUpdate()
      .$castTo<{ credentialKeys: StoredKey[] }>()
      .executeTakeFirstOrThrow();
    const now = clock.getNow();
    if ((await countRemainingSignatureAttempts(transaction, householdId, now)) <= 0) {
      throw new RateLimitedError(`Too many invalid signatures: householdId=${householdId}`);
    }
    const signingKey = findSigningKey(credentialKeys, signedBody);
    if (signingKey === undefined) {
      const outcome = rejectMutation('invalid_signature', 'parentSignature matches no key');
      await recordResults(transaction, householdId, [{ id: randomUUID(), outcome }], now);
    }
    return signingKey?.kind === 'pin' && signingKey.replacedAt === null;
  });
}
