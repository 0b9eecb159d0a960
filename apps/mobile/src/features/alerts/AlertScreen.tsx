import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useResponseDisabledReason } from '@daily-routine/client/alerts/use-acknowledgement';
import { useAlert } from '@daily-routine/client/alerts/use-alert';
import { useAlertDetails } from '@daily-routine/client/alerts/use-alert-details';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { canReplyTo } from '@daily-routine/domain/alerts/selectors';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Column } from '../../components/Layout';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useScrollToTopOnChange } from '../../components/use-scroll-to-top-on-change';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { CallButton } from '../help/calls/CallButton';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertHeader } from './AlertHeader';
import { LocationCard } from './LocationCard';
import { ReplySection } from './ReplySection';

function CallChildButton(): ReactElement {
  const navigation = useAppNavigation();
  const { childPhone, countryCode } = useHouseholdState().household;
  const childName = useChildName();
  if (childPhone === null) {
    return (
      <Button
        variant="surface"
        icon="phone"
        label={alertMessages.getAddPhoneLabel(childName)}
        onPress={() => navigation.navigate('ChildPhoneEditor')}
      />
    );
  }
  return <CallButton phone={childPhone} countryCode={countryCode} label={`Call ${childName}`} />;
}

function AlertView({ alert }: { alert: Alert }): ReactElement {
  const details = useAlertDetails(alert);
  const disabledReason = useResponseDisabledReason();
  const scrollRef = useScrollToTopOnChange(alert.safeAt);
  const isUnseen = alert.acknowledgedAt === null;
  return (
    <StackScreen
      title="Alert"
      scrollRef={scrollRef}
      footer={disabledReason === null && <CallChildButton />}
    >
      <AlertHeader details={details} />
      <LocationCard details={details} />
      {disabledReason !== null && (isUnseen || canReplyTo(alert)) && (
        <Banner
          tone="neutral"
          icon="lock-simple"
          title="Answer from your own account"
          message={disabledReason}
        />
      )}
      {canReplyTo(alert) && <ReplySection alert={alert} />}
      {isUnseen && (
        <AcknowledgeButton alertIds={[alert.id]} label={alertMessages.acknowledgeUrgent} />
      )}
      <SectionHeader title="What has happened" />
      <Card>
        {details.events.map(({ timeText, text }, index) => (
          <Column key={index} accessible>
            <Text variant="caption" color="textMuted">
              {timeText}
            </Text>
            <Text>{text}</Text>
          </Column>
        ))}
      </Card>
    </StackScreen>
  );
}

export function AlertScreen({ route }: ScreenProps<'Alert'>): ReactElement {
  const result = useAlert(route.params.alertId);
  if (result.status === 'success') {
    return <AlertView key={result.alert.id} alert={result.alert} />;
  }
  return (
    <StackScreen title="Alert">
      {result.status === 'loading' && <LoadingState label="Loading the alert" />}
      {result.status === 'error' && <ErrorState onRetry={result.retryLoading} />}
      {result.status === 'not_found' && (
        <EmptyState
          picture="magnifying-glass-tilted-left"
          title={alertMessages.notFoundTitle}
          message={alertMessages.notFoundDescription}
        />
      )}
    </StackScreen>
  );
}
