import { listAuditEntriesEndpoint } from '@daily-routine/domain/admin/endpoints';
import { groupByKey } from '@daily-routine/domain/common/arrays';
import { Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { useAdminQuery } from './admin-requests';
import { AuditEntryRow } from './AuditEntryRow';
import { PagedListCard } from './PagedListCard';
import { useListParams } from './use-list-params';
import { useLocalFormatters } from './use-local-formatters';

export function AuditLogPage(): ReactElement {
  const listParams = useListParams();
  const query = useAdminQuery(listAuditEntriesEndpoint, {
    query: { search: listParams.search, page: String(listParams.page) },
  });
  const { formatDayOf } = useLocalFormatters();
  const entriesByDay = groupByKey(query.data?.entries ?? [], (entry) =>
    formatDayOf(entry.createdAt),
  );

  return (
    <>
      <PageHeader title="Audit log" subtitle="Everything that administrators have done." />
      <PagedListCard
        searchLabel="Search the audit log"
        listParams={listParams}
        query={query}
        emptyState={
          <EmptyState
            picture="clipboard"
            title="Nothing recorded yet"
            description="When an administrator changes a household or an account, it appears here."
          />
        }
      >
        {[...entriesByDay].map(([day, entries]) => (
          <div key={day}>
            <Title order={2} fz="sm" fw={500} c="dimmed">
              {day}
            </Title>
            <RowList>
              {entries.map((entry) => (
                <AuditEntryRow key={entry.id} entry={entry} linksToHousehold />
              ))}
            </RowList>
          </div>
        ))}
      </PagedListCard>
    </>
  );
}
