import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { starHistoryMessages as messages } from '@daily-routine/client/stars/messages';
import { useStarHistory } from '@daily-routine/client/stars/use-star-history';
import { Button, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow, RowList } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';

export function StarHistoryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { days, status, loadMore, describeEntry } = useStarHistory();
  const { formatDate } = useFormatters();

  return (
    <Dialog title={messages.title} onClose={onClose}>
      <Stack gap="xl" pb="xl">
        {days.map(({ date, entries }) => (
          <section key={date}>
            <Title order={3} fz="sm" fw={500} c="dimmed" mb="md">
              {formatDate(date)}
            </Title>
            <RowList>
              {entries.map((entry) => (
                <ListRow
                  key={entry.id}
                  leading={<PictureTile picture={entry.icon} />}
                  title={entry.title}
                  subtitle={describeEntry(entry)}
                  trailing={<StarBadge isSigned count={entry.delta} />}
                />
              ))}
            </RowList>
          </section>
        ))}
        {(status === 'has_more' || status === 'loading') && (
          <Button variant="light" loading={status === 'loading'} onClick={loadMore}>
            {messages.showOlder}
          </Button>
        )}
        {status === 'failed' && (
          <ErrorState isCompact title={messages.loadFailedTitle} onRetry={loadMore} />
        )}
        {status === 'complete' && days.length === 0 && (
          <EmptyState
            isCompact
            picture="star"
            title={messages.emptyTitle}
            description={messages.emptyHint}
          />
        )}
      </Stack>
    </Dialog>
  );
}
