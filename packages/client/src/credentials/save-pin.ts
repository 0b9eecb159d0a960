import { PIN_ITERATION_COUNT } from '@daily-routine/domain/credentials/schemas';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import type { Cryptography } from '../dependencies';
import type { HouseholdClient } from '../household/household-client';

/** Sets the household's PIN. Only the derived key leaves the device. Needs the network. */
export async function savePin(
  household: HouseholdClient,
  cryptography: Cryptography,
  digits: string,
): Promise<Outcome> {
  const salt = cryptography.createUuid();
  const key = await cryptography.deriveKey(digits, salt, PIN_ITERATION_COUNT);
  const outcome = await household.submitMutation('setPin', {
    salt,
    key,
    iterationCount: PIN_ITERATION_COUNT,
    length: digits.length,
  });

  const { parentAccess } = household;
  if (outcome.status === 'applied' && parentAccess.store.getState().parentModeKey !== null) {
    // Parent mode stays open, and its next edit must be signed with the new key.
    parentAccess.unlockParentMode({ kind: 'pin', key });
  }
  return outcome;
}
