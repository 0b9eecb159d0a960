import type { ParentKey } from '@daily-routine/domain/credentials/keys';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useHouseholdClient, useHouseholdState } from '../household/hooks';
import { useSecondsUntil } from '../time/hooks';

export interface PinEntry {
  /** Null if the household has no PIN yet. */
  pinLength: number | null;
  enteredCount: number;
  isChecking: boolean;
  /** Set after a wrong PIN, until the next digit. */
  remainingAttempts: number | null;
  /** 0 unless entry is locked. */
  lockedSeconds: number;
  /** Checks the PIN when `digit` completes it. */
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

/** The state of a PIN pad. `onCorrect` receives the key that signs the parent's mutations. */
export function usePinEntry(onCorrect: (parentKey: ParentKey) => void): PinEntry {
  const { parentAccess } = useHouseholdClient();
  const pinLength = useHouseholdState().household.pin?.length ?? null;
  const lockedSeconds = useSecondsUntil(
    useStore(parentAccess.store, ({ lockedUntil }) => lockedUntil),
  );
  const [digits, setDigits] = useState('');
  const [remainingAttempts, setRemainingAttempts] = useState<number | null>(null);
  const isChecking = digits.length === pinLength;

  useEffect(() => parentAccess.capLockout(), [parentAccess, lockedSeconds]);
  // A PIN of another length can arrive from the server while digits are entered.
  useEffect(() => setDigits(''), [pinLength]);

  async function checkDigits(pin: string): Promise<void> {
    const result = await parentAccess.checkPin(pin).finally(() => setDigits(''));
    if (result.status === 'correct') {
      onCorrect(result.parentKey);
    } else if (result.status === 'wrong') {
      setRemainingAttempts(result.remainingAttempts);
    }
  }

  return {
    pinLength,
    enteredCount: digits.length,
    isChecking,
    remainingAttempts,
    lockedSeconds,
    appendDigit(digit) {
      if (isChecking || lockedSeconds > 0) {
        return;
      }
      const enteredDigits = digits + digit;
      setDigits(enteredDigits);
      setRemainingAttempts(null);
      if (enteredDigits.length === pinLength) {
        void checkDigits(enteredDigits);
      }
    },
    deleteDigit() {
      if (!isChecking) {
        setDigits(digits.slice(0, -1));
      }
    },
  };
}
