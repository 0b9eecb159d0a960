import type { Directions } from '@daily-routine/client/help/directions';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { formatDistance } from '@daily-routine/client/maps/format-distance';
import type { MapMarker } from '@daily-routine/client/maps/map-view-props';
import type { IconName } from '@daily-routine/design/icons';
import type { RouteStep } from '@daily-routine/domain/maps/schemas';
import { type ReactElement, useState } from 'react';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { Sheet } from '../../../components/Sheet';
import { HouseholdMap } from '../../maps/HouseholdMap';
import type { DirectionsText } from './describe-directions';

const maneuverIcons: Record<RouteStep['maneuver'], IconName> = {
  depart: 'person-simple-walk',
  straight: 'arrow-up',
  left: 'arrow-bend-up-left',
  right: 'arrow-bend-up-right',
  turn_around: 'arrow-u-up-left',
  arrive: 'flag',
};

function StepRow({ step, index }: { step: RouteStep; index: number }): ReactElement {
  const { countryCode } = useHouseholdState().household;
  const distanceText =
    step.distanceM > 0 ? `Walk for ${formatDistance(step.distanceM, countryCode)}` : undefined;
  return (
    <ListRow
      icon={maneuverIcons[step.maneuver]}
      title={step.text}
      subtitle={distanceText}
      trailing={
        <ReadAloudButton
          label={`Read step ${index + 1} aloud`}
          text={`${step.text}. ${distanceText ?? ''}`}
          background="background"
        />
      }
    />
  );
}

interface RouteCardProps {
  directions: Extract<Directions, { type: 'route' }>;
  text: DirectionsText;
}

export function RouteCard({ directions, text }: RouteCardProps): ReactElement {
  const { destination, position, route } = directions;
  const [areStepsShown, setAreStepsShown] = useState(false);
  const markers: MapMarker[] = [
    { id: destination.id, kind: destination.isHome ? 'home' : 'pin', coordinates: destination },
    {
      id: 'position',
      kind: 'position',
      coordinates: position,
      radiusM: position.accuracyM ?? undefined,
    },
  ];

  return (
    <Card padding="none" gap="none" style={{ flexGrow: 1 }}>
      <HouseholdMap
        accessibilityLabel={`Map of the way to ${destination.name}`}
        markers={markers}
        routePoints={route.points}
        isInteractive={false}
        height={200}
        style={{ flexGrow: 1, borderRadius: 0 }}
      />
      <ListRow
        hasChevron
        icon="person-simple-walk"
        title={text.title}
        subtitle={`${text.message} · Show the steps`}
        onPress={() => setAreStepsShown(true)}
      />
      <Sheet
        isOpen={areStepsShown}
        title={`Steps to ${destination.name}`}
        onClose={() => setAreStepsShown(false)}
      >
        <ListGroup>
          {route.steps.map((step, index) => (
            <StepRow key={index} step={step} index={index} />
          ))}
        </ListGroup>
      </Sheet>
    </Card>
  );
}
