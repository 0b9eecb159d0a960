import { radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHaptics } from './use-haptics';

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MIN_WINDOW_HEIGHT_FOR_TALL_KEYS = 780;

interface PinPadProps {
  /** The number of dots. */
  length: number;
  enteredCount: number;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  isDisabled?: boolean;
}

function PinDots({
  length,
  enteredCount,
}: Pick<PinPadProps, 'length' | 'enteredCount'>): ReactElement {
  const { colors } = useAppTheme();
  const filledStyle = { borderColor: colors.primary, backgroundColor: colors.primary };
  return (
    <Row
      accessible
      role="img"
      aria-label={`${enteredCount} of ${length} numbers entered`}
      gap="lg"
      justify="center"
      style={styles.dots}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < enteredCount ? filledStyle : { borderColor: colors.outline }]}
        />
      ))}
    </Row>
  );
}

export function PinPad({
  length,
  enteredCount,
  onDigit,
  onDelete,
  isDisabled = false,
}: PinPadProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const { height } = useWindowDimensions();
  const keyStyle = [styles.key, { height: height < MIN_WINDOW_HEIGHT_FOR_TALL_KEYS ? 50 : 66 }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        isRepeatable
        isDisabled={isDisabled}
        style={[keyStyle, { backgroundColor: colors.surface }]}
        onPress={() => {
          playHaptic('selection');
          onDigit(digit);
        }}
      >
        <Text allowFontScaling={false} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View testID="pin-pad" style={[styles.pad, isDisabled && styles.disabled]}>
      <PinDots length={length} enteredCount={enteredCount} />
      {digitRows.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete last number"
          isRepeatable
          isDisabled={isDisabled || enteredCount === 0}
          style={keyStyle}
          onPress={onDelete}
        >
          <Icon name="backspace" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const keyGap = 10;

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', width: '100%', maxWidth: 330, gap: keyGap },
  disabled: { opacity: 0.45 },
  dots: { paddingBottom: spacing.sm },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2 },
  row: { flexDirection: 'row', gap: keyGap },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  digit: { fontSize: 28, lineHeight: 36 },
});
