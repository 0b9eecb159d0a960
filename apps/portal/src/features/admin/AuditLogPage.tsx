import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';

export function AuditLogPage(): ReactElement {
  return <PageHeader title="Audit log" />;
}
