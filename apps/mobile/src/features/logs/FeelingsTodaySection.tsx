import { useTodayEntries } from '@daily-routine/client/feelings/use-today-entries';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { LogEntryRow } from '../feelings/LogEntryRow';

const MAX_VISIBLE_ENTRY_COUNT = 4;

/** The dashboard's timeline: a section header and a card. */
export function FeelingsTodaySection(): ReactElement {
  const navigation = useAppNavigation();
  const entries = useTodayEntries();
  const openLogs = (): void => navigation.navigate('Logs');

  return (
    <>
      <SectionHeader title="Feelings today" />
      <ListGroup>
        {entries.length === 0 && (
          <ListRow
            hasChevron
            leading={<PictureTile picture="rainbow" size={44} />}
            title="Nothing saved today"
            subtitle="See earlier days in Logs"
            onPress={openLogs}
          />
        )}
        {entries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length > MAX_VISIBLE_ENTRY_COUNT && (
          <ListRow
            hasChevron
            title={`See all ${entries.length}`}
            titleColor="primary"
            onPress={openLogs}
          />
        )}
      </ListGroup>
    </>
  );
}
