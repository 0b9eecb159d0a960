import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { starHistoryMessages as messages } from '@daily-routine/client/stars/messages';
import {
  useStarHistory,
  type LedgerDay,
  type StarHistory,
} from '@daily-routine/client/stars/use-star-history';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';

function HistoryFooter({ history }: { history: StarHistory }): ReactElement {
  switch (history.status) {
    case 'loading':
      return <LoadingState />;
    case 'has_more':
      return <Button variant="tonal" label={messages.showOlder} onPress={history.loadMore} />;
    case 'failed':
      return (
        <Banner
          tone="neutral"
          icon="cloud-slash"
          title={messages.loadFailedTitle}
          message={messages.loadFailedHint}
          action={{ label: 'Try again', onPress: history.loadMore }}
        />
      );
    case 'complete':
      return history.days.length === 0 ? (
        <EmptyState
          size="section"
          picture="star"
          title={messages.emptyTitle}
          message={messages.emptyHint}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {messages.end}
        </Text>
      );
  }
}

interface HistoryListProps {
  header?: ReactElement;
  /** If false, the list shows only `header`. */
  isHistoryVisible?: boolean;
}

/** The whole star ledger, by day. It loads older pages as their position comes into view. */
export function HistoryList({ header, isHistoryVisible = true }: HistoryListProps): ReactElement {
  const history = useStarHistory(isHistoryVisible);
  const { formatDate } = useFormatters();
  const canLoadMore = isHistoryVisible && history.status === 'has_more';

  function renderDay({ date, entries }: LedgerDay): ReactElement {
    return (
      <Column gap="md" style={styles.day}>
        <SectionHeader title={formatDate(date)} />
        <ListGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<PictureTile picture={entry.icon} />}
              title={entry.title}
              subtitle={history.describeEntry(entry)}
              trailing={
                <StarBadge
                  isSigned
                  count={entry.delta}
                  variant={entry.delta > 0 ? 'filled' : 'outline'}
                />
              }
            />
          ))}
        </ListGroup>
      </Column>
    );
  }

  return (
    <FlatList
      data={isHistoryVisible ? history.days : []}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => renderDay(item)}
      ListHeaderComponent={header}
      ListFooterComponent={isHistoryVisible ? <HistoryFooter history={history} /> : null}
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={9}
      onEndReached={canLoadMore ? history.loadMore : undefined}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the edge of the screen.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  day: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.xl },
});
