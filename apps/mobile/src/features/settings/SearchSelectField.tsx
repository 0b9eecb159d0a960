import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import type { FieldProps } from '../../components/Field';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PickerField } from '../../components/PickerField';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { SearchOption } from './region-options';

interface OptionListProps {
  options: SearchOption[];
  value: string;
  onChange: (value: string) => void;
}

function OptionList({ options, value, onChange }: OptionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description, keywords = [] }) =>
    [label, description, ...keywords].join(' ').toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <>
      <TextField
        label="Search"
        isLabelHidden
        placeholder="Search"
        icon="magnifying-glass"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            size="section"
            picture="magnifying-glass-tilted-left"
            title="Nothing matches"
            message="Try the country's full name, in English."
          />
        }
        renderItem={({ item: option, index }) => (
          <ListGroupItem index={index} itemCount={matches.length}>
            <ListRow
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={<SelectionMark isSelected={option.value === value} />}
              onPress={() => onChange(option.value)}
            />
          </ListGroupItem>
        )}
      />
    </>
  );
}

interface SearchSelectFieldProps extends FieldProps, OptionListProps {
  valueText: string;
}

/** A SelectField for a list that is too long to scroll through. */
export function SearchSelectField({
  options,
  value,
  onChange,
  ...fieldProps
}: SearchSelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...fieldProps} icon="caret-down" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={fieldProps.label}
        layout="fixed"
        onClose={() => setIsOpen(false)}
      >
        <OptionList options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
