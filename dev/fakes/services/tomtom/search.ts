import { houses } from './houses';
import { landmarks, publicLandmarks, TOWN_NAME } from './landmarks';
import {
  convertToCoordinates,
  convertToPoint,
  findNearest,
  warpPoint,
  type Point,
} from './town-grid';
import { streets } from './town-plan';

const MAX_REVERSE_GEOCODE_DISTANCE_M = 1000;

interface Entry {
  type: 'POI' | 'Street' | 'Point Address';
  name?: string;
  address: string;
  point: Point;
}

const landmarkEntries = Object.entries(landmarks).map(
  ([key, { name, address, coordinates }]): Entry => {
    const point = convertToPoint(coordinates);
    return key in publicLandmarks
      ? { type: 'POI', name, address, point }
      : { type: 'Point Address', address, point };
  },
);

const streetEntries = streets.map(({ name, planPoints }): Entry => ({
  type: 'Street',
  address: `${name}, ${TOWN_NAME}`,
  point: warpPoint(planPoints[Math.floor(planPoints.length / 2)] ?? [0, 0]),
}));

const houseEntries = houses.map(({ streetNumber, streetName, point }): Entry => ({
  type: 'Point Address',
  address: `${streetNumber} ${streetName}, ${TOWN_NAME}`,
  point,
}));

/** In order of relevance. A landmark replaces the generated entry that has its address. */
const entries = [
  ...landmarkEntries,
  ...[...streetEntries, ...houseEntries].filter(
    ({ address }) => !landmarkEntries.some((landmark) => landmark.address === address),
  ),
];

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** A house number must match exactly; any other query word matches as a prefix. */
function matchesQuery({ name = '', address }: Entry, queryWords: string[]): boolean {
  const words = splitIntoWords(`${name} ${address.replace(`, ${TOWN_NAME}`, '')}`);
  return queryWords.every((queryWord) =>
    /^\d+$/.test(queryWord)
      ? words.includes(queryWord)
      : words.some((word) => word.startsWith(queryWord)),
  );
}

function formatAddress({ address }: Entry): object {
  return {
    municipality: TOWN_NAME,
    countryCode: 'GB',
    country: 'United Kingdom',
    freeformAddress: address,
  };
}

export function createSearchResponse(query: string, limit: number): object {
  // Every address is in the town, so its name does not narrow the search.
  const queryWords = splitIntoWords(query).filter((word) => word !== TOWN_NAME.toLowerCase());
  const matches = entries.filter((entry) => matchesQuery(entry, queryWords));
  const results = matches.slice(0, limit).map((entry) => {
    const { lat, lng } = convertToCoordinates(entry.point);
    return {
      type: entry.type,
      id: `GB-${entries.indexOf(entry)}`,
      ...(entry.name && { poi: { name: entry.name } }),
      address: formatAddress(entry),
      position: { lat, lon: lng },
    };
  });
  return { summary: { query, numResults: results.length, totalResults: matches.length }, results };
}

export function createReverseGeocodeResponse(point: Point): object {
  const entry = findNearest(entries, point, MAX_REVERSE_GEOCODE_DISTANCE_M);
  if (entry === undefined) {
    return { summary: { numResults: 0 }, addresses: [] };
  }
  const { lat, lng } = convertToCoordinates(entry.point);
  return {
    summary: { numResults: 1 },
    addresses: [{ address: formatAddress(entry), position: `${lat},${lng}` }],
  };
}
