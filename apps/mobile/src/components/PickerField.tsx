import type { IconName } from '@daily-routine/design/icons';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        style={[boxStyle, styles.box]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text>{valueText}</Text>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: spacing.xs, padding: spacing.md },
});
