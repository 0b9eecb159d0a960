import { constants as zlibConstants } from 'node:zlib';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import fastifyCompress from '@fastify/compress';
import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';
import type { ServerContext } from '../context';
import { RateLimitedError } from './errors';
import { openApiOptions } from './openapi';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 600;
/** A smaller response fits in one TCP packet anyway. */
const COMPRESSION_THRESHOLD_BYTES = 1400;
/** Covers a typical snapshot, for which a stream on the thread pool costs more than the work itself. */
const SYNCHRONOUS_COMPRESSION_LIMIT_BYTES = 200_000;
/** Halves the default levels' time, for a snapshot that is about a tenth larger. */
const COMPRESSION_LEVEL = 3;

export async function registerHttpPlugins(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet(createSecurityHeaderOptions(context));
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await server.register(fastifySwagger, openApiOptions);
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    syncThreshold: SYNCHRONOUS_COMPRESSION_LIMIT_BYTES,
    zlibOptions: { level: COMPRESSION_LEVEL },
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL } },
    globalDecompression: false,
  });
  await server.register(fastifyRateLimit, {
    max: context.config.maxRequestsPerMinute ?? DEFAULT_MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // No client reads these on a successful response.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    allowList: (request) => !isApiRequest(request),
    // Counting per session keeps the users behind one IP address from limiting each other.
    keyGenerator: (request) => request.session?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_, { after }) =>
      new RateLimitedError(`Too many requests. Retry in ${after}.`),
  });
  server.addHook('onRequest', async (request, reply) => {
    if (isApiRequest(request)) {
      // A shared computer must keep no household data.
      reply.header('cache-control', 'no-store');
    }
  });
}

function isApiRequest(request: FastifyRequest): boolean {
  return request.routeOptions.config.access !== undefined;
}

function createSecurityHeaderOptions({ config, mapsClient }: ServerContext): HelmetOptions {
  const isHttps = config.publicUrl.startsWith('https:');
  const socketOrigin = config.publicUrl.replace(/^http/, 'ws');
  const tileOrigin = new URL(mapsClient.getTileConfig().tileUrl).origin;
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // Mantine writes its theme into style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // MapLibre fetches tiles, decodes them from blobs and runs a worker.
        connectSrc: ["'self'", socketOrigin, tileOrigin],
        imgSrc: ["'self'", 'data:', 'blob:', tileOrigin],
        workerSrc: ["'self'", 'blob:'],
      },
    },
    strictTransportSecurity: isHttps,
    xFrameOptions: { action: 'deny' },
    // A tile key that is restricted to the portal's domain is checked against the referrer.
    referrerPolicy: { policy: 'strict-origin' },
  };
}
