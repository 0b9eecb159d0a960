import {
  refreshSessionEndpoint,
  requestCodeEndpoint,
  signInChildEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@daily-routine/domain/accounts/endpoints';
import type { Account } from '@daily-routine/domain/accounts/schemas';
import type { EndpointResponse, ParsedEndpointRequest } from '@daily-routine/domain/api/endpoint';
import type { Clock } from '@daily-routine/domain/common/clock';
import type { StoredKey } from '@daily-routine/domain/credentials/stored-keys';
import { findChild } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import { processBatch } from '@daily-routine/domain/sync/process-batch';
import type { Envelope, Outcome } from '@daily-routine/domain/sync/schemas';
import {
  buildEnvelope,
  buildState,
  CHILD_ID,
  PARENT_ID,
} from '@daily-routine/domain/testing/household-fixture';
import { ApiError } from '../api/errors';
import { createMemoryNetwork, type MemoryNetwork } from './memory-network';

export const SIGN_IN_CODE = '004217';

interface MemoryServerOptions {
  clock: Clock;
  /** The role of whoever signs in. */
  role?: 'child' | 'parent';
  state?: HouseholdState;
  keys?: StoredKey[];
}

/** Sign-in and sync for one user, on the real mutation pipeline but without HTTP or PostgreSQL. */
export interface MemoryServer extends MemoryNetwork {
  account: Account;
  getState(): HouseholdState;
  /** Replaces the state and announces it on the socket. */
  setState(state: HouseholdState): void;
  /** Applies a mutation as a parent on another device would. */
  runAsParent<Name extends MutationName>(
    name: Name,
    input: MutationInput<Name>,
  ): Outcome | undefined;
  /** Makes every later sync and token refresh answer 401 `session_ended`, until the next sign-in. */
  endSession(): void;
}

export function createMemoryServer({
  clock,
  role = 'child',
  state = buildState(),
  keys = [],
}: MemoryServerOptions): MemoryServer {
  const memoryNetwork = createMemoryNetwork();
  const { handleEndpoint } = memoryNetwork;
  const outcomesById = new Map<string, Outcome>();
  const { id: householdId, name } = state.household;
  const account: Account = {
    userId: role === 'child' ? CHILD_ID : PARENT_ID,
    sessionId: crypto.randomUUID(),
    role,
    displayName: role === 'child' ? 'Sam' : 'Mum',
    email: `${role}@example.org`,
    households: [{ id: householdId, name, childName: findChild(state)?.displayName ?? null }],
  };
  let version: string = crypto.randomUUID();
  let isSessionEnded = false;

  function setState(nextState: HouseholdState): void {
    state = nextState;
    version = crypto.randomUUID();
    memoryNetwork.broadcastMessage({ type: 'household_changed', householdId, version });
  }

  function runEnvelopes(envelopes: Envelope[], user: Pick<Account, 'userId' | 'role'>): void {
    const newEnvelopes = envelopes.filter(({ id }) => !outcomesById.has(id));
    const context = { ...user, now: clock.getNow(), remainingSignatureAttempts: Infinity };
    const batch = processBatch({ state, keys }, newEnvelopes, context);
    batch.results.forEach(({ id, outcome }) => outcomesById.set(id, outcome));
    keys = batch.keys;
    if (batch.changes.length > 0) {
      setState(batch.state);
    }
  }

  function requireSession(): void {
    if (isSessionEnded) {
      throw new ApiError(401, { code: 'session_ended', message: 'Session ended' });
    }
  }

  function signIn({
    body,
  }: ParsedEndpointRequest<typeof signInEndpoint>): EndpointResponse<typeof signInEndpoint> {
    if (body.code !== SIGN_IN_CODE) {
      throw new ApiError(400, { code: 'invalid_code', message: 'Invalid code' });
    }
    isSessionEnded = false;
    return { accessToken: 'access-token', refreshToken: 'refresh-token', account };
  }

  handleEndpoint(requestCodeEndpoint, () => ({}));
  handleEndpoint(signInEndpoint, signIn);
  handleEndpoint(signInChildEndpoint, signIn);
  handleEndpoint(signOutEndpoint, () => ({}));
  handleEndpoint(refreshSessionEndpoint, () => {
    requireSession();
    return { accessToken: 'access-token', account };
  });
  handleEndpoint(syncEndpoint, ({ body }) => {
    requireSession();
    runEnvelopes(body.mutations, account);
    const requestedIds = new Set(body.mutations.map(({ id }) => id));
    return {
      version,
      serverTime: clock.getNow(),
      results: [...outcomesById]
        .filter(([id]) => requestedIds.has(id))
        .map(([id, outcome]) => ({ id, outcome })),
      state: body.version === version ? undefined : state,
    };
  });

  return {
    ...memoryNetwork,
    account,
    getState: () => state,
    setState,
    runAsParent(mutationName, input) {
      const envelope = buildEnvelope(mutationName, input, { createdAt: clock.getNow() });
      runEnvelopes([envelope], { userId: PARENT_ID, role: 'parent' });
      return outcomesById.get(envelope.id);
    },
    endSession() {
      isSessionEnded = true;
    },
  };
}
