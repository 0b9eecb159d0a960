import { findDestination, findInstruction } from '@daily-routine/client/help/directions';
import { useOwnAlerts } from '@daily-routine/client/help/hooks';
import { findLatestAlert, type OwnAlert } from '@daily-routine/client/help/own-alerts';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { Reply } from '@daily-routine/domain/alerts/schemas';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FirstContactButton } from './calls/FirstContactButton';
import { describeDirections } from './get-me-home/describe-directions';
import { DirectionsCard } from './get-me-home/DirectionsCard';
import { useDirections } from './get-me-home/use-directions';
import { MessageCard } from './MessageCard';
import { getProgressHeadline, getSpokenHeadline } from './status/headlines';
import { StatusCard } from './status/StatusCard';
import { useParentsText } from './use-parents-text';

function ReplyDirections({ replies }: { replies: Reply[] }): ReactElement {
  const { countryCode } = useHouseholdState().household;
  const directions = useDirections(replies);
  return (
    <DirectionsCard directions={directions} text={describeDirections(directions, countryCode)} />
  );
}

export function MessageStatusView({ alert }: { alert: OwnAlert | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const state = useHouseholdState();
  const parentsText = useParentsText();
  const callButton = <FirstContactButton state={state} />;
  if (alert?.request.kind !== 'message') {
    return <StackScreen title="Your message" footer={callButton} />;
  }
  const headline = getProgressHeadline(alert, parentsText);
  const instruction = findInstruction(alert.replies);
  const isToldToWalk =
    instruction !== undefined && findDestination(state.places, instruction) !== undefined;

  return (
    <StackScreen
      title="Your message"
      action={<ReadAloudButton text={getSpokenHeadline(headline, alert)} />}
      footer={callButton}
    >
      <StatusCard alert={alert} headline={headline} />
      {isToldToWalk ? (
        <ReplyDirections replies={alert.replies} />
      ) : (
        <>
          <SectionHeader title="You said" />
          <MessageCard message={alert.request.message} />
          {alert.request.message !== 'ok' && (
            <Button
              variant="tonal"
              icon="wind"
              label="Open my calm plan"
              onPress={() => navigation.navigate('CalmPlan')}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}

export function MessageStatusScreen(): ReactElement {
  return <MessageStatusView alert={findLatestAlert(useOwnAlerts(), 'message')} />;
}
