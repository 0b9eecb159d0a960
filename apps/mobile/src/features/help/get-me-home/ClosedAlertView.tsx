import type { OwnAlert } from '@daily-routine/client/help/own-alerts';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { StackScreen } from '../../../components/StackScreen';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { getSpokenHeadline, hasDeliveryFailed, type Headline } from '../status/headlines';
import { StatusCard } from '../status/StatusCard';
import { useParentsText } from '../use-parents-text';

function getSafeHeadline(alert: OwnAlert, parentsText: string): Headline {
  if (hasDeliveryFailed(alert)) {
    return {
      tone: 'caution',
      image: { picture: 'mobile-phone' },
      title: `Tell ${parentsText} that you are safe.`,
    };
  }
  const verb = alert.deliveryStatus === 'sent' ? 'told' : 'is telling';
  return {
    tone: 'calm',
    image: { picture: 'bell' },
    title: `The app ${verb} ${parentsText} that you are safe.`,
  };
}

export function ClosedAlertView({ alert }: { alert: OwnAlert }): ReactElement {
  const navigation = useAppNavigation();
  const headline = getSafeHeadline(alert, useParentsText());
  const title = alert.request.isPractice
    ? 'The practice is finished.'
    : 'It is good to ask for help.';
  return (
    <StackScreen
      title="Get me home"
      action={<ReadAloudButton text={`${getSpokenHeadline(headline, alert)} ${title}`} />}
      footer={<Button icon="check" label="Done" onPress={navigation.goBack} />}
    >
      <StatusCard alert={alert} headline={headline} />
      <EmptyState picture="thumbs-up" title={title} message="You can ask again at any time." />
    </StackScreen>
  );
}
