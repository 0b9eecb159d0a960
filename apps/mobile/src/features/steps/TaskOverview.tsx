import { formatCountdown } from '@daily-routine/client/format/dates';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import type { TaskInstance, TaskStep } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { RemindLaterButton } from '../reminders/RemindLaterButton';
import { TaskStatus } from '../today/TaskStatus';
import { TaskTitle } from '../today/TaskTitle';
import { useReturnToToday } from '../today/use-return-to-today';
import { useTaskDetails } from '../today/use-task-details';
import { CompleteButton } from '../validate/CompleteButton';

function MainAction({ instance }: { instance: TaskInstance }): ReactElement {
  const navigation = useAppNavigation();
  const returnToToday = useReturnToToday();
  const today = useToday();
  const { taskId, date, state } = instance;
  if (date > today || state === 'done') {
    return <Button variant="tonal" icon="sun" label="Go to Today" onPress={returnToToday} />;
  }
  if (state === 'todo') {
    return <CompleteButton instance={instance} navigationMethod="replace" />;
  }
  return (
    <Button
      icon="check"
      label="Ask a parent to check"
      onPress={() => navigation.replace('Validate', { taskId, date })}
    />
  );
}

function StepList({ steps }: { steps: TaskStep[] }): ReactElement {
  return (
    <ListGroup>
      {steps.map(({ id, title, icon, timerSeconds }, index) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`Step ${index + 1}${timerSeconds === null ? '' : ` · Timer ${formatCountdown(timerSeconds)}`}`}
          leading={<PictureTile picture={icon} size={44} />}
        />
      ))}
    </ListGroup>
  );
}

export function TaskOverview({ instance }: { instance: TaskInstance }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const { formatDate } = useFormatters();
  const { steps, dueTimeText, summary, changeLabel, parentAnswer, spokenText } =
    useTaskDetails(instance);
  const { taskId, date, state } = instance;
  const isDueToday = useToday() === date && state === 'todo';
  const hasSteps = steps.length > 0;

  return (
    <StackScreen
      title={`${formatDate(date)} at ${dueTimeText}`}
      action={<ReadAloudButton text={spokenText} />}
      footer={<MainAction instance={instance} />}
    >
      {parentAnswer && <Banner icon="chat-circle-text" {...parentAnswer} />}
      <Card variant="hero" gap="lg" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Column align="center" gap="md">
          <PictureTile
            picture={instance.icon}
            shape="circle"
            size={hasSteps || isLargeText ? 104 : 184}
          />
          <TaskTitle title={instance.title} />
          {summary !== '' && (
            <Text color="textMuted" align="center">
              {summary}
            </Text>
          )}
          {state !== 'todo' && <TaskStatus status={state} />}
          {changeLabel !== null && <Badge label={changeLabel} background="blue" />}
        </Column>
        {isDueToday && hasSteps && (
          <Button
            variant="tonal"
            icon="list-numbers"
            label="Show steps"
            onPress={() => navigation.replace('Steps', { taskId, date })}
          />
        )}
      </Card>
      {state === 'missed' && (
        <Banner
          tone="neutral"
          title="That day has ended."
          message="If you did this task, a parent can still check it."
        />
      )}
      {isDueToday && <RemindLaterButton taskId={taskId} date={date} />}
      {hasSteps && <StepList steps={steps} />}
    </StackScreen>
  );
}
