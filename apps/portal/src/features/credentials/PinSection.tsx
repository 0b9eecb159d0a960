import { credentialMessages, describePin } from '@daily-routine/client/credentials/messages';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { GuideList } from '../../components/GuideList';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { PinDialog } from './PinDialog';

export function PinSection(): ReactElement {
  const { pin } = useHouseholdState().household;
  const childName = useChildName();
  const now = useNow();
  const [isDialogOpen, dialog] = useDisclosure();
  const actionLabel = credentialMessages.getPinAction(pin);

  return (
    <SectionCard title="PIN">
      <RowList>
        <ListRow
          leading={<IconTile name="password" tint={pin === null ? 'yellow' : 'green'} />}
          {...describePin(pin, now)}
          trailing={
            <Button size="sm" variant={pin === null ? 'filled' : 'light'} onClick={dialog.open}>
              {actionLabel}
            </Button>
          }
        />
      </RowList>
      <GuideList
        title={credentialMessages.pinGuideTitle}
        items={credentialMessages.listPinFacts(childName)}
      />
      {isDialogOpen && <PinDialog title={actionLabel} onClose={dialog.close} />}
    </SectionCard>
  );
}
