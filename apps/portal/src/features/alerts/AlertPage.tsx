import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function AlertPage(): ReactElement {
  return <PageHeader title="Alert" />;
}
