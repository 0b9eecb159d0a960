import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import { usePlaceForm } from '@daily-routine/client/places/use-place-form';
import type { ReactElement } from 'react';
import { IconLabel } from '../../components/IconLabel';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { HouseholdMap } from '../maps/HouseholdMap';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { AddressSearchField } from './AddressSearchField';
import { CurrentPositionButton } from './CurrentPositionButton';
import { DeletePlaceButton } from './DeletePlaceButton';
import { PlaceFields } from './PlaceFields';

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const { toast } = usePlatform();
  const place = useHouseholdState().places.find(({ id }) => id === route.params?.placeId);
  const placeForm = usePlaceForm(place, () => {
    toast.show(placeMessages.saved);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(placeForm.isDirty);
  const { centerText } = placeForm;

  return (
    <StackScreen
      title={placeForm.title}
      action={place && <DeletePlaceButton place={place} onDeleted={leaveScreen} />}
      footer={<SaveFooter label="Save place" form={placeForm} />}
    >
      <AddressSearchField placeForm={placeForm} />
      <CurrentPositionButton onFound={placeForm.selectPosition} />
      <HouseholdMap {...placeForm.mapOptions} height={220} />
      <IconLabel
        icon="map-pin"
        iconWeight={centerText ? 'fill' : 'regular'}
        color={centerText ? 'primary' : 'textMuted'}
        label={centerText ?? 'Or tap the map to drop a pin.'}
      />
      <PlaceFields placeForm={placeForm} />
      {discardPrompt}
    </StackScreen>
  );
}
