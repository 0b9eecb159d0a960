import type { Place, PlaceFields } from '../schemas';

/** Builds the fields of Home at (51.5, -0.12), with a radius of 200 m. */
export function buildPlaceFields(overrides: Partial<PlaceFields> = {}): PlaceFields {
  return {
    name: 'Home',
    icon: 'house-with-garden',
    lat: 51.5,
    lng: -0.12,
    address: null,
    radiusM: 200,
    isHome: true,
    alertOn: 'both',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: crypto.randomUUID(),
    ...buildPlaceFields(),
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
