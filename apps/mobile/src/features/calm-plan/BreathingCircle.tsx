import { radius } from '@daily-routine/design/tokens';
import type { BreathingStep } from '@daily-routine/domain/calm-plan/breathing';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../theme/theme';

const MAX_SIZE = 288;
const WINDOW_HEIGHT_RATIO = 0.34;
const CORE_SCALE = 0.42;
const EXHALED_SCALE = 0.52;

interface BreathingCircleProps {
  step: BreathingStep | null;
  /** Shown in the centre, which does not move. */
  children: ReactNode;
}

/** Grows during an inhalation and shrinks during an exhalation. With reduced motion it is still. */
export function BreathingCircle({ step, children }: BreathingCircleProps): ReactElement {
  const { colors, isMotionReduced } = useAppTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [scale] = useState(() => new Animated.Value(EXHALED_SCALE));
  const targetScale = step?.phase === 'inhale' && !isMotionReduced ? 1 : EXHALED_SCALE;
  const durationMs = (step?.phaseSeconds ?? 1) * SECOND_MS;

  useEffect(() => {
    const animation = Animated.timing(scale, {
      toValue: targetScale,
      duration: durationMs,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale, targetScale, durationMs]);

  const coreSize = size * CORE_SCALE;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: colors.primary, transform: [{ scale }] },
        ]}
      />
      <View
        style={[
          styles.circle,
          { width: coreSize, height: coreSize, backgroundColor: colors.primary },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  halo: { borderRadius: radius.pill, opacity: 0.28 },
});
