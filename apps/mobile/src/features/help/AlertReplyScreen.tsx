import { useOwnAlerts } from '@daily-routine/client/help/hooks';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { GetMeHomeScreen } from './get-me-home/GetMeHomeScreen';
import { MessageStatusView } from './MessageStatusScreen';

/** Opens an alert by its id, for a caller that does not know its kind, such as a tapped push. */
export function AlertReplyScreen({ route }: ScreenProps<'AlertReply'>): ReactElement {
  const alert = useOwnAlerts().find(({ request }) => request.id === route.params.alertId);
  return alert?.request.kind === 'message' ? (
    <MessageStatusView alert={alert} />
  ) : (
    <GetMeHomeScreen />
  );
}
