import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../context';
import { createServer } from '../../create-server';

/** Fastify publishes each new instance on this channel, before any route is added to it. */
const INITIALIZATION_CHANNEL = 'fastify.initialization';

/** Lists the method and path of every route that `createServer` registers. */
export async function listRoutes(dependencies: ServerDependencies): Promise<string[]> {
  const routes = new Set<string>();

  function recordRoutes(message: unknown): void {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url, websocket }) => {
      for (const methodName of [method].flat()) {
        routes.add(`${websocket ? 'WEBSOCKET' : methodName} ${url}`);
      }
    });
  }

  subscribe(INITIALIZATION_CHANNEL, recordRoutes);
  try {
    const server = await createServer(dependencies);
    await server.ready();
    await server.close();
  } finally {
    unsubscribe(INITIALIZATION_CHANNEL, recordRoutes);
  }
  return [...routes];
}
