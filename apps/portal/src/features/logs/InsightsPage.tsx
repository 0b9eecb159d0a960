import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function InsightsPage(): ReactElement {
  return <PageHeader title="Insights" />;
}
