import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Shown in place of the plain number, such as a StarBadge. */
  children?: ReactNode;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  onChange,
  children,
  ...fieldProps
}: StepperProps): ReactElement {
  const boxStyle = useFieldBoxStyle(fieldProps.error);

  function changeValue(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${fieldProps.label}: ${nextValue}`);
  }

  return (
    <Field {...fieldProps}>
      <View style={[boxStyle, { justifyContent: 'space-between' }]}>
        <IconButton
          isRepeatable
          icon="minus"
          label={`Decrease ${fieldProps.label}`}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        {children ?? <Text variant="heading">{value}</Text>}
        <IconButton
          isRepeatable
          icon="plus"
          label={`Increase ${fieldProps.label}`}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </Field>
  );
}
