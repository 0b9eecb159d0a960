import { formatCount } from '@daily-routine/client/format/text';
import { ADMIN_PAGE_SIZE } from '@daily-routine/domain/admin/schemas';
import { Button, Group, Pagination, Stack, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { QueryContent } from './QueryContent';
import { SearchInput } from './SearchInput';
import type { ListParams } from './use-list-params';

const numberFormat = new Intl.NumberFormat('en-GB');

interface PagedListCardProps {
  searchLabel: string;
  listParams: ListParams;
  query: UseQueryResult<{ totalCount: number }>;
  /** Shown when the list is empty without a search. */
  emptyState: ReactNode;
  children: ReactNode;
}

function formatRange(page: number, totalCount: number): string {
  const firstRowNumber = (page - 1) * ADMIN_PAGE_SIZE + 1;
  const lastRowNumber = Math.min(page * ADMIN_PAGE_SIZE, totalCount);
  return `${numberFormat.format(firstRowNumber)}–${numberFormat.format(lastRowNumber)} of ${numberFormat.format(totalCount)}`;
}

export function PagedListCard({
  searchLabel,
  listParams,
  query,
  emptyState,
  children,
}: PagedListCardProps): ReactElement {
  const { search, page, setSearch } = listParams;
  const totalCount = query.data?.totalCount ?? 0;
  const pageCount = Math.ceil(totalCount / ADMIN_PAGE_SIZE);
  const hasRows = page <= pageCount;

  if (query.isSuccess && !query.isPlaceholderData && totalCount === 0 && search === '') {
    return <SectionCard>{emptyState}</SectionCard>;
  }
  return (
    <SectionCard>
      <Stack gap="lg">
        <Group justify="space-between" gap="sm">
          <SearchInput
            label={searchLabel}
            search={search}
            isLoading={query.isPlaceholderData}
            onSearch={setSearch}
          />
          <Text role="status" size="sm" c="dimmed">
            {hasRows &&
              (pageCount > 1 ? formatRange(page, totalCount) : formatCount(totalCount, 'result'))}
          </Text>
        </Group>
        <QueryContent query={query}>
          {hasRows ? children : <NoResults onReset={() => setSearch('')} />}
          {hasRows && pageCount > 1 && (
            <PageControls pageCount={pageCount} listParams={listParams} />
          )}
        </QueryContent>
      </Stack>
    </SectionCard>
  );
}

function NoResults({ onReset }: { onReset: () => void }): ReactElement {
  return (
    <div role="status">
      <EmptyState
        picture="magnifying-glass-tilted-left"
        title="Nothing found"
        description="Check the spelling, or search for part of a name or an email address."
        action={
          <Button variant="light" onClick={onReset}>
            Show everything
          </Button>
        }
      />
    </div>
  );
}

function PageControls({
  pageCount,
  listParams: { page, setPage },
}: {
  pageCount: number;
  listParams: ListParams;
}): ReactElement {
  return (
    <nav aria-label="Pages">
      <Pagination
        total={pageCount}
        value={page}
        onChange={setPage}
        layout="responsive"
        getItemProps={(itemPage) => ({ 'aria-label': `Page ${itemPage}` })}
        getControlProps={(control) => ({
          'aria-label': control === 'next' ? 'Next page' : 'Previous page',
        })}
      />
    </nav>
  );
}
