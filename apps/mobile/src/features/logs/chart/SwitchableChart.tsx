import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { buildChartColumns, type ChartData } from '@daily-routine/client/insights/chart-columns';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { EmotionFace } from '../../../components/EmotionFace';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { EmotionChart } from './EmotionChart';

function EmotionTable({ data }: { data: ChartData }): ReactNode {
  return buildChartColumns(data).map(({ name, description, emotionCounts, totalCount }) => (
    <Fragment key={name}>
      <Divider bold />
      <Column accessible aria-label={description} gap="xs">
        <Row justify="space-between">
          <Text weight={500}>{name}</Text>
          <Text color="textMuted" style={{ flexShrink: 0 }}>
            {totalCount}
          </Text>
        </Row>
        <Row wrap style={{ rowGap: 4, columnGap: 12 }}>
          {emotionCounts.map(({ emotion, count }) => (
            <Row key={emotion} gap="xs">
              <EmotionFace emotion={emotion} size={22} />
              <Text variant="caption">
                {emotionLabels[emotion]} {count}
              </Text>
            </Row>
          ))}
        </Row>
      </Column>
    </Fragment>
  ));
}

interface SwitchableChartProps {
  data: ChartData | undefined;
  /** Shown while `data` is undefined. */
  fallback?: ReactNode;
}

/** The emotion chart, with a button that replaces it with its table. Render it in a Card. */
export function SwitchableChart({ data, fallback }: SwitchableChartProps): ReactNode {
  const [isTable, setIsTable] = useState(false);
  if (data === undefined) {
    return fallback;
  }
  return (
    <>
      {isTable ? <EmotionTable data={data} /> : <EmotionChart data={data} />}
      <Button
        variant="text"
        size="small"
        icon={isTable ? 'chart-bar' : 'rows'}
        label={isTable ? 'Show as a chart' : 'Show as a table'}
        onPress={() => setIsTable(!isTable)}
      />
    </>
  );
}
