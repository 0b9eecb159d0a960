import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { reminderMessages } from './messages';

export function ReminderBanner(): ReactElement | null {
  const { isOff, turnOnNotifications } = useNotificationPermission();
  if (!isOff) {
    return null;
  }
  return (
    <Banner
      icon="bell-slash"
      title={reminderMessages.remindersOff}
      action={{ label: 'Turn on', onPress: turnOnNotifications }}
    />
  );
}
