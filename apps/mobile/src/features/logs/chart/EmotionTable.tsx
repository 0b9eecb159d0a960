import { emotionLabels } from '@daily-routine/client/feelings/messages';
import {
  buildChartColumns,
  type ChartColumn,
  type ChartData,
} from '@daily-routine/client/insights/chart-columns';
import { spacing } from '@daily-routine/design/tokens';
import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { EmotionFace } from '../../../components/EmotionFace';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

function PeriodRow({ column }: { column: ChartColumn }): ReactElement {
  return (
    <Column accessible aria-label={column.description} gap="xs">
      <Row justify="space-between">
        <Text weight={500}>{column.name}</Text>
        <Text color="textMuted" style={{ flexShrink: 0 }}>
          {column.totalCount}
        </Text>
      </Row>
      <Row wrap gap="xs" style={{ columnGap: spacing.md }}>
        {column.emotionCounts.map(({ emotion, count }) => (
          <Row key={emotion} gap="xs">
            <EmotionFace emotion={emotion} size={22} />
            <Text variant="caption">
              {emotionLabels[emotion]} {count}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

/** The numbers behind `EmotionChart`. */
export function EmotionTable({ data }: { data: ChartData }): ReactElement {
  return (
    <Column gap="md">
      {buildChartColumns(data).map((column, index) => (
        <Fragment key={column.name}>
          {index > 0 && <Divider bold />}
          <PeriodRow column={column} />
        </Fragment>
      ))}
    </Column>
  );
}
