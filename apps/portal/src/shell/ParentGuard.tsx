import { useOptionalHouseholdClient } from '@daily-routine/client/household/hooks';
import { useAccount } from '@daily-routine/client/session/hooks';
import { sessionMessages } from '@daily-routine/client/session/messages';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Navigate, Outlet } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { CenteredLayout } from './CenteredLayout';
import { useSignOut } from './use-sign-out';

/** Renders its routes for a parent who has a household, and remounts them when it changes. */
export function ParentGuard(): ReactElement {
  const { role } = useAccount();
  const household = useOptionalHouseholdClient();
  const signOut = useSignOut();

  if (role === 'admin') {
    return <Navigate to="/admin/households" replace />;
  }
  if (household === null) {
    return (
      <CenteredLayout>
        <EmptyState
          picture="hourglass-not-done"
          title="Nearly there"
          description={sessionMessages.noHousehold}
          action={
            <>
              <Button variant="default" onClick={signOut}>
                Sign out
              </Button>
              <Button onClick={() => window.location.reload()}>Check again</Button>
            </>
          }
        />
      </CenteredLayout>
    );
  }
  return <Outlet key={household.householdId} />;
}
