import type { Directions } from '@daily-routine/client/help/directions';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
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
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
      <EmptyState
        size={['stay', 'arrived'].includes(directions.type) ? 'screen' : 'section'}
        {...text}
      >
        {directions.type === 'no_position' && !isLocationOn && (
          <Button
            variant="tonal"
            size="small"
            icon="gps-fix"
            label="Turn on location"
            onPress={() => navigation.navigate('LocationPermission')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
