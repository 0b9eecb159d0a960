import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { StepIndicator } from '../../components/StepIndicator';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { InstructionList } from '../parent-mode/InstructionList';
import { failureMessages, ReaderCountdown, ReaderStatus } from './ReaderStatus';
import {
  useCardRegistration,
  type RegistrationFailure,
  type RegistrationState,
} from './use-card-registration';

const registrationFailureMessages: Record<RegistrationFailure, { title: string; message: string }> =
  {
    ...failureMessages,
    random_id: {
      title: 'This card cannot be used',
      message:
        'It gives a different number each time, so the app could never recognise it. Passports, phones and some bank cards do this. Try a plain NFC card, sticker or key fob.',
    },
    mismatch: {
      title: 'The two scans did not match',
      message:
        'Use the same card both times. If you did, this card gives a different number each time and cannot be used.',
    },
  };

interface ScanStatusProps {
  state: RegistrationState;
  isSecondScan: boolean;
}

function ScanStatus({ state, isSecondScan }: ScanStatusProps): ReactElement {
  switch (state.status) {
    case 'reading':
      return <ReaderCountdown endsAt={state.endsAt} />;
    case 'failed':
      return <ReaderStatus {...registrationFailureMessages[state.failure]} />;
    case 'rejected':
      return <ReaderStatus title="The card was not saved" message={state.message} />;
    case 'saving':
      return (
        <ReaderStatus title="Saving the card" message="Both scans matched." remainingFraction={1} />
      );
    case 'idle':
      return isSecondScan ? (
        <ReaderStatus
          title="The first scan worked"
          message="Take the card away, then scan it once more. This checks that it gives the same number each time."
          remainingFraction={0.5}
        />
      ) : (
        <ReaderStatus
          title="Scan your card twice"
          message="A plain NFC card, sticker or key fob works best. They are often sold as “NTAG”. Bank cards may not work."
          remainingFraction={0}
        />
      );
  }
}

export function RegisterCardScreen({ navigation }: ScreenProps<'RegisterCard'>): ReactElement {
  const { toast } = usePlatform();
  const { state, isSecondScan, scanCard, cancelScan } = useCardRegistration(() => {
    toast.show('Card registered.');
    // The parent can leave while the card is being saved.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const footer =
    state.status === 'reading' ? (
      <Button variant="surface" label="Cancel" onPress={cancelScan} />
    ) : (
      <Button
        icon="contactless-payment"
        label={isSecondScan ? 'Scan it again' : 'Scan card'}
        isLoading={state.status === 'saving'}
        onPress={scanCard}
      />
    );

  return (
    <StackScreen title="Register card" footer={footer}>
      <StepIndicator stepIndex={isSecondScan ? 1 : 0} stepCount={2} />
      <ScanStatus state={state} isSecondScan={isSecondScan} />
      <InstructionList
        items={[
          {
            icon: 'check-circle',
            text: 'Anyone who holds the card can approve a task, so keep it with you.',
          },
          { icon: 'lock-simple', text: 'The card does not open parent mode. Only the PIN does.' },
        ]}
      />
    </StackScreen>
  );
}
