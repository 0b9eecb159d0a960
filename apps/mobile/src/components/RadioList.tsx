import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldOption } from './Field';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface RadioListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (FieldOption<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={<SelectionMark isSelected={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
