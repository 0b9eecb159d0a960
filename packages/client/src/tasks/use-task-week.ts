import { addDays, listDates } from '@daily-routine/domain/common/dates';
import { listDaysOffOn } from '@daily-routine/domain/days-off/selectors';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';
import { getWeekRange } from '@daily-routine/domain/insights/date-range';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import type { Task, TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useState } from 'react';
import { formatDateRange } from '../days-off/messages';
import { useHouseholdState, useToday } from '../household/hooks';

export interface WeekEntry {
  instance: TaskInstance;
  /** Undefined if the task has been deleted. */
  task: Task | undefined;
}

export interface WeekDay {
  date: string;
  isToday: boolean;
  isPast: boolean;
  dayOffLabels: string[];
  entries: WeekEntry[];
}

interface TaskWeek {
  label: string;
  days: WeekDay[];
  isCurrentWeek: boolean;
  /** False if the previous week starts before the snapshot's history. */
  hasPreviousWeek: boolean;
  showPreviousWeek(): void;
  showNextWeek(): void;
  showCurrentWeek(): void;
}

/** A week from Monday to Sunday: what happened on past days, and what is planned on the others. */
export function useTaskWeek(): TaskWeek {
  const state = useHouseholdState();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const { startDate, endDate } = getWeekRange(addDays(today, 7 * weekOffset));
  const tasksById = new Map(listTasks(state).map((task) => [task.id, task]));

  return {
    label: formatDateRange(startDate, endDate, today),
    days: listDates(startDate, endDate).map((date) => ({
      date,
      isToday: date === today,
      isPast: date < today,
      dayOffLabels: listDaysOffOn(state, date).map((dayOff) => dayOff.label),
      entries: listInstancesOn(state, date).map((instance) => ({
        instance,
        task: tasksById.get(instance.taskId),
      })),
    })),
    isCurrentWeek: weekOffset === 0,
    hasPreviousWeek: addDays(startDate, -7) >= addDays(today, -HISTORY_DAY_COUNT),
    showPreviousWeek: () => setWeekOffset(weekOffset - 1),
    showNextWeek: () => setWeekOffset(weekOffset + 1),
    showCurrentWeek: () => setWeekOffset(0),
  };
}
