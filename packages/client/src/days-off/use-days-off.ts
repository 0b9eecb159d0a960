import type { DayOff } from '@daily-routine/domain/days-off/schemas';
import { listUpcomingDaysOff } from '@daily-routine/domain/days-off/selectors';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import { reportOutcome, type Feedback } from '../forms/feedback';
import { useMutationAction, type MutationStatus } from '../forms/use-mutation-action';
import { useHouseholdState, useToday } from '../household/hooks';
import { describeDayOff } from './messages';

export interface DayOffItem {
  dayOff: DayOff;
  description: string;
  /** True if the range includes today. */
  isActive: boolean;
}

/** Lists the ranges that have not ended, earliest first. */
export function useDaysOff(): DayOffItem[] {
  const state = useHouseholdState();
  const today = useToday();
  const tasks = listTasks(state);

  return listUpcomingDaysOff(state, today).map((dayOff) => ({
    dayOff,
    description: describeDayOff(dayOff, tasks, today),
    isActive: dayOff.startDate <= today,
  }));
}

interface DayOffActions extends MutationStatus {
  deleteDayOff(): Promise<void>;
}

export function useDayOffActions(dayOff: DayOff, feedback: Feedback): DayOffActions {
  const { submitMutation, ...status } = useMutationAction();

  return {
    ...status,
    async deleteDayOff() {
      const outcome = await submitMutation('deleteDayOff', { dayOffId: dayOff.id });
      reportOutcome(outcome, 'Days off deleted', feedback);
    },
  };
}
