import type { ScreenMap } from '../../navigation/types';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactsParamList = {
  Contacts: undefined;
  ContactEditor: { contactId: string } | undefined;
};

export const contactsScreens: ScreenMap<ContactsParamList> = {
  Contacts: ContactsScreen,
  ContactEditor: ContactEditorScreen,
};
