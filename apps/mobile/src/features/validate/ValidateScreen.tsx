import { formatCount, formatList } from '@daily-routine/client/format/text';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useHouseholdState, useParentNames, useToday } from '@daily-routine/client/household/hooks';
import type { ParentKey } from '@daily-routine/domain/credentials/keys';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row, Spacer } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { PinEntry } from '../../components/PinEntry';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/use-haptics';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { useDisplaySettings } from '../../theme/display-settings';
import { useAppTheme } from '../../theme/theme';
import { UnplannedTask } from '../steps/UnplannedTask';
import { useReturnToToday } from '../today/use-return-to-today';
import { useTaskInstance } from '../today/use-task-instance';
import { CardButton } from './CardButton';
import { useNfcStatus } from './use-nfc-status';

/** Returns to Today once the task is checked or reopened, whether on this phone or a parent's. */
function useReturnWhenResolved({ state, stars }: TaskInstance): void {
  const { toast } = usePlatform();
  const { hidesStars } = useDisplaySettings().settings;
  const playHaptic = useHaptics();
  const returnToToday = useReturnToToday();
  useFocusEffect(
    useCallback(() => {
      if (state === 'done') {
        playHaptic('success');
        toast.show(hidesStars ? 'The task is done' : `You earned ${formatCount(stars, 'star')}`);
      }
      if (state === 'done' || state === 'todo') {
        returnToToday();
      }
    }, [state, stars, hidesStars, toast, playHaptic, returnToToday]),
  );
}

function TaskSummary({ instance }: { instance: TaskInstance }): ReactElement {
  const today = useToday();
  const { formatDate, formatTimeOf } = useFormatters();
  // With large text, the time would push the PIN pad out of view.
  const isTimeShown = !useAppTheme().isLargeText;
  const { date, completedAt } = instance;
  const details = [
    date !== today && formatDate(date),
    isTimeShown && completedAt !== null && `You finished at ${formatTimeOf(completedAt)}`,
  ];
  return (
    <ListGroup>
      <ListRow
        title={instance.title}
        subtitle={details.filter(Boolean).join('\n') || undefined}
        leading={<PictureTile picture={instance.icon} />}
        trailing={<StarBadge count={instance.stars} isSigned />}
      />
    </ListGroup>
  );
}

function Validation({ instance }: { instance: TaskInstance }): ReactElement {
  const { pin, card } = useHouseholdState().household;
  const parentNames = formatList(useParentNames(), 'or') || 'A parent';
  const { submitMutation, errorMessage } = useMutationAction();
  const returnToToday = useReturnToToday();
  const today = useToday();
  const canUseCard = useNfcStatus() === 'available' && card !== null;
  const { taskId, date, stars } = instance;
  useReturnWhenResolved(instance);

  async function undoCompletion(): Promise<void> {
    const outcome = await submitMutation('undoCompletion', { taskId, date });
    // An earlier day's task becomes `missed`, a state in which this screen otherwise stays open.
    if (outcome.status === 'applied' && date < today) {
      returnToToday();
    }
  }

  function validateTask(parentKey: ParentKey): void {
    void submitMutation('validateTask', { taskId, date, stars }, parentKey);
  }

  return (
    <StackScreen
      title="Ask a parent to check"
      action={<ReadAloudButton text={`Ask ${parentNames} to check this task: ${instance.title}`} />}
    >
      <TaskSummary instance={instance} />
      {errorMessage !== null && <Banner title={errorMessage} />}
      {canUseCard && <CardButton onRecognised={validateTask} />}
      {pin === null ? (
        <EmptyState
          picture="hourglass-not-done"
          title="There is no PIN yet."
          message={`Your task is saved. ${parentNames} can check it on their own phone or computer. They can make a PIN there too.`}
        />
      ) : (
        <>
          <PinEntry prompt="Parent enters PIN" onCorrect={validateTask} />
          <Spacer />
          <Text variant="caption" color="textMuted" align="center">
            {parentNames} can also check from their phone.
          </Text>
        </>
      )}
      <Row wrap>
        {instance.state === 'awaiting' && (
          <Button
            variant="surface"
            size="small"
            icon="arrow-u-up-left"
            label="Not finished"
            style={{ flexGrow: 1 }}
            onPress={undoCompletion}
          />
        )}
        <Button
          variant="surface"
          size="small"
          icon="clock"
          label="Check it later"
          style={{ flexGrow: 1 }}
          onPress={returnToToday}
        />
      </Row>
    </StackScreen>
  );
}

export function ValidateScreen({ route }: ScreenProps<'Validate'>): ReactElement {
  const instance = useTaskInstance(route.params);
  return instance ? <Validation key={instance.id} instance={instance} /> : <UnplannedTask />;
}
