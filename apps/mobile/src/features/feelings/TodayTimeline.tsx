import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { useTodayEntries } from '@daily-routine/client/feelings/use-today-entries';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { LogEntryRow } from './LogEntryRow';

function TimelineRow({ entry }: { entry: LogEntry }): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const { submitMutation, errorMessage } = useMutationAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const name = `${emotionLabels[entry.emotion]} at ${formatTime(entry.time)}`;
  const openEditor = (): void => navigation.navigate('EditFeeling', { entryId: entry.id });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <LogEntryRow
        entry={entry}
        action={
          <IconButton
            icon="dots-three"
            label={`Change or delete ${name}`}
            onPress={() => setOpenSheet('menu')}
          />
        }
        onPress={openEditor}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={name}
        actions={[
          { label: 'Change', icon: 'pencil-simple', onPress: openEditor },
          {
            label: 'Delete',
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'delete'}
        title="Delete this feeling?"
        message="Nobody will see it any more. You cannot get it back."
        confirmIcon="trash"
        confirmLabel="Delete feeling"
        cancelLabel="Keep it"
        onConfirm={() => submitMutation('deleteLogEntry', { entryId: entry.id, date: entry.date })}
        onCancel={closeSheet}
      >
        {errorMessage !== null && <Banner title={errorMessage} />}
        <ListGroup>
          <LogEntryRow entry={entry} />
        </ListGroup>
      </ConfirmSheet>
    </>
  );
}

export function TodayTimeline(): ReactElement {
  const entries = useTodayEntries();
  return (
    <>
      <SectionHeader icon="clock" title="My feelings today" />
      {entries.length === 0 ? (
        <Card>
          <Text color="textMuted">Feelings that you save today will be here.</Text>
        </Card>
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <TimelineRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
