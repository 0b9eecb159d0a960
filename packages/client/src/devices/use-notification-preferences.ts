import {
  getNotificationPreferencesEndpoint,
  updateNotificationPreferencesEndpoint,
} from '@daily-routine/domain/devices/endpoints';
import type { NotificationPreferences } from '@daily-routine/domain/devices/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getErrorMessage } from '../api/error-message';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';
import { preferenceMessages } from './messages';

const preferenceNames = ['receivesAwaitingTasks', 'receivesRedemptions'] as const;

interface PreferenceSwitch {
  label: string;
  description: string;
  isOn: boolean;
  setIsOn(isOn: boolean): void;
}

interface NotificationPreferenceSwitches {
  /** Undefined until the preferences have loaded. */
  switches: PreferenceSwitch[] | undefined;
  hasFailed: boolean;
  retryLoading(): void;
  saveErrorMessage: string | null;
}

/** A switch moves at once, and moves back if the save fails. Requires a parent's own session. */
export function useNotificationPreferences(): NotificationPreferenceSwitches {
  const { api, queryClient } = useClient();
  const { householdId } = useHouseholdClient();
  const params = { householdId };
  const queryKey = ['households', householdId, 'notification-preferences'];
  const query = useQuery({
    queryKey,
    queryFn: () => api.callEndpoint(getNotificationPreferencesEndpoint, { params }),
  });
  const update = useMutation({
    // Saves that share a scope are sent in order.
    scope: { id: 'notification-preferences' },
    mutationFn: (body: NotificationPreferences) =>
      api.callEndpoint(updateNotificationPreferencesEndpoint, { params, body }),
    onSuccess: (saved) => queryClient.setQueryData(queryKey, saved),
  });

  const preferences = update.isPending ? update.variables : query.data;
  return {
    switches:
      preferences &&
      preferenceNames.map((name) => ({
        ...preferenceMessages[name],
        isOn: preferences[name],
        setIsOn: (isOn) => update.mutate({ ...preferences, [name]: isOn }),
      })),
    hasFailed: query.isError,
    retryLoading: () => void query.refetch(),
    saveErrorMessage: update.error && getErrorMessage(update.error),
  };
}
