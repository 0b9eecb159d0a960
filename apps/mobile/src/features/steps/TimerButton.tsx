import { formatCountdown } from '@daily-routine/client/format/dates';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useHaptics } from '../../components/use-haptics';
import { useKeepAwake } from '../../components/use-keep-awake';
import { useAppTheme } from '../../theme/theme';
import type { Countdown } from './use-countdown';

export const timerFinishedMessage = 'The timer has finished. You can take more time.';

/** The end of a timer is one haptic and one sentence: no sound, and no change of step. */
export function TimerButton({ countdown }: { countdown: Countdown }): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const isFinished = countdown.status === 'finished';
  const timeLeft = `${formatCountdown(countdown.remainingSeconds)} left`;
  const buttonProps = {
    running: {
      icon: 'pause',
      iconWeight: 'fill',
      label: timeLeft,
      accessibilityLabel: `Pause timer, ${timeLeft}`,
    },
    paused: {
      icon: 'play',
      iconWeight: 'fill',
      label: `Paused · ${timeLeft}`,
      accessibilityLabel: `Start timer, ${timeLeft}`,
    },
    finished: { icon: 'arrow-counter-clockwise', label: 'Start timer again' },
  } as const;

  useKeepAwake(countdown.status === 'running');
  useAnnouncement(isFinished ? timerFinishedMessage : null);
  useEffect(() => {
    if (isFinished) {
      playHaptic('selection');
    }
  }, [isFinished, playHaptic]);

  return (
    <>
      <Button
        variant="surface"
        size="small"
        {...buttonProps[countdown.status]}
        style={{ minWidth: 144, borderWidth: 1, borderColor: colors.divider }}
        onPress={countdown.toggleTimer}
      />
      {isFinished && (
        <Text variant="caption" color="textMuted" align="center">
          {timerFinishedMessage}
        </Text>
      )}
    </>
  );
}
