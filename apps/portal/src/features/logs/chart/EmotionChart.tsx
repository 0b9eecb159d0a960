import { emotionLabels } from '@daily-routine/client/feelings/messages';
import {
  buildChartColumns,
  listLegendEmotions,
  type ChartColumn,
  type ChartData,
} from '@daily-routine/client/insights/chart-columns';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../../components/EmotionFace';
import { PictureTile } from '../../../components/PictureTile';
import classes from './EmotionChart.module.css';

function StackedColumn({ column }: { column: ChartColumn }): ReactElement {
  const [label, secondaryLabel] = column.axisLabel;
  return (
    <div role="img" aria-label={column.description} className={classes.column}>
      <div className={classes.plot}>
        <span className={classes.total}>{column.totalCount || ''}</span>
        <div className={classes.bar} style={{ height: `${column.heightRatio * 100}%` }}>
          {column.emotionCounts.map(({ emotion, count }) => (
            <div
              key={emotion}
              title={`${emotionLabels[emotion]}: ${count}`}
              className={classes.segment}
              style={{ flexGrow: count, background: `var(--emotion-${emotion})` }}
            >
              <EmotionFace emotion={emotion} />
            </div>
          ))}
        </div>
      </div>
      <span>{label}</span>
      <span className={classes.secondaryLabel}>{secondaryLabel}</span>
    </div>
  );
}

interface EmotionChartProps {
  data: ChartData;
  hasLegend?: boolean;
}

/** One stacked bar per period. A segment's height is proportional to its number of entries. */
export function EmotionChart({ data, hasLegend = true }: EmotionChartProps): ReactElement {
  const columns = buildChartColumns(data);
  return (
    <div className={classes.chart}>
      <div className={classes.columns} data-dense={columns.length > 7 || undefined}>
        {columns.map((column) => (
          <StackedColumn key={column.range.startDate} column={column} />
        ))}
        {columns.every((column) => column.totalCount === 0) && (
          <p className={classes.emptyMessage}>
            <PictureTile picture="bar-chart" shape="circle" size={72} />
            No feelings saved on these days
          </p>
        )}
      </div>
      {hasLegend && (
        <div className={classes.legend} aria-hidden>
          {listLegendEmotions(data).map((emotion) => (
            <span key={emotion}>
              <EmotionFace emotion={emotion} size={19} />
              {emotionLabels[emotion]}
            </span>
          ))}
        </div>
      )}
    </div>
  );
}
