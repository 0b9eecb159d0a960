import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { redemptionMessages } from '@daily-routine/client/rewards/messages';
import { useRedemptionReview } from '@daily-routine/client/rewards/use-redemption-review';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { listPendingRedemptions } from '@daily-routine/domain/rewards/selectors';
import { useDisclosure } from '@mantine/hooks';
import { lazy, Suspense, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReviewButtons } from '../../components/ReviewButtons';
import { toastFeedback } from '../../components/toasts';

// Loads on demand, to keep the modal library out of the dashboard's chunk.
const DeclineDialog = lazy(async () => ({
  default: (await import('./DeclineDialog')).DeclineDialog,
}));

function PendingRedemptionRow({ redemption }: { redemption: Redemption }): ReactElement {
  const { title, icon } = redemption;
  const { approveRedemption, isPending } = useRedemptionReview(redemption, toastFeedback);
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <>
      <ListRow
        leading={<PictureTile picture={icon} />}
        title={title}
        subtitle={redemptionMessages.describePending(redemption)}
        trailing={
          <ReviewButtons
            title={title}
            rejectLabel="Decline"
            isApproving={isPending}
            onReject={dialog.open}
            onApprove={approveRedemption}
          />
        }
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
