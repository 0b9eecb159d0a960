import { describeIntensity, emotionLabels } from '@daily-routine/client/feelings/messages';
import { useSearchText } from '@daily-routine/client/feelings/use-search-text';
import { useTagGroups } from '@daily-routine/client/feelings/use-tag-groups';
import { MAX_SEARCH_LENGTH, type LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { emotions, intensities } from '@daily-routine/domain/feelings/schemas';
import { NativeSelect, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../components/EmotionFace';
import { Icon } from '../../components/Icon';
import { DateRangeFields } from './DateRangeFields';
import { ToggleGroup } from './ToggleGroup';

interface LogFilterFormProps {
  filters: LogFilters;
  onChange: (changes: LogFilters) => void;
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
      <DateRangeFields range={filters} onChange={onChange} />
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
