import type { Directions } from '@daily-routine/client/help/directions';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { PictureTile } from '../../../components/PictureTile';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useLocationStatus } from '../location/use-location-status';
import { CompassCard } from './CompassCard';
import type { DirectionsText } from './describe-directions';
import { RouteCard } from './RouteCard';

interface DirectionsCardProps {
  directions: Directions;
  text: DirectionsText;
}

export function DirectionsCard({ directions, text }: DirectionsCardProps): ReactElement {
  const navigation = useAppNavigation();
  const locationStatus = useLocationStatus();
  if (directions.type === 'route') {
    return <RouteCard directions={directions} text={text} />;
  }
  if (directions.type === 'straight_line') {
    return <CompassCard bearingDegrees={directions.line.bearingDegrees} text={text} />;
  }
  const isLocationOn = locationStatus === 'always' || locationStatus === 'foreground_only';
  const canTurnOnLocation = directions.type === 'no_position' && !isLocationOn;
  return (
    <Card
      padding="xl"
      gap="lg"
      style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
    >
      <PictureTile picture={text.picture} shape="circle" size={canTurnOnLocation ? 80 : 136} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant="title" align="center">
          {text.title}
        </Text>
        <Text color="textMuted" align="center">
          {text.message}
        </Text>
      </Column>
      {canTurnOnLocation && (
        <Button
          variant="tonal"
          size="small"
          icon="gps-fix"
          label="Turn on location"
          onPress={() => navigation.navigate('LocationPermission')}
        />
      )}
    </Card>
  );
}
