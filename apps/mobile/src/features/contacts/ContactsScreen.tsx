import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';

export function ContactsScreen(): ReactElement {
  return <StackScreen title="Contacts" />;
}
