import { useClient } from '@daily-routine/client/client-context';
import { formatCount } from '@daily-routine/client/format/text';
import {
  useAllHouseholdClients,
  useChildName,
  useHouseholdClient,
} from '@daily-routine/client/household/hooks';
import type { HouseholdClient } from '@daily-routine/client/household/household-client';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';

function countUnsentChanges({ store, alertOutbox }: HouseholdClient): number {
  const unsentAlerts = [
    ...alertOutbox.helpRequests.store.getState().entries,
    ...alertOutbox.transitions.store.getState().entries,
  ].filter(({ status }) => status === 'queued' || status === 'failed');
  return store.getState().pendingCount + unsentAlerts.length;
}

/** Counts the mutations and alerts, of all the user's households, that only this phone holds. */
function useUnsentCount(): number {
  const households = useAllHouseholdClients();

  function subscribeToQueues(listener: () => void): () => void {
    const unsubscribeFunctions = households
      .flatMap(({ store, alertOutbox }) => [
        store,
        alertOutbox.helpRequests.store,
        alertOutbox.transitions.store,
      ])
      .map((store) => store.subscribe(listener));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStore(subscribeToQueues, () =>
    households.reduce((sum, household) => sum + countUnsentChanges(household), 0),
  );
}

export function SignOutRow(): ReactElement {
  const { session } = useClient();
  const isChildPhone = useHouseholdClient().role === 'child';
  const childName = useChildName();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = isChildPhone ? `Sign ${childName} out` : 'Sign out';

  return (
    <>
      <ListRow
        icon="sign-out"
        title={label}
        titleColor="urgent"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={`${label} of this phone?`}
        message={
          isChildPhone
            ? `Reminders and location alerts will stop, and ${childName} can't send you an alert. Calling and the help card will still work.`
            : 'This phone will get no more alerts until you sign in again.'
        }
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out now'}
        cancelLabel="Stay signed in"
        onConfirm={session.signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            icon="cloud-slash"
            title={`${formatCount(unsentCount, 'change has', 'changes have')} not been sent`}
            message="Connect to the internet first. If you sign out now, nothing is sent until the same person signs in on this phone again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
