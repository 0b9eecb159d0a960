import { useSignedOutHelpState } from '@daily-routine/client/household/hooks';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { ContactList } from './calls/ContactList';
import { EmergencyCallButton } from './calls/EmergencyCallButton';
import { HelpCardLayout } from './HelpCardScreen';

/** The calls and the help card that a child's phone keeps after its session has ended. */
export function SignedOutHelp(): ReactElement {
  const state = useSignedOutHelpState();
  const [isCardShown, setIsCardShown] = useState(false);
  if (state === null) {
    return <StackScreen title="Help" />;
  }
  if (isCardShown) {
    return <HelpCardLayout state={state} onBack={() => setIsCardShown(false)} />;
  }
  return (
    <StackScreen title="Help">
      <ContactList state={state} />
      <Button
        variant="surface"
        icon="identification-card"
        label="Show my help card"
        onPress={() => setIsCardShown(true)}
      />
      <EmergencyCallButton countryCode={state.household.countryCode} />
      <Banner
        title="You are signed out"
        message="Calls still work. Get me home, messages and location alerts are off until you sign in."
      />
    </StackScreen>
  );
}
