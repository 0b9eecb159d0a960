import { alertMessages } from '@daily-routine/client/alerts/messages';
import type { AlertSummary } from '@daily-routine/client/alerts/use-alert-summaries';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { ListRow, RowList } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { AcknowledgeButton } from './AcknowledgeButton';

function RowAction({ summary }: { summary: AlertSummary }): ReactElement {
  const { alert, label } = summary;
  if (summary.needsAttention) {
    return (
      <Button
        component={Link}
        to={`/alerts/${alert.id}`}
        color="urgent"
        size="sm"
        aria-label={`Reply: ${label}`}
      >
        Reply
      </Button>
    );
  }
  return (
    <AcknowledgeButton
      size="sm"
      alertIds={[alert.id]}
      aria-label={`${alertMessages.acknowledge}: ${label}`}
    />
  );
}

export function AlertList({ summaries }: { summaries: AlertSummary[] }): ReactElement {
  return (
    <RowList>
      {summaries.map((summary) => (
        <ListRow
          key={summary.alert.id}
          to={`/alerts/${summary.alert.id}`}
          leading={<PictureTile picture={summary.picture} />}
          title={summary.label}
          subtitle={summary.subtitle}
          trailing={summary.isUnseen && <RowAction summary={summary} />}
        />
      ))}
    </RowList>
  );
}
