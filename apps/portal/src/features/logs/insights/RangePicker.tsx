import { useToday } from '@daily-routine/client/household/hooks';
import { getPresetValue, rangePresets } from '@daily-routine/client/insights/range-options';
import { getRangeEndingOn, type DateRange } from '@daily-routine/domain/insights/date-range';
import { Group, SegmentedControl } from '@mantine/core';
import type { ReactElement } from 'react';
import { DateRangeFields } from '../DateRangeFields';

interface RangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactElement {
  const today = useToday();

  return (
    <Group align="flex-end" justify="space-between">
      <DateRangeFields range={range} onChange={(change) => onChange({ ...range, ...change })} />
      <SegmentedControl
        aria-label="Dates up to today"
        flex="0 1 22rem"
        styles={{ label: { paddingInline: 4, fontSize: 'var(--mantine-font-size-sm)' } }}
        data={rangePresets}
        value={getPresetValue(range, today)}
        onChange={(dayCount) => onChange(getRangeEndingOn(today, dayCount))}
      />
    </Group>
  );
}
