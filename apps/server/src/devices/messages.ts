import { SILENCE_THRESHOLD_HOURS } from '@daily-routine/domain/devices/selectors';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';

export interface Notice {
  title: string;
  body: string;
}

const MAX_LISTED_TITLE_COUNT = 3;

const listFormat = new Intl.ListFormat('en-GB');

export function createRedemptionNotice(childName: string, { title, cost }: Redemption): Notice {
  return {
    title: `${childName} asked for a reward`,
    body: `${title}, for ${cost} ${cost === 1 ? 'star' : 'stars'}.`,
  };
}

export function createAwaitingTasksNotice(childName: string, taskTitles: string[]): Notice {
  const listedTitles = taskTitles.slice(0, MAX_LISTED_TITLE_COUNT);
  const remainingCount = taskTitles.length - listedTitles.length;
  const items = remainingCount > 0 ? [...listedTitles, `${remainingCount} more`] : listedTitles;
  return {
    title: `${taskTitles.length === 1 ? 'A task is' : `${taskTitles.length} tasks are`} waiting for your check`,
    body: `${childName} finished: ${listFormat.format(items)}.`,
  };
}

export function createSettingsChangedNotice(childName: string, settingNames: string[]): Notice {
  return {
    title: `Settings were changed on ${childName}'s phone`,
    body: `Someone used the PIN to change ${listFormat.format(settingNames)}. If it was not a parent, check the changes and set a new PIN.`,
  };
}

export function createSilentPhoneNotice(childName: string): Notice {
  return {
    title: `${childName}'s phone has not connected for ${SILENCE_THRESHOLD_HOURS} hours`,
    body: 'Its location alerts may not reach you. Check that it is charged and online, then open the app on it.',
  };
}

export function createSignOutNotice(childName: string): Notice {
  return {
    title: `${childName}'s phone was signed out`,
    body: 'Reminders and alerts have stopped on that phone. If it was not a parent, sign it in again and set a new PIN.',
  };
}
