import { useToday } from '@daily-routine/client/household/hooks';
import { getDefaultRange } from '@daily-routine/client/insights/range-options';
import {
  parseLogFilters,
  serializeLogFilters,
  type LogFilters,
} from '@daily-routine/domain/feelings/log-filters';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import { useSearchParams } from 'react-router';

/** Keeps the filters in the URL's query string, so that a view can be reloaded and bookmarked. */
export function useUrlFilters(): [LogFilters, (filters: LogFilters) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  return [
    parseLogFilters(Object.fromEntries(searchParams)),
    (filters) =>
      setSearchParams(serializeLogFilters(filters), { replace: true, preventScrollReset: true }),
  ];
}

/** The range may be reversed or too long; check it with `getRangeError`. */
export function useUrlRange(): [DateRange, (range: DateRange) => void] {
  const today = useToday();
  const [{ startDate, endDate = today }, setRange] = useUrlFilters();
  return [{ startDate: startDate ?? getDefaultRange(endDate).startDate, endDate }, setRange];
}
