import { randomUUID } from 'node:crypto';
import type { Role } from '@daily-routine/domain/accounts/schemas';
import { computeSignature, type ParentKey } from '@daily-routine/domain/credentials/keys';
import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import { endSession } from '@daily-routine/server/src/auth/session-lifecycle';
import { applyMutations } from '@daily-routine/server/src/sync/apply-mutations';
import { insertSession } from '@daily-routine/server/src/testing/accounts';
import type { ApiCaller } from '@daily-routine/server/src/testing/api-caller';
import type { FastifyInstance } from 'fastify';

export interface NewUser {
  role: Role;
  displayName: string;
  email: string;
}

/** A user on whose behalf the seed or a test calls the real API. */
export interface Actor extends NewUser {
  id: string;
  /** Uses a temporary session, so that no device remains signed in. Throws unless the status is 200. */
  call: ApiCaller['call'];
}

export interface Member extends Actor {
  /**
   * Applies one mutation, created at the server's current time.
   * @param parentKey Signs the mutation, as on a child's phone after the PIN or card.
   * @throws Error if the server rejects it.
   */
  mutate<Name extends MutationName>(
    name: Name,
    input: MutationInput<Name>,
    parentKey?: ParentKey,
  ): Promise<void>;
}

export async function insertActor(server: FastifyInstance, user: NewUser): Promise<Actor> {
  const { database, clock } = server.context;
  const { role, displayName, email } = user;
  const id = randomUUID();
  const now = clock.getNow();
  await database
    .insertInto('users')
    .values({ id, role, displayName, email, createdAt: now, invitedAt: now })
    .execute();
  return createActor(server, user, id);
}

export function createActor(
  server: FastifyInstance,
  { role, displayName, email }: NewUser,
  id: string,
): Actor {
  return {
    id,
    role,
    displayName,
    email,
    async call(endpoint, request) {
      const session = await insertSession(server, id, role === 'child' ? 'phone' : 'portal');
      try {
        return await session.call(endpoint, request);
      } finally {
        await endSession(server.context.database, session.sessionId);
      }
    },
  };
}

export function createMember(server: FastifyInstance, actor: Actor, householdId: string): Member {
  return {
    ...actor,
    async mutate(name, input, parentKey) {
      const id = randomUUID();
      const body = JSON.stringify({ id, name, input, createdAt: server.context.clock.getNow() });
      const parentSignature = parentKey && computeSignature(parentKey.key, body);
      const results = await applyMutations(
        server.context,
        { householdId, userId: actor.id, role: actor.role === 'child' ? 'child' : 'parent' },
        [{ id, body, parentSignature }],
      );
      const outcome = results[0]?.outcome;
      if (outcome?.status !== 'applied') {
        throw new Error(`Mutation not applied: name=${name}, outcome=${JSON.stringify(outcome)}`);
      }
    },
  };
}
