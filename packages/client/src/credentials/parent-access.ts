import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import {
  computeVerifier,
  deriveCardKey,
  type ParentKey,
} from '@daily-routine/domain/credentials/keys';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HouseholdContext } from '../household/household-context';
import type { Replica } from '../sync/replica';

const MAX_PIN_ATTEMPTS = 5;
const LOCKOUT_DURATION_MS = 5 * MINUTE_MS;

const lockoutSchema = v.object({ failureCount: v.number(), lockedUntil: v.nullable(v.string()) });
type Lockout = v.InferOutput<typeof lockoutSchema>;
const noLockout: Lockout = { failureCount: 0, lockedUntil: null };

interface ParentAccessState extends Lockout {
  /** Set while parent mode is unlocked on a child's phone. It is never stored. */
  parentModeKey: ParentKey | null;
}

type PinCheckResult =
  | { status: 'correct'; parentKey: ParentKey }
  | { status: 'wrong'; remainingAttempts: number }
  | { status: 'locked' };

/** Checks, without the network, that a parent is present at the child's phone. */
export interface ParentAccess {
  store: StoreApi<ParentAccessState>;
  /** @throws Error if the household has no PIN. */
  checkPin(digits: string): Promise<PinCheckResult>;
  /** Returns null if `tagId` is not the registered card. */
  checkCard(tagId: string): ParentKey | null;
  /** Shortens a lockout that a backward clock change has made longer than its duration. */
  capLockout(): void;
  unlockParentMode(parentKey: ParentKey): void;
  lockParentMode(): void;
}

export function createParentAccess(
  { storage, keyPrefix, clock, dependencies }: HouseholdContext,
  replicaStore: Replica['store'],
): ParentAccess {
  const lockoutKey = `${keyPrefix}pin-lockout`;
  const store = createStore<ParentAccessState>(() => ({
    ...(storage.readValue(lockoutKey, lockoutSchema) ?? noLockout),
    parentModeKey: null,
  }));

  function setLockout(lockout: Lockout): void {
    storage.writeValue(lockoutKey, lockout);
    store.setState(lockout);
  }

  function getLockoutEnd(): string {
    return addMilliseconds(clock.getNow(), LOCKOUT_DURATION_MS);
  }

  function recordFailure(): PinCheckResult {
    const failureCount = store.getState().failureCount + 1;
    if (failureCount >= MAX_PIN_ATTEMPTS) {
      setLockout({ failureCount: 0, lockedUntil: getLockoutEnd() });
      return { status: 'locked' };
    }
    setLockout({ failureCount, lockedUntil: null });
    return { status: 'wrong', remainingAttempts: MAX_PIN_ATTEMPTS - failureCount };
  }

  return {
    store,
    async checkPin(digits) {
      const pin = replicaStore.getState().confirmedState?.household.pin;
      if (!pin) {
        throw new Error('checkPin requires household.pin to be set');
      }
      const { lockedUntil } = store.getState();
      if (lockedUntil !== null && clock.getNow() < lockedUntil) {
        return { status: 'locked' };
      }
      const key = await dependencies.cryptography.deriveKey(digits, pin.salt, pin.iterationCount);
      if (computeVerifier(key) !== pin.verifier) {
        return recordFailure();
      }
      setLockout(noLockout);
      return { status: 'correct', parentKey: { kind: 'pin', key } };
    },
    checkCard(tagId) {
      const key = deriveCardKey(tagId);
      const card = replicaStore.getState().confirmedState?.household.card;
      return computeVerifier(key) === card?.verifier ? { kind: 'nfc', key } : null;
    },
    capLockout() {
      const { lockedUntil } = store.getState();
      if (lockedUntil !== null && lockedUntil > getLockoutEnd()) {
        setLockout({ failureCount: 0, lockedUntil: getLockoutEnd() });
      }
    },
    unlockParentMode: (parentModeKey) => store.setState({ parentModeKey }),
    lockParentMode: () => store.setState({ parentModeKey: null }),
  };
}
