import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type { Place } from '@daily-routine/domain/places/schemas';
import { findHome } from '@daily-routine/domain/places/selectors';
import { getMapBounds } from '../maps/geometry';
import type { MapBounds } from '../maps/map-view-props';

const GEOFENCE_MARGIN_M = 80;
const NEIGHBOURHOOD_RADIUS_M = 700;

const capitalsByCountryCode: Record<string, Coordinates> = {
  AU: { lat: -35.28, lng: 149.13 },
  CA: { lat: 45.42, lng: -75.7 },
  GB: { lat: 51.5, lng: -0.12 },
  IE: { lat: 53.35, lng: -6.26 },
  NZ: { lat: -41.29, lng: 174.78 },
  US: { lat: 38.9, lng: -77.04 },
};

export function getGeofenceBounds(coordinates: Coordinates, radiusM: number): MapBounds {
  return getMapBounds([{ coordinates, radiusM: radiusM + GEOFENCE_MARGIN_M }]);
}

/** The editor's map opens on `place`, or else on home, the country's capital or the whole world. */
export function getInitialBounds(state: HouseholdState, place: Place | undefined): MapBounds {
  if (place !== undefined) {
    return getGeofenceBounds(place, place.radiusM);
  }
  const coordinates = findHome(state) ?? capitalsByCountryCode[state.household.countryCode];
  return getMapBounds(coordinates ? [{ coordinates, radiusM: NEIGHBOURHOOD_RADIUS_M }] : []);
}
