import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function AlertsPage(): ReactElement {
  return <PageHeader title="Alerts" />;
}
