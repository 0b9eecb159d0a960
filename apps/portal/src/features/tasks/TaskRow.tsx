import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import { describeTask, taskMessages } from '@daily-routine/client/tasks/messages';
import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { useTaskActions } from '@daily-routine/client/tasks/use-task-actions';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { createDeleteAction, createEditAction } from '../../components/menu-actions';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { createSuccessHandler, toastFeedback } from '../../components/toasts';

function DeleteTaskDialog({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const actions = useTaskActions(task, { onSuccess: createSuccessHandler(onClose) });

  return (
    <ConfirmDialog
      title={`Delete “${task.title}”?`}
      confirmLabel="Delete task"
      isDestructive
      isSaving={actions.isPending}
      errorMessage={actions.errorMessage}
      onConfirm={actions.deleteTask}
      onClose={onClose}
    >
      {taskMessages.deleteDescription}
    </ConfirmDialog>
  );
}

interface TaskRowProps {
  task: Task;
  onOpenTask: (source: TaskSource) => void;
}

export function TaskRow({ task, onOpenTask }: TaskRowProps): ReactElement {
  const { togglePaused } = useTaskActions(task, toastFeedback);
  const { formatTime } = useFormatters();
  const today = useToday();
  const [isDeleting, deleteDialog] = useDisclosure();
  const editTask = (): void => onOpenTask({ kind: 'edit', task });

  return (
    <>
      <ListRow
        leading={<PictureTile picture={task.icon} />}
        title={task.title}
        subtitle={describeTask(task, today, formatTime)}
        onClick={editTask}
        trailing={
          <>
            <StarBadge count={task.stars} />
            <ActionMenu
              label={`Options for ${task.title}`}
              actions={[
                createEditAction(editTask),
                {
                  label: 'Duplicate',
                  icon: 'copy',
                  onClick: () => onOpenTask({ kind: 'duplicate', task }),
                },
                task.paused
                  ? { label: 'Resume', icon: 'play', onClick: () => void togglePaused() }
                  : { label: 'Pause', icon: 'pause', onClick: () => void togglePaused() },
                createDeleteAction(deleteDialog.open),
              ]}
            />
          </>
        }
      />
      {isDeleting && <DeleteTaskDialog task={task} onClose={deleteDialog.close} />}
    </>
  );
}
