import { addDays } from '@daily-routine/domain/common/dates';
import { getWeekRange } from '@daily-routine/domain/insights/date-range';
import { useState } from 'react';
import { useToday } from '../household/hooks';
import { formatDateRange } from './chart-labels';
import { useInsights, type InsightsResult } from './use-insights';

export interface WeeklyChart extends InsightsResult {
  /** "This week", "Last week" or "3 weeks ago". */
  title: string;
  rangeLabel: string;
  hasNextWeek: boolean;
  showPreviousWeek(): void;
  showNextWeek(): void;
}

export function useWeeklyChart(): WeeklyChart {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const range = getWeekRange(addDays(useToday(), -7 * weeksAgo));
  return {
    ...useInsights(range),
    title: ['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`,
    rangeLabel: formatDateRange(range),
    hasNextWeek: weeksAgo > 0,
    showPreviousWeek: () => setWeeksAgo(weeksAgo + 1),
    showNextWeek: () => setWeeksAgo(Math.max(0, weeksAgo - 1)),
  };
}
