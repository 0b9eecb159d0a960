import { shouldStopAndCall } from '@daily-routine/client/help/directions';
import type { OwnAlert } from '@daily-routine/client/help/own-alerts';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { listContacts } from '@daily-routine/domain/contacts/selectors';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/Layout';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { StackScreen } from '../../../components/StackScreen';
import { useScrollToTopOnChange } from '../../../components/use-scroll-to-top-on-change';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useAppTheme } from '../../../theme/theme';
import { FirstContactButton } from '../calls/FirstContactButton';
import {
  getProgressHeadline,
  getSpokenHeadline,
  getStopAndCallHeadline,
  hasDeliveryFailed,
} from '../status/headlines';
import { StatusCard } from '../status/StatusCard';
import { useParentsText } from '../use-parents-text';
import { describeDirections } from './describe-directions';
import { DirectionsCard } from './DirectionsCard';
import { SafeNowButton } from './SafeNowButton';
import { useDirections } from './use-directions';

export function OpenAlertView({ alert }: { alert: OwnAlert }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const state = useHouseholdState();
  const parentsText = useParentsText();
  const directions = useDirections(alert.replies);
  const latestReplyId = alert.replies.at(-1)?.id;
  const scrollRef = useScrollToTopOnChange(latestReplyId);

  const mustStop =
    latestReplyId === undefined && (hasDeliveryFailed(alert) || shouldStopAndCall(directions));
  const headline = mustStop
    ? getStopAndCallHeadline(listContacts(state)[0]?.name)
    : getProgressHeadline(alert, parentsText);
  const directionsText = describeDirections(directions, state.household.countryCode);
  const spokenText = `${getSpokenHeadline(headline, alert)} ${directionsText.title}. ${directionsText.message}`;

  const secondaryButtons = (
    <EqualColumns gap="sm">
      <Button
        variant="surface"
        icon="identification-card"
        label="Help card"
        onPress={() => navigation.navigate('HelpCard')}
      />
      <SafeNowButton />
    </EqualColumns>
  );
  const footer = (
    <>
      <FirstContactButton state={state} label="Call parent" />
      {!isLargeText && secondaryButtons}
    </>
  );

  return (
    <StackScreen
      title="Get me home"
      action={<ReadAloudButton text={spokenText} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {alert.request.isPractice && (
        <Banner tone="neutral" icon="play-circle" title="This is a practice." />
      )}
      <StatusCard alert={alert} headline={headline} />
      {/* The key closes the list of steps, which would hide a new reply. */}
      <DirectionsCard key={latestReplyId} directions={directions} text={directionsText} />
      {isLargeText && secondaryButtons}
    </StackScreen>
  );
}
