import * as v from 'valibot';
import { clientKindSchema, roleSchema } from '../accounts/schemas';
import { timestampSchema, uuidSchema } from '../common/schemas';

const notificationPermissionSchema = v.picklist(['not_asked', 'denied', 'granted']);
export type NotificationPermission = v.InferOutput<typeof notificationPermissionSchema>;

/**
 * The first obstacle to geofencing, in the order listed, or `always` if there is none. Positions are
 * available with `approximate`, `foreground_only` and `always`.
 */
const locationStatusSchema = v.picklist([
  'switched_off',
  'not_asked',
  'denied',
  'approximate',
  'foreground_only',
  'always',
]);
export type LocationStatus = v.InferOutput<typeof locationStatusSchema>;

/** What a phone reports about itself. */
export const deviceStatusSchema = v.object({
  /** Omitted while the phone cannot obtain its token, which keeps the stored one. */
  pushToken: v.optional(
    v.nullable(v.pipe(v.string(), v.regex(/^[!-~]{1,200}$/, 'Expected a push token.'))),
  ),
  notificationStatus: notificationPermissionSchema,
  locationStatus: locationStatusSchema,
});
export type DeviceStatus = v.InferOutput<typeof deviceStatusSchema>;

/** A signed-in phone or browser. A status is null until the device reports it. */
export const deviceSchema = v.object({
  sessionId: uuidSchema,
  userId: uuidSchema,
  userName: v.string(),
  role: roleSchema,
  clientKind: clientKindSchema,
  deviceName: v.string(),
  lastContactAt: timestampSchema,
  hasLatestChanges: v.boolean(),
  notificationStatus: v.nullable(notificationPermissionSchema),
  locationStatus: v.nullable(locationStatusSchema),
  canReceivePush: v.boolean(),
});
export type Device = v.InferOutput<typeof deviceSchema>;

/** What the dashboard shows. It names no device of a parent, so the child's session may read it. */
export const deviceSummarySchema = v.object({
  /** The one that connected last, if the child is signed in on several. */
  childPhone: v.nullable(deviceSchema),
  canParentReceivePush: v.boolean(),
});
export type DeviceSummary = v.InferOutput<typeof deviceSummarySchema>;

/** The pushes that a parent can turn off. Alerts cannot be turned off. */
export const notificationPreferencesSchema = v.object({
  receivesRedemptions: v.boolean(),
  receivesAwaitingTasks: v.boolean(),
});
export type NotificationPreferences = v.InferOutput<typeof notificationPreferencesSchema>;
