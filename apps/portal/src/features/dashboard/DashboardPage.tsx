import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function DashboardPage(): ReactElement {
  return <PageHeader title="Dashboard" />;
}
