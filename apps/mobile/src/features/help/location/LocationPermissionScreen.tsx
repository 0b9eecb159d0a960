import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { StackScreen } from '../../../components/StackScreen';
import { useAnnouncement } from '../../../components/use-announcement';
import type { ScreenProps } from '../../../navigation/types';
import { useParentsText } from '../use-parents-text';
import { listLocationReasons } from './location-reasons';
import { useLocationPermission } from './use-location-permission';

export function LocationPermissionScreen({
  navigation,
}: ScreenProps<'LocationPermission'>): ReactElement {
  const permission = useLocationPermission();
  const reasons = listLocationReasons(useParentsText());
  useAnnouncement(permission && `${permission.title}. ${permission.message}`);
  if (permission === null) {
    return <StackScreen title="Your location" />;
  }
  const { step, title, message, label, runStep } = permission;
  const reasonTexts = reasons.map((reason) => `${reason.title}. ${reason.subtitle}`);
  const spokenText = [...reasonTexts, message].join(' ');

  return (
    <StackScreen
      title="Your location"
      action={<ReadAloudButton text={spokenText} />}
      footer={<Button label={label} onPress={step === 'always' ? navigation.goBack : runStep} />}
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
