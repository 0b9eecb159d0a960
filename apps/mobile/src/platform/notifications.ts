import type { NotificationPermission } from '@daily-routine/domain/devices/schemas';

export type { NotificationPermission };

export interface ScheduledNotification {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  triggerAt: string;
  data: Record<string, unknown>;
  /** Adds the "Remind me in 10 minutes" button. */
  canSnooze: boolean;
}

export interface NotificationResponse {
  action: 'open' | 'snooze';
  notificationId: string;
  /** The `data` of the local or push notification, not yet validated. */
  data: unknown;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's dialog if it still can; after `denied`, only Settings can grant it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Calls `listener` whenever the permission may have changed. Returns the unsubscribe function. */
  subscribeToPermission(listener: () => void): () => void;
  /** iOS keeps only the earliest 64 scheduled notifications. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(notificationId: string): Promise<void>;
  /** Lists the delivered notifications that the system still displays. */
  listPresentedIds(): Promise<string[]>;
  dismiss(notificationId: string): Promise<void>;
  /**
   * Reports each tap once, including one that launched the app or was made before any subscription.
   * Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** Returns null if this build has no push configuration. Rejects while offline. */
  getPushToken(): Promise<string | null>;
}
