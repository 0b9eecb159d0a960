import {
  createTypedPhoneNumberSchema,
  formatPhoneNumber,
} from '@daily-routine/domain/contacts/phone-numbers';
import {
  contactFieldsSchema,
  type Contact,
  type ContactFields,
} from '@daily-routine/domain/contacts/schemas';
import { useState } from 'react';
import * as v from 'valibot';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useHouseholdState, useSubmitMutation } from '../household/hooks';
import { contactMessages } from './messages';

/** Edits `editedContact` as it was when the form opened, or creates a contact if it is undefined. */
export function useContactForm(
  editedContact: Contact | undefined,
  onSaved: () => void,
): MutationForm<ContactFields> & { title: string } {
  const { countryCode } = useHouseholdState().household;
  const submitMutation = useSubmitMutation();
  const newContactId = useStableId();
  const [contact] = useState(editedContact);

  const mutationForm = useMutationForm<ContactFields, ContactFields>({
    schema: v.object({
      ...contactFieldsSchema.entries,
      phone: createTypedPhoneNumberSchema(countryCode),
    }),
    defaultValues: contact
      ? {
          name: contact.name,
          phone: formatPhoneNumber(contact.phone, countryCode),
          icon: contact.icon,
        }
      : { name: '', phone: '', icon: null },
    saveValues: (fields) =>
      contact
        ? submitMutation('updateContact', {
            contactId: contact.id,
            fields: getChangedFields(contact, fields),
          })
        : submitMutation('createContact', { contactId: newContactId, fields }),
    onSaved,
  });
  return { ...mutationForm, title: contact ? 'Edit contact' : contactMessages.add };
}
