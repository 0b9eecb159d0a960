import { credentialMessages, describeCard } from '@daily-routine/client/credentials/messages';
import { reportOutcome } from '@daily-routine/client/forms/feedback';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconLabel } from '../../components/IconLabel';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';
import { useNfcStatus } from '../validate/use-nfc-status';
import { CredentialCard } from './CredentialCard';

const { cardRemoval } = credentialMessages;

const unavailableReasons = {
  switched_off: "To register a card, turn on NFC in the phone's settings.",
  unsupported: 'This phone cannot read cards, because it has no NFC.',
};

export function CardSection(): ReactElement {
  const navigation = useAppNavigation();
  const { card } = useHouseholdState().household;
  const { submitMutation, isPending } = useMutationAction();
  const { isOffline } = useSyncStatus();
  const feedback = useToastFeedback();
  const nfcStatus = useNfcStatus() ?? 'available';
  const now = useNow();
  const [isRemoving, setIsRemoving] = useState(false);

  async function removeCard(): Promise<void> {
    const outcome = await submitMutation('removeCard', {});
    setIsRemoving(false);
    reportOutcome(outcome, cardRemoval.success, feedback);
  }

  return (
    <CredentialCard picture="identification-card" {...describeCard(card, now)}>
      <Button
        variant="tonal"
        size="small"
        icon="contactless-payment"
        label={card === null ? 'Register card' : 'Replace card'}
        isDisabled={isOffline || nfcStatus !== 'available'}
        onPress={() => navigation.navigate('RegisterCard')}
      />
      {nfcStatus !== 'available' && (
        <IconLabel isCentered icon="info" label={unavailableReasons[nfcStatus]} />
      )}
      {card !== null && (
        <Button
          variant="urgent"
          size="small"
          label="Remove card"
          isDisabled={isOffline}
          onPress={() => setIsRemoving(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isRemoving}
        isDestructive
        title={cardRemoval.title}
        message={cardRemoval.description}
        confirmLabel="Remove it"
        isLoading={isPending}
        onConfirm={removeCard}
        onCancel={() => setIsRemoving(false)}
      />
    </CredentialCard>
  );
}
