import {
  getApproveAllLabel,
  nothingWaitingMessages,
} from '@daily-routine/client/dashboard/messages';
import { useDashboard } from '@daily-routine/client/dashboard/use-dashboard';
import { useTaskReview } from '@daily-routine/client/dashboard/use-task-review';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';
import { PendingRedemptionCards } from '../rewards/PendingRedemptionCards';
import { AwaitingTaskCard } from './AwaitingTaskCard';

export function WaitingSection(): ReactElement {
  const { awaitingInstances, isNothingWaiting } = useDashboard();
  const { approveInstances, isPending } = useTaskReview(useToastFeedback());

  return (
    <>
      <SectionHeader title="Waiting for you" />
      {awaitingInstances.map((instance) => (
        <AwaitingTaskCard key={instance.id} instance={instance} />
      ))}
      {awaitingInstances.length > 1 && (
        <Button
          variant="text"
          size="small"
          icon="checks"
          label={getApproveAllLabel(awaitingInstances.length)}
          isLoading={isPending}
          onPress={() => approveInstances(awaitingInstances)}
        />
      )}
      <PendingRedemptionCards />
      {isNothingWaiting && (
        <ListGroup>
          <ListRow
            leading={<PictureTile picture="thumbs-up" size={44} />}
            {...nothingWaitingMessages}
          />
        </ListGroup>
      )}
    </>
  );
}
