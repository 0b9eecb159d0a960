import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import type { ParentKey } from '@daily-routine/domain/credentials/keys';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform-context';

export const READ_TIMEOUT_SECONDS = 30;
export const cardPrompt = 'Hold the card on the back of the phone, near the top.';

export type CardFailure = 'not_recognised' | 'timeout' | 'unreadable' | 'unavailable';

type CardCheckState =
  | { status: 'idle' }
  | { status: 'reading'; endsAt: string }
  | { status: 'failed'; failure: CardFailure };

interface CardCheck {
  state: CardCheckState;
  readCard(): Promise<void>;
  cancelRead(): void;
}

/** Reads one tag and calls `onRecognised` if it is the household's registered card. */
export function useCardCheck(onRecognised: (parentKey: ParentKey) => void): CardCheck {
  const { nfcReader } = usePlatform();
  const { clock } = useClient();
  const { parentAccess } = useHouseholdClient();
  const [state, setState] = useState<CardCheckState>({ status: 'idle' });

  useEffect(() => () => nfcReader.cancelRead(), [nfcReader]);

  function checkTag(tagId: string): void {
    const parentKey = parentAccess.checkCard(tagId);
    if (parentKey === null) {
      setState({ status: 'failed', failure: 'not_recognised' });
    } else {
      setState({ status: 'idle' });
      onRecognised(parentKey);
    }
  }

  return {
    state,
    async readCard() {
      const timeoutMs = READ_TIMEOUT_SECONDS * SECOND_MS;
      setState({ status: 'reading', endsAt: addMilliseconds(clock.getNow(), timeoutMs) });
      const result = await nfcReader.readTag({ timeoutMs, promptMessage: cardPrompt });
      if (result.status === 'success') {
        checkTag(result.tagId);
      } else if (result.status === 'cancelled') {
        setState({ status: 'idle' });
      } else {
        setState({ status: 'failed', failure: result.status });
      }
    },
    cancelRead() {
      nfcReader.cancelRead();
      setState({ status: 'idle' });
    },
  };
}
