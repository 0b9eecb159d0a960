import {
  createTypedPhoneNumberSchema,
  formatPhoneNumber,
} from '@daily-routine/domain/contacts/phone-numbers';
import * as v from 'valibot';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useChildName, useHouseholdState, useSubmitMutation } from '../household/hooks';

/** Returns the child's number as people in the household's country write it, or null. */
export function useChildPhoneText(): string | null {
  const { childPhone, countryCode } = useHouseholdState().household;
  return childPhone === null ? null : formatPhoneNumber(childPhone, countryCode);
}

interface ChildPhoneFields {
  childPhone: string;
}

/** Edits the child's phone number. An empty field removes it. */
export function useChildPhoneForm(
  onSaved: (message: string) => void,
): MutationForm<ChildPhoneFields> & { title: string } {
  const { countryCode } = useHouseholdState().household;
  const submitMutation = useSubmitMutation();
  const childName = useChildName();

  const mutationForm = useMutationForm<ChildPhoneFields, ChildPhoneFields>({
    schema: v.object({
      childPhone: v.pipe(
        v.string(),
        v.trim(),
        v.lazy((text) => (text === '' ? v.string() : createTypedPhoneNumberSchema(countryCode))),
      ),
    }),
    defaultValues: { childPhone: useChildPhoneText() ?? '' },
    saveValues: ({ childPhone }) =>
      submitMutation('updateHouseholdSettings', {
        childPhone: childPhone === '' ? null : childPhone,
      }),
    onSaved: () => onSaved('Phone number saved'),
  });
  return { ...mutationForm, title: `${childName}'s number` };
}
