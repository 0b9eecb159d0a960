import { groupByKey, sortByKey } from '../common/arrays';
import { difficultEmotions } from '../feelings/emotions';
import type { Emotion } from '../feelings/schemas';
import type { CountedEntry } from './emotion-counts';
import type { TagCount } from './schemas';

/** Below these counts, a tag beside a feeling is too likely to be a coincidence to be listed. */
export const MIN_EMOTION_ENTRY_COUNT = 5;
const MIN_TAGGED_COUNT = 2;

const MAX_LISTED_TAG_COUNT = 6;

function countTags(entries: readonly CountedEntry[], emotion: Emotion): TagCount[] {
  const emotionEntries = entries.filter((entry) => entry.emotion === emotion);
  const tags = emotionEntries.flatMap((entry) => entry.tags).sort();
  return [...groupByKey(tags, (tag) => tag)].map(([tag, occurrences]) => ({
    emotion,
    tag,
    taggedCount: occurrences.length,
    entryCount: emotionEntries.length,
  }));
}

/** Lists the most frequent pairs of a difficult emotion and a tag, the highest count first. */
export function listDifficultTags(entries: readonly CountedEntry[]): TagCount[] {
  const tagCounts = difficultEmotions
    .flatMap((emotion) => countTags(entries, emotion))
    .filter(({ entryCount }) => entryCount >= MIN_EMOTION_ENTRY_COUNT)
    .filter(({ taggedCount }) => taggedCount >= MIN_TAGGED_COUNT);
  const sortedCounts = sortByKey(tagCounts, ({ taggedCount }) => taggedCount, 'descending');
  return sortedCounts.slice(0, MAX_LISTED_TAG_COUNT);
}
