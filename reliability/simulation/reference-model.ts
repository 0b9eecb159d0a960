import type { EndpointRequest, EndpointResponse } from '@daily-routine/domain/api/endpoint';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { processBatch, type ServerHousehold } from '@daily-routine/domain/sync/process-batch';
import type { Envelope, Outcome } from '@daily-routine/domain/sync/schemas';
import type { ServerEvent } from './recorder';
import type { Simulation } from './simulation';

export interface ServerAnswer {
  envelope: Envelope;
  outcome: Outcome;
  answeredAt: string;
}

/** Lists the mutations that the server answered in `event`, whether or not the response arrived. */
export function listServerAnswers(event: ServerEvent): ServerAnswer[] {
  if (event.type !== 'request' || !event.path.endsWith('/sync') || event.statusCode !== 200) {
    return [];
  }
  const request = JSON.parse(event.requestBody) as EndpointRequest<typeof syncEndpoint>['body'];
  if (request.mutations.length === 0) {
    return [];
  }
  const { results } = JSON.parse(event.responseBody) as EndpointResponse<typeof syncEndpoint>;
  return request.mutations.flatMap((envelope) => {
    const outcome = results.find(({ id }) => id === envelope.id)?.outcome;
    return outcome === undefined ? [] : { envelope, outcome, answeredAt: event.occurredAt };
  });
}

/**
 * Runs each mutation exactly once, when it first reached the server, on a state in memory that
 * keeps its whole history. It shares the rules with the server, but not its record of mutation ids,
 * its bounded loading or its SQL.
 */
export function computeExpectedState(
  { recorder, devices }: Simulation,
  initialHousehold: ServerHousehold,
): HouseholdState {
  const processedIds = new Set<string>();
  let household = initialHousehold;

  for (const event of recorder.serverEvents) {
    const envelopes = listServerAnswers(event).map(({ envelope }) => envelope);
    if (event.type === 'request' && envelopes.length === 0) {
      continue;
    }
    // A day close is a batch with no mutation, so its actor is never read.
    const { name, userId } = devices[event.type === 'request' ? event.deviceName : 'portal'];
    const newEnvelopes = envelopes.filter(({ id }) => !processedIds.has(id));
    household = processBatch(household, newEnvelopes, {
      now: event.occurredAt,
      userId,
      role: name === 'childPhone' ? 'child' : 'parent',
      remainingSignatureAttempts: Infinity,
    });
    newEnvelopes.forEach(({ id }) => processedIds.add(id));
  }
  return household.state;
}
