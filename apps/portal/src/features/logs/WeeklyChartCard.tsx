import { useWeeklyChart } from '@daily-routine/client/insights/use-weekly-chart';
import { ActionIcon, Loader } from '@mantine/core';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { SwitchableChart } from './chart/SwitchableChart';

export function WeeklyChartCard(): ReactElement {
  const week = useWeeklyChart();
  const weekButtons = (
    <>
      <ActionIcon
        variant="light"
        mb={-22}
        aria-label="Previous week"
        onClick={week.showPreviousWeek}
      >
        <Icon name="caret-left" />
      </ActionIcon>
      {/* `disabled` would drop the keyboard focus on reaching this week. */}
      <ActionIcon
        variant="light"
        mb={-22}
        opacity={week.hasNextWeek ? 1 : 0.4}
        aria-label="Next week"
        aria-disabled={!week.hasNextWeek}
        onClick={week.showNextWeek}
      >
        <Icon name="caret-right" />
      </ActionIcon>
    </>
  );
  const fallback = week.hasFailed ? (
    <ErrorState isCompact onRetry={week.retry} />
  ) : (
    <Loader role="status" aria-label="Loading" />
  );

  return (
    <SectionCard
      title={week.title}
      description={<span aria-live="polite">{week.rangeLabel}</span>}
      action={weekButtons}
    >
      <SwitchableChart insights={week.insights} fallback={fallback} />
    </SectionCard>
  );
}
