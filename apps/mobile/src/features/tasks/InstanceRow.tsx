import { instanceStateLabels } from '@daily-routine/client/dashboard/messages';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { spacing } from '@daily-routine/design/tokens';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement, ReactNode } from 'react';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';
import { taskStatuses } from '../today/TaskStatus';

interface InstanceRowProps {
  instance: TaskInstance;
  /** Replaces the star badge. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One day's occurrence of a task, in a parent's words. */
export function InstanceRow({ instance, trailing, onPress }: InstanceRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const { state, returnReason } = instance;
  const isDone = state === 'done';

  return (
    <ListRow
      leading={<PictureTile picture={instance.icon} size={44} />}
      title={instance.title}
      subtitle={
        <Row wrap gap="none" style={{ columnGap: spacing.sm }}>
          <Text variant="caption" color="textMuted">
            {formatTime(instance.dueTime)}
          </Text>
          <IconLabel {...taskStatuses[state]} label={instanceStateLabels[state]} />
          {returnReason ? (
            <Text variant="caption" color="textMuted">
              Not yet: “{returnReason}”
            </Text>
          ) : null}
        </Row>
      }
      trailing={
        trailing ?? (
          <StarBadge
            count={instance.stars}
            isSigned={isDone}
            variant={isDone ? 'filled' : 'outline'}
          />
        )
      }
      onPress={onPress}
    />
  );
}
