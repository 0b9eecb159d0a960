import { DAY_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import {
  buildEnvelope,
  buildPinInput,
  buildTaskFields,
} from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import { insertHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { openAuthenticatedSocket } from '../testing/sockets';
import { syncAs } from '../testing/sync';

const key = 'a'.repeat(64);
const wrongKey = 'b'.repeat(64);
const taskId = crypto.randomUUID();
const validation = { taskId, date: '2027-01-11', stars: 3 };
const steps = [
  { id: crypto.randomUUID(), title: "Rinse'; -- 🦷", icon: 'droplet', timerSeconds: 30 },
];
const fields = buildTaskFields({ repeat: 'weekly', weekdays: [1, 3], steps });

test.beforeEach(async ({ household }) => {
  await syncAs(
    household,
    'parent',
    buildEnvelope('setPin', buildPinInput(key)),
    buildEnvelope('createTask', { taskId, fields }),
  );
});

describe('snapshot', () => {
  test('returns a stored task unchanged', async ({ household }) => {
    const { state } = await syncAs(household, 'child');

    expect(state.tasks).toMatchObject([
      { id: taskId, ...fields, createdAt: '2027-01-11T07:00:00.000Z' },
    ]);
  });

  test('is omitted when the client has the current version', async ({ household }) => {
    const { version } = await syncAs(household, 'child');

    const response = await household.child.call(syncEndpoint, {
      params: household.params,
      body: { version, mutations: [] },
    });

    expect(response).not.toHaveProperty('state');
  });

  test('does not contain the signing key', async ({ household }) => {
    expect(JSON.stringify(await syncAs(household, 'child'))).not.toContain(key);
  });

  test('keeps the balance when its ledger entry is too old to be included', async ({
    household,
    clock,
    runCronJobs,
  }) => {
    await syncAs(household, 'parent', buildEnvelope('validateTask', validation));
    clock.advanceBy(20 * DAY_MS);
    await runCronJobs();

    const { state } = await syncAs(household, 'child');

    expect(state).toMatchObject({ household: { starBalance: 3 }, ledgerEntries: [] });
  });
});

describe('exactly once', () => {
  test('a repeated mutation id is not applied again', async ({ household }) => {
    const completion = buildEnvelope('completeTask', validation);
    await syncAs(household, 'child', completion);
    await syncAs(household, 'parent', buildEnvelope('returnTask', { ...validation, reason: '' }));

    const { state } = await syncAs(household, 'child', completion);

    expect(state.taskInstances).toMatchObject([{ state: 'todo' }]);
  });

  test('concurrent validations on the phone and in the portal pay once', async ({ household }) => {
    await Promise.all([
      syncAs(household, 'child', buildEnvelope('validateTask', validation, { key })),
      syncAs(household, 'parent', buildEnvelope('validateTask', validation)),
    ]);

    const { state } = await syncAs(household, 'child');
    expect(state).toMatchObject({ household: { starBalance: 3 }, ledgerEntries: [{ delta: 3 }] });
  });

  test('a late validation of an instance older than the snapshot does not pay again', async ({
    household,
    clock,
    runCronJobs,
  }) => {
    await syncAs(household, 'parent', buildEnvelope('validateTask', validation));
    clock.advanceBy(20 * DAY_MS);
    await runCronJobs();

    const { state } = await syncAs(
      household,
      'child',
      buildEnvelope('validateTask', validation, { key }),
    );

    expect(state.household.starBalance).toBe(3);
  });

  test('a repeated validation sends one analytics event', async ({
    household,
    analyticsClient,
  }) => {
    const envelope = buildEnvelope('validateTask', validation);

    await syncAs(household, 'parent', envelope, buildEnvelope('validateTask', validation));
    await syncAs(household, 'parent', envelope);

    expect(analyticsClient.trackedEvents).toEqual(['task_validated']);
  });
});

describe('offline work', () => {
  test('validated before midnight is done although the server marked it missed', async ({
    household,
    clock,
    runCronJobs,
  }) => {
    clock.setNow('2027-01-12T07:00:00.000Z');
    await runCronJobs();
    const envelope = buildEnvelope('validateTask', validation, {
      key,
      createdAt: '2027-01-11T21:00:00Z',
    });

    const { state } = await syncAs(household, 'child', envelope);

    expect(state).toMatchObject({
      household: { starBalance: 3 },
      taskInstances: [{ state: 'done' }],
    });
  });

  test('counts for a task that was deleted weeks earlier', async ({
    household,
    clock,
    runCronJobs,
  }) => {
    await syncAs(household, 'parent', buildEnvelope('deleteTask', { taskId }));
    clock.setNow('2027-02-01T10:00:00.000Z');
    await runCronJobs();

    const { state } = await syncAs(
      household,
      'child',
      buildEnvelope('validateTask', { ...validation, date: '2027-02-01' }, { key }),
    );

    expect(state.household.starBalance).toBe(3);
  });
});

describe('access', () => {
  test.for([
    ['validateTask', 'no', 'forbidden', validation, undefined],
    ['validateTask', 'a wrong', 'invalid_signature', validation, wrongKey],
    ['updateTask', 'no', 'forbidden', { taskId, fields: { stars: 10 } }, undefined],
    ['updateTask', 'a wrong', 'invalid_signature', { taskId, fields: { stars: 10 } }, wrongKey],
  ] as const)(
    "a child's %s with %s signature is rejected as %s",
    async ([name, , code, input, signingKey], { household }) => {
      const { results } = await syncAs(
        household,
        'child',
        buildEnvelope(name, input, { key: signingKey }),
      );

      expect(results).toMatchObject([{ outcome: { status: 'rejected', code } }]);
    },
  );

  test('a signature does not cover a modified body', async ({ household }) => {
    const envelope = buildEnvelope('validateTask', validation, { key });

    const { results } = await syncAs(household, 'child', {
      ...envelope,
      body: envelope.body.replace('"stars":3', '"stars":10'),
    });

    expect(results).toMatchObject([{ outcome: { code: 'invalid_signature' } }]);
  });

  test('signed mutations are deferred after five invalid signatures', async ({ household }) => {
    const guesses = Array.from({ length: 8 }, () =>
      buildEnvelope('validateTask', validation, { key: wrongKey }),
    );

    const { results } = await syncAs(household, 'child', ...guesses);

    expect(results).toHaveLength(5);
  });

  test('a deferred validation is applied when the limit has expired', async ({
    household,
    clock,
  }) => {
    const guesses = Array.from({ length: 5 }, () =>
      buildEnvelope('validateTask', validation, { key: wrongKey }),
    );
    const envelope = buildEnvelope('validateTask', validation, { key });
    await syncAs(household, 'child', ...guesses, envelope);
    clock.advanceBy(5 * MINUTE_MS);

    const { state } = await syncAs(household, 'child', envelope);

    expect(state.household.starBalance).toBe(3);
  });

  test("a task id that another household uses does not touch that household's task", async ({
    household,
    server,
  }) => {
    const otherHousehold = await insertHousehold(server);

    await syncAs(
      otherHousehold,
      'parent',
      buildEnvelope('createTask', { taskId, fields: buildTaskFields({ title: 'Other' }) }),
    );

    expect((await syncAs(household, 'child')).state.tasks).toMatchObject([
      { title: 'Brush teeth' },
    ]);
  });
});

describe('invalid input', () => {
  test('an invalid mutation names its field and does not block the next one', async ({
    household,
  }) => {
    const { results } = await syncAs(
      household,
      'parent',
      buildEnvelope('updateTask', { taskId, fields: { stars: 11 } }),
      buildEnvelope('validateTask', validation),
    );

    expect(results).toMatchObject([
      { outcome: { code: 'invalid_input', field: 'fields.stars' } },
      { outcome: { status: 'applied' } },
    ]);
  });

  test('more than 100 mutations get a 400 that names the field', async ({ household }) => {
    const mutations = Array.from({ length: 101 }, () => buildEnvelope('deleteTask', { taskId }));

    const response = await household.parent.send(syncEndpoint, {
      params: household.params,
      body: { version: null, mutations },
    });

    expect([response.statusCode, response.json().field]).toEqual([400, 'mutations']);
  });
});

test("a write announces its version on the other members' sockets", async ({
  household,
  server,
}) => {
  const socket = await openAuthenticatedSocket(server, household.parent);

  const { version } = await syncAs(household, 'child', buildEnvelope('completeTask', validation));

  expect(await socket.waitForMessage('household_changed')).toMatchObject({ version });
});
