import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { NotFoundError } from './errors';

/** Serves the built portal, if there is one, and answers every other unknown URL with a 404. */
export async function registerPortal(
  server: FastifyInstance,
  portalDirectory: string | undefined,
): Promise<void> {
  if (portalDirectory !== undefined) {
    const assetsDirectory = path.join(portalDirectory, 'assets');
    await server.register(fastifyStatic, {
      root: portalDirectory,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const hasContentHash = filePath.startsWith(assetsDirectory);
        reply.header(
          'cache-control',
          hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  server.setNotFoundHandler((request, reply) => {
    if (portalDirectory === undefined || !isPageRequest(request)) {
      throw new NotFoundError('No route matches the URL.');
    }
    return reply.sendFile('index.html');
  });
}

/** A missing asset must stay a 404, or the browser would take index.html for a script. */
function isPageRequest({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !/^\/(api|assets)\//.test(url);
}
