import { credentialMessages, describeCard } from '@daily-routine/client/credentials/messages';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/toasts';
import { GuideList } from './GuideList';

function RemoveCardDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  async function removeCard(): Promise<void> {
    const outcome = await submitMutation('removeCard', {});
    if (outcome.status === 'applied') {
      showSuccessToast(credentialMessages.cardRemoval.success);
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={credentialMessages.cardRemoval.title}
      confirmLabel="Remove card"
      isDestructive
      isSaving={isPending}
      errorMessage={errorMessage}
      onConfirm={removeCard}
      onClose={onClose}
    >
      {credentialMessages.cardRemoval.description}
    </ConfirmDialog>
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
