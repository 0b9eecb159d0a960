import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { redemptionMessages } from '@daily-routine/client/rewards/messages';
import { useRedemptionReview } from '@daily-routine/client/rewards/use-redemption-review';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { listPendingRedemptions } from '@daily-routine/domain/rewards/selectors';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, Suspense, type MouseEvent, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { toastFeedback } from '../../components/toasts';

// Loads on demand, to keep the modal library out of the dashboard's chunk.
const DeclineDialog = lazy(async () => ({
  default: (await import('./DeclineDialog')).DeclineDialog,
}));

function PendingRedemptionRow({ redemption }: { redemption: Redemption }): ReactElement {
  const { title, icon } = redemption;
  const { approveRedemption, isPending } = useRedemptionReview(redemption, toastFeedback);
  const [isDialogOpen, dialog] = useDisclosure();
  const { isOffline } = useSyncStatus();

  function handleApprove({ detail: clickCount }: MouseEvent): void {
    // The next row moves under the pointer, so the second click of a double-click would approve it.
    if (clickCount <= 1) {
      void approveRedemption();
    }
  }

  const buttons = (
    <>
      <Button
        variant="subtle"
        size="sm"
        aria-label={`Decline ${title}`}
        disabled={isOffline}
        onClick={dialog.open}
      >
        Decline
      </Button>
      <Button
        size="sm"
        aria-label={`Approve ${title}`}
        disabled={isOffline}
        loading={isPending}
        onClick={handleApprove}
      >
        Approve
      </Button>
    </>
  );
  return (
    <>
      <ListRow
        leading={<PictureTile picture={icon} />}
        title={title}
        subtitle={redemptionMessages.describePending(redemption)}
        trailing={buttons}
      />
      <Suspense>
        {isDialogOpen && <DeclineDialog redemption={redemption} onClose={dialog.close} />}
      </Suspense>
    </>
  );
}

/** One row for each swap that waits for a parent. Its parent must be a `RowList`. */
export function PendingRedemptionRows(): ReactElement[] {
  return listPendingRedemptions(useHouseholdState()).map((redemption) => (
    <PendingRedemptionRow key={redemption.id} redemption={redemption} />
  ));
}
