import { groupByKey } from '../common/arrays';
import { getWeekday } from '../common/dates';
import { countEmotions, type CountedEntry } from './emotion-counts';
import { timesOfDay, type TimeOfDay, type TimeSlot } from './schemas';

export const isoWeekdays = [1, 2, 3, 4, 5, 6, 7];

/** Each time of day lasts until the next one starts. The night continues past midnight. */
export const timeOfDayStartTimes: Record<TimeOfDay, string> = {
  morning: '05:00',
  afternoon: '12:00',
  evening: '17:00',
  night: '21:00',
};

function getTimeOfDay(time: string): TimeOfDay {
  return timesOfDay.findLast((timeOfDay) => time >= timeOfDayStartTimes[timeOfDay]) ?? 'night';
}

export function countEmotionsByTimeSlot(entries: readonly CountedEntry[]): TimeSlot[] {
  const entriesBySlot = groupByKey(
    entries,
    ({ date, time }) => `${getWeekday(date)} ${getTimeOfDay(time)}`,
  );
  return isoWeekdays.flatMap((weekday) =>
    timesOfDay.map((timeOfDay) => ({
      weekday,
      timeOfDay,
      emotionCounts: countEmotions(entriesBySlot.get(`${weekday} ${timeOfDay}`) ?? []),
    })),
  );
}
