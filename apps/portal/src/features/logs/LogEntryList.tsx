import { emotionLabels, formatTimeAndTags } from '@daily-routine/client/feelings/messages';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { Center, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../components/EmotionFace';
import { ListRow, RowList } from '../../components/ListRow';
import { IntensityBars } from './IntensityBars';

interface LogEntryListProps {
  entries: LogEntry[];
  maxNoteLines?: number;
}

export function LogEntryList({ entries, maxNoteLines }: LogEntryListProps): ReactElement {
  const formatters = useFormatters();
  return (
    <RowList>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={
            <Center mb="auto">
              <EmotionFace emotion={entry.emotion} />
            </Center>
          }
          title={
            <Group justify="space-between">
              {emotionLabels[entry.emotion]}
              <IntensityBars intensity={entry.intensity} />
            </Group>
          }
          subtitle={
            <>
              {formatTimeAndTags(entry, formatters)}
              {entry.note !== '' && (
                <Text
                  size="sm"
                  c="bright"
                  mt={2}
                  maw="44rem"
                  lineClamp={maxNoteLines}
                  style={{ whiteSpace: 'pre-line' }}
                >
                  <q>{entry.note}</q>
                </Text>
              )}
            </>
          }
        />
      ))}
    </RowList>
  );
}
