import { describeIntensity, emotionLabels } from '@daily-routine/client/feelings/messages';
import { formatShortDate } from '@daily-routine/client/format/dates';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../../components/EmotionFace';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingSkeleton } from '../../../components/LoadingSkeleton';
import { InsufficientData } from '../insights/InsufficientData';
import classes from './ReportSheet.module.css';
import { useReportNotes } from './use-report-notes';

export function ReportNotes({ range }: { range: DateRange }): ReactElement {
  const { data, isError, refetch } = useReportNotes(range);
  const { formatTime } = useFormatters();

  if (data === undefined) {
    return isError ? <ErrorState isCompact onRetry={refetch} /> : <LoadingSkeleton />;
  }
  if (data.entries.length === 0) {
    return <InsufficientData message="No notes were written in these dates." />;
  }
  return (
    <ul className={classes.notes}>
      {data.entries.map(({ id, date, time, emotion, intensity, tags, note }) => (
        <li key={id}>
          <div className={classes.detail}>
            {formatShortDate(date)}
            <br />
            {formatTime(time)}
          </div>
          <EmotionFace emotion={emotion} size={28} />
          <div>
            <div className={classes.detail}>
              {[emotionLabels[emotion], describeIntensity(intensity), ...tags].join(' · ')}
            </div>
            <q>{note}</q>
          </div>
        </li>
      ))}
    </ul>
  );
}
