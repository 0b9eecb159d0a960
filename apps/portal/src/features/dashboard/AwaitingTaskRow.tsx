import {
  describeCompletion,
  describeReturn,
  returnReasonSuggestions,
} from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import { MAX_REASON_LENGTH, type TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { MouseEvent, ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReasonDialog } from '../../components/ReasonDialog';
import { createSuccessHandler, toastFeedback } from '../../components/toasts';

interface NotYetDialogProps {
  instance: TaskInstance;
  onClose: () => void;
}

function NotYetDialog({ instance, onClose }: NotYetDialogProps): ReactElement {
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

export function AwaitingTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { approveInstances, isPending } = useTaskReview(toastFeedback);
  const [isDialogOpen, dialog] = useDisclosure();
  const formatters = useFormatters();
  const today = useToday();

  function handleApprove(event: MouseEvent): void {
    // The next row moves under the pointer, so the second click of a double-click would approve it.
    if (event.detail <= 1) {
      void approveInstances([instance]);
    }
  }

  return (
    <>
      <ListRow
        leading={<PictureTile picture={instance.icon} />}
        title={instance.title}
        subtitle={describeCompletion(instance, today, formatters)}
        trailing={
          <>
            <Button
              variant="subtle"
              size="sm"
              aria-label={`Not yet: ${instance.title}`}
              onClick={dialog.open}
            >
              Not yet
            </Button>
            <Button
              size="sm"
              aria-label={`Approve ${instance.title}`}
              loading={isPending}
              onClick={handleApprove}
            >
              Approve
            </Button>
          </>
        }
      />
      {isDialogOpen && <NotYetDialog instance={instance} onClose={dialog.close} />}
    </>
  );
}
