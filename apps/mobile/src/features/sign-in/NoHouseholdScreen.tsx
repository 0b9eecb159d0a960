import { useClient } from '@daily-routine/client/client-context';
import { useAccount } from '@daily-routine/client/session/hooks';
import { sessionMessages } from '@daily-routine/client/session/messages';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function NoHouseholdScreen(): ReactElement {
  const { session } = useClient();
  const { displayName } = useAccount();
  // Refreshing the token also reloads the account's households.
  const refresh = useMutation({ mutationFn: session.refreshAccessToken });

  return (
    <Screen>
      <EmptyState
        picture="house-with-garden"
        title={`Hello, ${displayName}.`}
        message={sessionMessages.noHousehold}
      />
      {refresh.isSuccess && <Banner tone="neutral" title="It is not ready yet." />}
      {refresh.isError && <Banner icon="cloud-slash" title="Can't check right now." />}
      <Button
        icon="arrow-clockwise"
        label="Check again"
        isLoading={refresh.isPending}
        onPress={refresh.mutate}
      />
      <Button variant="text" label="Sign out" onPress={session.signOut} />
    </Screen>
  );
}
