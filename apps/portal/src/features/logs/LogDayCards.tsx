import { logMessages } from '@daily-routine/client/feelings/parent-messages';
import type { LogList } from '@daily-routine/client/feelings/use-log-entries';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useChildName } from '@daily-routine/client/household/hooks';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { SectionCard } from '../../components/SectionCard';
import { LogEntryList } from './LogEntryList';

interface LogDayCardsProps {
  list: LogList;
  onClearFilters: () => void;
}

function EmptyList({ list, onClearFilters }: LogDayCardsProps): ReactElement {
  const childName = useChildName();
  if (list.isLoading) {
    return <LoadingSkeleton />;
  }
  if (list.filterCount === 0) {
    return (
      <EmptyState
        picture="rainbow"
        title={logMessages.emptyTitle}
        description={logMessages.getEmptyHint(childName)}
      />
    );
  }
  return (
    <div role="status">
      <EmptyState
        isCompact
        picture="magnifying-glass-tilted-left"
        title={logMessages.noMatchTitle}
        description={logMessages.noMatchHint}
        action={
          <Button variant="light" onClick={onClearFilters}>
            Clear filters
          </Button>
        }
      />
    </div>
  );
}

export function LogDayCards({ list, onClearFilters }: LogDayCardsProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <>
      {list.days.length === 0 && list.warning === null && (
        <SectionCard>
          <EmptyList list={list} onClearFilters={onClearFilters} />
        </SectionCard>
      )}
      {list.days.map(({ date, entries }) => (
        <SectionCard key={date} title={formatDate(date)}>
          <LogEntryList entries={entries} />
        </SectionCard>
      ))}
      {list.warning && (
        <Banner
          tone="warning"
          icon="cloud-slash"
          title={list.warning.title}
          action={
            <Button variant="white" size="sm" onClick={list.retryLoading}>
              Try again
            </Button>
          }
        >
          {list.warning.message}
        </Banner>
      )}
      {list.hasMore && (
        <Button variant="light" mx="auto" loading={list.isLoading} onClick={list.loadMore}>
          Show older entries
        </Button>
      )}
    </>
  );
}
