import { minTouchTarget, radius, spacing } from '@daily-routine/design/tokens';
import type { Emotion } from '@daily-routine/domain/feelings/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmotionFace } from '../../components/EmotionFace';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHaptics } from '../../components/use-haptics';
import { useAppTheme } from '../../theme/theme';
import { EmotionGrid } from './EmotionGrid';
import { getEmotionHint } from './messages';
import { UnsureSheet } from './UnsureSheet';

interface EmotionPickerProps {
  value: Emotion | null;
  onChange: (emotion: Emotion) => void;
}

export function EmotionPicker({ value, onChange }: EmotionPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const playHaptic = useHaptics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUnsure = value === 'unsure';

  function selectEmotion(emotion: Emotion): void {
    playHaptic('selection');
    setIsSheetOpen(false);
    onChange(emotion);
  }

  return (
    <Column style={styles.picker}>
      <EmotionGrid value={value} onChange={selectEmotion} />
      <Text
        variant="caption"
        color={value === null ? 'textMuted' : 'text'}
        align="center"
        style={styles.hint}
      >
        {getEmotionHint(value)}
      </Text>
      <Touchable
        aria-selected={isUnsure}
        style={[
          styles.unsureButton,
          isUnsure && { borderColor: colors.text, backgroundColor: colors.surfaceMuted },
        ]}
        onPress={() => setIsSheetOpen(true)}
      >
        <EmotionFace emotion="unsure" size={28} />
        <Text weight={500} color={isUnsure ? 'text' : 'primary'}>
          I'm not sure
        </Text>
      </Touchable>
      {isSheetOpen && (
        <UnsureSheet onSelect={selectEmotion} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The button's own height replaces most of the gap, so that the form fits one screen.
  picker: { marginBottom: -10 },
  hint: { marginTop: spacing.sm, marginBottom: 2 },
  unsureButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: minTouchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.hero,
  },
});
