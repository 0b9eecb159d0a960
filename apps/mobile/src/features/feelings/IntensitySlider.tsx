import { getIntensityLabel } from '@daily-routine/client/feelings/messages';
import { minTouchTarget, radius, spacing } from '@daily-routine/design/tokens';
import { intensities, MAX_INTENSITY } from '@daily-routine/domain/feelings/schemas';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHaptics } from '../../components/use-haptics';
import { useAppTheme } from '../../theme/theme';

const TRACK_HEIGHT = 8;
const STOP_SIZE = 30;
const THUMB_SIZE = 42;
/** A shorter horizontal movement is a tap. */
const DRAG_THRESHOLD = 10;

interface StopProps {
  intensity: number;
  value: number;
  onChange: (intensity: number) => void;
}

/** A stop selects itself when tapped. A drag from it selects the stop under the finger. */
function Stop({ intensity, value, onChange }: StopProps): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const stopWidth = useRef(minTouchTarget);
  const touchStartX = useRef(0);
  const isSelected = intensity === value;
  const isFilled = intensity <= value;
  const size = isSelected || isLargeText ? THUMB_SIZE : STOP_SIZE;
  const backgroundColor = isFilled ? colors.primary : colors.surfaceMuted;

  function recordTouchStart(event: GestureResponderEvent): boolean {
    touchStartX.current = event.nativeEvent.pageX;
    return false;
  }

  function getDragDistance(event: GestureResponderEvent): number {
    return event.nativeEvent.pageX - touchStartX.current;
  }

  function handleDrag(event: GestureResponderEvent): void {
    const stopOffset = Math.round(getDragDistance(event) / stopWidth.current);
    onChange(Math.min(MAX_INTENSITY, Math.max(1, intensity + stopOffset)));
  }

  return (
    <View
      style={styles.stopArea}
      onLayout={(event) => (stopWidth.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={(event) => Math.abs(getDragDistance(event)) > DRAG_THRESHOLD}
      // Returning true keeps Android's scroll view from taking the drag.
      onResponderGrant={() => true}
      onResponderMove={handleDrag}
      onResponderTerminationRequest={() => false}
    >
      <Touchable
        role="radio"
        aria-label={`${intensity}, ${getIntensityLabel(intensity)}`}
        aria-checked={isSelected}
        style={styles.stop}
        onPress={() => onChange(intensity)}
      >
        <View style={styles.circleArea}>
          <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Text
              variant={isSelected ? 'heading' : 'caption'}
              weight={500}
              color={isFilled ? 'onPrimary' : 'textMuted'}
            >
              {intensity}
            </Text>
          </View>
        </View>
        {!isLargeText && (
          <Text
            variant="caption"
            color={isSelected ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getIntensityLabel(intensity)}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

export function IntensitySlider({ value, onChange }: Omit<StopProps, 'intensity'>): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const filledPercentage = (100 * (value - 1)) / (MAX_INTENSITY - 1);

  function selectIntensity(intensity: number): void {
    if (intensity !== value) {
      playHaptic('selection');
      onChange(intensity);
    }
  }

  return (
    <View role="radiogroup" aria-label="How strong is it?" style={styles.slider}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={{ flex: 1, width: `${filledPercentage}%`, backgroundColor: colors.primary }} />
      </View>
      {intensities.map((intensity) => (
        <Stop key={intensity} intensity={intensity} value={value} onChange={selectIntensity} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', marginHorizontal: -spacing.md },
  // From the centre of the first stop to the centre of the last.
  track: {
    position: 'absolute',
    top: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    left: '10%',
    right: '10%',
    height: TRACK_HEIGHT,
  },
  stopArea: { flex: 1 },
  stop: { alignItems: 'center', minHeight: minTouchTarget, borderRadius: radius.control },
  circleArea: { height: THUMB_SIZE, justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
