import * as v from 'valibot';
import { defineEndpoint, householdParamsSchema } from '../api/endpoint';
import {
  addressQuerySchema,
  addressSchema,
  coordinatesSchema,
  tileConfigSchema,
  walkingRouteSchema,
} from './schemas';

export const getTileConfigEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/maps/tiles',
  summary: 'Get the map tile URLs and their attribution',
  access: 'member',
  params: householdParamsSchema,
  response: tileConfigSchema,
});

// These reads use POST to keep locations out of URLs, which proxies log.

export const searchAddressesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/maps/search',
  summary: 'Search for addresses and landmarks',
  access: 'member',
  params: householdParamsSchema,
  body: addressQuerySchema,
  response: v.object({ addresses: v.array(addressSchema) }),
});

export const findAddressEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/maps/address',
  summary: 'Find the address nearest to a point',
  access: 'member',
  params: householdParamsSchema,
  body: coordinatesSchema,
  response: v.object({ address: v.nullable(v.string()) }),
});

export const findWalkingRouteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/maps/route',
  summary: 'Find a walking route between two points',
  access: 'member',
  params: householdParamsSchema,
  body: v.object({ origin: coordinatesSchema, destination: coordinatesSchema }),
  /** `route` is null if there is no way to walk. */
  response: v.object({ route: v.nullable(walkingRouteSchema) }),
});
