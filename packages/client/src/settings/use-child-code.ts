import type { IconName } from '@daily-routine/design/icons';
import { createChildCodeEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { listDevicesEndpoint } from '@daily-routine/domain/devices/endpoints';
import { useQuery } from '@tanstack/react-query';
import { getErrorMessage } from '../api/error-message';
import { useClient } from '../client-context';
import { useDevices } from '../devices/use-devices';
import { formatCountdown } from '../format/dates';
import { useChildName, useHouseholdClient } from '../household/hooks';
import { useAccount } from '../session/hooks';
import { useSecondsUntil } from '../time/hooks';

export interface DisplayedCode {
  /** "004 217", or null once the code has expired. */
  codeText: string | null;
  expiryText: string;
  instructions: { icon: IconName; text: string }[];
}

type ChildCodeState =
  | { status: 'loading' }
  | { status: 'failed'; errorMessage: string }
  | ({ status: 'ready' } & DisplayedCode)
  | { status: 'signed_in' };

const errorMessages = {
  no_child: 'Your child has no account that can sign in. Ask your support contact to set it up.',
};

function listInstructions(childName: string, email: string | null): DisplayedCode['instructions'] {
  return [
    { icon: 'device-mobile', text: `Open Daily Routine on ${childName}'s phone.` },
    { icon: 'hand-tap', text: 'Tap “I have a code from my parent”.' },
    { icon: 'envelope-simple', text: `Type your own email address, ${email}, and then this code.` },
  ];
}

/** Creates a sign-in code for the child on mount, and follows it until it is used or expires. */
export function useChildCode(): { state: ChildCodeState; renewCode(): void } {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const instructions = listInstructions(useChildName(), useAccount().email);
  const { items = [] } = useDevices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['households', householdId, 'child-code'],
    async queryFn() {
      const params = { householdId };
      const { devices } = await api.callEndpoint(listDevicesEndpoint, { params });
      const code = await api.callEndpoint(createChildCodeEndpoint, { params });
      return { ...code, previousSessionIds: devices.map(({ sessionId }) => sessionId) };
    },
    // A code must not change while it is being typed, nor be shown again after an unmount.
    staleTime: Infinity,
    gcTime: 0,
  });
  const remainingSeconds = useSecondsUntil(data?.expiresAt ?? null);

  function getState(): ChildCodeState {
    if (error !== null && !isFetching) {
      return { status: 'failed', errorMessage: getErrorMessage(error, errorMessages) };
    }
    if (data === undefined || isFetching) {
      return { status: 'loading' };
    }
    const { code, previousSessionIds } = data;
    if (
      items.some(
        ({ device }) => device.role === 'child' && !previousSessionIds.includes(device.sessionId),
      )
    ) {
      return { status: 'signed_in' };
    }
    if (remainingSeconds === 0) {
      return {
        status: 'ready',
        codeText: null,
        expiryText: 'This code has run out.',
        instructions,
      };
    }
    return {
      status: 'ready',
      codeText: `${code.slice(0, 3)} ${code.slice(3)}`,
      expiryText: `Works once. Runs out in ${formatCountdown(remainingSeconds)}.`,
      instructions,
    };
  }

  return { state: getState(), renewCode: () => void refetch() };
}
