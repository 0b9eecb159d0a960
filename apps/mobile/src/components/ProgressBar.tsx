import { radius } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
