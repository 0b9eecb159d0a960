import type { HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { buildEnvelope, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import type { MutationName } from '@daily-routine/domain/sync/mutators';
import type { FastifyInstance } from 'fastify';
import { receiveHelpRequest } from '../../alerts/help-requests';
import { insertPhoto } from '../../photos/queries';
import { applyMutations } from '../../sync/apply-mutations';
import { insertHousehold, insertUser, type TestHousehold, type TestSession } from '../accounts';
import { createApiCaller } from '../api-caller';
import { mutationTable, ROW_ID } from './mutation-table';

export type CallerName =
  'anonymous' | 'disabledParent' | 'otherParent' | 'child' | 'parent' | 'admin';
export type Caller = Omit<TestSession, 'sessionId'>;

export interface AccessScenario {
  server: FastifyInstance;
  household: TestHousehold;
  otherHousehold: TestHousehold;
  /** The administrator is last, because their requests can end the sessions of the others. */
  callers: Record<CallerName, Caller>;
}

export const helpRequest: HelpRequest = {
  id: ROW_ID,
  kind: 'lost',
  isPractice: false,
  createdAt: START_TIME,
  requestedAt: START_TIME,
  position: null,
  safeAt: null,
};

const setupMutationNames: Record<'parent' | 'child', MutationName[]> = {
  parent: [
    'setPin',
    'registerCard',
    'createTask',
    'validateTask',
    'createReward',
    'createCalmStrategy',
    'createContact',
    'createPlace',
  ],
  child: ['redeemReward', 'createLogEntry'],
};

/** Inserts a household in which every request of the tables succeeds for a permitted caller. */
export async function insertAccessScenario(server: FastifyInstance): Promise<AccessScenario> {
  const { context } = server;
  const household = await insertHousehold(server);
  const otherHousehold = await insertHousehold(server);
  for (const role of ['parent', 'child'] as const) {
    const actor = { householdId: household.id, userId: household[role].id, role };
    const envelopes = setupMutationNames[role].map((name) =>
      buildEnvelope(name, mutationTable[name].input),
    );
    await applyMutations(context, actor, envelopes);
  }
  const parent = {
    householdId: household.id,
    userId: household.parent.id,
    role: 'parent',
  } as const;
  await insertPhoto(context, parent, { id: ROW_ID, jpeg: Buffer.from('jpeg') });
  await receiveHelpRequest(context, household.id, helpRequest);

  // The session is kept, so that only the check of `active` can refuse this parent.
  const disabledParent = await insertUser(server, { role: 'parent', householdId: household.id });
  await context.database
    .updateTable('users')
    .set({ active: false })
    .where('id', '=', disabledParent.id)
    .execute();

  return {
    server,
    household,
    otherHousehold,
    callers: {
      anonymous: { ...createApiCaller(server), refreshToken: '', getAccessToken: async () => '' },
      disabledParent,
      otherParent: otherHousehold.parent,
      child: household.child,
      parent: household.parent,
      admin: await insertUser(server, { role: 'admin' }),
    },
  };
}
