import { emotions, type Emotion, type LogEntry } from '../feelings/schemas';
import { filterByRange, splitIntoPeriods, type DateRange } from './date-range';
import type { EmotionCounts, PeriodCounts } from './schemas';

/** The fields of an entry that the insights read. */
export type CountedEntry = Pick<LogEntry, 'date' | 'time' | 'emotion' | 'tags'>;

export function countEmotions(entries: readonly CountedEntry[]): EmotionCounts {
  return emotions
    .map((emotion) => ({
      emotion,
      count: entries.filter((entry) => entry.emotion === emotion).length,
    }))
    .filter(({ count }) => count > 0);
}

export function countEmotionsByPeriod(
  entries: readonly CountedEntry[],
  range: DateRange,
): PeriodCounts[] {
  return splitIntoPeriods(range).map((period) => ({
    range: period,
    emotionCounts: countEmotions(filterByRange(entries, period)),
  }));
}

export function sumCounts(
  emotionCounts: EmotionCounts,
  includedEmotions: readonly Emotion[] = emotions,
): number {
  return emotionCounts
    .filter(({ emotion }) => includedEmotions.includes(emotion))
    .reduce((sum, { count }) => sum + count, 0);
}
