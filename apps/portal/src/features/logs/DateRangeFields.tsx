import { useToday } from '@daily-routine/client/household/hooks';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import type { ReactElement } from 'react';
import { DateField } from '../../components/DateField';
import classes from './DateRangeFields.module.css';

interface DateRangeFieldsProps {
  range: Partial<DateRange>;
  /** Receives the one date that changed. */
  onChange: (change: Partial<DateRange>) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const today = useToday();
  return (
    <div className={classes.fields}>
      <DateField
        label="From"
        placeholder="Any day"
        value={range.startDate ?? null}
        maxDate={range.endDate ?? today}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DateField
        label="To"
        placeholder="Today"
        value={range.endDate ?? null}
        minDate={range.startDate}
        maxDate={today}
        onChange={(endDate) => onChange({ endDate })}
      />
    </div>
  );
}
