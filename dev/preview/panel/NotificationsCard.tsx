import { formatRelativeDate } from '@daily-routine/client/format/dates';
import { getLocalDate } from '@daily-routine/domain/common/dates';
import type { NotificationPermission } from '@daily-routine/mobile/src/platform/notifications';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { changeSystemSetting, openNotification, type FakesProps } from '../phone-actions';
import { usePhoneTime } from '../use-phone-time';
import { Card, Select } from './controls';

const permissionLabels: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  not_asked: 'Not asked yet',
  denied: 'Denied',
};

export function NotificationsCard({ fakes }: FakesProps): ReactElement {
  const { notifications } = fakes;
  const { permission } = useStore(notifications.store);

  return (
    <Card
      icon="bell"
      title="Notifications"
      accessory={
        <Select
          label="Notification permission"
          options={permissionLabels}
          value={permission}
          onChange={(value) => changeSystemSetting(fakes, () => notifications.setPermission(value))}
        />
      }
    >
      <DeliveredList fakes={fakes} />
      <ScheduledList fakes={fakes} />
    </Card>
  );
}

function DeliveredList({ fakes }: FakesProps): ReactElement {
  const { presented } = useStore(fakes.notifications.store);
  const { formatTimeOf } = usePhoneTime(fakes);
  if (presented.length === 0) {
    return <p>Reminders and pushes appear here.</p>;
  }
  return (
    <ul className="panel-list" data-scrollable aria-label="Delivered">
      {presented.toReversed().map(({ id, title, body, triggerAt, canSnooze }) => (
        <li key={id}>
          <div>
            <button className="panel-link" onClick={() => openNotification(fakes, id, 'open')}>
              {title}
            </button>
            <p>
              {formatTimeOf(triggerAt)} · {body}
            </p>
          </div>
          {canSnooze && (
            <button className="panel-button" onClick={() => openNotification(fakes, id, 'snooze')}>
              Snooze
            </button>
          )}
        </li>
      ))}
    </ul>
  );
}

function ScheduledList({ fakes }: FakesProps): ReactElement | null {
  const { scheduled } = useStore(fakes.notifications.store);
  const { today, timeZone, formatTimeOf } = usePhoneTime(fakes);
  if (scheduled.length === 0) {
    return null;
  }
  return (
    <details>
      <summary>{scheduled.length} scheduled</summary>
      <ul className="panel-list" data-scrollable>
        {scheduled.map(({ id, title, triggerAt }) => (
          <li key={id}>
            <div>{title}</div>
            <time dateTime={triggerAt}>
              {formatRelativeDate(getLocalDate(triggerAt, timeZone), today)},{' '}
              {formatTimeOf(triggerAt)}
            </time>
          </li>
        ))}
      </ul>
    </details>
  );
}
