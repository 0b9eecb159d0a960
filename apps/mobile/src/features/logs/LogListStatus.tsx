import { logMessages } from '@daily-routine/client/feelings/parent-messages';
import type { LogList } from '@daily-routine/client/feelings/use-log-entries';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';

interface LogListStatusProps {
  list: LogList;
  onClearFilters: () => void;
}

/** The end of the list: loading, a further page, or the reason that the list is empty. */
export function LogListStatus({ list, onClearFilters }: LogListStatusProps): ReactElement | null {
  const childName = useChildName();
  if (list.hasMore) {
    return (
      <Button
        variant="tonal"
        label="Show older entries"
        isLoading={list.isLoading}
        onPress={list.loadMore}
      />
    );
  }
  if (list.isLoading) {
    return <LoadingState />;
  }
  if (list.days.length > 0 || list.warning !== null) {
    return null;
  }
  if (list.filterCount === 0) {
    return (
      <EmptyState
        picture="rainbow"
        title={logMessages.emptyTitle}
        message={logMessages.getEmptyHint(childName)}
      />
    );
  }
  return (
    <EmptyState
      picture="magnifying-glass-tilted-left"
      title={logMessages.noMatchTitle}
      message={logMessages.noMatchHint}
    >
      <Button variant="tonal" label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
