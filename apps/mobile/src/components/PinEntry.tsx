import { usePinEntry } from '@daily-routine/client/credentials/use-pin-entry';
import { formatCountdown } from '@daily-routine/client/format/dates';
import { formatCount } from '@daily-routine/client/format/text';
import type { ParentKey } from '@daily-routine/domain/credentials/keys';
import { useEffect, type ReactElement } from 'react';
import { Column } from './Layout';
import { PinPad } from './PinPad';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { useHaptics } from './use-haptics';

interface PinEntryProps {
  prompt: string;
  onCorrect: (parentKey: ParentKey) => void;
}

interface PinFailure {
  title: string;
  detail: string;
}

function describeFailure(
  remainingAttempts: number | null,
  lockedSeconds: number,
): PinFailure | null {
  if (lockedSeconds > 0) {
    return {
      title: 'The PIN is locked.',
      detail: `Try again in ${formatCountdown(lockedSeconds)}`,
    };
  }
  if (remainingAttempts !== null) {
    return {
      title: 'Wrong PIN.',
      detail: `${formatCount(remainingAttempts, 'try', 'tries')} left`,
    };
  }
  return null;
}

/** Asks for the household's PIN, with the lockout. Renders nothing if there is no PIN yet. */
export function PinEntry({ prompt, onCorrect }: PinEntryProps): ReactElement | null {
  const entry = usePinEntry(onCorrect);
  const playHaptic = useHaptics();
  const failure = describeFailure(entry.remainingAttempts, entry.lockedSeconds);
  const hasFailed = failure !== null;

  useAnnouncement(failure?.title);
  useEffect(() => {
    if (hasFailed) {
      playHaptic('warning');
    }
  }, [hasFailed, playHaptic]);

  if (entry.pinLength === null) {
    return null;
  }
  return (
    <Column gap="sm">
      {/* Always two lines, so that a failure does not move the keys. */}
      <Column>
        <Text variant="heading" align="center" color={hasFailed ? 'onStarContainer' : 'text'}>
          {failure?.title ?? prompt}
        </Text>
        <Text variant="caption" align="center" color="textMuted">
          {failure?.detail ?? `${entry.pinLength} numbers`}
        </Text>
      </Column>
      <PinPad
        length={entry.pinLength}
        enteredCount={entry.enteredCount}
        isDisabled={entry.lockedSeconds > 0}
        onDigit={entry.appendDigit}
        onDelete={entry.deleteDigit}
      />
    </Column>
  );
}
