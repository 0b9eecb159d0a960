import { describeReturn, returnReasonSuggestions } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import { MAX_REASON_LENGTH, type TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { ReasonDialog } from '../../components/ReasonDialog';
import { createSuccessHandler } from '../../components/toasts';

interface NotYetDialogProps {
  instance: TaskInstance;
  onClose: () => void;
}

export function NotYetDialog({ instance, onClose }: NotYetDialogProps): ReactElement {
  const review = useTaskReview({ onSuccess: createSuccessHandler(onClose) });
  const childName = useChildName();
  const today = useToday();

  return (
    <ReasonDialog
      title="Not finished yet?"
      description={describeReturn(instance, childName, today)}
      submitLabel="Send back"
      maxLength={MAX_REASON_LENGTH}
      suggestions={returnReasonSuggestions}
      isSaving={review.isPending}
      errorMessage={review.errorMessage}
      onSubmit={(reason) => review.returnInstance(instance, reason)}
      onClose={onClose}
    />
  );
}
