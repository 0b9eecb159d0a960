import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { deleteRow, putRow, type Change } from '../household/changes';
import { findRow } from '../household/selectors';
import { editRow } from '../sync/edit-row';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { contactFieldsSchema, contactSchema, MAX_CONTACT_COUNT, type Contact } from './schemas';
import { listContacts } from './selectors';

export const CONTACT_LIMIT_MESSAGE = `You can have up to ${MAX_CONTACT_COUNT} contacts. Delete one to add another.`;
const NOT_FOUND_MESSAGE = 'This contact has been deleted.';

/** Leaves `updatedAt` alone, so that reordering never supersedes an offline edit of a number. */
function renumberContacts(orderedContacts: Contact[]): Change[] {
  return orderedContacts.flatMap((contact, index) =>
    contact.priority === index + 1 ? [] : putRow('contacts', { ...contact, priority: index + 1 }),
  );
}

const createContact = defineMutator({
  label: 'Adding a contact',
  requiredRole: 'parent',
  input: v.object({ contactId: uuidSchema, fields: contactFieldsSchema }),
  apply(state, { contactId, fields }, { createdAt }) {
    const existingContact = findRow(state, 'contacts', contactId);
    if (existingContact !== undefined) {
      return editRow('contacts', existingContact, fields, createdAt);
    }
    if (state.contacts.length >= MAX_CONTACT_COUNT) {
      return rejectMutation('limit_reached', CONTACT_LIMIT_MESSAGE);
    }
    const priority = state.contacts.length + 1;
    return acceptMutation(
      putRow('contacts', { id: contactId, ...fields, priority, updatedAt: createdAt }),
    );
  },
});

const updateContact = defineMutator({
  label: 'Editing a contact',
  requiredRole: 'parent',
  input: v.object({ contactId: uuidSchema, fields: v.partial(contactFieldsSchema) }),
  apply(state, { contactId, fields }, { createdAt }) {
    const contact = findRow(state, 'contacts', contactId);
    if (contact === undefined) {
      return rejectMutation('not_found', NOT_FOUND_MESSAGE);
    }
    return editRow('contacts', contact, fields, createdAt);
  },
});

const moveContact = defineMutator({
  label: 'Reordering contacts',
  requiredRole: 'parent',
  input: v.object({ contactId: uuidSchema, priority: contactSchema.entries.priority }),
  apply(state, { contactId, priority }) {
    const contact = findRow(state, 'contacts', contactId);
    if (contact === undefined) {
      return rejectMutation('not_found', NOT_FOUND_MESSAGE);
    }
    const orderedContacts = listContacts(state).filter(({ id }) => id !== contactId);
    orderedContacts.splice(priority - 1, 0, contact);
    return acceptMutation(...renumberContacts(orderedContacts));
  },
});

const deleteContact = defineMutator({
  label: 'Deleting a contact',
  requiredRole: 'parent',
  input: v.object({ contactId: uuidSchema }),
  apply(state, { contactId }) {
    if (findRow(state, 'contacts', contactId) === undefined) {
      return acceptMutation();
    }
    const remainingContacts = listContacts(state).filter(({ id }) => id !== contactId);
    return acceptMutation(deleteRow('contacts', contactId), ...renumberContacts(remainingContacts));
  },
});

export const contactMutators = { createContact, updateContact, moveContact, deleteContact };
