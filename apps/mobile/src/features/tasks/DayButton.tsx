import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../theme/theme';

interface DayButtonRowProps extends PropsWithChildren {
  role: 'group' | 'radiogroup';
  label: string;
}

/** Seven `DayButton`s in one row, or in two when the text is large. */
export function DayButtonRow({ role, label, children }: DayButtonRowProps): ReactElement {
  return (
    <Row role={role} aria-label={label} gap="xs" wrap={useAppTheme().isLargeText}>
      {children}
    </Row>
  );
}

interface DayButtonProps {
  role: 'checkbox' | 'radio';
  label: string;
  dayOfMonth?: number;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayButton({
  role,
  label,
  dayOfMonth,
  accessibilityLabel,
  isSelected,
  onPress,
}: DayButtonProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={[
        styles.button,
        isLargeText ? styles.quarterWidth : styles.equalWidth,
        { backgroundColor: isSelected ? colors.primary : colors.surface },
      ]}
      onPress={onPress}
    >
      <Text variant="caption" weight={500} color={color}>
        {label}
      </Text>
      {dayOfMonth !== undefined && (
        <Text variant="heading" color={color}>
          {dayOfMonth}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: minTouchTarget,
    paddingVertical: spacing.md,
    borderRadius: minTouchTarget / 2,
  },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '23.5%' },
});
