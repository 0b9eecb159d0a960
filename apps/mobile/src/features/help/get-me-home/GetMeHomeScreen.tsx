import { useOwnAlerts } from '@daily-routine/client/help/hooks';
import { findLatestAlert, isCurrent } from '@daily-routine/client/help/own-alerts';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { useNow } from '@daily-routine/client/time/hooks';
import type { ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import { ContactList } from '../calls/ContactList';
import { GetMeHomeButton } from '../GetMeHomeButton';
import { ClosedAlertView } from './ClosedAlertView';
import { OpenAlertView } from './OpenAlertView';

export function GetMeHomeScreen(): ReactElement {
  const state = useHouseholdState();
  const now = useNow();
  const alert = findLatestAlert(useOwnAlerts(), 'lost');
  if (alert === undefined || !isCurrent(alert, now)) {
    return (
      <StackScreen title="Do you need help?">
        <GetMeHomeButton />
        <ContactList state={state} />
      </StackScreen>
    );
  }
  return alert.request.safeAt === null ? (
    <OpenAlertView alert={alert} />
  ) : (
    <ClosedAlertView alert={alert} />
  );
}
