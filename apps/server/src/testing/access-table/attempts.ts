import type { Endpoint, EndpointResponse } from '@daily-routine/domain/api/endpoint';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { MutationName } from '@daily-routine/domain/sync/mutators';
import { buildEnvelope } from '@daily-routine/domain/testing/household-fixture';
import { markHouseholdChanged } from '../../sync/household-version';
import { openAuthenticatedSocket, openSocket } from '../sockets';
import { CARD_KEY, mutationTable, PIN_KEY, ROW_ID } from './mutation-table';
import type { RouteRow } from './route-table';
import type { AccessScenario, Caller } from './scenario';

type ResultsByCaller = Record<string, number | string | undefined>;

/** Sends the request of `row` to `route`, a method and a path, as each caller in turn. */
export async function attemptRoute(
  scenario: AccessScenario,
  route: string,
  row: RouteRow,
): Promise<ResultsByCaller> {
  const results: ResultsByCaller = {};
  for (const [callerName, caller] of Object.entries(scenario.callers)) {
    results[callerName] = route.startsWith('WEBSOCKET')
      ? await observeSocket(scenario, caller)
      : await sendRequest(scenario, caller, route, row);
  }
  return results;
}

async function sendRequest(
  scenario: AccessScenario,
  caller: Caller,
  route: string,
  { query, headers, body, buildBody }: RouteRow,
): Promise<number> {
  const { id: householdId, parent, child } = scenario.household;
  const [method, path] = route.replace('*', '').split(' ') as [
    Endpoint['method'],
    Endpoint['path'],
  ];
  const params = {
    householdId,
    userId: parent.id,
    sessionId: child.sessionId,
    alertId: ROW_ID,
    photoId: ROW_ID,
  };
  const request = { params, query, headers, body: body ?? (await buildBody?.(scenario, caller)) };
  return (await caller.send({ method, path }, request)).statusCode;
}

async function observeSocket(
  { server, household }: AccessScenario,
  caller: Caller,
): Promise<string> {
  const socket = await openSocket(server);
  socket.sendMessage({ type: 'authenticate', accessToken: await caller.getAccessToken() });
  const firstEvent = await Promise.race([socket.closeCode, socket.waitForMessage('ready')]);
  if (typeof firstEvent === 'number') {
    return `closed with ${firstEvent}`;
  }
  // Once a member has the change, the server has sent it to every socket that will ever get it.
  const memberSocket = await openAuthenticatedSocket(server, household.parent);
  await markHouseholdChanged(server.context.database, household.id);
  await memberSocket.waitForMessage('household_changed');
  socket.sendMessage({ type: 'ping' });
  await socket.waitForMessage('pong');
  const hasReceivedChange = socket.messages.some(({ type }) => type === 'household_changed');
  return hasReceivedChange ? "receives the household's changes" : 'receives nothing';
}

/** Sends the mutation as each caller in turn, and as the child with each signature. */
export async function attemptMutation(
  { household, callers }: AccessScenario,
  name: MutationName,
): Promise<ResultsByCaller> {
  const attempts: [callerName: string, caller: Caller, key?: string][] = [
    // The card is first, because `removeCard` by anybody else would make its signature invalid.
    ['childWithCard', callers.child, CARD_KEY],
    ['childWithPin', callers.child, PIN_KEY],
    ...Object.entries(callers),
  ];
  const results: ResultsByCaller = {};
  for (const [callerName, caller, key] of attempts) {
    const mutations = [buildEnvelope(name, mutationTable[name].input, { key })];
    const response = await caller.send(syncEndpoint, {
      params: household.params,
      body: { version: null, mutations },
    });
    results[callerName] =
      response.statusCode === 200 ? getOutcomeCode(response.json()) : response.statusCode;
  }
  return results;
}

function getOutcomeCode({ results }: EndpointResponse<typeof syncEndpoint>): string | undefined {
  const outcome = results[0]?.outcome;
  return outcome?.status === 'rejected' ? outcome.code : outcome?.status;
}
