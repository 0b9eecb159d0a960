import { emotions, namedEmotions, type Emotion } from '@daily-routine/domain/feelings/schemas';
import { getPeriodUnit } from '@daily-routine/domain/insights/date-range';
import { sumCounts } from '@daily-routine/domain/insights/emotion-counts';
import type { Insights, PeriodCounts } from '@daily-routine/domain/insights/schemas';
import { describeEmotionCounts, formatAxisLabel, formatPeriodName } from './chart-labels';

/** The plot is at least this many entries tall, so that a single entry does not fill it. */
const MIN_SCALE_COUNT = 5;

export type ChartData = Pick<Insights, 'range' | 'periods'>;

export interface ChartColumn extends PeriodCounts {
  /** "Monday 11 January". */
  name: string;
  axisLabel: [string, string];
  /** "Monday 11 January: 2 happy, 1 worried". */
  description: string;
  totalCount: number;
  /** The height of the stacked bar, from 0 to 1. */
  heightRatio: number;
}

export function buildChartColumns({ range, periods }: ChartData): ChartColumn[] {
  const unit = getPeriodUnit(range);
  const totalCounts = periods.map((period) => sumCounts(period.emotionCounts));
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...totalCounts);

  return periods.map((period) => {
    const totalCount = sumCounts(period.emotionCounts);
    const name = formatPeriodName(period.range, unit);
    return {
      ...period,
      name,
      axisLabel: formatAxisLabel(period.range, unit),
      description: `${name}: ${describeEmotionCounts(period.emotionCounts)}`,
      totalCount,
      heightRatio: totalCount / scaleCount,
    };
  });
}

/** Lists the eight named emotions, and `unsure` only if the chart has it. */
export function listLegendEmotions({ periods }: ChartData): readonly Emotion[] {
  const hasUnsure = periods.some(({ emotionCounts }) => sumCounts(emotionCounts, ['unsure']) > 0);
  return hasUnsure ? emotions : namedEmotions;
}
