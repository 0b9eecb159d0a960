import { useToday } from '@daily-routine/client/household/hooks';
import {
  getPresetValue,
  getRangeError,
  rangePresets,
} from '@daily-routine/client/insights/range-options';
import { getRangeEndingOn, type DateRange } from '@daily-routine/domain/insights/date-range';
import { Group, SegmentedControl, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { PastDateInput } from '../PastDateInput';

interface RangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactElement {
  const today = useToday();
  const isInvalid = getRangeError(range) !== undefined;

  return (
    <Group align="flex-end" justify="space-between">
      <SimpleGrid cols={2} spacing="sm" flex="0 1 22rem">
        <PastDateInput
          label="From"
          value={range.startDate}
          error={isInvalid}
          onChange={(startDate) => startDate && onChange({ ...range, startDate })}
        />
        <PastDateInput
          label="To"
          value={range.endDate}
          error={isInvalid}
          onChange={(endDate) => endDate && onChange({ ...range, endDate })}
        />
      </SimpleGrid>
      <SegmentedControl
        aria-label="Dates up to today"
        flex="0 1 22rem"
        styles={{ label: { paddingInline: 4 } }}
        data={rangePresets}
        value={getPresetValue(range, today)}
        onChange={(dayCount) => onChange(getRangeEndingOn(today, dayCount))}
      />
    </Group>
  );
}
