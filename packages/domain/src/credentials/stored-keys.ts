import { DAY_MS, getMillisecondsBetween } from '../common/dates';
import type { Change } from '../household/changes';
import { rejectMutation } from '../sync/mutator';
import { getMutator, type ParsedMutation } from '../sync/parse-mutation';
import type { Rejection } from '../sync/schemas';
import { computeSignature, type ParentKey } from './keys';
import type { CredentialKind } from './schemas';

/** How long a replaced key still verifies the validations that were made before its replacement. */
const REPLACED_KEY_LIFETIME_MS = 7 * DAY_MS;

/** A key as the server stores it. */
export interface StoredKey extends ParentKey {
  replacedAt: string | null;
}

interface SignedBody {
  body: string;
  signature: string;
}

/** Returns the most recent of `keys` that produces `signature`, which may be a replaced key. */
export function findSigningKey(
  keys: readonly StoredKey[],
  { body, signature }: SignedBody,
): StoredKey | undefined {
  // Comparing keyed digests of both values keeps the comparison time from leaking the signature.
  return keys.findLast(
    ({ key }) =>
      computeSignature(key, computeSignature(key, body)) === computeSignature(key, signature),
  );
}

export function verifyMutationSignature(
  keys: readonly StoredKey[],
  mutation: ParsedMutation,
  signedBody: SignedBody,
  now: string,
): { status: 'verified'; kind: CredentialKind } | Rejection {
  const message = 'The PIN or card has changed. A parent needs to do this again.';
  const signingKey = findSigningKey(keys, signedBody);
  if (signingKey === undefined) {
    return rejectMutation('invalid_signature', message);
  }
  if (signingKey.replacedAt !== null) {
    const isEarlierValidation =
      getMutator(mutation).requiredRole === 'validator' &&
      mutation.createdAt <= signingKey.replacedAt;
    if (!isEarlierValidation || isKeyExpired(signingKey, now)) {
      return rejectMutation('credential_replaced', message);
    }
  }
  return { status: 'verified', kind: signingKey.kind };
}

/** Applies the `replace_key` entries of `changes`, and drops the keys that have expired. */
export function applyKeyChanges(
  keys: StoredKey[],
  changes: readonly Change[],
  now: string,
): StoredKey[] {
  let updatedKeys = keys;
  for (const { kind, key } of changes.filter((change) => change.type === 'replace_key')) {
    updatedKeys = updatedKeys
      .filter((storedKey) => !isKeyExpired(storedKey, now))
      .map((storedKey) =>
        storedKey.kind === kind
          ? { ...storedKey, replacedAt: storedKey.replacedAt ?? now }
          : storedKey,
      );
    if (key !== null) {
      updatedKeys.push({ kind, key, replacedAt: null });
    }
  }
  return updatedKeys;
}

function isKeyExpired({ replacedAt }: StoredKey, now: string): boolean {
  return replacedAt !== null && getMillisecondsBetween(replacedAt, now) > REPLACED_KEY_LIFETIME_MS;
}
