import { getAlertEndpoint } from '@daily-routine/domain/alerts/endpoints';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { findRow } from '@daily-routine/domain/household/selectors';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../api/errors';
import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdState } from '../household/hooks';

type AlertState =
  | { status: 'success'; alert: Alert }
  | { status: 'loading' | 'not_found' }
  | { status: 'error'; retryLoading(): void };

/** Reads the alert from the snapshot, or from the server if it is too old or too new to be there. */
export function useAlert(alertId: string): AlertState {
  const { api } = useClient();
  const state = useHouseholdState();
  const householdId = state.household.id;
  const snapshotAlert = findRow(state, 'alerts', alertId);
  const { data, error, refetch } = useQuery({
    queryKey: [...getHistoryQueryKey(householdId), 'alert', alertId],
    queryFn: () => api.callEndpoint(getAlertEndpoint, { params: { householdId, alertId } }),
    enabled: snapshotAlert === undefined,
  });

  const alert = snapshotAlert ?? data;
  if (alert !== undefined) {
    return { status: 'success', alert };
  }
  if (error === null) {
    return { status: 'loading' };
  }
  const isMissing = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_input');
  return isMissing
    ? { status: 'not_found' }
    : { status: 'error', retryLoading: () => void refetch() };
}
