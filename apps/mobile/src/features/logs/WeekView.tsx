import { useWeeklyChart } from '@daily-routine/client/insights/use-weekly-chart';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { EmotionChart } from './chart/EmotionChart';
import { EmotionTable } from './chart/EmotionTable';

export function WeekView(): ReactElement {
  const week = useWeeklyChart();
  useAnnouncement(week.title);
  const fallback = week.hasFailed ? (
    <ErrorState size="section" onRetry={week.retryLoading} />
  ) : (
    <LoadingState />
  );

  return (
    <>
      <Card>
        <Row>
          <IconButton
            isRepeatable
            icon="caret-left"
            label="Previous week"
            background="background"
            onPress={week.showPreviousWeek}
          />
          <Column flex={1}>
            <Text role="heading" variant="heading" align="center">
              {week.title}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {week.rangeLabel}
            </Text>
          </Column>
          <IconButton
            isRepeatable
            icon="caret-right"
            label="Next week"
            background="background"
            isDisabled={!week.hasNextWeek}
            onPress={week.showNextWeek}
          />
        </Row>
        {week.insights ? <EmotionChart data={week.insights} /> : fallback}
      </Card>
      {week.insights && (
        <Card>
          <EmotionTable data={week.insights} />
        </Card>
      )}
    </>
  );
}
