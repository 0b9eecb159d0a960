import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDisplaySettings } from '../../theme/display-settings';
import { TaskStatus, taskStatuses, type TaskStatusName } from './TaskStatus';
import { useTaskDetails } from './use-task-details';

interface TaskRowProps {
  instance: TaskInstance;
  status?: TaskStatusName;
}

export function TaskRow({ instance, status = instance.state }: TaskRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { hidesStars } = useDisplaySettings().settings;
  const { dueTimeText, summary, changeLabel, parentAnswer } = useTaskDetails(instance);
  const { taskId, date, title, state } = instance;

  const dueText = date < today ? formatDate(date) : dueTimeText;
  const isDone = state === 'done';
  const labelParts = [
    title,
    dueText,
    taskStatuses[status].label,
    changeLabel,
    parentAnswer?.title,
    summary,
  ];

  return (
    <ListRow
      title={title}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={<PictureTile picture={instance.icon} />}
      subtitle={
        <Column gap="xs" align="flex-start">
          <Row wrap gap="none" style={{ columnGap: spacing.sm, maxWidth: '100%' }}>
            <Text variant="caption" color="textMuted">
              {dueText}
            </Text>
            {date <= today && <TaskStatus status={status} />}
            {changeLabel !== null && <Badge label={changeLabel} background="blue" />}
          </Row>
          {parentAnswer && (
            <Badge label={parentAnswer.title} background="starContainer" color="onStarContainer" />
          )}
        </Column>
      }
      trailing={
        !hidesStars && (
          <StarBadge
            count={instance.stars}
            isSigned={isDone}
            variant={isDone ? 'filled' : 'outline'}
          />
        )
      }
      onPress={() =>
        navigation.navigate(state === 'awaiting' ? 'Validate' : 'Task', { taskId, date })
      }
    />
  );
}
