import { useChildName } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import { usePlaces, type PlaceItem } from '@daily-routine/client/places/use-places';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { HouseholdMap } from '../maps/HouseholdMap';

function PlaceDetails({ place, summary }: PlaceItem): ReactElement {
  return (
    <>
      {place.address !== null && (
        <Text variant="caption" color="textMuted">
          {place.address}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
      {place.isHome && (
        <Text variant="caption" color="primary" weight={500}>
          {placeMessages.homeBadge}
        </Text>
      )}
    </>
  );
}

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactElement {
  const childName = useChildName();
  const { items, markers, addLabel, isFull, locationWarning } = usePlaces();
  const footer = (
    <Button
      icon="plus"
      label={addLabel}
      isDisabled={isFull}
      onPress={() => navigation.navigate('PlaceEditor')}
    />
  );

  if (items.length === 0) {
    return (
      <StackScreen title="Places" footer={footer}>
        <EmptyState
          picture="house-with-garden"
          title={placeMessages.empty.title}
          message={placeMessages.empty.getDescription(childName)}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Places" footer={footer}>
      {locationWarning && <Banner {...locationWarning} />}
      {isFull && <Banner tone="info" title={placeMessages.limitReached} />}
      <HouseholdMap accessibilityLabel={placeMessages.mapLabel} markers={markers} height={240} />
      <SectionHeader title={placeMessages.getCount(items.length)} />
      <ListGroup>
        {items.map(({ place, summary }) => (
          <ListRow
            key={place.id}
            hasChevron
            leading={<PictureTile picture={place.icon} />}
            title={place.name}
            subtitle={<PlaceDetails place={place} summary={summary} />}
            onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {placeMessages.privacyNote} {placeMessages.delayNote}
      </Text>
    </StackScreen>
  );
}
