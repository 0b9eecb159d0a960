import * as v from 'valibot';
import { dateSchema, uuidSchema } from '../common/schemas';
import { appendLedgerEntry, putRow } from '../household/changes';
import { findRow, getHouseholdDate } from '../household/selectors';
import {
  acceptMutation,
  defineMutator,
  rejectMutation,
  type MutationContext,
  type MutatorResult,
} from '../sync/mutator';
import { reasonSchema } from '../tasks/schemas';
import { rewardFieldsSchema, type Redemption } from './schemas';

interface Decision extends Pick<Redemption, 'declineReason'> {
  state: Exclude<Redemption['state'], 'pending'>;
}

/** `date` is the redemption's. It lets the server load one that was decided before the snapshot. */
const redemptionKeyEntries = { redemptionId: uuidSchema, date: dateSchema };

export const unknownRewardRejection = rejectMutation(
  'not_found',
  'This reward is not there any more.',
);

const earlierDecisionTexts: Record<Decision['state'], string> = {
  approved: 'has already been approved.',
  declined: 'has already been declined. The stars are back.',
  cancelled: 'has been undone. The stars are back.',
};

const redeemReward = defineMutator({
  label: 'Swapping stars',
  requiredRole: 'child',
  input: v.object({
    redemptionId: uuidSchema,
    rewardId: uuidSchema,
    /** The cost that the child agreed to. */
    expectedCost: rewardFieldsSchema.entries.cost,
  }),
  apply(state, { redemptionId, rewardId, expectedCost }, { createdAt }) {
    if (findRow(state, 'redemptions', redemptionId) !== undefined) {
      return acceptMutation();
    }
    const reward = findRow(state, 'rewards', rewardId);
    if (reward === undefined) {
      return unknownRewardRejection;
    }
    const { title, icon, cost } = reward;
    if (cost !== expectedCost) {
      return rejectMutation(
        'cost_changed',
        `The cost of “${title}” changed from ${expectedCost} to ${cost}. You still have your stars.`,
      );
    }
    if (cost > state.household.starBalance) {
      return rejectMutation(
        'insufficient_balance',
        `You do not have enough stars for “${title}” yet.`,
      );
    }
    const sharedFields = { title, icon, date: getHouseholdDate(state, createdAt), createdAt };
    return acceptMutation(
      putRow('redemptions', {
        ...sharedFields,
        id: redemptionId,
        rewardId,
        cost,
        state: 'pending',
        declineReason: null,
        decidedAt: null,
        decidedByUserId: null,
      }),
      appendLedgerEntry({ ...sharedFields, reason: 'redeem', refId: redemptionId, delta: -cost }),
    );
  },
});

const approveRedemption = defineMutator({
  label: 'Approving a reward',
  requiredRole: 'parent',
  input: v.object(redemptionKeyEntries),
  getHistoryScope: ({ date }) => ({ date }),
  apply: (state, { redemptionId }, context) =>
    decideRedemption(findRow(state, 'redemptions', redemptionId), context, {
      state: 'approved',
      declineReason: null,
    }),
});

const declineRedemption = defineMutator({
  label: 'Declining a reward',
  requiredRole: 'parent',
  input: v.object({ ...redemptionKeyEntries, reason: reasonSchema }),
  getHistoryScope: ({ date }) => ({ date }),
  apply: (state, { redemptionId, reason }, context) =>
    decideRedemption(findRow(state, 'redemptions', redemptionId), context, {
      state: 'declined',
      declineReason: reason,
    }),
});

const cancelRedemption = defineMutator({
  label: 'Undoing a swap',
  requiredRole: 'child',
  input: v.object(redemptionKeyEntries),
  getHistoryScope: ({ date }) => ({ date }),
  apply: (state, { redemptionId }, context) =>
    decideRedemption(findRow(state, 'redemptions', redemptionId), context, {
      state: 'cancelled',
      declineReason: null,
    }),
});

/**
 * The first decision is final. It is dated `now`, not `createdAt`, so that one which arrives after
 * weeks offline is still in the snapshot that tells the child about it.
 */
function decideRedemption(
  redemption: Redemption | undefined,
  { now, today, authority, userId }: MutationContext,
  decision: Decision,
): MutatorResult {
  if (redemption === undefined) {
    return rejectMutation('not_found', 'This swap is not there any more.');
  }
  const { id: refId, title, icon, cost, state } = redemption;
  if (state === decision.state) {
    return acceptMutation();
  }
  if (state !== 'pending') {
    return rejectMutation(
      'already_decided',
      `The swap for “${title}” ${earlierDecisionTexts[state]}`,
    );
  }
  const update = putRow('redemptions', {
    ...redemption,
    ...decision,
    decidedAt: now,
    decidedByUserId: authority === 'account' ? userId : null,
  });
  if (decision.state === 'approved') {
    return acceptMutation(update);
  }
  return acceptMutation(
    update,
    appendLedgerEntry({
      reason: 'refund',
      refId,
      delta: cost,
      title,
      icon,
      date: today,
      createdAt: now,
    }),
  );
}

export const redemptionMutators = {
  redeemReward,
  approveRedemption,
  declineRedemption,
  cancelRedemption,
};
