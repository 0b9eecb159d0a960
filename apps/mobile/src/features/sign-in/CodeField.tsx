import { radius, spacing } from '@daily-routine/design/tokens';
import { SIGN_IN_CODE_LENGTH } from '@daily-routine/domain/accounts/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Digits that overflow `previousCode` replace it, so a new code can be pasted after a wrong one. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const newDigits = digits.length > SIGN_IN_CODE_LENGTH ? digits.replace(previousCode, '') : digits;
  return newDigits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** One invisible input over a box per digit, so that paste and autofill enter the whole code. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.urgent : colors.outline,
  };
  const activeBoxStyle = { borderColor: colors.primary, borderWidth: 2 };

  return (
    <Field label="Code" error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, boxStyle, isFocused && index === value.length && activeBoxStyle]}
            >
              <Text variant="title" allowFontScaling={false}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted "004 217" before the space is removed. */}
        <TextInput
          testID="code-input"
          aria-label="Code"
          accessibilityHint={error}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
          onChangeText={(text) => onChange(extractCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 62,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
