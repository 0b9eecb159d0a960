import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useRecentAlerts } from '@daily-routine/client/alerts/use-alert-summaries';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { AlertRow } from './AlertRow';

const RECENT_ALERT_COUNT = 3;

export function RecentAlertsSection(): ReactElement {
  const summaries = useRecentAlerts(RECENT_ALERT_COUNT);
  return (
    <>
      <SectionHeader title="Recent alerts" />
      <ListGroup>
        {summaries.map((summary) => (
          <AlertRow key={summary.alert.id} summary={summary} />
        ))}
        {summaries.length === 0 && (
          <ListRow
            leading={<PictureTile picture="bell" size={44} />}
            title={alertMessages.noRecentAlerts}
          />
        )}
      </ListGroup>
    </>
  );
}
