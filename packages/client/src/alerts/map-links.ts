import type { Coordinates } from '@daily-routine/domain/maps/schemas';

// These links open the Google Maps app if it is installed, and a browser otherwise.

function formatCoordinates({ lat, lng }: Coordinates): string {
  return encodeURIComponent(`${lat.toFixed(5)},${lng.toFixed(5)}`);
}

export function getMapUrl(coordinates: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(coordinates)}`;
}

export function getDirectionsUrl(destination: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatCoordinates(destination)}`;
}
