import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { radius, spacing } from '@daily-routine/design/tokens';
import { namedEmotions, type Emotion } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmotionFace } from '../../components/EmotionFace';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../theme/theme';
import { emotionDescriptions } from './messages';

/** The width that four tiles need for their longest label, as a multiple of its font size. */
const FOUR_COLUMN_WIDTH_EM = 24;

/** The alpha, in hexadecimal, of the emotion's colour behind a selected face. */
const SELECTED_ALPHA = '4D';

interface EmotionTileProps {
  emotion: Emotion;
  isSelected: boolean;
  onPress: () => void;
}

function EmotionTile({ emotion, isSelected, onPress }: EmotionTileProps): ReactElement {
  const { colors, emotionColors } = useAppTheme();
  const colorStyle = isSelected
    ? { borderColor: colors.text, backgroundColor: emotionColors[emotion] + SELECTED_ALPHA }
    : { borderColor: colors.surface, backgroundColor: colors.surface };
  return (
    <Touchable
      role="radio"
      aria-label={emotionLabels[emotion]}
      aria-checked={isSelected}
      accessibilityHint={emotionDescriptions[emotion]}
      style={[styles.tile, colorStyle]}
      onPress={onPress}
    >
      <EmotionFace emotion={emotion} size={52} />
      <Text variant="caption" weight={isSelected ? 600 : 400} align="center">
        {emotionLabels[emotion]}
      </Text>
    </Touchable>
  );
}

interface EmotionGridProps {
  value: Emotion | null;
  onChange: (emotion: Emotion) => void;
}

export function EmotionGrid({ value, onChange }: EmotionGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { style: font, maxFontSizeMultiplier } = useAppTheme().typography.caption;
  const fontSize = font.fontSize * Math.min(fontScale, maxFontSizeMultiplier);
  const cellWidth = width >= FOUR_COLUMN_WIDTH_EM * fontSize ? '25%' : '50%';

  return (
    <View role="radiogroup" aria-label="Feeling" style={styles.grid}>
      {namedEmotions.map((emotion) => (
        <View key={emotion} style={{ width: cellWidth, padding: spacing.xs }}>
          <EmotionTile
            emotion={emotion}
            isSelected={emotion === value}
            onPress={() => onChange(emotion)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radius.card - 2,
  },
});
