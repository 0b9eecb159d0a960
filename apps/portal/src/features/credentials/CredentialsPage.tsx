import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function CredentialsPage(): ReactElement {
  return <PageHeader title="PIN and card" />;
}
