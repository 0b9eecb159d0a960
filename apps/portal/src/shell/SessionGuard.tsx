import { useSessionState } from '@daily-routine/client/session/hooks';
import { sessionMessages } from '@daily-routine/client/session/messages';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ErrorState } from '../components/ErrorState';
import { SignInPage } from '../features/sign-in/SignInPage';
import { CenteredLayout } from './CenteredLayout';
import { LoadingPage } from './LoadingPage';

/** Shows sign-in at the requested URL, so a link from an email opens its page afterwards. */
export function SessionGuard(): ReactElement {
  const session = useSessionState();

  switch (session.status) {
    case 'restoring':
      return <LoadingPage />;
    case 'unreachable':
      return (
        <CenteredLayout>
          <ErrorState
            title={sessionMessages.unreachable}
            onRetry={() => window.location.reload()}
          />
        </CenteredLayout>
      );
    case 'signed_out':
      return <SignInPage hasSessionEnded={session.hasEnded} />;
    case 'signed_in':
      return (
        <>
          <Outlet />
          <ScrollRestoration getKey={(location) => location.pathname} />
        </>
      );
  }
}
