import { filterByRange, type DateRange } from './date-range';
import { listDifficultTags } from './difficult-tags';
import { countEmotions, countEmotionsByPeriod, type CountedEntry } from './emotion-counts';
import type { Insights } from './schemas';
import { listTaskCompletions, type CountedInstance } from './task-completion';
import { countEmotionsByTimeSlot } from './time-slots';

export interface History {
  logEntries: readonly CountedEntry[];
  taskInstances: readonly CountedInstance[];
}

/** The client runs this on its snapshot, and the server on ranges that start before the snapshot. */
export function computeInsights(history: History, range: DateRange): Insights {
  const entries = filterByRange(history.logEntries, range);
  return {
    range,
    emotionCounts: countEmotions(entries),
    loggedDayCount: new Set(entries.map((entry) => entry.date)).size,
    periods: countEmotionsByPeriod(entries, range),
    timeSlots: countEmotionsByTimeSlot(entries),
    difficultTags: listDifficultTags(entries),
    tasks: listTaskCompletions(history.taskInstances, range),
  };
}
