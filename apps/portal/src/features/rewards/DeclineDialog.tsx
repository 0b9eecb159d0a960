import { useChildName } from '@daily-routine/client/household/hooks';
import { redemptionMessages } from '@daily-routine/client/rewards/messages';
import { useRedemptionReview } from '@daily-routine/client/rewards/use-redemption-review';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { MAX_REASON_LENGTH } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { ReasonDialog } from '../../components/ReasonDialog';
import { createSuccessHandler } from '../../components/toasts';

const messages = redemptionMessages.decline;

interface DeclineDialogProps {
  redemption: Redemption;
  onClose: () => void;
}

export function DeclineDialog({ redemption, onClose }: DeclineDialogProps): ReactElement {
  const review = useRedemptionReview(redemption, { onSuccess: createSuccessHandler(onClose) });
  const childName = useChildName();

  return (
    <ReasonDialog
      title={messages.getTitle(redemption)}
      description={messages.getDescription(redemption, childName)}
      submitLabel={messages.submit}
      maxLength={MAX_REASON_LENGTH}
      suggestions={messages.suggestions}
      isSaving={review.isPending}
      errorMessage={review.errorMessage}
      onSubmit={review.declineRedemption}
      onClose={onClose}
    />
  );
}
