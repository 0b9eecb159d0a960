import { useFormatters } from '@daily-routine/client/format/use-formatters';
import {
  buildTimeGrid,
  timeOfDayLabels,
  type GridCell,
  type GridSubject,
} from '@daily-routine/client/insights/time-grid';
import { timesOfDay, type TimeSlot } from '@daily-routine/domain/insights/schemas';
import { timeOfDayStartTimes } from '@daily-routine/domain/insights/time-slots';
import { Text, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import classes from './TimeGrid.module.css';

interface TimeGridProps {
  timeSlots: TimeSlot[];
  subject: GridSubject;
}

function CountCell({ cell }: { cell: GridCell }): ReactElement {
  if (cell.totalCount === 0) {
    return (
      <td>
        <VisuallyHidden>No entries</VisuallyHidden>
      </td>
    );
  }
  const background = `color-mix(in srgb, var(--color-primary) ${cell.shadeOpacity * 100}%, var(--color-background))`;
  return (
    <td style={{ background }}>
      {cell.count > 0 ? <b>{cell.count}</b> : 0} of {cell.totalCount}
    </td>
  );
}

export function TimeGrid({ timeSlots, subject }: TimeGridProps): ReactElement {
  const { formatTime } = useFormatters();
  const { rows, summary, caption } = buildTimeGrid(timeSlots, subject);
  return (
    <>
      <Text size="sm">{summary}</Text>
      <table className={classes.grid}>
        <caption>{caption}</caption>
        <thead>
          <tr>
            <th scope="col">
              <VisuallyHidden>Weekday</VisuallyHidden>
            </th>
            {timesOfDay.map((timeOfDay) => (
              <th key={timeOfDay} scope="col">
                {timeOfDayLabels[timeOfDay]}{' '}
                <small>from {formatTime(timeOfDayStartTimes[timeOfDay])}</small>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(({ weekdayName, cells }) => (
            <tr key={weekdayName}>
              <th scope="row" aria-label={weekdayName}>
                {weekdayName.slice(0, 3)}
              </th>
              {cells.map((cell) => (
                <CountCell key={cell.timeOfDay} cell={cell} />
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}
