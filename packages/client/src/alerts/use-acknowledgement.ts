import { acknowledgeAlertsEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/error-message';
import { useClient } from '../client-context';
import { useChildName, useHouseholdClient } from '../household/hooks';
import { alertMessages } from './messages';
import { useAlertRefresh } from './use-alert-refresh';

/** Returns why this session cannot acknowledge or reply, or null for a parent's own session. */
export function useResponseDisabledReason(): string | null {
  const { role } = useHouseholdClient();
  const childName = useChildName();
  return role === 'parent' ? null : alertMessages.getOwnSessionReason(childName);
}

interface Acknowledgement {
  acknowledgeAlerts(alertIds: string[]): void;
  isPending: boolean;
}

export function useAcknowledgement(onError: (message: string) => void): Acknowledgement {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const refreshAlerts = useAlertRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: (alertIds: string[]) =>
      api.callEndpoint(acknowledgeAlertsEndpoint, { params: { householdId }, body: { alertIds } }),
    onSuccess: refreshAlerts,
    onError: (error) => onError(getErrorMessage(error)),
  });
  return { acknowledgeAlerts: mutate, isPending };
}
