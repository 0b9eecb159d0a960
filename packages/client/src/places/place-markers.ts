import type { Place } from '@daily-routine/domain/places/schemas';
import type { MapMarker } from '../maps/map-view-props';

export function createPlaceMarker({ id, name, lat, lng, radiusM, isHome }: Place): MapMarker {
  return { id, kind: isHome ? 'home' : 'pin', coordinates: { lat, lng }, label: name, radiusM };
}
