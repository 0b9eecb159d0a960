import type { IconName } from '@daily-routine/design/icons';
import { minTouchTarget, radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon, LARGE_TEXT_ICON_SIZE } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 16;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** Lay chips out in `<Row wrap>`. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const iconSize = isLargeText ? LARGE_TEXT_ICON_SIZE : ICON_SIZE;
  // Equals the width with the tick, so that selecting a chip never moves its neighbours.
  const paddingWithoutIcon = horizontalPadding + (iconSize + spacing.xs) / 2;
  const color = isSelected ? 'primary' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        colorStyle,
        !shownIcon && { paddingHorizontal: paddingWithoutIcon },
        isDisabled && styles.disabled,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={iconSize} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const horizontalPadding = 10;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: minTouchTarget,
    paddingHorizontal: horizontalPadding,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.hero,
  },
  disabled: { opacity: 0.5 },
});
