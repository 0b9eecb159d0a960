import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { useMutationAction, type MutationAction } from '../forms/use-mutation-action';
import { reportOutcome, type Feedback } from '../tasks/feedback';
import { redemptionMessages } from './messages';

interface RedemptionReview extends Omit<MutationAction, 'submitMutation'> {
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
