import { describeDirectApproval } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { createSuccessHandler } from '../../components/toasts';

interface MarkDoneDialogProps {
  instance: TaskInstance;
  onClose: () => void;
}

export function MarkDoneDialog({ instance, onClose }: MarkDoneDialogProps): ReactElement {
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
