import type {
  Device,
  LocationStatus,
  NotificationPreferences,
} from '@daily-routine/domain/devices/schemas';

export const deviceMessages = {
  devicesTitle: 'Signed-in devices',
  devicesDescription: 'Sign out a phone or computer that is lost or no longer used.',
  devicesLoadFailed: "The devices didn't load",
  currentDevice: 'This device',
  signOut: 'Sign out',
  preferencesTitle: 'Your notifications',
  preferencesDescription: 'These go to the app on your own phone. Alerts are always sent.',
  preferencesLoadFailed: "Your choices didn't load",
  formatSignOutTitle: ({ deviceName }: Device): string => `Sign out ${deviceName}?`,
  formatSignedOut: ({ deviceName }: Device): string => `${deviceName} is signed out`,
  formatSignOutEffect: ({ role, userName }: Device): string =>
    role === 'child'
      ? `Reminders and location alerts will stop on that phone, and ${userName} can't send you an alert from it. Calling and the help card will still work.`
      : 'It will get no more alerts. To use it again, sign in with a new code.',
};

export const preferenceMessages: Record<
  keyof NotificationPreferences,
  { label: string; description: string }
> = {
  receivesAwaitingTasks: {
    label: 'Tasks waiting for a check',
    description: 'One notification when finished tasks have waited 15 minutes.',
  },
  receivesRedemptions: {
    label: 'Reward requests',
    description: 'A notification when stars are swapped for a reward.',
  },
};

export const locationAdviceByStatus: Record<Exclude<LocationStatus, 'always'>, string> = {
  switched_off: "switch location on in the phone's settings.",
  not_asked: 'open Help in the app and allow location.',
  denied: 'allow the app to use location all the time.',
  approximate: 'allow the app to use precise location.',
  foreground_only: 'allow the app to use location all the time, not only while it is open.',
};
