import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import {
  findAddressEndpoint,
  findWalkingRouteEndpoint,
  getTileConfigEndpoint,
  searchAddressesEndpoint,
} from '@daily-routine/domain/maps/endpoints';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { getHouseholdSession } from '../auth/access-control';
import type { ServerContext } from '../context';
import { RateLimitedError, UnavailableError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';
import { MapsUnavailableError } from '../services/maps-client';

export const MAX_REQUESTS_PER_MINUTE = 60;

/** Stops one session from spending the provider's quota. Each scope has its own counter. */
async function limitRequestsPerSession(scope: FastifyInstance): Promise<void> {
  await scope.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => getHouseholdSession(request).id,
    errorResponseBuilder: () =>
      new RateLimitedError(
        `The session exceeded ${MAX_REQUESTS_PER_MINUTE} maps requests a minute.`,
      ),
  });
}

export async function registerMapsRoutes(
  server: FastifyInstance,
  { mapsClient, logger }: ServerContext,
): Promise<void> {
  function reportProviderFailure(error: unknown): never {
    if (!(error instanceof MapsUnavailableError)) {
      throw error;
    }
    logger.warn({ err: error }, 'Maps request failed');
    throw new UnavailableError('The maps provider is unavailable.', 'maps_unavailable');
  }

  registerEndpoint(server, getTileConfigEndpoint, async () => mapsClient.getTileConfig());

  await server.register(async (scope) => {
    await limitRequestsPerSession(scope);
    registerEndpoint(scope, searchAddressesEndpoint, async ({ body }) => ({
      addresses: await mapsClient.searchAddresses(body).catch(reportProviderFailure),
    }));
    registerEndpoint(scope, findAddressEndpoint, async ({ body }) => ({
      address: await mapsClient.findAddressAt(body).catch(reportProviderFailure),
    }));
  });

  await server.register(async (scope) => {
    await limitRequestsPerSession(scope);
    registerEndpoint(scope, findWalkingRouteEndpoint, async ({ body }) => ({
      route: await mapsClient
        .findWalkingRoute(body.origin, body.destination)
        .catch(reportProviderFailure),
    }));
  });
}
