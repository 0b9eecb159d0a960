import { formatQueryString } from '@daily-routine/client/api/api-client';
import { useChildName } from '@daily-routine/client/household/hooks';
import { getRangeError } from '@daily-routine/client/insights/range-options';
import { Button, Switch } from '@mantine/core';
import { useIsFetching } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { UrgentAlertBanner } from '../alerts/UrgentAlertBanner';
import { InsightsLoader } from './insights/InsightsLoader';
import { RangePicker } from './insights/RangePicker';
import { ReportSheet } from './report/ReportSheet';
import classes from './ReportPage.module.css';
import { useUrlRange } from './use-url-filters';

export function ReportPage(): ReactElement {
  const childName = useChildName();
  const [range, setRange] = useUrlRange();
  // Not in the URL, so that a bookmark never brings the notes back unasked.
  const [hasNotes, setHasNotes] = useState(false);
  const isLoading = useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;

  const printButton = (
    <Button
      leftSection={<Icon name="printer" />}
      loading={isLoading}
      disabled={getRangeError(range) !== undefined}
      onClick={() => window.print()}
    >
      Print or save as PDF
    </Button>
  );

  return (
    <main className={classes.page}>
      <div className={classes.controls}>
        <UrgentAlertBanner />
        <PageHeader
          title="Report"
          subtitle="To take to an appointment or a school meeting"
          backLink={{ to: `/logs/insights${formatQueryString(range)}`, label: 'Insights' }}
          actions={printButton}
        />
        <SectionCard>
          <RangePicker range={range} onChange={setRange} />
          <Switch
            mt="lg"
            label={`Include ${childName}'s notes`}
            description={`Notes can be personal. Ask ${childName} before you share them.`}
            checked={hasNotes}
            onChange={(event) => setHasNotes(event.currentTarget.checked)}
          />
        </SectionCard>
      </div>
      <InsightsLoader range={range}>
        {(insights) => <ReportSheet insights={insights} hasNotes={hasNotes} />}
      </InsightsLoader>
    </main>
  );
}
