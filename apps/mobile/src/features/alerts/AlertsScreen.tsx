import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useResponseDisabledReason } from '@daily-routine/client/alerts/use-acknowledgement';
import { useAlertInbox } from '@daily-routine/client/alerts/use-alert-inbox';
import { useChildName, useHouseholdClient } from '@daily-routine/client/household/hooks';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconLabel } from '../../components/IconLabel';
import { ListGroup } from '../../components/ListGroup';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/SectionHeader';
import { TabScreen } from '../../components/TabScreen';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertRow } from './AlertRow';
import { UrgentAlertBanner } from './UrgentAlertBanner';

export function AlertsScreen(): ReactElement {
  const { sections, unseenRoutineAlertIds, historyStatus, loadHistory } = useAlertInbox();
  const { householdId } = useHouseholdClient();
  const childName = useChildName();
  const canAcknowledgeAll =
    useResponseDisabledReason() === null && unseenRoutineAlertIds.length > 0;

  return (
    <TabScreen
      title="Alerts"
      action={
        canAcknowledgeAll && (
          <AcknowledgeButton
            alertIds={unseenRoutineAlertIds}
            variant="surface"
            size="small"
            label={alertMessages.acknowledgeAll}
          />
        )
      }
    >
      <UrgentAlertBanner excludedHouseholdId={householdId} />
      {sections.map(({ title, summaries }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {summaries.map((summary) => (
              <AlertRow key={summary.alert.id} summary={summary} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {historyStatus === 'complete' && sections.length === 0 && (
        <EmptyState
          picture="bell"
          title={alertMessages.emptyTitle}
          message={alertMessages.getEmptyDescription(childName)}
        />
      )}
      {historyStatus === 'loading' && <LoadingState label="Loading alerts" />}
      {historyStatus === 'error' && (
        <ErrorState size="section" title={alertMessages.olderAlertsFailed} onRetry={loadHistory} />
      )}
      {historyStatus === 'has_more' && (
        <Button variant="surface" label={alertMessages.loadOlder} onPress={loadHistory} />
      )}
      <IconLabel isCentered icon="shield-check" label={alertMessages.retention} />
    </TabScreen>
  );
}
