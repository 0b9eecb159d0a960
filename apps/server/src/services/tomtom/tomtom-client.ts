import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import * as v from 'valibot';
import type { MapsClient } from '../maps-client';
import { convertRoute } from './convert-route';
import {
  noRouteResponseSchema,
  reverseGeocodeResponseSchema,
  routeResponseSchema,
  searchResponseSchema,
} from './response-schemas';
import { createThrottle, type Throttle } from './throttle';
import { parseResponse, sendRequest, type TomTomResponse } from './tomtom-request';

const DEFAULT_TIMEOUT_MS = 5000;
/** TomTom's default limit, which it counts separately for each API. */
const REQUESTS_PER_SECOND = 5;
const MAX_QUEUE_LENGTH = 15;
const SEARCH_RESULT_LIMIT = 6;

interface TomTomOptions {
  /** For search and routing. It never leaves the server. */
  apiKey: string;
  /** Sent to every client, so restrict it to the Map Display API. */
  tileKey: string;
  baseUrl?: string;
  timeoutMs?: number;
}

/** Uses fixed notation, because a longitude next to Greenwich would print as `1e-7`. */
function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function createTomTomClient({
  apiKey,
  tileKey,
  baseUrl = 'https://api.tomtom.com',
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TomTomOptions): MapsClient {
  // Each API has its own queue, so that a lost child's route never waits behind address searches.
  const searchThrottle = createThrottle(REQUESTS_PER_SECOND, MAX_QUEUE_LENGTH);
  const reverseGeocodeThrottle = createThrottle(REQUESTS_PER_SECOND, MAX_QUEUE_LENGTH);
  const routeThrottle = createThrottle(REQUESTS_PER_SECOND, MAX_QUEUE_LENGTH);

  async function callApi(
    throttle: Throttle,
    path: string,
    parameters: Record<string, string> = {},
  ): Promise<TomTomResponse> {
    await throttle.acquireSlot();
    const query = new URLSearchParams({ key: apiKey, language: 'en-GB', ...parameters });
    return sendRequest(`${baseUrl}${path}?${query.toString()}`, timeoutMs);
  }

  return {
    getTileConfig() {
      const keyQuery = `key=${encodeURIComponent(tileKey)}`;
      // Clients draw each 512-pixel tile at 256 points, which is sharp on a phone.
      const tilePath = `{z}/{x}/{y}.png?tileSize=512&${keyQuery}`;
      return {
        tileUrl: `${baseUrl}/map/1/tile/basic/main/${tilePath}`,
        darkTileUrl: `${baseUrl}/map/1/tile/basic/night/${tilePath}`,
        attribution: '©TomTom',
        attributionUrl: `${baseUrl}/map/2/copyrights?${keyQuery}`,
      };
    },

    async searchAddresses({ text, near, countryCode }) {
      const response = await callApi(
        searchThrottle,
        `/search/2/search/${encodeURIComponent(text)}.json`,
        {
          typeahead: 'true',
          limit: String(SEARCH_RESULT_LIMIT),
          // About 1 km is enough for ranking, and does not tell TomTom where a family lives.
          ...(near && { lat: near.lat.toFixed(2), lon: near.lng.toFixed(2) }),
          ...(countryCode && { countrySet: countryCode }),
        },
      );
      return parseResponse(searchResponseSchema, response).results.flatMap(
        ({ id, poi, address, position }) =>
          address.freeformAddress
            ? {
                id,
                name: poi?.name ?? null,
                text: address.freeformAddress,
                coordinates: { lat: position.lat, lng: position.lon },
              }
            : [],
      );
    },

    async findAddressAt(coordinates) {
      const path = `/search/2/reverseGeocode/${formatCoordinates(coordinates)}.json`;
      const response = await callApi(reverseGeocodeThrottle, path);
      const [nearest] = parseResponse(reverseGeocodeResponseSchema, response).addresses;
      return nearest?.address.freeformAddress ?? null;
    },

    async findWalkingRoute(origin, destination) {
      const locations = `${formatCoordinates(origin)}:${formatCoordinates(destination)}`;
      const response = await callApi(routeThrottle, `/routing/1/calculateRoute/${locations}/json`, {
        travelMode: 'pedestrian',
        instructionsType: 'text',
        sectionType: 'travelMode',
        avoid: 'ferries',
      });
      if (response.status === 400 && v.is(noRouteResponseSchema, response.body)) {
        return null;
      }
      const [route] = parseResponse(routeResponseSchema, response).routes;
      return route ? convertRoute(route) : null;
    },
  };
}
