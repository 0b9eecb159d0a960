import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { deleteRow, putRow, updateHousehold } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { redemptionMutators, unknownRewardRejection } from './redemption-mutators';
import { MAX_REWARD_COUNT, rewardFieldsSchema } from './schemas';

export const REWARD_LIMIT_MESSAGE = `You can have up to ${MAX_REWARD_COUNT} rewards. Delete one first.`;

const createReward = defineMutator({
  label: 'Adding a reward',
  requiredRole: 'parent',
  input: v.object({ rewardId: uuidSchema, fields: rewardFieldsSchema }),
  apply(state, { rewardId, fields }, { createdAt }) {
    const existingReward = findRow(state, 'rewards', rewardId);
    if (existingReward !== undefined) {
      return editRow('rewards', existingReward, fields, createdAt);
    }
    if (state.rewards.length >= MAX_REWARD_COUNT) {
      return rejectMutation('limit_reached', REWARD_LIMIT_MESSAGE);
    }
    return acceptMutation(putRow('rewards', { id: rewardId, ...fields, updatedAt: createdAt }));
  },
});

const updateReward = defineMutator({
  label: 'Editing a reward',
  requiredRole: 'parent',
  input: v.object({ rewardId: uuidSchema, fields: v.partial(rewardFieldsSchema) }),
  apply(state, { rewardId, fields }, { createdAt }) {
    const reward = findRow(state, 'rewards', rewardId);
    return reward === undefined
      ? unknownRewardRejection
      : editRow('rewards', reward, fields, createdAt);
  },
});

const deleteReward = defineMutator({
  label: 'Deleting a reward',
  requiredRole: 'parent',
  input: v.object({ rewardId: uuidSchema }),
  apply(state, { rewardId }) {
    if (findRow(state, 'rewards', rewardId) === undefined) {
      return acceptMutation();
    }
    const isSavingsGoal = state.household.savingsGoalRewardId === rewardId;
    const goalChanges = isSavingsGoal ? [updateHousehold({ savingsGoalRewardId: null })] : [];
    return acceptMutation(deleteRow('rewards', rewardId), ...goalChanges);
  },
});

const setSavingsGoal = defineMutator({
  label: 'Choosing a goal',
  requiredRole: 'child',
  input: v.object({ rewardId: v.nullable(uuidSchema) }),
  apply(state, { rewardId }) {
    if (rewardId === state.household.savingsGoalRewardId) {
      return acceptMutation();
    }
    if (rewardId !== null && findRow(state, 'rewards', rewardId) === undefined) {
      return unknownRewardRejection;
    }
    return acceptMutation(updateHousehold({ savingsGoalRewardId: rewardId }));
  },
});

export const rewardMutators = {
  createReward,
  updateReward,
  deleteReward,
  setSavingsGoal,
  ...redemptionMutators,
};
