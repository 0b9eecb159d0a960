import type { IconName } from '@daily-routine/design/icons';
import { getMillisecondsBetween, HOUR_MS } from '@daily-routine/domain/common/dates';
import type { Device, DeviceSummary } from '@daily-routine/domain/devices/schemas';
import { SILENCE_THRESHOLD_HOURS } from '@daily-routine/domain/devices/selectors';
import { formatAge } from '../format/dates';
import { locationAdviceByStatus } from './messages';

export interface DeviceWarning {
  id: 'phone_silent' | 'location_off' | 'reminders_off' | 'no_parent_push';
  icon: IconName;
  title: string;
  message: string;
}

interface WarningContext {
  childName: string;
  hasPlaces: boolean;
  now: string;
}

const noParentPushWarning: DeviceWarning = {
  id: 'no_parent_push',
  icon: 'bell-slash',
  title: "No parent's phone can get alerts",
  message:
    'Sign in to the Daily Routine app on your own phone and allow notifications. Urgent alerts are also emailed.',
};

function findSilenceWarning(
  { lastContactAt }: Device,
  { childName, now }: WarningContext,
): DeviceWarning | null {
  if (getMillisecondsBetween(lastContactAt, now) < SILENCE_THRESHOLD_HOURS * HOUR_MS) {
    return null;
  }
  return {
    id: 'phone_silent',
    icon: 'device-mobile-slash',
    title: `${childName}'s phone last connected ${formatAge(lastContactAt, now)}`,
    message:
      'Its alerts may not reach you. Check that it is charged and online, then open the app on it.',
  };
}

function findLocationWarning(
  { locationStatus }: Device,
  { childName, hasPlaces }: WarningContext,
): DeviceWarning | null {
  // Until there is a place to watch, the app has no need of background permission.
  const isSufficient =
    !hasPlaces && (locationStatus === 'not_asked' || locationStatus === 'foreground_only');
  if (locationStatus === null || locationStatus === 'always' || isSufficient) {
    return null;
  }
  return {
    id: 'location_off',
    icon: 'gps-slash',
    title: 'Location alerts are off',
    message: `On ${childName}'s phone, ${locationAdviceByStatus[locationStatus]}`,
  };
}

function findReminderWarning(
  { notificationStatus }: Device,
  { childName }: WarningContext,
): DeviceWarning | null {
  if (notificationStatus === null || notificationStatus === 'granted') {
    return null;
  }
  return {
    id: 'reminders_off',
    icon: 'alarm',
    title: 'Reminders are off',
    message: `On ${childName}'s phone, open Today and tap “Turn on”.`,
  };
}

/** Lists what would stop an alert or a reminder from arriving, the most serious first. */
export function listDeviceWarnings(
  { childPhone, canParentReceivePush }: DeviceSummary,
  context: WarningContext,
): DeviceWarning[] {
  return [
    childPhone && findSilenceWarning(childPhone, context),
    childPhone && findLocationWarning(childPhone, context),
    canParentReceivePush ? null : noParentPushWarning,
    childPhone && findReminderWarning(childPhone, context),
  ].filter((warning) => warning !== null);
}
