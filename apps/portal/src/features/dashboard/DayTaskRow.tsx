import { describeDirectApproval } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { createSuccessHandler } from '../../components/toasts';
import { InstanceState } from '../tasks/InstanceState';

interface MarkDoneDialogProps {
  instance: TaskInstance;
  onClose: () => void;
}

function MarkDoneDialog({ instance, onClose }: MarkDoneDialogProps): ReactElement {
  const review = useTaskReview({ onSuccess: createSuccessHandler(onClose) });
  const childName = useChildName();

  return (
    <ConfirmDialog
      title={`Approve “${instance.title}”?`}
      confirmLabel="Approve"
      isSaving={review.isPending}
      errorMessage={review.errorMessage}
      onConfirm={() => review.approveInstances([instance])}
      onClose={onClose}
    >
      {describeDirectApproval(instance, childName)}
    </ConfirmDialog>
  );
}

export function DayTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { formatTime } = useFormatters();
  const [isDialogOpen, dialog] = useDisclosure();

  const markDoneButton = (
    <Button
      variant="subtle"
      size="sm"
      mr={-14}
      aria-label={`Mark done: ${instance.title}`}
      onClick={dialog.open}
    >
      Mark done
    </Button>
  );
  const trailingByState = {
    todo: markDoneButton,
    missed: markDoneButton,
    awaiting: null,
    done: <StarBadge count={instance.stars} isSigned />,
  };

  return (
    <>
      <ListRow
        leading={<PictureTile picture={instance.icon} />}
        title={instance.title}
        subtitle={
          <>
            {formatTime(instance.dueTime)} · <InstanceState state={instance.state} />
            {instance.returnReason && <div>Not yet: “{instance.returnReason}”</div>}
          </>
        }
        trailing={trailingByState[instance.state]}
      />
      {isDialogOpen && <MarkDoneDialog instance={instance} onClose={dialog.close} />}
    </>
  );
}
