import { typedPinSchema } from '@daily-routine/domain/credentials/schemas';
import * as v from 'valibot';
import { useClient } from '../client-context';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useHouseholdClient } from '../household/hooks';
import { savePin } from './save-pin';

const pinFormSchema = v.pipe(
  v.object({ pin: typedPinSchema, confirmation: typedPinSchema }),
  v.forward(
    v.partialCheck(
      [['pin'], ['confirmation']],
      ({ pin, confirmation }) => pin === confirmation,
      'The two PINs are not the same.',
    ),
    ['confirmation'],
  ),
);

type PinFields = v.InferInput<typeof pinFormSchema>;

/** Sets or changes the household's PIN, which the parent types twice. */
export function usePinForm(onSaved: (message: string) => void): MutationForm<PinFields> {
  const { cryptography } = useClient().dependencies;
  const household = useHouseholdClient();

  return useMutationForm<PinFields, PinFields>({
    schema: pinFormSchema,
    defaultValues: { pin: '', confirmation: '' },
    saveValues: ({ pin }) => savePin(household, cryptography, pin),
    onSaved: () => onSaved('PIN saved'),
  });
}
