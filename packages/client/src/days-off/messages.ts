import type { DayOff } from '@daily-routine/domain/days-off/schemas';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { formatDayAndMonth, formatRelativeDate, formatShortDate } from '../format/dates';
import { formatCount, formatList } from '../format/text';

const MAX_NAMED_TASK_COUNT = 2;

export const dayOffMessages = {
  description:
    'Nothing is reminded or missed on a day off. Tasks come back by themselves afterwards.',
  emptyTitle: 'No days off planned',
  deleteDescription: 'The tasks will be planned as usual on the days that are left.',
  labelSuggestions: ['School holiday', 'Feeling unwell', 'Family trip'],
};

/** Returns "11 to 17 January" or "25 January to 2 February", with years unless both are this one. */
export function formatDateRange(startDate: string, endDate: string, today: string): string {
  if (startDate === endDate) {
    return formatRelativeDate(startDate, today);
  }
  const year = today.slice(0, 4);
  if (!startDate.startsWith(year) || !endDate.startsWith(year)) {
    return `${formatShortDate(startDate)} to ${formatShortDate(endDate)}`;
  }
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startLabel = isSameMonth ? Number(startDate.slice(8)) : formatDayAndMonth(startDate);
  return `${startLabel} to ${formatDayAndMonth(endDate)}`;
}

function describeCoveredTasks({ taskIds }: DayOff, tasks: Task[]): string {
  if (taskIds === null) {
    return 'All tasks';
  }
  const titles = tasks.filter((task) => taskIds.includes(task.id)).map((task) => task.title);
  return titles.length > 0 && titles.length <= MAX_NAMED_TASK_COUNT
    ? formatList(titles, 'and')
    : formatCount(titles.length, 'task');
}

/** Returns "15 to 19 February · All tasks". */
export function describeDayOff(dayOff: DayOff, tasks: Task[], today: string): string {
  const dateRange = formatDateRange(dayOff.startDate, dayOff.endDate, today);
  return `${dateRange} · ${describeCoveredTasks(dayOff, tasks)}`;
}
