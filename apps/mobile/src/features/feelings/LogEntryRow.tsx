import {
  describeIntensity,
  emotionLabels,
  formatTimeAndTags,
} from '@daily-routine/client/feelings/messages';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { spacing } from '@daily-routine/design/tokens';
import { intensities, type LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmotionFace } from '../../components/EmotionFace';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

const FACE_SIZE = 44;

function IntensityBars({ intensity }: { intensity: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row align="flex-end" style={{ gap: 3 }}>
      {intensities.map((level) => (
        <View
          key={level}
          style={{
            width: 6,
            height: 7 + level * 3,
            borderRadius: 3,
            backgroundColor: level <= intensity ? colors.primary : colors.divider,
          }}
        />
      ))}
    </Row>
  );
}

interface LogEntryRowProps {
  entry: LogEntry;
  onPress?: () => void;
  action?: ReactNode;
}

export function LogEntryRow({ entry, onPress, action }: LogEntryRowProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const title = emotionLabels[entry.emotion];
  const timeAndTags = formatTimeAndTags(entry, useFormatters());
  return (
    <>
      <ListRow
        leading={<EmotionFace emotion={entry.emotion} size={FACE_SIZE} />}
        title={title}
        subtitle={timeAndTags}
        trailing={<IntensityBars intensity={entry.intensity} />}
        accessibilityLabel={`${title}. ${describeIntensity(entry.intensity)}. ${timeAndTags}`}
        action={action}
        onPress={onPress}
      />
      {entry.note !== '' && (
        <Text variant="caption" style={[styles.note, !isLargeText && styles.indentedNote]}>
          “{entry.note}”
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -6, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  indentedNote: { marginLeft: FACE_SIZE + spacing.md },
});
