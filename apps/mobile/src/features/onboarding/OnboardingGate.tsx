import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import * as v from 'valibot';
import { navigationRef } from '../../navigation/navigation-ref';
import { OnboardingFlow } from './OnboardingFlow';

export function getOnboardingKey(userId: string): string {
  return `onboarding-completed/${userId}`;
}

/** Shows the child's first-run pages. If they are left for Help, they return on the next start. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { storage } = useClient();
  const storageKey = getOnboardingKey(useHouseholdClient().userId);
  const [status, setStatus] = useState<'open' | 'left_for_help' | 'completed'>(() =>
    storage.readValue(storageKey, v.boolean()) ? 'completed' : 'open',
  );

  useEffect(() => {
    if (status === 'left_for_help') {
      navigationRef.navigate('ChildTabs', { screen: 'Help' });
    }
  }, [status]);

  function completeOnboarding(): void {
    storage.writeValue(storageKey, true);
    setStatus('completed');
  }

  if (status === 'open') {
    return (
      <OnboardingFlow
        onComplete={completeOnboarding}
        onOpenHelp={() => setStatus('left_for_help')}
      />
    );
  }
  return children;
}
