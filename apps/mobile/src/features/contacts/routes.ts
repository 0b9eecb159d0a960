import type { ScreenMap } from '../../navigation/types';
import { ContactsScreen } from './ContactsScreen';

export type ContactsParamList = {
  Contacts: undefined;
};

export const contactsScreens: ScreenMap<ContactsParamList> = {
  Contacts: ContactsScreen,
};
