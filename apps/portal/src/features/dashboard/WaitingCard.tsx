import {
  getApproveAllLabel,
  nothingWaitingMessages,
} from '@daily-routine/client/dashboard/messages';
import { useDashboard } from '@daily-routine/client/dashboard/use-dashboard';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { toastFeedback } from '../../components/toasts';
import { PendingRedemptionRows } from '../rewards/PendingRedemptionRows';
import { AwaitingTaskRow } from './AwaitingTaskRow';

export function WaitingCard(): ReactElement {
  const { awaitingInstances, isNothingWaiting } = useDashboard();
  const { approveInstances, isPending } = useTaskReview(toastFeedback);
  const { isOffline } = useSyncStatus();

  return (
    <SectionCard
      title="Waiting for you"
      action={
        awaitingInstances.length > 1 && (
          <Button
            variant="subtle"
            size="sm"
            disabled={isOffline}
            loading={isPending}
            onClick={() => approveInstances(awaitingInstances)}
          >
            {getApproveAllLabel(awaitingInstances.length)}
          </Button>
        )
      }
    >
      <RowList>
        {awaitingInstances.map((instance) => (
          <AwaitingTaskRow key={instance.id} instance={instance} />
        ))}
        <PendingRedemptionRows />
        {isNothingWaiting && (
          <ListRow leading={<IconTile name="check" />} {...nothingWaitingMessages} />
        )}
      </RowList>
    </SectionCard>
  );
}
