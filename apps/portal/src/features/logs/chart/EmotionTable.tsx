import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { listLegendEmotions } from '@daily-routine/client/insights/chart-columns';
import { formatPeriodName } from '@daily-routine/client/insights/chart-labels';
import type { Emotion } from '@daily-routine/domain/feelings/schemas';
import { getPeriodUnit } from '@daily-routine/domain/insights/date-range';
import { sumCounts } from '@daily-routine/domain/insights/emotion-counts';
import type { EmotionCounts, Insights } from '@daily-routine/domain/insights/schemas';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../../components/EmotionFace';
import classes from './EmotionTable.module.css';

interface CountRowProps {
  label: string;
  emotions: readonly Emotion[];
  emotionCounts: EmotionCounts;
}

function CountRow({ label, emotions, emotionCounts }: CountRowProps): ReactElement {
  return (
    <tr>
      <th scope="row">{label}</th>
      {emotions.map((emotion) => {
        const count = sumCounts(emotionCounts, [emotion]);
        return (
          <td key={emotion} className={count === 0 ? classes.zero : undefined}>
            {count}
          </td>
        );
      })}
      <td>{sumCounts(emotionCounts)}</td>
    </tr>
  );
}

/** The numbers behind `EmotionChart`. */
export function EmotionTable({ insights }: { insights: Insights }): ReactElement {
  const emotions = listLegendEmotions(insights);
  const unit = getPeriodUnit(insights.range);
  return (
    <div role="group" aria-label="Scrollable table" tabIndex={0} className={classes.scrollArea}>
      <table aria-label="Number of entries for each feeling" className={classes.table}>
        <thead>
          <tr>
            <th scope="col">{unit === 'day' ? 'Day' : 'Dates'}</th>
            {emotions.map((emotion) => (
              <th key={emotion} scope="col">
                <EmotionFace emotion={emotion} size={24} />
                {emotionLabels[emotion]}
              </th>
            ))}
            <th scope="col">Total</th>
          </tr>
        </thead>
        <tbody>
          {insights.periods.map(({ range, emotionCounts }) => (
            <CountRow
              key={range.startDate}
              label={formatPeriodName(range, unit)}
              emotions={emotions}
              emotionCounts={emotionCounts}
            />
          ))}
          <CountRow label="Total" emotions={emotions} emotionCounts={insights.emotionCounts} />
        </tbody>
      </table>
    </div>
  );
}
