import { CONTACT_LIMIT_MESSAGE } from '@daily-routine/domain/contacts/mutators';
import { MAX_CONTACT_COUNT, type Contact } from '@daily-routine/domain/contacts/schemas';

export const contactMessages = {
  empty: {
    title: 'No contacts yet',
    getDescription: (childName: string) =>
      `${childName} gets a Call button for each person you add, even with no internet. Start with yourself.`,
  },
  add: 'New contact',
  limitReached: CONTACT_LIMIT_MESSAGE,
  orderNote: '“Call parent” rings the first contact, and the help card shows their number.',
  saved: 'Contact saved',
  deleted: 'Contact deleted',
  getCount: (contactCount: number) => `${contactCount} of ${MAX_CONTACT_COUNT} contacts`,
  getMoved: (contact: Contact, priority: number) => `${contact.name} is now number ${priority}`,
  form: {
    phone: 'Phone number',
    phoneHint: 'For another country, start with + and its code.',
    removePicture: 'Remove picture',
    getNameHint: (childName: string) => `What ${childName} calls them, such as Mum.`,
  },
  deletion: {
    confirm: 'Delete contact',
    getTitle: (contact: Contact) => `Delete ${contact.name}?`,
    getDescription: (contact: Contact, childName: string) =>
      `${childName} will no longer have a Call button for ${contact.name}.`,
  },
};
