import {
  calmStrategyFieldsSchema,
  type CalmStrategy,
  type CalmStrategyFields,
} from '@daily-routine/domain/calm-plan/schemas';
import { useState } from 'react';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useSubmitMutation } from '../household/hooks';

/** Edits `strategy`, or creates a strategy if it is undefined. */
export function useCalmStrategyForm(
  strategy: CalmStrategy | undefined,
  onSaved: () => void,
): MutationForm<CalmStrategyFields> {
  const submitMutation = useSubmitMutation();
  const newStrategyId = useStableId();
  const [initialValues] = useState({
    title: strategy?.title ?? '',
    icon: strategy?.icon ?? 'rainbow',
  });

  return useMutationForm({
    schema: calmStrategyFieldsSchema,
    defaultValues: initialValues,
    saveValues(fields) {
      if (strategy === undefined) {
        return submitMutation('createCalmStrategy', { strategyId: newStrategyId, fields });
      }
      return submitMutation('updateCalmStrategy', {
        strategyId: strategy.id,
        fields: getChangedFields(initialValues, fields),
      });
    },
    onSaved,
  });
}
