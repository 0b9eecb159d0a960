import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function RewardsPage(): ReactElement {
  return <PageHeader title="Rewards" />;
}
