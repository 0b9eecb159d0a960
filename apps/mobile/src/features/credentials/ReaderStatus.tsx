import { formatCount } from '@daily-routine/client/format/text';
import { useSecondsUntil } from '@daily-routine/client/time/hooks';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppTheme } from '../../theme/theme';
import { cardPrompt, READ_TIMEOUT_SECONDS, type CardFailure } from '../validate/use-card-check';

interface ReaderStatusProps {
  title: string;
  message: string;
  /** The share of the reading time that remains. Absent after a failure. */
  remainingFraction?: number;
}

export const failureMessages: Record<CardFailure, ReaderStatusProps> = {
  not_recognised: {
    title: 'Card not recognised',
    message: 'Use the card that was set up for this app, or the PIN.',
  },
  timeout: { title: 'No card was found', message: cardPrompt },
  unreadable: { title: 'The card could not be read', message: 'Hold it still for 2 seconds.' },
  unavailable: {
    title: 'This phone cannot read cards now',
    message: "Turn on NFC in the phone's settings, or use the PIN.",
  },
};

export function ReaderStatus({
  title,
  message,
  remainingFraction,
}: ReaderStatusProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const ringSize = isLargeText ? 80 : 144;
  useAnnouncement(title);
  return (
    <Card padding="xl" gap="lg" style={{ alignItems: 'center' }}>
      <ProgressRing progress={remainingFraction ?? 0} size={ringSize} strokeWidth={ringSize / 12}>
        {remainingFraction === undefined ? (
          <Icon name="question" size={ringSize / 2} color="textMuted" />
        ) : (
          <Icon name="contactless-payment" size={ringSize / 2} color="primary" />
        )}
      </ProgressRing>
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      </Column>
    </Card>
  );
}

export function ReaderCountdown({ endsAt }: { endsAt: string }): ReactElement {
  const remainingSeconds = useSecondsUntil(endsAt);
  return (
    <ReaderStatus
      title={cardPrompt}
      message={`${formatCount(remainingSeconds, 'second')} left`}
      remainingFraction={remainingSeconds / READ_TIMEOUT_SECONDS}
    />
  );
}
