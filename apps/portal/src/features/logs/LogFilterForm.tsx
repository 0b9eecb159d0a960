import { describeIntensity, emotionLabels } from '@daily-routine/client/feelings/messages';
import { useSearchText } from '@daily-routine/client/feelings/use-search-text';
import { useTagGroups } from '@daily-routine/client/feelings/use-tag-groups';
import { MAX_SEARCH_LENGTH, type LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { emotions, intensities } from '@daily-routine/domain/feelings/schemas';
import { NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../components/EmotionFace';
import { Icon } from '../../components/Icon';
import { PastDateInput } from './PastDateInput';
import { ToggleGroup } from './ToggleGroup';

interface LogFilterFormProps {
  filters: LogFilters;
  onChange: (changes: LogFilters) => void;
}

function DateFilters({ filters, onChange }: LogFilterFormProps): ReactElement {
  return (
    <SimpleGrid cols={2} spacing="sm">
      <PastDateInput
        clearable
        label="From"
        placeholder="Any day"
        clearButtonProps={{ 'aria-label': 'Clear the first day' }}
        value={filters.startDate ?? null}
        maxDate={filters.endDate}
        onChange={(date) => onChange({ startDate: date ?? undefined })}
      />
      <PastDateInput
        clearable
        label="To"
        placeholder="Today"
        clearButtonProps={{ 'aria-label': 'Clear the last day' }}
        value={filters.endDate ?? null}
        minDate={filters.startDate}
        onChange={(date) => onChange({ endDate: date ?? undefined })}
      />
    </SimpleGrid>
  );
}

export function LogFilterForm({ filters, onChange }: LogFilterFormProps): ReactElement {
  const [searchText, setSearchText] = useSearchText(filters.search ?? '', (search) =>
    onChange({ search }),
  );
  const tagOptions = useTagGroups(filters.tag === undefined ? [] : [filters.tag]).map(
    ({ title, tags }) => ({ group: title, items: tags }),
  );

  return (
    <Stack role="search" gap="md">
      <TextInput
        type="search"
        label="Search the notes"
        maxLength={MAX_SEARCH_LENGTH}
        leftSection={<Icon name="magnifying-glass" />}
        value={searchText}
        onChange={(event) => setSearchText(event.currentTarget.value)}
      />
      <DateFilters filters={filters} onChange={onChange} />
      <ToggleGroup
        label="Feeling"
        columnCount={3}
        options={emotions.map((emotion) => ({
          value: emotion,
          label: emotionLabels[emotion],
          icon: <EmotionFace emotion={emotion} size={22} />,
        }))}
        values={filters.emotions ?? []}
        onChange={(values) => onChange({ emotions: values })}
      />
      <ToggleGroup
        label="Strength"
        columnCount={intensities.length}
        options={intensities.map((intensity) => ({
          value: intensity,
          label: String(intensity),
          accessibleName: describeIntensity(intensity),
        }))}
        values={filters.intensities ?? []}
        onChange={(values) => onChange({ intensities: values })}
      />
      <NativeSelect
        label="Tag"
        data={[{ value: '', label: 'Any tag' }, ...tagOptions]}
        value={filters.tag ?? ''}
        onChange={(event) => onChange({ tag: event.currentTarget.value || undefined })}
      />
    </Stack>
  );
}
