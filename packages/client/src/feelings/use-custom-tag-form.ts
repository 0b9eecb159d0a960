import {
  customTagFieldsSchema,
  type CustomTagFields,
} from '@daily-routine/domain/feelings/schemas';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useSubmitMutation } from '../household/hooks';

export function useCustomTagForm(onSaved: () => void): MutationForm<CustomTagFields> {
  const submitMutation = useSubmitMutation();
  const tagId = useStableId();
  return useMutationForm<CustomTagFields, CustomTagFields>({
    schema: customTagFieldsSchema,
    defaultValues: { label: '', category: 'situation' },
    saveValues: (fields) => submitMutation('createCustomTag', { tagId, fields }),
    onSaved,
  });
}
