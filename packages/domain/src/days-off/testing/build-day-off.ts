import type { DayOff } from '../schemas';

/** Builds a school holiday that suspends every task. */
export function buildDayOff(startDate: string, endDate: string): DayOff {
  return {
    id: crypto.randomUUID(),
    label: 'School holiday',
    startDate,
    endDate,
    taskIds: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
}
