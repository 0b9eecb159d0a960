import { useTodayEntries } from '@daily-routine/client/feelings/use-today-entries';
import { useChildName, useToday } from '@daily-routine/client/household/hooks';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { LogEntryList } from './LogEntryList';

const MAX_VISIBLE_ENTRY_COUNT = 5;

export function FeelingsTodayCard(): ReactElement {
  const entries = useTodayEntries();
  const childName = useChildName();
  const today = useToday();
  const seeAllLink = entries.length > MAX_VISIBLE_ENTRY_COUNT && (
    <Button component={Link} to={`/logs?startDate=${today}`} variant="subtle" size="sm">
      See all {entries.length}
    </Button>
  );

  return (
    <SectionCard title="Feelings today" action={seeAllLink}>
      {entries.length === 0 ? (
        <EmptyState
          isCompact
          picture="rainbow"
          title="Nothing saved today"
          description={`Feelings show here as soon as ${childName} saves one.`}
        />
      ) : (
        <LogEntryList entries={entries.slice(0, MAX_VISIBLE_ENTRY_COUNT)} maxNoteLines={3} />
      )}
    </SectionCard>
  );
}
