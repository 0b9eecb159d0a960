import { emotionLabels } from '@daily-routine/client/feelings/messages';
import {
  buildChartColumns,
  listLegendEmotions,
  type ChartColumn,
  type ChartData,
} from '@daily-routine/client/insights/chart-columns';
import { spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmotionFace } from '../../../components/EmotionFace';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/theme';
import { ChartText } from './ChartText';

const PLOT_HEIGHT = 200;
const TOTAL_LABEL_HEIGHT = 20;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.86;
const MIN_FACE_SIZE = 16;

function StackedBar({ column, width }: { column: ChartColumn; width: number }): ReactElement {
  const { colors, emotionColors } = useAppTheme();
  if (column.totalCount === 0) {
    return <View style={[styles.emptyBar, { width, backgroundColor: colors.divider }]} />;
  }
  return (
    <View style={styles.bar}>
      {column.emotionCounts.map(({ emotion, count }) => {
        const height = (PLOT_HEIGHT * column.heightRatio * count) / column.totalCount;
        const faceSize = Math.min(width, height) - 2;
        const segmentStyle = {
          width,
          height,
          borderRadius: width * 0.28,
          borderColor: colors.surface,
          backgroundColor: emotionColors[emotion],
        };
        return (
          <View key={emotion} style={[styles.segment, segmentStyle]}>
            {faceSize >= MIN_FACE_SIZE && <EmotionFace emotion={emotion} size={faceSize} />}
          </View>
        );
      })}
      <ChartText>{column.totalCount}</ChartText>
    </View>
  );
}

/** One stacked bar per period. A segment's height is proportional to its number of entries. */
export function EmotionChart({ data }: { data: ChartData }): ReactElement {
  const [chartWidth, setChartWidth] = useState(0);
  const columns = buildChartColumns(data);
  const barWidth = Math.min(MAX_BAR_WIDTH, (chartWidth / columns.length) * BAR_WIDTH_RATIO);
  const labelInterval = columns.length > 7 ? 2 : 1;

  return (
    <>
      <Row
        gap="none"
        align="flex-start"
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      >
        {columns.map((column, index) => (
          <Column
            key={column.range.startDate}
            accessible
            role="img"
            aria-label={column.description}
            flex={1}
            align="center"
          >
            <View style={styles.plot}>
              <StackedBar column={column} width={barWidth} />
            </View>
            {index % labelInterval === 0 && <ChartText>{column.axisLabel.join('\n')}</ChartText>}
          </Column>
        ))}
        {columns.every((column) => column.totalCount === 0) && (
          <Column justify="center" style={StyleSheet.absoluteFill}>
            <Text color="textMuted" align="center">
              No feelings saved on these days
            </Text>
          </Column>
        )}
      </Row>
      <Row wrap aria-hidden justify="center" style={{ columnGap: spacing.md }}>
        {listLegendEmotions(data).map((emotion) => (
          <Row key={emotion} gap="xs">
            <EmotionFace emotion={emotion} size={18} />
            <Text variant="caption" color="textMuted">
              {emotionLabels[emotion]}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  plot: {
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT + TOTAL_LABEL_HEIGHT,
    marginBottom: spacing.xs,
  },
  bar: { flexDirection: 'column-reverse', alignItems: 'center' },
  emptyBar: { height: 4, borderRadius: 2 },
  segment: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
