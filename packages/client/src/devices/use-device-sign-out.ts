import { signOutDeviceEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { Device } from '@daily-routine/domain/devices/schemas';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/error-message';
import { getDevicesQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';

interface DeviceSignOut {
  signOutDevice(): void;
  isSaving: boolean;
  errorMessage: string | null;
}

export function useDeviceSignOut({ sessionId }: Device, onSignedOut: () => void): DeviceSignOut {
  const { api, queryClient } = useClient();
  const { householdId } = useHouseholdClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      api.callEndpoint(signOutDeviceEndpoint, { params: { householdId, sessionId } }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: getDevicesQueryKey(householdId) });
      onSignedOut();
    },
  });
  return {
    signOutDevice: () => mutate(),
    isSaving: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
