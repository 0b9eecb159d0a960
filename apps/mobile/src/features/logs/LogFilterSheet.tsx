import { describeIntensity, emotionLabels } from '@daily-routine/client/feelings/messages';
import { toggleItem } from '@daily-routine/client/forms/toggle-item';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { getDefaultRange } from '@daily-routine/client/insights/range-options';
import type { LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { emotions, intensities } from '@daily-routine/domain/feelings/schemas';
import { listAllTags } from '@daily-routine/domain/feelings/tags';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { EqualColumns, Row } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { DateRangeFields } from './DateRangeFields';

export interface LogFilterProps {
  filters: LogFilters;
  onChange: (filters: LogFilters) => void;
}

const dateOptions = [
  { value: false, label: 'Any day' },
  { value: true, label: 'Choose dates' },
];

function DateFilter({ filters, onChange }: LogFilterProps): ReactElement {
  const today = useToday();
  const { startDate, endDate, ...otherFilters } = filters;
  const hasDates = startDate !== undefined && endDate !== undefined;
  return (
    <>
      <SegmentedControl
        label="Dates"
        options={dateOptions}
        value={hasDates}
        onChange={(isOn) =>
          onChange(isOn ? { ...getDefaultRange(today), ...filters } : otherFilters)
        }
      />
      {hasDates && (
        <DateRangeFields
          range={{ startDate, endDate }}
          onChange={(range) => onChange({ ...filters, ...range })}
        />
      )}
    </>
  );
}

function EmotionFilter({ filters, onChange }: LogFilterProps): ReactElement {
  const selected = filters.emotions ?? [];
  return (
    <Field label="Feeling">
      <Row wrap>
        {emotions.map((emotion) => (
          <Chip
            key={emotion}
            label={emotionLabels[emotion]}
            isSelected={selected.includes(emotion)}
            onPress={() => onChange({ ...filters, emotions: toggleItem(selected, emotion) })}
          />
        ))}
      </Row>
    </Field>
  );
}

function IntensityFilter({ filters, onChange }: LogFilterProps): ReactElement {
  const selected = filters.intensities ?? [];
  return (
    <Field label="Strength">
      <Row wrap>
        {intensities.map((intensity) => (
          <Chip
            key={intensity}
            label={String(intensity)}
            accessibilityLabel={describeIntensity(intensity)}
            isSelected={selected.includes(intensity)}
            onPress={() => onChange({ ...filters, intensities: toggleItem(selected, intensity) })}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Open while it is mounted. Each change applies at once. */
export function LogFilterSheet({
  onClose,
  ...filterProps
}: LogFilterProps & { onClose: () => void }): ReactElement {
  const { filters, onChange } = filterProps;
  const tagOptions = listAllTags(useHouseholdState()).map((tag) => ({ value: tag, label: tag }));
  const footer = (
    <EqualColumns>
      <Button variant="surface" label="Clear all" onPress={() => onChange({})} />
      <Button label="Show entries" onPress={onClose} />
    </EqualColumns>
  );
  return (
    <Sheet isOpen title="Filter entries" footer={footer} onClose={onClose}>
      <DateFilter {...filterProps} />
      <EmotionFilter {...filterProps} />
      <IntensityFilter {...filterProps} />
      <SelectField
        label="Tag"
        options={[{ value: undefined, label: 'Any tag' }, ...tagOptions]}
        value={filters.tag}
        onChange={(tag) => onChange({ ...filters, tag })}
      />
    </Sheet>
  );
}
