import { useLogEntries } from '@daily-routine/client/feelings/use-log-entries';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { LogDayCards } from './LogDayCards';
import { LogFiltersCard } from './LogFiltersCard';
import { LogsHeader } from './LogsHeader';
import classes from './LogsPage.module.css';
import { useUrlFilters } from './use-url-filters';
import { WeeklyChartCard } from './WeeklyChartCard';

export function LogsPage(): ReactElement {
  const childName = useChildName();
  const [filters, setFilters] = useUrlFilters();
  const list = useLogEntries(filters);

  return (
    <>
      <LogsHeader
        title="Logs"
        subtitle={`Every feeling that ${childName} has saved`}
        filters={filters}
      />
      <div className={classes.layout}>
        <div className={classes.filters}>
          <LogFiltersCard filters={filters} filterCount={list.filterCount} onChange={setFilters} />
        </div>
        <div className={classes.results}>
          {/* The chart counts every entry, so it would contradict a filtered list. */}
          {list.filterCount === 0 && <WeeklyChartCard />}
          <LogDayCards list={list} onClearFilters={() => setFilters({})} />
        </div>
      </div>
    </>
  );
}
