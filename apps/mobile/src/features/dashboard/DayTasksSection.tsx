import { describeDirectApproval } from '@daily-routine/client/dashboard/messages';
import { useDayTasks } from '@daily-routine/client/dashboard/use-day-tasks';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useChildName } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { DayOffBanner } from '../days-off/DayOffBanner';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';
import { InstanceRow } from '../tasks/InstanceRow';

function DayTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { approveInstances } = useTaskReview(useToastFeedback());
  const childName = useChildName();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmApproval(): void {
    setIsConfirming(false);
    void approveInstances([instance]);
  }

  if (instance.state === 'done' || instance.state === 'awaiting') {
    return <InstanceRow instance={instance} />;
  }
  return (
    <>
      <InstanceRow
        instance={instance}
        trailing={
          <Button
            variant="text"
            size="small"
            label="Mark done"
            style={{ paddingHorizontal: spacing.xs }}
            accessibilityLabel={`Mark done: ${instance.title}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Approve “${instance.title}”?`}
        message={describeDirectApproval(instance, childName)}
        confirmLabel="Approve"
        onConfirm={confirmApproval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DayTasksSection(): ReactElement {
  const day = useDayTasks();

  return (
    <>
      <SectionHeader
        title={`Tasks: ${day.dateLabel}`}
        trailing={
          <>
            <IconButton
              isRepeatable
              icon="caret-left"
              label="Previous day"
              isDisabled={!day.hasPreviousDay}
              onPress={day.showPreviousDay}
            />
            <IconButton
              isRepeatable
              icon="caret-right"
              label="Next day"
              isDisabled={day.isToday}
              onPress={day.showNextDay}
            />
          </>
        }
      />
      <DayOffBanner labels={day.dayOffLabels} />
      <ListGroup>
        {day.instances.map((instance) => (
          <DayTaskRow key={instance.id} instance={instance} />
        ))}
        {day.instances.length === 0 && (
          <ListRow
            leading={<PictureTile picture="potted-plant" size={44} />}
            title={day.isToday ? 'Nothing planned today' : 'Nothing was planned'}
          />
        )}
      </ListGroup>
    </>
  );
}
