import { sortByKey } from '@daily-routine/domain/common/arrays';
import { difficultEmotions } from '@daily-routine/domain/feelings/emotions';
import { emotions, type Emotion } from '@daily-routine/domain/feelings/schemas';
import { sumCounts } from '@daily-routine/domain/insights/emotion-counts';
import { timesOfDay, type TimeOfDay, type TimeSlot } from '@daily-routine/domain/insights/schemas';
import { isoWeekdays } from '@daily-routine/domain/insights/time-slots';
import { emotionLabels } from '../feelings/messages';
import { getWeekdayName } from '../format/dates';
import { formatCount } from '../format/text';

/** With fewer matching entries, the grid shows its counts but names no weekday or time of day. */
const MIN_SUMMARY_COUNT = 5;
/** The darkest shade stands for at least this count, so that one entry never looks like a peak. */
const MIN_SCALE_COUNT = 4;
/** Keeps a cell's text at a contrast of 4.5:1 in both themes. */
const MAX_SHADE_OPACITY = 0.42;

/** The entries that the grid counts. */
export type GridSubject = Emotion | 'difficult';

export const gridSubjectOptions: { value: GridSubject; label: string }[] = [
  { value: 'difficult', label: 'Difficult feelings' },
  ...emotions.map((emotion) => ({ value: emotion, label: emotionLabels[emotion] })),
];

export const timeOfDayLabels: Record<TimeOfDay, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

export interface GridCell {
  timeOfDay: TimeOfDay;
  /** The entries of the subject, out of `totalCount` entries of any emotion. */
  count: number;
  totalCount: number;
  /** The opacity of the primary colour over the background colour. */
  shadeOpacity: number;
}

interface TimeGrid {
  rows: { weekdayName: string; cells: GridCell[] }[];
  summary: string;
  caption: string;
}

export function buildTimeGrid(timeSlots: TimeSlot[], subject: GridSubject): TimeGrid {
  const slotCounts = timeSlots.map((slot) => countSubject([slot], subject));
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...slotCounts);

  function buildCell(slot: TimeSlot): GridCell {
    const count = countSubject([slot], subject);
    const totalCount = sumCounts(slot.emotionCounts);
    return {
      timeOfDay: slot.timeOfDay,
      count,
      totalCount,
      shadeOpacity: (count / scaleCount) * MAX_SHADE_OPACITY,
    };
  }

  return {
    rows: isoWeekdays.map((weekday) => ({
      weekdayName: getWeekdayName(weekday),
      cells: timeSlots.filter((slot) => slot.weekday === weekday).map(buildCell),
    })),
    summary: summarizeGrid(timeSlots, subject),
    caption: `“2 of 6” means that 2 of the 6 entries at that time were ${getSubjectAdjective(subject)}.`,
  };
}

function getSubjectAdjective(subject: GridSubject): string {
  return subject === 'unsure' ? '“not sure”' : subject;
}

function countSubject(timeSlots: TimeSlot[], subject: GridSubject): number {
  const emotionCounts = timeSlots.flatMap((slot) => slot.emotionCounts);
  return sumCounts(emotionCounts, subject === 'difficult' ? difficultEmotions : [subject]);
}

function summarizeGrid(timeSlots: TimeSlot[], subject: GridSubject): string {
  const totalCount = countSubject(timeSlots, subject);
  const adjective = getSubjectAdjective(subject);
  const total = formatCount(totalCount, `${adjective} entry`, `${adjective} entries`);
  if (totalCount === 0) {
    return `No ${adjective} entries in these dates.`;
  }
  if (totalCount < MIN_SUMMARY_COUNT) {
    return `Only ${total} in these dates. That is too few to compare days or times.`;
  }

  const countWhere = (isIncluded: (slot: TimeSlot) => boolean): number =>
    countSubject(timeSlots.filter(isIncluded), subject);
  const timeOfDayTotals = timesOfDay.map((timeOfDay) => ({
    phrase: timeOfDay === 'night' ? 'at night' : `in the ${timeOfDay}`,
    count: countWhere((slot) => slot.timeOfDay === timeOfDay),
  }));
  const weekdayTotals = isoWeekdays.map((weekday) => ({
    phrase: `on a ${getWeekdayName(weekday)}`,
    count: countWhere((slot) => slot.weekday === weekday),
  }));
  const sentences = [findUniqueMaximum(timeOfDayTotals), findUniqueMaximum(weekdayTotals)]
    .filter((maximum) => maximum !== undefined)
    .map(({ count, phrase }) => `${count} of ${total} were ${phrase}.`);
  return sentences.join(' ') || `Of ${total}, no one day or time of day had the most.`;
}

/** Returns undefined if the highest count is shared. */
function findUniqueMaximum<Item extends { count: number }>(items: Item[]): Item | undefined {
  const [first, second] = sortByKey(items, (item) => item.count, 'descending');
  return first?.count === second?.count ? undefined : first;
}
