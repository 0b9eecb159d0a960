import { alertMessages } from '@daily-routine/client/alerts/messages';
import { type AlertInbox, useAlertInbox } from '@daily-routine/client/alerts/use-alert-inbox';
import { useChildName } from '@daily-routine/client/household/hooks';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { Box, Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertList } from './AlertList';
import classes from './Alerts.module.css';
import { LocationCard } from './LocationCard';

function InboxFooter({ inbox }: { inbox: AlertInbox }): ReactElement | null {
  const childName = useChildName();
  const { historyStatus, loadHistory } = inbox;
  const isEmpty = inbox.sections.length === 0;
  if (historyStatus === 'failed') {
    return (
      <SectionCard>
        <ErrorState isCompact title={alertMessages.olderAlertsFailed} onRetry={loadHistory} />
      </SectionCard>
    );
  }
  if (!isEmpty) {
    return historyStatus === 'complete' ? null : (
      <Button
        variant="default"
        mx="auto"
        loading={historyStatus === 'loading'}
        onClick={loadHistory}
      >
        {alertMessages.loadOlder}
      </Button>
    );
  }
  return (
    <SectionCard>
      {historyStatus === 'loading' ? (
        <LoadingSkeleton />
      ) : (
        <EmptyState
          picture="bell"
          title={alertMessages.emptyTitle}
          description={alertMessages.getEmptyDescription(childName)}
          action={
            <Button component={Link} to="/places" variant="light">
              Choose places
            </Button>
          }
        />
      )}
    </SectionCard>
  );
}

export function AlertsPage(): ReactElement {
  const childName = useChildName();
  const inbox = useAlertInbox();
  const { sections, unseenRoutineAlertIds } = inbox;
  const locatedSummaries = sections
    .flatMap(({ summaries }) => summaries)
    .filter(({ alert }) => alert.lat !== null);
  const latestLocated = sortByKey(
    locatedSummaries,
    ({ alert }) => alert.positionRecordedAt ?? '',
  ).at(-1);

  return (
    <>
      <PageHeader
        title="Alerts"
        subtitle={`From ${childName}'s phone. ${alertMessages.retention}`}
        actions={
          unseenRoutineAlertIds.length > 1 && (
            <AcknowledgeButton
              alertIds={unseenRoutineAlertIds}
              variant="filled"
              leftSection={<Icon name="checks" />}
            >
              {alertMessages.acknowledgeAll}
            </AcknowledgeButton>
          )
        }
      />
      <div className={latestLocated ? classes.columns : undefined}>
        <div className={classes.column}>
          {sections.map(({ title, summaries }) => (
            <SectionCard key={title} title={title}>
              <AlertList summaries={summaries} />
            </SectionCard>
          ))}
          <InboxFooter inbox={inbox} />
        </div>
        {latestLocated && (
          <Box visibleFrom="lg" pos="sticky" top="var(--page-gap)">
            <LocationCard
              alert={latestLocated.alert}
              title="Latest alert with a location"
              description={latestLocated.label}
              mapHeight={300}
            />
          </Box>
        )}
      </div>
    </>
  );
}
