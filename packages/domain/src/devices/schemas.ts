import * as v from 'valibot';

export const notificationPermissionSchema = v.picklist(['not_asked', 'denied', 'granted']);
export type NotificationPermission = v.InferOutput<typeof notificationPermissionSchema>;

/**
 * The first obstacle to geofencing, in the order listed, or `always` if there is none. Positions are
 * available with `approximate`, `foreground_only` and `always`.
 */
export const locationStatusSchema = v.picklist([
  'switched_off',
  'not_asked',
  'denied',
  'approximate',
  'foreground_only',
  'always',
]);
export type LocationStatus = v.InferOutput<typeof locationStatusSchema>;
