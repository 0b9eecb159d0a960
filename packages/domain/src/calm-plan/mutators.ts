import * as v from 'valibot';
import { sortByKey } from '../common/arrays';
import { uuidSchema } from '../common/schemas';
import { deleteRow, putRow } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { calmStrategyFieldsSchema, MAX_STRATEGY_COUNT } from './schemas';
import { listCalmStrategies } from './selectors';

const createCalmStrategy = defineMutator({
  label: 'Adding to the calm plan',
  requiredRole: 'parent',
  input: v.object({ strategyId: uuidSchema, fields: calmStrategyFieldsSchema }),
  apply(state, { strategyId, fields }, { createdAt }) {
    const existingStrategy = findRow(state, 'calmStrategies', strategyId);
    if (existingStrategy !== undefined) {
      return editRow('calmStrategies', existingStrategy, fields, createdAt);
    }
    if (state.calmStrategies.length >= MAX_STRATEGY_COUNT) {
      return rejectMutation(
        'limit_reached',
        `A calm plan can have up to ${MAX_STRATEGY_COUNT} ideas. Delete one first.`,
      );
    }
    const sortIndex = Math.max(-1, ...state.calmStrategies.map((other) => other.sortIndex)) + 1;
    return acceptMutation(
      putRow('calmStrategies', { id: strategyId, ...fields, sortIndex, updatedAt: createdAt }),
    );
  },
});

const updateCalmStrategy = defineMutator({
  label: 'Editing the calm plan',
  requiredRole: 'parent',
  input: v.object({ strategyId: uuidSchema, fields: v.partial(calmStrategyFieldsSchema) }),
  apply(state, { strategyId, fields }, { createdAt }) {
    const strategy = findRow(state, 'calmStrategies', strategyId);
    if (strategy === undefined) {
      return rejectMutation('not_found', 'This idea has been deleted.');
    }
    return editRow('calmStrategies', strategy, fields, createdAt);
  },
});

const deleteCalmStrategy = defineMutator({
  label: 'Deleting from the calm plan',
  requiredRole: 'parent',
  input: v.object({ strategyId: uuidSchema }),
  apply(state, { strategyId }) {
    if (findRow(state, 'calmStrategies', strategyId) === undefined) {
      return acceptMutation();
    }
    return acceptMutation(deleteRow('calmStrategies', strategyId));
  },
});

/** A strategy that is missing from `strategyIds`, because another parent just added it, goes last. */
const reorderCalmStrategies = defineMutator({
  label: 'Reordering the calm plan',
  requiredRole: 'parent',
  input: v.object({ strategyIds: v.pipe(v.array(uuidSchema), v.maxLength(MAX_STRATEGY_COUNT)) }),
  apply(state, { strategyIds }) {
    const strategies = sortByKey(listCalmStrategies(state), ({ id }) =>
      strategyIds.includes(id) ? strategyIds.indexOf(id) : strategyIds.length,
    );
    const changes = strategies.flatMap((strategy, sortIndex) =>
      strategy.sortIndex === sortIndex ? [] : putRow('calmStrategies', { ...strategy, sortIndex }),
    );
    return acceptMutation(...changes);
  },
});

export const calmPlanMutators = {
  createCalmStrategy,
  updateCalmStrategy,
  deleteCalmStrategy,
  reorderCalmStrategies,
};
