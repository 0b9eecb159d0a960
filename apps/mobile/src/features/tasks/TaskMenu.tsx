import { taskMessages } from '@daily-routine/client/tasks/messages';
import { useTaskActions } from '@daily-routine/client/tasks/use-task-actions';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

interface TaskMenuProps {
  task: Task;
  onDeleted?: () => void;
}

/** The "more" button of a task, with its sheets. */
export function TaskMenu({ task, onDeleted }: TaskMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const feedback = useToastFeedback();
  const { togglePaused } = useTaskActions(task, feedback);
  const { deleteTask } = useTaskActions(task, {
    ...feedback,
    onSuccess(message) {
      feedback.onSuccess(message);
      onDeleted?.();
    },
  });
  const [openSheet, setOpenSheet] = useState<'actions' | 'deletion' | null>(null);

  function confirmDeletion(): void {
    setOpenSheet(null);
    void deleteTask();
  }

  return (
    <>
      <IconButton
        icon="dots-three"
        label={`Options for ${task.title}`}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        title={task.title}
        actions={[
          {
            label: 'Duplicate',
            icon: 'copy',
            onPress: () => navigation.push('TaskEditor', { kind: 'duplicate', task }),
          },
          task.paused
            ? { label: 'Resume', icon: 'play', onPress: () => void togglePaused() }
            : { label: 'Pause', icon: 'pause', onPress: () => void togglePaused() },
          {
            label: 'Delete',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        isDestructive
        title={`Delete “${task.title}”?`}
        message={taskMessages.deleteDescription}
        confirmLabel="Delete task"
        onConfirm={confirmDeletion}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
