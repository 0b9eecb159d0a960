import { formatAge } from '@daily-routine/client/format/dates';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { GuideList } from './GuideList';
import { PinDialog } from './PinDialog';

export function PinSection(): ReactElement {
  const { pin } = useHouseholdState().household;
  const childName = useChildName();
  const now = useNow();
  const [isDialogOpen, dialog] = useDisclosure();
  const actionLabel = pin === null ? 'Set PIN' : 'Change PIN';

  return (
    <SectionCard title="PIN">
      <RowList>
        <ListRow
          leading={<IconTile name="password" tint={pin === null ? 'yellow' : 'green'} />}
          title={pin === null ? 'No PIN yet' : `A ${pin.length}-digit PIN is set`}
          subtitle={
            pin === null ? 'Choose 4 to 6 numbers' : `Saved ${formatAge(pin.updatedAt, now)}`
          }
          trailing={
            <Button size="sm" variant={pin === null ? 'filled' : 'light'} onClick={dialog.open}>
              {actionLabel}
            </Button>
          }
        />
      </RowList>
      <GuideList
        title="How the PIN works"
        items={[
          {
            icon: 'check-circle',
            text: `Type it on ${childName}'s phone to approve a task. It works without the internet.`,
          },
          {
            icon: 'lock-simple',
            text: 'It also opens the parent settings on that phone. All parents use the same PIN.',
          },
          {
            icon: 'eye',
            text: `Change it here if you forget it, or if you think ${childName} has seen it.`,
          },
        ]}
      />
      {isDialogOpen && <PinDialog title={actionLabel} onClose={dialog.close} />}
    </SectionCard>
  );
}
