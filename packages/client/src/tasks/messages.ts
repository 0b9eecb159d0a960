import { sortByKey } from '@daily-routine/domain/common/arrays';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import { formatShortDate, getWeekdayName } from '../format/dates';
import { formatCount } from '../format/text';

const NO_BREAK_SPACE = '\u00A0';

export const taskMessages = {
  emptyTitle: 'No tasks yet',
  emptyDescription:
    'Start with two or three things from the day. Templates come with pictures and steps.',
  templatesDescription:
    'Start with two or three. You can change the time, the days and the steps afterwards.',
  editTemplate: 'Edit before adding',
  stepsDescription: 'Steps are shown one at a time. Each has a picture, and can have a timer.',
  deleteDescription: 'It will not be planned again. Past days and the stars already earned stay.',
};

const weekdaySetLabels: Record<string, string> = {
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,7': 'Weekends',
};

/** Returns "Weekdays", "Every Monday" or "Mon, Wed, Fri". */
function describeWeekdays(weekdays: number[]): string {
  const sortedWeekdays = sortByKey(weekdays, (weekday) => weekday);
  const names = sortedWeekdays.map(getWeekdayName);
  if (names.length === 1) {
    return `Every ${names[0]}`;
  }
  return (
    weekdaySetLabels[sortedWeekdays.join()] ?? names.map((name) => name.slice(0, 3)).join(', ')
  );
}

export function describeRepeat(
  { repeat, weekdays, startDate }: Pick<TaskFields, 'repeat' | 'weekdays' | 'startDate'>,
  today: string,
): string {
  if (repeat === 'none') {
    return startDate === today ? 'Today only' : `Once, on ${formatShortDate(startDate)}`;
  }
  const frequency = repeat === 'daily' ? 'Every day' : describeWeekdays(weekdays);
  return startDate > today ? `${frequency}, from ${formatShortDate(startDate)}` : frequency;
}

/** Returns "7:45 · Weekdays · 4 steps". */
export function describeTask(
  task: TaskFields,
  today: string,
  formatTime: (time: string) => string,
): string {
  const parts = [formatTime(task.dueTime), describeRepeat(task, today)];
  if (task.steps.length > 0) {
    parts.push(formatCount(task.steps.length, 'step').replace(' ', NO_BREAK_SPACE));
  }
  return parts.join(' · ');
}

/** Returns "30 sec", "2 min" or "1 hour 30 min". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} sec`,
  ]
    .filter(Boolean)
    .join(' ');
}
