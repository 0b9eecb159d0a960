import { useClient } from '@daily-routine/client/client-context';
import { useSubmitMutation } from '@daily-routine/client/household/hooks';
import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import { deriveCardKey } from '@daily-routine/domain/credentials/keys';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform-context';
import { cardPrompt, READ_TIMEOUT_SECONDS } from '../validate/use-card-check';

/** ISO/IEC 14443-3 reserves four-byte IDs that start with 08 for tags that pick a new one each time. */
const RANDOM_TAG_ID_PATTERN = /^08[0-9A-F]{6}$/;

export type RegistrationFailure =
  'random_id' | 'mismatch' | 'timeout' | 'unreadable' | 'unavailable';

export type RegistrationState =
  | { status: 'idle' | 'saving' }
  | { status: 'reading'; endsAt: string }
  | { status: 'failed'; failure: RegistrationFailure }
  | { status: 'rejected'; message: string };

interface CardRegistration {
  state: RegistrationState;
  isSecondScan: boolean;
  scanCard(): Promise<void>;
  cancelScan(): void;
}

/** Registers a card once two scans have read the same ID. A failed read repeats only that scan. */
export function useCardRegistration(onRegistered: () => void): CardRegistration {
  const { nfcReader } = usePlatform();
  const { clock } = useClient();
  const submitMutation = useSubmitMutation();
  const [state, setState] = useState<RegistrationState>({ status: 'idle' });
  const [firstTagId, setFirstTagId] = useState<string | null>(null);

  useEffect(() => () => nfcReader.cancelRead(), [nfcReader]);

  function restartRegistration(failure: RegistrationFailure): void {
    setFirstTagId(null);
    setState({ status: 'failed', failure });
  }

  async function saveCard(tagId: string): Promise<void> {
    setState({ status: 'saving' });
    const outcome = await submitMutation('registerCard', { key: deriveCardKey(tagId) });
    if (outcome.status === 'applied') {
      onRegistered();
    } else {
      setState(outcome);
    }
  }

  async function handleTag(tagId: string): Promise<void> {
    if (RANDOM_TAG_ID_PATTERN.test(tagId)) {
      restartRegistration('random_id');
    } else if (firstTagId === null) {
      setFirstTagId(tagId);
      setState({ status: 'idle' });
    } else if (tagId === firstTagId) {
      await saveCard(tagId);
    } else {
      restartRegistration('mismatch');
    }
  }

  return {
    state,
    isSecondScan: firstTagId !== null,
    cancelScan: () => nfcReader.cancelRead(),
    async scanCard() {
      const timeoutMs = READ_TIMEOUT_SECONDS * SECOND_MS;
      setState({ status: 'reading', endsAt: addMilliseconds(clock.getNow(), timeoutMs) });
      const result = await nfcReader.readTag({ timeoutMs, promptMessage: cardPrompt });
      if (result.status === 'success') {
        await handleTag(result.tagId);
      } else if (result.status === 'cancelled') {
        setState({ status: 'idle' });
      } else {
        setState({ status: 'failed', failure: result.status });
      }
    },
  };
}
