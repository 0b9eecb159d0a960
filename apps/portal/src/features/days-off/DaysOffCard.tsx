import { dayOffMessages } from '@daily-routine/client/days-off/messages';
import { useDaysOff } from '@daily-routine/client/days-off/use-days-off';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { DayOffDialog } from './DayOffDialog';
import { DayOffRow } from './DayOffRow';

export function DaysOffCard(): ReactElement {
  const items = useDaysOff();
  const [isAdding, addDialog] = useDisclosure();
  const addButton = (
    <Button
      variant="light"
      size="sm"
      leftSection={<Icon name="plus" size={18} />}
      onClick={addDialog.open}
    >
      Add days off
    </Button>
  );

  return (
    <>
      {items.length === 0 ? (
        <SectionCard>
          <EmptyState
            picture="beach-with-umbrella"
            title={dayOffMessages.emptyTitle}
            description={dayOffMessages.description}
            action={addButton}
          />
        </SectionCard>
      ) : (
        <SectionCard title="Days off" description={dayOffMessages.description} action={addButton}>
          <RowList>
            {items.map((item) => (
              <DayOffRow key={item.dayOff.id} {...item} />
            ))}
          </RowList>
        </SectionCard>
      )}
      {isAdding && <DayOffDialog dayOff={null} onClose={addDialog.close} />}
    </>
  );
}
