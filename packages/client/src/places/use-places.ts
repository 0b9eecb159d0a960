import { MAX_PLACE_COUNT, type Place } from '@daily-routine/domain/places/schemas';
import { listPlaces } from '@daily-routine/domain/places/selectors';
import type { DeviceWarning } from '../devices/device-warnings';
import { useDeviceWarnings } from '../devices/use-device-warnings';
import { useHouseholdState } from '../household/hooks';
import type { MapMarker } from '../maps/map-view-props';
import { placeMessages } from './messages';
import { createPlaceMarker } from './place-markers';

export interface PlaceItem {
  place: Place;
  /** Which alerts are on, and the radius. */
  summary: string;
}

interface Places {
  items: PlaceItem[];
  markers: MapMarker[];
  addLabel: string;
  isFull: boolean;
  /** Set while the child's phone cannot watch these places. */
  locationWarning: DeviceWarning | undefined;
}

export function usePlaces(): Places {
  const state = useHouseholdState();
  const places = listPlaces(state);
  const locationWarning = useDeviceWarnings().find(({ id }) => id === 'location_off');
  return {
    locationWarning,
    items: places.map((place) => ({
      place,
      summary: placeMessages.getSummary(place, state.household.countryCode),
    })),
    markers: places.map(createPlaceMarker),
    addLabel: places.length === 0 ? placeMessages.addHome : placeMessages.addPlace,
    isFull: places.length >= MAX_PLACE_COUNT,
  };
}
