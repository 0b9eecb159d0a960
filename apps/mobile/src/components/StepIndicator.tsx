import { radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/theme';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

/** One bar per step, filled up to and including `stepIndex`. */
export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  bar: { flex: 1, height: 8, borderRadius: radius.pill },
});
