import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function LogsPage(): ReactElement {
  return <PageHeader title="Logs" />;
}
