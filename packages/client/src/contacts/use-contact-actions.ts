import type { Contact } from '@daily-routine/domain/contacts/schemas';
import { reportOutcome, type Feedback } from '../forms/feedback';
import { useSubmitMutation } from '../household/hooks';
import { contactMessages } from './messages';

interface ContactActions {
  moveContact(priority: number): Promise<void>;
  deleteContact(): Promise<void>;
}

export function useContactActions(contact: Contact, feedback: Feedback): ContactActions {
  const submitMutation = useSubmitMutation();

  return {
    async moveContact(priority) {
      const outcome = await submitMutation('moveContact', { contactId: contact.id, priority });
      reportOutcome(outcome, contactMessages.getMoved(contact, priority), feedback);
    },
    async deleteContact() {
      const outcome = await submitMutation('deleteContact', { contactId: contact.id });
      reportOutcome(outcome, contactMessages.deleted, feedback);
    },
  };
}
