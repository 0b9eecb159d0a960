import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useHouseholdClient, useHouseholdState } from '../household/hooks';
import { listOwnAlerts, type OwnAlert } from './own-alerts';

/** Lists the child's requests for help, sent or not, oldest first. */
export function useOwnAlerts(): OwnAlert[] {
  const { alerts } = useHouseholdState();
  const { entries } = useStore(useHouseholdClient().alertOutbox.helpRequests.store);
  return useMemo(() => listOwnAlerts(alerts, entries), [alerts, entries]);
}

interface RefusedTransitions {
  hasRefusals: boolean;
  dismissRefusals(): void;
}

export function useRefusedTransitions(): RefusedTransitions {
  const { store, removeReport } = useHouseholdClient().alertOutbox.transitions;
  const refusedEntries = useStore(store).entries.filter(({ status }) => status === 'refused');
  return {
    hasRefusals: refusedEntries.length > 0,
    dismissRefusals: () => refusedEntries.forEach(({ id }) => removeReport(id)),
  };
}
