import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { reportOutcome, type Feedback } from '../forms/feedback';
import { useMutationAction, type MutationStatus } from '../forms/use-mutation-action';
import { redemptionMessages } from './messages';

interface RedemptionReview extends MutationStatus {
  approveRedemption(): Promise<void>;
  /** `reason` can be empty. */
  declineRedemption(reason: string): Promise<void>;
}

export function useRedemptionReview(redemption: Redemption, feedback: Feedback): RedemptionReview {
  const { submitMutation, ...status } = useMutationAction();
  const key = { redemptionId: redemption.id, date: redemption.date };

  return {
    ...status,
    async approveRedemption() {
      const outcome = await submitMutation('approveRedemption', key);
      reportOutcome(outcome, redemptionMessages.approved, feedback);
    },
    async declineRedemption(reason) {
      const outcome = await submitMutation('declineRedemption', { ...key, reason });
      reportOutcome(outcome, redemptionMessages.declined, feedback);
    },
  };
}
