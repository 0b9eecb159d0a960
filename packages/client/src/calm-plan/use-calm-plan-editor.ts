import {
  MAX_STRATEGY_COUNT,
  type CalmStrategy,
  type CalmStrategyFields,
} from '@daily-routine/domain/calm-plan/schemas';
import { listCalmStrategies } from '@daily-routine/domain/calm-plan/selectors';
import type { Outcome } from '@daily-routine/domain/sync/schemas';
import { useClient } from '../client-context';
import { useMutationAction } from '../forms/use-mutation-action';
import { useHouseholdState } from '../household/hooks';
import { suggestedStrategies } from './suggestions';

export interface CalmPlanEditor {
  strategies: CalmStrategy[];
  /** The suggestions that are not in the plan. Empty once the plan is full. */
  suggestions: CalmStrategyFields[];
  isFull: boolean;
  addSuggestion(fields: CalmStrategyFields): void;
  moveStrategy(strategyId: string, targetIndex: number): void;
}

export function useCalmPlanEditor(onError: (message: string) => void): CalmPlanEditor {
  const { createUuid } = useClient().dependencies.cryptography;
  const { submitMutation, isPending } = useMutationAction();
  const strategies = listCalmStrategies(useHouseholdState());
  const titles = new Set(strategies.map((strategy) => strategy.title));
  const isFull = strategies.length >= MAX_STRATEGY_COUNT;

  function reportRejection(outcome: Outcome): void {
    if (outcome.status === 'rejected') {
      onError(outcome.message);
    }
  }

  return {
    strategies,
    suggestions: isFull ? [] : suggestedStrategies.filter(({ title }) => !titles.has(title)),
    isFull,
    addSuggestion(fields) {
      // The portal shows a suggestion until the server answers, so a double click would add it twice.
      if (!isPending) {
        const input = { strategyId: createUuid(), fields };
        void submitMutation('createCalmStrategy', input).then(reportRejection);
      }
    },
    moveStrategy(strategyId, targetIndex) {
      const strategyIds = strategies.map(({ id }) => id).filter((id) => id !== strategyId);
      strategyIds.splice(targetIndex, 0, strategyId);
      void submitMutation('reorderCalmStrategies', { strategyIds }).then(reportRejection);
    },
  };
}
