import { spacing } from '@daily-routine/design/tokens';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ProgressRing } from '../../components/ProgressRing';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppTheme } from '../../theme/theme';
import { joinSentences } from '../today/join-sentences';
import { TaskTitle } from '../today/TaskTitle';
import { CompleteButton } from '../validate/CompleteButton';
import { TimerButton, timerFinishedMessage } from './TimerButton';
import { useCountdown } from './use-countdown';
import { useStepProgress, type NonEmptySteps } from './use-step-progress';

const MIN_RING_SIZE = 132;
const MAX_RING_SIZE = 320;
/** The height of everything else on the screen, at the standard text size. */
const RESERVED_HEIGHT = 564;

function StepRing({ picture, progress }: { picture: string; progress: number }): ReactElement {
  const { height } = useWindowDimensions();
  const { isLargeText } = useAppTheme();
  const freeHeight = isLargeText ? 0 : height - RESERVED_HEIGHT;
  const size = Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, freeHeight));
  const strokeWidth = Math.round(size / 12);
  return (
    <ProgressRing progress={progress} size={size} strokeWidth={strokeWidth}>
      <PictureTile
        picture={picture}
        shape="circle"
        size={size - 2 * strokeWidth}
        background="surface"
      />
    </ProgressRing>
  );
}

interface StepPlayerProps {
  instance: TaskInstance;
  steps: NonEmptySteps;
}

export function StepPlayer({ instance, steps }: StepPlayerProps): ReactElement {
  const { step, timer, openStep, setTimer } = useStepProgress(instance, steps);
  const countdown = useCountdown(timer, step.timerSeconds, setTimer);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const position = `Step ${stepIndex + 1} of ${steps.length}`;
  const instruction = joinSentences([position, step.title]);
  const spokenText =
    countdown?.status === 'finished' ? `${instruction} ${timerFinishedMessage}` : instruction;
  useAnnouncement(instruction);

  const footer = (
    <Row>
      <IconButton
        icon="arrow-u-up-left"
        label="Previous step"
        isDisabled={!previousStep}
        onPress={() => openStep(previousStep ?? step)}
      />
      <Column flex={1}>
        {nextStep ? (
          <Button icon="arrow-right" label="Next step" onPress={() => openStep(nextStep)} />
        ) : (
          <CompleteButton instance={instance} navigationMethod="replace" />
        )}
      </Column>
    </Row>
  );

  return (
    <StackScreen
      title={instance.title}
      action={<ReadAloudButton text={spokenText} />}
      footer={footer}
    >
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      <Column align="center" gap="md" style={{ flexGrow: 1, paddingTop: spacing.lg }}>
        <StepRing picture={step.icon} progress={countdown?.remainingFraction ?? 0} />
        <Column gap="xs" style={{ alignSelf: 'stretch', paddingTop: spacing.sm }}>
          <Text variant="caption" color="textMuted" align="center">
            {position}
          </Text>
          <TaskTitle title={step.title} />
        </Column>
        {countdown && <TimerButton countdown={countdown} />}
      </Column>
      <ListGroup>
        <ListRow
          title={nextStep?.title ?? 'Ask a parent to check'}
          subtitle="Next"
          leading={<PictureTile picture={nextStep?.icon ?? 'thumbs-up'} />}
        />
      </ListGroup>
    </StackScreen>
  );
}
