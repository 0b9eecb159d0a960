import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function AdministratorsPage(): ReactElement {
  return <PageHeader title="Administrators" />;
}
