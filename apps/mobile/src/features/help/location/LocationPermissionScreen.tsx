import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { StackScreen } from '../../../components/StackScreen';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/platform-context';
import type { LocationStatus } from '../../../platform/location';
import { useParentsText } from '../use-parents-text';
import { useLocationStatus } from './use-location-status';

/** `background_refused` follows a request for background permission that changed nothing. */
type Step = LocationStatus | 'background_refused';

const OPEN_SETTINGS_LABEL = 'Open the phone’s settings';

const stepTexts: Record<Step, { title: string; message: string; label: string }> = {
  not_asked: {
    title: 'Step 1 of 2',
    message: 'Your phone will ask a question. Choose “While using the app”.',
    label: 'Show the question',
  },
  foreground_only: {
    title: 'Step 2 of 2',
    message:
      'Place alerts use your location when the app is closed. Choose “Always” or “All the time”.',
    label: 'Show the question',
  },
  background_refused: {
    title: 'Location only works while the app is open',
    message: 'In the settings, find Location. Choose “Always” or “All the time”.',
    label: OPEN_SETTINGS_LABEL,
  },
  denied: {
    title: 'This app cannot use your location',
    message: 'In the settings, find Location. Choose “Always” or “All the time”.',
    label: OPEN_SETTINGS_LABEL,
  },
  approximate: {
    title: 'Your location is not exact',
    message: 'In the settings, find Location. Turn on “Precise location”.',
    label: OPEN_SETTINGS_LABEL,
  },
  switched_off: {
    title: 'Location is off on this phone',
    message: 'In the phone’s main settings, search for Location. Turn it on.',
    label: OPEN_SETTINGS_LABEL,
  },
  always: {
    title: 'Location is on',
    message: 'You do not need to do anything else.',
    label: 'Done',
  },
};

function listReasons(parentsText: string): { picture: string; title: string; subtitle: string }[] {
  return [
    {
      picture: 'house-with-garden',
      title: 'When you ask for help',
      subtitle: `The app shows you the way, and tells ${parentsText} where you are.`,
    },
    {
      picture: 'round-pushpin',
      title: 'When you arrive or leave',
      subtitle: `The app tells ${parentsText}. This is only for saved places, like home.`,
    },
    { picture: 'locked', title: 'At other times', subtitle: 'Nobody can see where you are.' },
  ];
}

export function LocationPermissionScreen({
  navigation,
}: ScreenProps<'LocationPermission'>): ReactElement {
  const { location, linking } = usePlatform();
  const status = useLocationStatus();
  const reasons = listReasons(useParentsText());
  const [isBackgroundRefused, setIsBackgroundRefused] = useState(false);
  if (status === null) {
    return <StackScreen title="Your location" />;
  }
  const step = status === 'foreground_only' && isBackgroundRefused ? 'background_refused' : status;
  const { title, message, label } = stepTexts[step];
  const spokenText = [
    ...reasons.map((reason) => `${reason.title}. ${reason.subtitle}`),
    message,
  ].join(' ');

  async function runStep(): Promise<void> {
    if (step === 'always') {
      navigation.goBack();
    } else if (step === 'not_asked') {
      await location.requestForegroundPermission();
    } else if (step === 'foreground_only') {
      setIsBackgroundRefused((await location.requestBackgroundPermission()) !== 'always');
    } else {
      await linking.openSettings();
    }
  }

  return (
    <StackScreen
      title="Your location"
      action={<ReadAloudButton text={spokenText} />}
      footer={<Button label={label} onPress={runStep} />}
    >
      <EmptyState
        picture={step === 'always' ? 'thumbs-up' : 'world-map'}
        title={title}
        message={message}
      />

      <ListGroup>
        {reasons.map(({ picture, ...texts }) => (
          <ListRow key={picture} leading={<PictureTile picture={picture} />} {...texts} />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
