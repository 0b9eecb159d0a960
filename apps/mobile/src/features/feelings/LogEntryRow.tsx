import {
  describeIntensity,
  emotionLabels,
  formatTimeAndTags,
} from '@daily-routine/client/feelings/messages';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { intensities, type LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmotionFace } from '../../components/EmotionFace';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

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
  const title = emotionLabels[entry.emotion];
  const timeAndTags = formatTimeAndTags(entry, useFormatters());
  const labelParts = [title, describeIntensity(entry.intensity), timeAndTags, entry.note];
  return (
    <ListRow
      leading={<EmotionFace emotion={entry.emotion} />}
      title={title}
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {timeAndTags}
          </Text>
          {entry.note !== '' && <Text variant="caption">“{entry.note}”</Text>}
        </>
      }
      trailing={<IntensityBars intensity={entry.intensity} />}
      accessibilityLabel={labelParts.filter(Boolean).join('. ')}
      action={action}
      onPress={onPress}
    />
  );
}
