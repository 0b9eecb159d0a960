import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../theme/theme';
import { Column } from './Layout';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth: number;
}

/** Decorative: state the value in text beside it. `children` are centred inside the ring. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth, fill: 'none' };
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.primaryContainer} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
