import { MAX_PLACE_COUNT, type Place } from '@daily-routine/domain/places/schemas';
import { listPlaces } from '@daily-routine/domain/places/selectors';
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
}

export function usePlaces(): Places {
  const state = useHouseholdState();
  const places = listPlaces(state);
  return {
    items: places.map((place) => ({
      place,
      summary: placeMessages.getSummary(place, state.household.countryCode),
    })),
    markers: places.map(createPlaceMarker),
    addLabel: places.length === 0 ? placeMessages.addHome : placeMessages.addPlace,
    isFull: places.length >= MAX_PLACE_COUNT,
  };
}
