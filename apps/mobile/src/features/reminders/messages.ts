import { SNOOZE_MINUTES } from '@daily-routine/domain/reminders/schemas';

export const reminderMessages = {
  snoozeLabel: `Remind me in ${SNOOZE_MINUTES} minutes`,
  snoozeBody: 'You asked for this reminder.',
  snoozeFailed: 'The reminder was not set',
  renewalTitle: 'Open Daily Routine',
  renewalBody: 'Open the app to keep getting your reminders.',
  remindersOff: 'Reminders are off',
  formatSnoozeSet: (time: string): string => `Reminder set for ${time}`,
  formatDueToday: (time: string): string => `This task is at ${time}.`,
  formatDueTomorrow: (time: string): string => `This task is tomorrow at ${time}.`,
};
