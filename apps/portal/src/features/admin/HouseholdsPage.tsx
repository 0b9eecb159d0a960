import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function HouseholdsPage(): ReactElement {
  return <PageHeader title="Households" />;
}
