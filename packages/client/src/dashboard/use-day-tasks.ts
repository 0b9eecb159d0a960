import { addDays } from '@daily-routine/domain/common/dates';
import { listDaysOffOn } from '@daily-routine/domain/days-off/selectors';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState } from 'react';
import { formatRelativeDate } from '../format/dates';
import { useHouseholdState, useToday } from '../household/hooks';

interface DayTasks {
  /** "Today", "Yesterday" or "Tuesday 12 January". */
  dateLabel: string;
  instances: TaskInstance[];
  dayOffLabels: string[];
  isToday: boolean;
  hasPreviousDay: boolean;
  showPreviousDay(): void;
  showNextDay(): void;
}

/** One day's instances. A parent can page back through the snapshot to approve a missed task. */
export function useDayTasks(): DayTasks {
  const state = useHouseholdState();
  const today = useToday();
  const [daysAgo, setDaysAgo] = useState(0);
  const date = addDays(today, -daysAgo);

  return {
    dateLabel: formatRelativeDate(date, today),
    instances: listInstancesOn(state, date),
    dayOffLabels: listDaysOffOn(state, date).map((dayOff) => dayOff.label),
    isToday: daysAgo === 0,
    hasPreviousDay: daysAgo < HISTORY_DAY_COUNT,
    showPreviousDay: () => setDaysAgo(Math.min(daysAgo + 1, HISTORY_DAY_COUNT)),
    showNextDay: () => setDaysAgo(Math.max(daysAgo - 1, 0)),
  };
}
