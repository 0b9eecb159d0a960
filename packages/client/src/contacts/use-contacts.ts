import { formatPhoneNumber } from '@daily-routine/domain/contacts/phone-numbers';
import { MAX_CONTACT_COUNT, type Contact } from '@daily-routine/domain/contacts/schemas';
import { listContacts } from '@daily-routine/domain/contacts/selectors';
import { useHouseholdState } from '../household/hooks';

export interface ContactItem {
  contact: Contact;
  phoneText: string;
  isFirst: boolean;
  isLast: boolean;
}

export function useContacts(): { items: ContactItem[]; isFull: boolean } {
  const state = useHouseholdState();
  const contacts = listContacts(state);
  return {
    items: contacts.map((contact, index) => ({
      contact,
      phoneText: formatPhoneNumber(contact.phone, state.household.countryCode),
      isFirst: index === 0,
      isLast: index === contacts.length - 1,
    })),
    isFull: contacts.length >= MAX_CONTACT_COUNT,
  };
}
