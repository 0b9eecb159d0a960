import { describeCompletion } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReviewButtons } from '../../components/ReviewButtons';
import { toastFeedback } from '../../components/toasts';
import { NotYetDialog } from './lazy-dialogs';

export function AwaitingTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { approveInstances, isPending } = useTaskReview(toastFeedback);
  const [isDialogOpen, dialog] = useDisclosure();
  const formatters = useFormatters();
  const today = useToday();

  return (
    <>
      <ListRow
        leading={<PictureTile picture={instance.icon} />}
        title={instance.title}
        subtitle={describeCompletion(instance, today, formatters)}
        trailing={
          <ReviewButtons
            title={instance.title}
            rejectLabel="Not yet"
            isApproving={isPending}
            onReject={dialog.open}
            onApprove={() => approveInstances([instance])}
          />
        }
      />
      <Suspense>
        {isDialogOpen && <NotYetDialog instance={instance} onClose={dialog.close} />}
      </Suspense>
    </>
  );
}
