import type { Outcome } from '@daily-routine/domain/sync/schemas';
import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';

interface MutationFormOptions<Input extends FieldValues, Output> {
  schema: v.GenericSchema<Input, Output>;
  defaultValues: DefaultValues<Input>;
  saveValues(values: Output): Promise<Outcome>;
  onSaved(): void;
}

export interface MutationForm<Input extends FieldValues, Output = Input> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates and saves. After a failure the form keeps its values and shows the reason. */
  submitForm(): Promise<void>;
  isSaving: boolean;
  isDirty: boolean;
  /** A rejection that belongs to no single field. */
  errorMessage: string | null;
}

/** A react-hook-form form that is validated by `schema` and saved by a mutation. */
export function useMutationForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
}: MutationFormOptions<Input, Output>): MutationForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues,
  });
  const { isSubmitting, isDirty, errors } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await saveValues(values);
    if (outcome.status === 'applied') {
      form.reset(form.getValues());
      onSaved();
      return;
    }
    // Mutation inputs nest the form's values under `fields`.
    const fieldName = outcome.field?.replace(/^fields\./, '') ?? '';
    const errorName = fieldName in form.getValues() ? (fieldName as Path<Input>) : 'root';
    form.setError(errorName, { message: outcome.message });
  });

  return {
    form,
    submitForm: () => submitForm(),
    isSaving: isSubmitting,
    isDirty,
    errorMessage: errors.root?.message ?? null,
  };
}
