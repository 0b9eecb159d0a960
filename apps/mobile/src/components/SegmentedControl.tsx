import { minTouchTarget, radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import type { FieldOption } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly FieldOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, dark, isLargeText } = useAppTheme();
  const selectedStyle = { backgroundColor: dark ? colors.background : colors.surface };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.surfaceMuted, flexDirection: isLargeText ? 'column' : 'row' },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.thumb, isSelected && selectedStyle]}>
              <Text
                weight={isSelected ? 500 : 400}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const trackRadius = radius.control + 2;

const styles = StyleSheet.create({
  track: { borderRadius: trackRadius },
  segment: { minHeight: minTouchTarget, padding: spacing.xs, borderRadius: trackRadius },
  equalWidth: { flex: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: trackRadius - spacing.xs,
  },
});
