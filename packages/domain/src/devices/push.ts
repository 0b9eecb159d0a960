import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';

/**
 * The Android notification channels that the app creates. A channel's importance is fixed when it is
 * created, and a push that names an unknown channel is not displayed.
 */
export const notificationChannelIdSchema = v.picklist(['alerts', 'places', 'reminders', 'updates']);
export type NotificationChannelId = v.InferOutput<typeof notificationChannelIdSchema>;

/** The `data` of every push. `sync_hint` is data-only: it wakes the app and displays nothing. */
export const pushDataSchema = v.variant('type', [
  v.object({
    type: v.picklist(['alert', 'alert_reply']),
    householdId: uuidSchema,
    alertId: uuidSchema,
  }),
  v.object({
    type: v.picklist([
      'redemption',
      'awaiting_tasks',
      'settings_changed',
      'phone_silent',
      'sync_hint',
    ]),
    householdId: uuidSchema,
  }),
]);
export type PushData = v.InferOutput<typeof pushDataSchema>;
