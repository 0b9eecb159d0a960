import { fileURLToPath } from 'node:url';
import { isMutationName, mutators } from '@daily-routine/domain/sync/mutators';
import { assert, describe, expect } from 'vitest';
import { attemptMutation, attemptRoute } from './testing/access-table/attempts';
import { listRoutes } from './testing/access-table/list-routes';
import { mutationTable } from './testing/access-table/mutation-table';
import { routeTable } from './testing/access-table/route-table';
import { insertAccessScenario } from './testing/access-table/scenario';
import { test as serverTest } from './testing/fixtures';

const test = serverTest.extend('scenario', ({ server }) => insertAccessScenario(server));

// Any directory with an index.html makes the server register the portal's route.
const portalDirectory = fileURLToPath(new URL('../../portal', import.meta.url));
test.override('configOverrides', { portalDirectory });

test('the table has every route', async ({ dependencies }) => {
  const routes = (await listRoutes(dependencies)).map((route) => route.replace(/^HEAD/, 'GET'));

  expect(Object.keys(routeTable).sort()).toEqual([...new Set(routes)].sort());
});

test('the table has every mutation', () => {
  expect(Object.keys(mutationTable).sort()).toEqual(Object.keys(mutators).sort());
});

describe('each caller gets the expected result from', () => {
  for (const [tableKey, row] of Object.entries(routeTable)) {
    for (const route of new Set([tableKey, tableKey.replace(/^GET/, 'HEAD')])) {
      test(route, async ({ scenario }) => {
        expect(await attemptRoute(scenario, route, row)).toEqual(row.expected);
      });
    }
  }

  for (const name of Object.keys(mutationTable).filter(isMutationName)) {
    test(`the mutation ${name}`, async ({ scenario }) => {
      expect(await attemptMutation(scenario, name)).toEqual(mutationTable[name].expected);
    });
  }
});

test.for([
  'GET /api/households/:householdId/alerts/:alertId',
  'POST /api/households/:householdId/alerts/:alertId/replies',
  'GET /api/households/:householdId/photos/:photoId',
])("%s does not find another household's row", async (route, { scenario }) => {
  const row = routeTable[route];
  assert(row !== undefined);
  const otherScenario = { ...scenario, household: scenario.otherHousehold };

  const { otherParent } = await attemptRoute(otherScenario, route, row);

  expect(otherParent).toBe(404);
});
