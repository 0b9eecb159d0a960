import { listAuditEntriesEndpoint } from '@daily-routine/domain/admin/endpoints';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { SectionCard } from '../../components/SectionCard';
import { useAdminQuery } from './admin-requests';
import { AuditEntryList } from './AuditEntryList';
import { QueryContent } from './QueryContent';

export function RecentChangesCard({ householdId }: { householdId: string }): ReactElement {
  const query = useAdminQuery(listAuditEntriesEndpoint, { query: { householdId } });
  const entries = query.data?.entries ?? [];

  return (
    <SectionCard title="Recent changes by administrators">
      <QueryContent query={query}>
        {entries.length === 0 ? (
          <Text c="dimmed">No administrator has changed this household yet.</Text>
        ) : (
          <AuditEntryList entries={entries} />
        )}
      </QueryContent>
    </SectionCard>
  );
}
