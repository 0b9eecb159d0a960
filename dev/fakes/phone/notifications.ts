import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  ScheduledNotification,
} from '@daily-routine/mobile/src/platform/notifications';
import type { StoreApi } from 'zustand/vanilla';
import type { FakeClock } from '../clock';
import type { FakeBackgroundTasks } from './background-tasks';
import type { FakeNetwork } from './network';
import { createPersistentStore } from './persistent-store';
import { subscribeToValue } from './subscribe-to-value';

interface FakeNotificationsState {
  permission: NotificationPermission;
  /** How the user answers the permission dialog. */
  grantsPermission: boolean;
  pushToken: string;
  /** In order of `triggerAt`. */
  scheduled: ScheduledNotification[];
  /** The notification centre, oldest first. */
  presented: ScheduledNotification[];
  /** A tap that the app has not received yet, as at a cold start. */
  pendingResponse: NotificationResponse | null;
}

/** A push with no `title` is data-only. */
interface IncomingPush {
  title?: string;
  body?: string;
  data?: Record<string, unknown>;
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<FakeNotificationsState>;
  setPermission(permission: NotificationPermission): void;
  /** Presents what is due. Runs when the clock is set; call it periodically if the clock is running. */
  deliverDueNotifications(): void;
  /** Presents `push`, or wakes the app if it is data-only. */
  receivePush(push: IncomingPush): Promise<void>;
  /** Taps a presented notification, or its snooze button. */
  tapNotification(notificationId: string, action?: NotificationResponse['action']): void;
}

interface FakeNotificationsDependencies {
  clock: FakeClock;
  network: FakeNetwork;
  backgroundTasks: FakeBackgroundTasks;
  systemStorage: KeyValueStorage;
}

const IOS_SCHEDULED_LIMIT = 64;

function omitById(notifications: ScheduledNotification[], id: string): ScheduledNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifications({
  clock,
  network,
  backgroundTasks,
  systemStorage,
}: FakeNotificationsDependencies): FakeNotifications {
  const store = createPersistentStore<FakeNotificationsState>(systemStorage, 'notifications', {
    permission: 'granted',
    grantsPermission: true,
    pushToken: `ExponentPushToken[${crypto.randomUUID()}]`,
    scheduled: [],
    presented: [],
    pendingResponse: null,
  });
  const responseListeners = new Set<(response: NotificationResponse) => void>();

  function presentNotification(notification: ScheduledNotification): void {
    const { permission, presented } = store.getState();
    if (permission === 'granted') {
      store.setState({ presented: [...omitById(presented, notification.id), notification] });
    }
  }

  function removeNotification(list: 'scheduled' | 'presented', notificationId: string): void {
    store.setState({ [list]: omitById(store.getState()[list], notificationId) });
  }

  function deliverDueNotifications(): void {
    const now = clock.getNow();
    for (const notification of store.getState().scheduled) {
      if (notification.triggerAt <= now) {
        removeNotification('scheduled', notification.id);
        presentNotification(notification);
      }
    }
  }

  function flushPendingResponse(): void {
    const { pendingResponse } = store.getState();
    if (pendingResponse !== null && responseListeners.size > 0) {
      store.setState({ pendingResponse: null });
      responseListeners.forEach((listener) => listener(pendingResponse));
    }
  }

  clock.subscribe(deliverDueNotifications);
  deliverDueNotifications();

  return {
    store,
    deliverDueNotifications,
    setPermission: (permission) => store.setState({ permission }),
    async receivePush({ title, body = '', data = {} }) {
      if (title === undefined) {
        await backgroundTasks.wakeApp('push');
        return;
      }
      const id = crypto.randomUUID();
      presentNotification({ id, title, body, data, triggerAt: clock.getNow(), canSnooze: false });
    },
    tapNotification(notificationId, action = 'open') {
      const notification = store.getState().presented.find(({ id }) => id === notificationId);
      if (notification === undefined) {
        throw new Error(`Notification is not presented: notificationId=${notificationId}`);
      }
      removeNotification('presented', notificationId);
      store.setState({ pendingResponse: { action, notificationId, data: notification.data } });
      flushPendingResponse();
    },
    subscribeToPermission: (listener) =>
      subscribeToValue(store, ({ permission }) => permission, listener),
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, grantsPermission } = store.getState();
      if (permission === 'not_asked') {
        store.setState({ permission: grantsPermission ? 'granted' : 'denied' });
      }
      return store.getState().permission;
    },
    async schedule(notification) {
      if (notification.triggerAt <= clock.getNow()) {
        throw new RangeError(`triggerAt must be in the future, received ${notification.triggerAt}`);
      }
      const requested = [...omitById(store.getState().scheduled, notification.id), notification];
      const sorted = sortByKey(requested, ({ triggerAt }) => triggerAt);
      store.setState({ scheduled: sorted.slice(0, IOS_SCHEDULED_LIMIT) });
    },
    listScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    cancel: async (notificationId) => removeNotification('scheduled', notificationId),
    listPresentedIds: async () => store.getState().presented.map(({ id }) => id),
    dismiss: async (notificationId) => removeNotification('presented', notificationId),
    subscribeToResponses(listener) {
      responseListeners.add(listener);
      flushPendingResponse();
      return () => responseListeners.delete(listener);
    },
    async getPushToken() {
      if (network.store.getState().mode !== 'online') {
        throw new Error('fetch failed: a push token requires connectivity');
      }
      return store.getState().pushToken;
    },
  };
}
