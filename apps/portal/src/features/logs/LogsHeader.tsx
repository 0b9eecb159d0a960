import { formatQueryString } from '@daily-routine/client/api/api-client';
import type { LogFilters } from '@daily-routine/domain/feelings/log-filters';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, NavLink } from 'react-router';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { ExportMenu } from './ExportMenu';
import classes from './LogsHeader.module.css';

interface LogsHeaderProps {
  title: string;
  subtitle: string;
  /** What the page shows. The export and the report start from it. */
  filters: LogFilters;
}

export function LogsHeader({ title, subtitle, filters }: LogsHeaderProps): ReactElement {
  const { startDate, endDate } = filters;
  const actions = (
    <>
      <ExportMenu filters={filters} />
      <Button
        component={Link}
        to={`/report${formatQueryString({ startDate, endDate })}`}
        leftSection={<Icon name="file-text" />}
      >
        Make a report
      </Button>
    </>
  );
  return (
    <>
      <PageHeader title={title} subtitle={subtitle} actions={actions} />
      <nav aria-label="Logs" className={classes.tabs}>
        <NavLink to="/logs" end>
          Entries
        </NavLink>
        <NavLink to="/logs/insights">Insights</NavLink>
      </nav>
    </>
  );
}
