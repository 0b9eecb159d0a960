import { credentialMessages, describeCard } from '@daily-routine/client/credentials/messages';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';
import { GuideList } from '../../components/GuideList';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';

function RemoveCardDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { title, description, success } = credentialMessages.cardRemoval;
  return (
    <DeleteDialog
      mutationName="removeCard"
      input={{}}
      title={title}
      confirmLabel="Remove card"
      successMessage={success}
      onClose={onClose}
    >
      {description}
    </DeleteDialog>
  );
}

export function CardSection(): ReactElement {
  const { card } = useHouseholdState().household;
  const childName = useChildName();
  const now = useNow();
  const [isDialogOpen, dialog] = useDisclosure();

  return (
    <SectionCard title="Card">
      <RowList>
        <ListRow
          leading={<IconTile name="contactless-payment" tint={card === null ? 'blue' : 'green'} />}
          {...describeCard(card, now)}
          trailing={
            card !== null && (
              <Button size="sm" variant="light" color="urgent" onClick={dialog.open}>
                Remove card
              </Button>
            )
          }
        />
      </RowList>
      <GuideList
        title="Register a card on a phone"
        items={[
          {
            icon: 'device-mobile',
            text: `Open the app on your own phone. Or, on ${childName}'s phone, open Help, then Settings, then Parent mode.`,
          },
          { icon: 'key', text: 'Choose More, then PIN and card, then Register card.' },
          {
            icon: 'contactless-payment',
            text: 'Hold an NFC card, sticker or key fob to the phone, twice. Bank cards may not work.',
          },
        ]}
      />
      {isDialogOpen && <RemoveCardDialog onClose={dialog.close} />}
    </SectionCard>
  );
}
