import { describeCompletion } from '@daily-routine/client/dashboard/messages';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type MouseEvent, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { toastFeedback } from '../../components/toasts';
import { NotYetDialog } from './lazy-dialogs';

export function AwaitingTaskRow({ instance }: { instance: TaskInstance }): ReactElement {
  const { approveInstances, isPending } = useTaskReview(toastFeedback);
  const [isDialogOpen, dialog] = useDisclosure();
  const { isOffline } = useSyncStatus();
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
              disabled={isOffline}
              onClick={dialog.open}
            >
              Not yet
            </Button>
            <Button
              size="sm"
              aria-label={`Approve ${instance.title}`}
              disabled={isOffline}
              loading={isPending}
              onClick={handleApprove}
            >
              Approve
            </Button>
          </>
        }
      />
      <Suspense>
        {isDialogOpen && <NotYetDialog instance={instance} onClose={dialog.close} />}
      </Suspense>
    </>
  );
}
