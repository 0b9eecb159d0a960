import {
  MAX_STRATEGY_COUNT,
  type CalmStrategy,
  type CalmStrategyFields,
} from '@daily-routine/domain/calm-plan/schemas';
import { listCalmStrategies } from '@daily-routine/domain/calm-plan/selectors';
import { useClient } from '../client-context';
import { useMutationAction } from '../forms/use-mutation-action';
import { useHouseholdState } from '../household/hooks';
import { suggestedStrategies } from './suggestions';

interface CalmPlanEditor {
  strategies: CalmStrategy[];
  /** The suggestions that are not in the plan. Empty once the plan is full. */
  suggestions: CalmStrategyFields[];
  isFull: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  addSuggestion(fields: CalmStrategyFields): void;
  moveStrategy(strategyId: string, targetIndex: number): void;
}

export function useCalmPlanEditor(): CalmPlanEditor {
  const { createUuid } = useClient().dependencies.cryptography;
  const { submitMutation, isPending, errorMessage } = useMutationAction();
  const strategies = listCalmStrategies(useHouseholdState());
  const titles = new Set(strategies.map((strategy) => strategy.title));
  const isFull = strategies.length >= MAX_STRATEGY_COUNT;

  return {
    strategies,
    suggestions: isFull ? [] : suggestedStrategies.filter(({ title }) => !titles.has(title)),
    isFull,
    isSaving: isPending,
    errorMessage,
    addSuggestion(fields) {
      void submitMutation('createCalmStrategy', { strategyId: createUuid(), fields });
    },
    moveStrategy(strategyId, targetIndex) {
      const strategyIds = strategies.map(({ id }) => id).filter((id) => id !== strategyId);
      strategyIds.splice(targetIndex, 0, strategyId);
      void submitMutation('reorderCalmStrategies', { strategyIds });
    },
  };
}
