import { credentialMessages, describePin } from '@daily-routine/client/credentials/messages';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/types';
import { InstructionList } from '../parent-mode/InstructionList';
import { CardSection } from './CardSection';
import { CredentialCard } from './CredentialCard';

export function CredentialsScreen({ navigation }: ScreenProps<'Credentials'>): ReactElement {
  const { pin } = useHouseholdState().household;
  const { isOffline } = useSyncStatus();
  const childName = useChildName();
  const now = useNow();

  return (
    <StackScreen title="PIN and card">
      {isOffline && (
        <Banner icon="cloud-slash" title="Connect to the internet to change the PIN or the card." />
      )}
      <CredentialCard picture="locked" {...describePin(pin, now)}>
        <Button
          variant={pin === null ? 'primary' : 'tonal'}
          size="small"
          label={credentialMessages.getPinAction(pin)}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('PinEditor')}
        />
      </CredentialCard>
      <CardSection />
      <SectionHeader title={credentialMessages.pinGuideTitle} />
      <InstructionList items={credentialMessages.listPinFacts(childName)} />
    </StackScreen>
  );
}
