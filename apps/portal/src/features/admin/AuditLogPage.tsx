import { listAuditEntriesEndpoint } from '@daily-routine/domain/admin/endpoints';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { useAdminQuery } from './admin-requests';
import { AuditEntryList } from './AuditEntryList';
import { PagedListCard } from './PagedListCard';
import { useListParams } from './use-list-params';

export function AuditLogPage(): ReactElement {
  const listParams = useListParams();
  const query = useAdminQuery(listAuditEntriesEndpoint, {
    query: { search: listParams.search, page: String(listParams.page) },
  });

  return (
    <>
      <PageHeader title="Audit log" subtitle="Everything that administrators have done" />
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
        <AuditEntryList entries={query.data?.entries ?? []} linksToHousehold />
      </PagedListCard>
    </>
  );
}
