import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function TasksPage(): ReactElement {
  return <PageHeader title="Tasks" />;
}
