import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function ContactsPage(): ReactElement {
  return <PageHeader title="Contacts" />;
}
