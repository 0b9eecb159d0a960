import type { EndpointResponse } from '@daily-routine/domain/api/endpoint';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import { assert, expect } from 'vitest';
import type { TestHousehold } from './accounts';

/** Syncs as a device that has no snapshot, so the response always has `state`. */
export async function syncAs(
  household: TestHousehold,
  role: 'child' | 'parent',
  ...mutations: Envelope[]
): Promise<EndpointResponse<typeof syncEndpoint> & { state: HouseholdState }> {
  const { state, ...response } = await household[role].call(syncEndpoint, {
    params: household.params,
    body: { version: null, mutations },
  });
  assert(state !== undefined);
  return { ...response, state };
}

/** Applies `mutations` as a test's set-up, and fails the test if one is rejected. */
export async function applyAs(
  household: TestHousehold,
  role: 'child' | 'parent',
  ...mutations: Envelope[]
): Promise<void> {
  const { results } = await syncAs(household, role, ...mutations);
  expect(results.filter(({ outcome }) => outcome.status === 'rejected')).toEqual([]);
}
