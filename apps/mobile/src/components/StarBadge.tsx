import { radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface StarBadgeProps {
  count: number;
  /** Prefixes a positive `count` with a plus sign. */
  isSigned?: boolean;
  /** `outline` is for stars that are not earned yet. */
  variant?: 'filled' | 'outline';
  /** Defaults to the count and its unit: "3 stars". */
  accessibilityLabel?: string;
}

export function StarBadge({
  count,
  isSigned = false,
  variant = 'filled',
  accessibilityLabel,
}: StarBadgeProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const isFilled = variant === 'filled';
  const countText = isSigned && count > 0 ? `+${count}` : String(count).replace('-', '−');
  return (
    <Row
      accessible
      role="img"
      aria-label={accessibilityLabel ?? `${countText} ${Math.abs(count) === 1 ? 'star' : 'stars'}`}
      gap="xs"
      style={[styles.badge, isFilled && { backgroundColor: colors.starContainer }]}
    >
      <Icon
        name="star"
        size={isLargeText ? 24 : 18}
        weight={isFilled ? 'fill' : 'regular'}
        color={isFilled ? 'star' : 'textMuted'}
      />
      <Text weight={isFilled ? 600 : 500} color={isFilled ? 'onStarContainer' : 'textMuted'}>
        {countText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
});
