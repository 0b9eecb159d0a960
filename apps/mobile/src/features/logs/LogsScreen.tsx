import { useLogEntries, type LogDay } from '@daily-routine/client/feelings/use-log-entries';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { spacing } from '@daily-routine/design/tokens';
import type { LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { LogEntryRow } from '../feelings/LogEntryRow';
import { InsightsView } from './InsightsView';
import { LogListStatus } from './LogListStatus';
import { LogSearchBar } from './LogSearchBar';
import { WeekView } from './WeekView';

const viewOptions = [
  { value: 'entries', label: 'Entries' },
  { value: 'week', label: 'Week' },
  { value: 'insights', label: 'Insights' },
] as const;

function DaySection({ day }: { day: LogDay }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={formatDate(day.date)} />
      <ListGroup>
        {day.entries.map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Column>
  );
}

/** All three views scroll in one list, so that switching keeps the focus on the view control. */
export function LogsScreen(): ReactElement {
  const [view, setView] = useState<(typeof viewOptions)[number]['value']>('entries');
  const [filters, setFilters] = useState<LogFilters>({});
  const list = useLogEntries(filters);
  const isListVisible = view === 'entries';

  const header = (
    <Column gap="md" style={styles.section}>
      <SegmentedControl label="View" options={viewOptions} value={view} onChange={setView} />
      {isListVisible && (
        <LogSearchBar filters={filters} filterCount={list.filterCount} onChange={setFilters} />
      )}
      {isListVisible && list.warning && (
        <Banner
          icon="cloud-slash"
          action={{ label: 'Try again', onPress: list.retryLoading }}
          {...list.warning}
        />
      )}
      {view === 'week' && <WeekView />}
      {view === 'insights' && <InsightsView />}
    </Column>
  );
  const footer = <LogListStatus list={list} onClearFilters={() => setFilters({})} />;

  return (
    <StackScreen title="Logs" layout="fixed">
      <FlatList
        data={isListVisible ? list.days : []}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => <DaySection day={day} />}
        ListHeaderComponent={header}
        ListFooterComponent={isListVisible ? footer : null}
        initialNumToRender={4}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the edge of the screen.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  section: { paddingBottom: spacing.md },
});
