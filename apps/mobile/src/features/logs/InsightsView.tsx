import { useToday } from '@daily-routine/client/household/hooks';
import {
  getDefaultRange,
  getRangeError,
  getPresetValue,
  rangePresets,
} from '@daily-routine/client/insights/range-options';
import { useInsights } from '@daily-routine/client/insights/use-insights';
import { getRangeEndingOn, type DateRange } from '@daily-routine/domain/insights/date-range';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DateRangeFields } from './DateRangeFields';
import { InsightSections } from './insights/InsightSections';

function RangeInsights({ range }: { range: DateRange }): ReactElement {
  const { insights, hasFailed, retryLoading } = useInsights(range);
  if (insights !== undefined) {
    return <InsightSections insights={insights} />;
  }
  if (!hasFailed) {
    return <LoadingState />;
  }
  return (
    <Card>
      <ErrorState
        size="section"
        message="These dates need an internet connection. The last 2 weeks work without one."
        onRetry={retryLoading}
      />
    </Card>
  );
}

export function InsightsView(): ReactElement {
  const today = useToday();
  const [range, setRange] = useState(getDefaultRange(today));
  const rangeError = getRangeError(range);

  return (
    <>
      <DateRangeFields range={range} onChange={setRange} />
      <SegmentedControl
        label="Dates up to today"
        options={rangePresets}
        value={getPresetValue(range, today)}
        onChange={(dayCount) => setRange(getRangeEndingOn(today, dayCount))}
      />
      {rangeError === undefined ? (
        <RangeInsights range={range} />
      ) : (
        <Banner icon="calendar-x" title={rangeError} />
      )}
    </>
  );
}
