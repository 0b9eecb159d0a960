import type { IconName } from '@daily-routine/design/icons';
import { difficultEmotions } from '@daily-routine/domain/feelings/emotions';
import { countDays, getPeriodUnit } from '@daily-routine/domain/insights/date-range';
import { MIN_EMOTION_ENTRY_COUNT } from '@daily-routine/domain/insights/difficult-tags';
import { sumCounts } from '@daily-routine/domain/insights/emotion-counts';
import type {
  Completion,
  Insights,
  TagCount,
  TaskCompletion,
} from '@daily-routine/domain/insights/schemas';
import { getTrend, type Trend } from '@daily-routine/domain/insights/task-completion';
import { formatCount, formatList } from '../format/text';

export const insightMessages = {
  overviewTitle: 'Feelings over time',
  timeGridTitle: 'By weekday and time of day',
  tagsTitle: 'Tags with difficult feelings',
  tagsHint: `The difficult feelings are ${formatList(difficultEmotions, 'and')}.`,
  tasksTitle: 'Tasks done',
  tasksHint:
    'The trend compares the first and second half of these dates. Tasks still to do or waiting for a check are not counted.',
  noEntriesTitle: 'No feelings in these dates',
  noEntriesHint: 'Try a longer range. Counts appear as soon as a feeling is saved.',
  noTasks: 'No task was done or missed in these dates.',
  disclaimer: 'These are counts of what was logged. They do not show a cause or a diagnosis.',
};

const trendDisplays: Record<Trend, { label: string; icon: IconName }> = {
  up: { label: 'More often', icon: 'trend-up' },
  down: { label: 'Less often', icon: 'trend-down' },
  steady: { label: 'No clear change', icon: 'arrow-right' },
  insufficient_data: { label: 'Too few days for a trend', icon: 'hourglass' },
};

/** Returns "64 entries on 21 of 28 days, shown by week." */
export function describeOverview({ emotionCounts, loggedDayCount, range }: Insights): string {
  const entries = formatCount(sumCounts(emotionCounts), 'entry', 'entries');
  const days = formatCount(countDays(range), 'day');
  return `${entries} on ${loggedDayCount} of ${days}, shown by ${getPeriodUnit(range)}.`;
}

/** Returns "6 of 9 worried entries were tagged Too loud". */
export function describeTagCount({ taggedCount, entryCount, emotion, tag }: TagCount): string {
  return `${taggedCount} of ${entryCount} ${emotion} entries were tagged ${tag}`;
}

/** Says why `insights.difficultTags` is empty. */
export function explainMissingTags({ emotionCounts }: Insights): string {
  const counts = difficultEmotions.map((emotion) => sumCounts(emotionCounts, [emotion]));
  const highestCount = Math.max(...counts);
  if (highestCount === 0) {
    return 'No difficult feelings were logged in these dates.';
  }
  if (highestCount < MIN_EMOTION_ENTRY_COUNT) {
    return `There are too few entries to compare tags. It takes ${MIN_EMOTION_ENTRY_COUNT} entries of the same difficult feeling.`;
  }
  return 'Too few of these entries have the same tag.';
}

/** Returns "18 of 21". */
export function formatCompletion({ doneCount, totalCount }: Completion): string {
  return `${doneCount}\u00A0of\u00A0${totalCount}`;
}

/** `label` is like "More often: 7 of 14, then 12 of 14". */
export function describeTrend(
  task: TaskCompletion,
  separator = ': ',
): { label: string; icon: IconName } {
  const trend = getTrend(task);
  const { label, icon } = trendDisplays[trend];
  const halves = `${formatCompletion(task.firstHalf)}, then ${formatCompletion(task.secondHalf)}`;
  return { icon, label: trend === 'insufficient_data' ? label : label + separator + halves };
}
