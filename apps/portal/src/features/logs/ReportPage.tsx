import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function ReportPage(): ReactElement {
  return <PageHeader title="Report" />;
}
