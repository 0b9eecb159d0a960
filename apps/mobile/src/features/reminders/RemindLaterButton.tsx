import { useClient } from '@daily-routine/client/client-context';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { usePlatform } from '../../platform/platform-context';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { reminderMessages } from './messages';
import { snoozeTask } from './snooze-task';

/** Absent while notifications are off, when `ReminderBanner` offers to turn them on. */
export function RemindLaterButton({
  taskId,
  date,
}: {
  taskId: string;
  date: string;
}): ReactElement | null {
  const platform = usePlatform();
  const client = useClient();
  const { isOff } = useNotificationPermission();
  if (isOff) {
    return null;
  }
  return (
    <Button
      variant="text"
      size="small"
      icon="alarm"
      label={reminderMessages.snoozeLabel}
      onPress={() => void snoozeTask(platform, client, { taskId, date })}
    />
  );
}
