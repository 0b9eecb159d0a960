import { getRangeError } from '@daily-routine/client/insights/range-options';
import { useInsights } from '@daily-routine/client/insights/use-insights';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingSkeleton } from '../../../components/LoadingSkeleton';
import { SectionCard } from '../../../components/SectionCard';

interface InsightsLoaderProps {
  range: DateRange;
  children: (insights: Insights) => ReactNode;
}

function ValidRangeLoader({ range, children }: InsightsLoaderProps): ReactNode {
  const { insights, hasFailed, retryLoading } = useInsights(range);
  if (insights === undefined) {
    return (
      <SectionCard>
        {hasFailed ? <ErrorState onRetry={retryLoading} /> : <LoadingSkeleton rowCount={6} />}
      </SectionCard>
    );
  }
  return children(insights);
}

/** Renders `children` once the insights of `range` have loaded, and every other state itself. */
export function InsightsLoader(props: InsightsLoaderProps): ReactElement {
  const rangeError = getRangeError(props.range);
  if (rangeError !== undefined) {
    return <Banner tone="urgent" icon="calendar-x" title={rangeError} />;
  }
  return <ValidRangeLoader {...props} />;
}
