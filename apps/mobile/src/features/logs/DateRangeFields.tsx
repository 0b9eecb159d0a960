import { useToday } from '@daily-routine/client/household/hooks';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import type { ReactElement } from 'react';
import { DateField } from '../../components/DateField';
import { EqualColumns } from '../../components/Layout';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const today = useToday();
  return (
    <EqualColumns>
      <DateField
        label="From"
        value={range.startDate}
        maximumDate={range.endDate}
        onChange={(startDate) => onChange({ ...range, startDate })}
      />
      <DateField
        label="To"
        value={range.endDate}
        minimumDate={range.startDate}
        maximumDate={today}
        onChange={(endDate) => onChange({ ...range, endDate })}
      />
    </EqualColumns>
  );
}
