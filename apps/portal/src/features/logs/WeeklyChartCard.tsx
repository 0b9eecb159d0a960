import { useWeeklyChart } from '@daily-routine/client/insights/use-weekly-chart';
import { Loader } from '@mantine/core';
import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { PeriodButtons } from '../../components/PeriodButtons';
import { SectionCard } from '../../components/SectionCard';
import { SwitchableChart } from './chart/SwitchableChart';

export function WeeklyChartCard(): ReactElement {
  const week = useWeeklyChart();
  const weekButtons = (
    <PeriodButtons
      unit="week"
      hasNext={week.hasNextWeek}
      onPrevious={week.showPreviousWeek}
      onNext={week.showNextWeek}
    />
  );
  const fallback = week.hasFailed ? (
    <ErrorState isCompact onRetry={week.retryLoading} />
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
