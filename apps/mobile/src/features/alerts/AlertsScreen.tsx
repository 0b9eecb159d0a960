import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useResponseDisabledReason } from '@daily-routine/client/alerts/use-acknowledgement';
import { useAlertInbox, type AlertInbox } from '@daily-routine/client/alerts/use-alert-inbox';
import { useChildName, useHouseholdClient } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconLabel } from '../../components/IconLabel';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabScreen';
import { ParentTabAction } from '../parent-mode/ParentTabAction';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertRow } from './AlertRow';
import { UrgentAlertBanner } from './UrgentAlertBanner';

function InboxFooter({ sections, historyStatus, loadHistory }: AlertInbox): ReactElement {
  const childName = useChildName();
  return (
    <Column gap="md" style={styles.footer}>
      {historyStatus === 'complete' && sections.length === 0 && (
        <EmptyState
          picture="bell"
          title={alertMessages.emptyTitle}
          message={alertMessages.getEmptyDescription(childName)}
        />
      )}
      {historyStatus === 'loading' && <LoadingState label="Loading alerts" />}
      {historyStatus === 'failed' && (
        <ErrorState size="section" title={alertMessages.olderAlertsFailed} onRetry={loadHistory} />
      )}
      {historyStatus === 'has_more' && (
        <Button variant="surface" label={alertMessages.loadOlder} onPress={loadHistory} />
      )}
      <IconLabel isCentered icon="shield-check" label={alertMessages.retention} />
    </Column>
  );
}

export function AlertsScreen(): ReactElement {
  const inbox = useAlertInbox();
  const { sections, unseenRoutineAlertIds } = inbox;
  const { householdId } = useHouseholdClient();
  const canAcknowledgeAll =
    useResponseDisabledReason() === null && unseenRoutineAlertIds.length > 0;

  const header = (
    <Column gap="md">
      <TabHeader title="Alerts" action={<ParentTabAction />} />
      <UrgentAlertBanner excludedHouseholdId={householdId} />
      {canAcknowledgeAll && (
        <AcknowledgeButton
          alertIds={unseenRoutineAlertIds}
          size="small"
          label={alertMessages.acknowledgeAll}
        />
      )}
    </Column>
  );

  return (
    <Screen layout="fixed">
      <FlatList
        data={sections}
        keyExtractor={(section) => section.title}
        renderItem={({ item: { title, summaries } }) => (
          <Column gap="md" style={styles.section}>
            <SectionHeader title={title} />
            <ListGroup>
              {summaries.map((summary) => (
                <AlertRow key={summary.alert.id} summary={summary} />
              ))}
            </ListGroup>
          </Column>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<InboxFooter {...inbox} />}
        ListFooterComponentStyle={[styles.section, styles.footer]}
        initialNumToRender={4}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Puts the scroll indicator at the edge of the screen.
  list: { marginHorizontal: -spacing.lg },
  listContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  section: { paddingTop: spacing.md },
  footer: { flexGrow: 1 },
});
