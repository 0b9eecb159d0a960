import { useClient } from '@daily-routine/client/client-context';
import { createHelpActions, type HelpActions } from '@daily-routine/client/help/help-actions';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { HelpMessage } from '@daily-routine/domain/alerts/schemas';
import { useMemo } from 'react';
import { usePlatform } from '../../platform/platform-context';

export function useHelpActions(): HelpActions {
  const client = useClient();
  const household = useHouseholdClient();
  const { location } = usePlatform();
  return useMemo(
    () => createHelpActions(client, household, location),
    [client, household, location],
  );
}

/** The message is stored at once and sent when possible. The `MessageStatus` screen follows it. */
export function useSendMessage(): (message: HelpMessage) => void {
  const { sendMessage } = useHelpActions();
  return (message) => void sendMessage(message);
}
