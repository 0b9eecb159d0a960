import { useState, type ReactElement } from 'react';
import type { FieldOption, FieldProps } from './Field';
import { PickerField } from './PickerField';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly FieldOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? 'Choose';

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={valueText}
        icon="caret-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <RadioList
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}
