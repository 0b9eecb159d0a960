import type { Endpoint } from '@daily-routine/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';
import { insertHousehold } from '../testing/accounts';
import { createApiCaller, type ApiCaller } from '../testing/api-caller';
import { test } from '../testing/fixtures';

type Route = Pick<Endpoint, 'method' | 'path'>;

/** Reads the routes from the OpenAPI document, so that a new route is covered without a new test. */
async function listRoutes(server: FastifyInstance, pathPattern: RegExp): Promise<Route[]> {
  await server.ready();
  const routes = Object.entries(server.swagger().paths ?? {})
    .filter(([path]) => pathPattern.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path }) as Route),
    );
  expect(routes).not.toEqual([]);
  return routes;
}

/** Calls each route with `id` as every path parameter, and returns those that are not refused. */
async function listAccessibleRoutes(caller: ApiCaller, routes: Route[], id: string) {
  const accessibleRoutes: Route[] = [];
  for (const { method, path } of routes) {
    const { statusCode } = await caller.send({ method, path: path.replace(/{\w+}/g, id) });
    if (statusCode !== 401 && statusCode !== 403) {
      accessibleRoutes.push({ method, path });
    }
  }
  return accessibleRoutes;
}

test('only sign-in, health checks and the socket are public', async ({ server, household }) => {
  const routes = await listRoutes(server, /^\/api\/(?!auth\/|health\/|socket$)/);

  expect(await listAccessibleRoutes(createApiCaller(server), routes, household.id)).toEqual([]);
});

test("an administrator can call none of a household's routes", async ({
  server,
  household,
  admin,
}) => {
  const routes = await listRoutes(server, /^\/api\/households\//);

  expect(await listAccessibleRoutes(admin, routes, household.id)).toEqual([]);
});

test.for(['parent', 'child'] as const)(
  "a %s can call none of another household's routes",
  async (role, { server, household }) => {
    const routes = await listRoutes(server, /^\/api\/households\//);
    const otherHousehold = await insertHousehold(server);

    expect(await listAccessibleRoutes(household[role], routes, otherHousehold.id)).toEqual([]);
  },
);

test.for(['parent', 'child'] as const)(
  "a %s can call none of the administrator's routes",
  async (role, { server, household }) => {
    const routes = await listRoutes(server, /^\/api\/admin\//);

    expect(await listAccessibleRoutes(household[role], routes, household.id)).toEqual([]);
  },
);
