import { buildLogEntryFields } from '@daily-routine/domain/feelings/testing/log-entries';
import { updateHousehold } from '@daily-routine/domain/household/changes';
import { acceptMutation } from '@daily-routine/domain/sync/mutator';
import { mutators } from '@daily-routine/domain/sync/mutators';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import { buildEnvelope } from '@daily-routine/domain/testing/household-fixture';
import { sql } from 'kysely';
import { afterEach, describe, expect, vi } from 'vitest';
import type { ServerContext } from '../context';
import type { TestHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { applyMutations } from './apply-mutations';

const failingEnvelope = buildEnvelope('removeCard', {});
const envelopes = [
  buildEnvelope('updateHouseholdSettings', { countryCode: 'IE' }),
  failingEnvelope,
  buildEnvelope('updateHouseholdSettings', { countryCode: 'FR' }),
];

async function listOutcomes(
  context: ServerContext,
  household: TestHousehold,
  mutations: Envelope[],
) {
  const actor = { householdId: household.id, userId: household.parent.id, role: 'parent' } as const;
  const results = await applyMutations(context, actor, mutations);
  return results.map(({ outcome }) =>
    outcome.status === 'rejected' ? outcome.code : outcome.status,
  );
}

test.beforeEach(({ context }) => {
  vi.spyOn(context.logger, 'error').mockReturnValue();
});

afterEach(() => {
  vi.restoreAllMocks();
});

describe.for([
  [
    'throws',
    () => {
      throw new TypeError('Injected failure');
    },
  ],
  [
    'writes a value that PostgreSQL refuses',
    () => acceptMutation(updateHousehold({ closedThroughDate: '2027-02-30' })),
  ],
] as const)('a mutator that %s', ([, apply]) => {
  test.beforeEach(() => {
    vi.spyOn(mutators.removeCard, 'apply').mockImplementation(apply);
  });

  test('does not block the rest of its batch', async ({ context, household }) => {
    const outcomes = await listOutcomes(context, household, envelopes);

    expect(outcomes).toEqual(['applied', 'internal_error', 'applied']);
  });

  test('is logged', async ({ context, household }) => {
    await listOutcomes(context, household, envelopes);

    expect(context.logger.error).toHaveBeenCalledOnce();
  });

  test('stays rejected when a duplicate arrives after the fix', async ({ context, household }) => {
    await listOutcomes(context, household, envelopes);
    vi.restoreAllMocks();

    const outcomes = await listOutcomes(context, household, [failingEnvelope]);

    expect(outcomes).toEqual(['internal_error']);
  });
});

test('a rejection that quotes U+0000 does not fail the request', async ({ context, household }) => {
  const input = { taskId: crypto.randomUUID(), fields: { paused: '\0' as unknown as boolean } };

  const outcomes = await listOutcomes(context, household, [buildEnvelope('updateTask', input)]);

  expect(outcomes).toEqual(['internal_error']);
});

test('a failing day close rejects no mutation', async ({ context, household, database }) => {
  await sql`
    alter table households add constraint no_day_close check (closed_through_date is null)
  `.execute(database);

  try {
    await expect(listOutcomes(context, household, envelopes)).rejects.toThrow('no_day_close');
  } finally {
    await sql`alter table households drop constraint no_day_close`.execute(database);
  }
});

test('a new feeling cannot replace one that is older than the snapshot', async ({
  context,
  household,
  clock,
  runCronJobs,
}) => {
  const actor = { householdId: household.id, userId: household.child.id, role: 'child' } as const;
  const input = { entryId: crypto.randomUUID(), fields: buildLogEntryFields() };
  await applyMutations(context, actor, [buildEnvelope('createLogEntry', input)]);
  clock.setNow('2027-02-01T10:00:00.000Z');
  await runCronJobs();

  const results = await applyMutations(context, actor, [
    buildEnvelope('createLogEntry', input, { createdAt: clock.getNow() }),
  ]);

  expect(results).toMatchObject([{ outcome: { code: 'day_ended' } }]);
});
