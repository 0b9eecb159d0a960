import { createStore } from 'zustand/vanilla';
import type { NotificationData } from './notification-routes';

/** Held outside React because switching household or locking parent mode remounts the navigator. */
export const pendingTargetStore = createStore<{ data: NotificationData | null }>(() => ({
  data: null,
}));

/** Opens what `data` refers to, first switching to its household if necessary. */
export function openNotificationTarget(data: NotificationData): void {
  pendingTargetStore.setState({ data });
}
