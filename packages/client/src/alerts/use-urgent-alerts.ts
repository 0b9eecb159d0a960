import { needsAttention } from '@daily-routine/domain/alerts/selectors';
import { getAlertTitle } from '@daily-routine/domain/alerts/wording';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { findChild } from '@daily-routine/domain/household/selectors';
import { useCallback, useSyncExternalStore } from 'react';
import { formatAge } from '../format/dates';
import { formatCount } from '../format/text';
import { useAllHouseholdClients } from '../household/hooks';
import type { HouseholdClient } from '../household/household-client';
import { useNow } from '../time/hooks';

export interface UrgentAlert {
  householdId: string;
  alertId: string;
  title: string;
  detail: string;
  isPractice: boolean;
}

function findUrgentAlert({ householdId, store }: HouseholdClient, now: string): UrgentAlert | null {
  const state = store.getState().confirmedState;
  const unansweredAlerts = state?.alerts.filter(needsAttention) ?? [];
  const newestFirst = sortByKey(unansweredAlerts, ({ requestedAt }) => requestedAt, 'descending');
  const realAlerts = newestFirst.filter(({ isPractice }) => !isPractice);
  const alert = realAlerts.find(({ kind }) => kind === 'lost') ?? realAlerts[0] ?? newestFirst[0];
  if (state === null || alert === undefined) {
    return null;
  }
  const otherCount = unansweredAlerts.length - 1;
  const status =
    otherCount === 0 ? 'No answer yet' : `${formatCount(otherCount, 'more alert')} waiting`;
  return {
    householdId,
    alertId: alert.id,
    title: getAlertTitle(alert, findChild(state)?.displayName ?? 'Your child'),
    detail: `Sent ${formatAge(alert.requestedAt, now)}. ${status}.`,
    isPractice: alert.isPractice,
  };
}

/** Returns the most serious unanswered alert of each household that has one. A practice comes last. */
export function useUrgentAlerts(): UrgentAlert[] {
  const households = useAllHouseholdClients();
  const now = useNow();
  const subscribeToHouseholds = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = households.map(({ store }) => store.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [households],
  );
  // Renders again whenever any household has a new snapshot.
  useSyncExternalStore(subscribeToHouseholds, () =>
    households.map(({ store }) => store.getState().version).join(),
  );
  const alerts = households.flatMap((household) => findUrgentAlert(household, now) ?? []);
  return sortByKey(alerts, ({ isPractice }) => Number(isPractice));
}
