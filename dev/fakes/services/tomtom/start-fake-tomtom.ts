import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { LOOPBACK_HOST } from '../../../environment';
import { createModeSwitch, type ServiceMode } from '../service-mode';
import { renderTile } from './render-tile';
import { createRouteErrorResponse, createRouteResponse } from './routing';
import { createReverseGeocodeResponse, createSearchResponse } from './search';
import { tilePalettes } from './tile-palettes';
import { convertToPoint } from './town-grid';

const MAX_CACHED_TILE_COUNT = 2000;

type FakeTomTomMode = ServiceMode | 'rate_limited' | 'forbidden' | 'no_route';

export interface FakeTomTom {
  /** Pass it to `createTomTomClient` as `baseUrl`, with any non-empty keys. */
  url: string;
  setMode(mode: FakeTomTomMode): void;
  close(): Promise<void>;
}

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const pointSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map(Number)),
  v.tuple([v.number(), v.number()]),
  v.transform(([lat, lng]) => convertToPoint({ lat, lng })),
);
const keyQuerySchema = v.object({ key: v.pipe(v.string(), v.nonEmpty()) });
const searchQuerySchema = v.object({ limit: v.optional(integerSchema, '10') });
const routeParamsSchema = v.object({
  locations: v.pipe(
    v.string(),
    v.transform((text) => text.split(':')),
    v.tuple([pointSchema, pointSchema]),
  ),
});
const tileParamsSchema = v.object({
  style: v.picklist(['main', 'night']),
  zoom: integerSchema,
  column: integerSchema,
  row: integerSchema,
});
const tileQuerySchema = v.object({ tileSize: v.optional(v.picklist(['256', '512']), '256') });

function registerMapDisplayRoutes(server: FastifyInstance): void {
  const tilesByUrl = new Map<string, Promise<Buffer>>();

  server.get('/map/1/tile/basic/:style/:zoom/:column/:row.png', async (request, reply) => {
    const { style, ...address } = v.parse(tileParamsSchema, request.params);
    const { tileSize } = v.parse(tileQuerySchema, request.query);
    if (tilesByUrl.size >= MAX_CACHED_TILE_COUNT) {
      tilesByUrl.clear();
    }
    const tile =
      tilesByUrl.get(request.url) ?? renderTile(address, tilePalettes[style], Number(tileSize));
    tilesByUrl.set(request.url, tile);
    return reply
      .type('image/png')
      .header('cache-control', 'max-age=3600')
      .send(await tile);
  });

  server.get(
    '/map/2/copyrights',
    async () => 'This map shows a fictional town, for development. It contains no TomTom data.',
  );
}

function registerSearchRoutes(server: FastifyInstance): void {
  server.get('/search/2/search/:query(.+).json', async (request) => {
    const { query } = v.parse(v.object({ query: v.string() }), request.params);
    return createSearchResponse(query, v.parse(searchQuerySchema, request.query).limit);
  });

  server.get('/search/2/reverseGeocode/:position(.+).json', async (request) => {
    const { position } = v.parse(v.object({ position: pointSchema }), request.params);
    return createReverseGeocodeResponse(position);
  });
}

/** Serves a fictional town in TomTom's formats on loopback. The default `port` is ephemeral. */
export async function startFakeTomTom({ port = 0 }: { port?: number } = {}): Promise<FakeTomTom> {
  const { setMode, waitForMode } = createModeSwitch<FakeTomTomMode>();
  const server = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 2000 } });
  await server.register(cors);

  server.addHook('preHandler', async (request, reply) => {
    const mode = await waitForMode();
    if (mode === 'forbidden' || !v.is(keyQuerySchema, request.query)) {
      return reply.code(403).type('text/xml').send('<h1>Developer Inactive</h1>');
    }
    if (mode === 'rate_limited') {
      return reply
        .code(429)
        .send({ detailedError: { code: 'TooManyRequests', message: 'Rate limit exceeded' } });
    }
    if (mode === 'failing') {
      return reply.code(503).send('Service Unavailable');
    }
  });

  registerMapDisplayRoutes(server);
  registerSearchRoutes(server);
  server.get('/routing/1/calculateRoute/:locations/json', async (request, reply) => {
    const [origin, destination] = v.parse(routeParamsSchema, request.params).locations;
    const { statusCode, body } =
      (await waitForMode()) === 'no_route'
        ? createRouteErrorResponse('NO_ROUTE_FOUND')
        : createRouteResponse(origin, destination);
    return reply.code(statusCode).send(body);
  });

  const url = await server.listen({ host: LOOPBACK_HOST, port });
  return { url, setMode, close: () => server.close() };
}
