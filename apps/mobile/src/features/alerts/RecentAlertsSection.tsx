import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useRecentAlerts } from '@daily-routine/client/alerts/use-alert-summaries';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { AlertRow } from './AlertRow';

const RECENT_ALERT_COUNT = 3;

export function RecentAlertsSection(): ReactElement {
  const summaries = useRecentAlerts(RECENT_ALERT_COUNT);
  return (
    <>
      <SectionHeader title="Recent alerts" />
      {summaries.length === 0 ? (
        <Card>
          <EmptyState size="section" picture="bell" title={alertMessages.noRecentAlerts} />
        </Card>
      ) : (
        <ListGroup>
          {summaries.map((summary) => (
            <AlertRow key={summary.alert.id} summary={summary} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
