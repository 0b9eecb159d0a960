import { useBreathing } from '@daily-routine/client/calm-plan/use-breathing';
import { BREATH_COUNT, type BreathingStep } from '@daily-routine/domain/calm-plan/breathing';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useHaptics } from '../../components/use-haptics';
import { useKeepAwake } from '../../components/use-keep-awake';
import { useAppTheme } from '../../theme/theme';
import { BreathingCircle } from './BreathingCircle';

const DOT_SIZE = 14;

interface Instruction {
  title: string;
  detail: string;
}

function getInstruction(step: BreathingStep | null, isFinished: boolean): Instruction {
  if (step !== null) {
    return {
      title: step.phase === 'inhale' ? 'Breathe in' : 'Breathe out',
      detail: `Breath ${step.breathNumber} of ${BREATH_COUNT}`,
    };
  }
  if (isFinished) {
    return { title: 'Finished', detail: `You did ${BREATH_COUNT} breaths.` };
  }
  return { title: `${BREATH_COUNT} slow breaths`, detail: 'Stop at any time.' };
}

/** One dot per second of the phase. They set the pace when the circle does not move. */
function SecondDots({ step }: { step: BreathingStep | null }): ReactElement {
  const { colors } = useAppTheme();
  const { phaseSeconds = 0, secondNumber = 0 } = step ?? {};
  return (
    <Row style={styles.dots}>
      {Array.from({ length: phaseSeconds }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index < secondNumber ? colors.primary : colors.divider },
          ]}
        />
      ))}
    </Row>
  );
}

export function BreathingScreen(): ReactElement {
  const { step, isFinished, startExercise, stopExercise } = useBreathing();
  const playHaptic = useHaptics();
  const { title, detail } = getInstruction(step, isFinished);
  const phase = step?.phase;

  useKeepAwake(step !== null);
  useAnnouncement(title);
  useEffect(() => {
    if (phase !== undefined) {
      playHaptic('selection');
    }
  }, [phase, playHaptic]);

  const footer = step ? (
    <Button variant="tonal" icon="stop" label="Stop" onPress={stopExercise} />
  ) : (
    <Button icon="play" label={isFinished ? 'Start again' : 'Start'} onPress={startExercise} />
  );
  return (
    <StackScreen
      title="Breathe slowly"
      action={<ReadAloudButton text={`${title}. ${detail}`} />}
      footer={footer}
    >
      <Column align="center" justify="center" gap="lg" style={styles.content}>
        <BreathingCircle step={step}>
          {step ? (
            <Text variant="display" color="onPrimary">
              {step.secondNumber}
            </Text>
          ) : (
            <Icon name={isFinished ? 'check' : 'wind'} size={44} color="onPrimary" />
          )}
        </BreathingCircle>
        <SecondDots step={step} />
        <Column gap="xs">
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {detail}
          </Text>
        </Column>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  dots: { height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
