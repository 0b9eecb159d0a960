import { radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  background?: ColorName;
  color?: ColorName;
}

/** A short static label such as "New" or "Paused". */
export function Badge({
  label,
  background = 'surfaceMuted',
  color = 'text',
}: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight={500} color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: radius.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
