export type DayPart = 'morning' | 'afternoon' | 'evening';

export const dayPartLabels = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
} as const;

export function getDayPart({ dueTime }: { dueTime: string }): DayPart {
  if (dueTime < '12:00') {
    return 'morning';
  }
  return dueTime < '17:00' ? 'afternoon' : 'evening';
}
