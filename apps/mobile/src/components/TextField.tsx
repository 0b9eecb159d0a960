import type { IconName } from '@daily-routine/design/icons';
import { spacing } from '@daily-routine/design/tokens';
import { useContext, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { UserActivityContext } from './user-activity';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Makes a `multiline` field start at one line and grow with its text. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  isCompact = false,
  placeholder,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, typography, dark, isLargeText } = useAppTheme();
  const boxStyle = useFieldBoxStyle(error);
  const reportActivity = useContext(UserActivityContext);
  const [isFocused, setIsFocused] = useState(false);
  // A line height would misalign the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography.body.style;
  // Large text would cut an example short, and a visible label is enough.
  const isPlaceholderShown = isLabelHidden === true || !isLargeText;
  const focusColor = error ? colors.urgent : colors.primary;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          boxStyle,
          isFocused && [styles.focused, { borderColor: focusColor, outlineColor: focusColor }],
        ]}
      >
        {icon && !isLargeText && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={typography.body.maxFontSizeMultiplier}
          placeholder={isPlaceholderShown ? placeholder : undefined}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[
            styles.input,
            inputProps.multiline && !isCompact && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
          onChangeText={(text) => {
            reportActivity();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  icon: { paddingLeft: spacing.md },
  // The box around the input draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
