import { alertSchema } from '@daily-routine/domain/alerts/schemas';
import { MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { mutators } from '@daily-routine/domain/sync/mutators';
import { afterAll, beforeAll, describe, expect, inject, test, vi } from 'vitest';
import { networkFaults, writeFaults } from './commands';
import { formatCaseCounts } from './coverage';
import { invariants } from './invariants';
import { inputBuilders } from './mutation-inputs';
import { assertNoViolation, runSeeds } from './run-seeds';
import { startSimulatedServer, type SimulatedServer } from './simulated-server';

/** The size of the run in `npm test`, which provides no seeds. */
const QUICK_SEQUENCE_COUNT = 25;
/** A run of at least this size must also reach the rare cases, and prints their counts. */
const LONG_SEQUENCE_COUNT = 200;

const seeds =
  inject('simulationSeeds') ??
  Array.from({ length: QUICK_SEQUENCE_COUNT }, (_, index) => index + 1);
const runTimeoutMs = MINUTE_MS + seeds.length * 10 * SECOND_MS;
let server: SimulatedServer;
let results: Awaited<ReturnType<typeof runSeeds>>;

beforeAll(async () => {
  server = await startSimulatedServer();
  // Retry timers have jitter. They never fire here: the `wakeApp` command retries instead.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  results = await runSeeds(server, seeds);
  if (seeds.length >= LONG_SEQUENCE_COUNT) {
    console.log(formatCaseCounts(results.caseCounts));
  }
}, runTimeoutMs);

afterAll(async () => {
  vi.useRealTimers();
  await server?.stopServer();
}, MINUTE_MS);

describe(`in ${seeds.length} sequences`, { timeout: 5 * MINUTE_MS }, () => {
  for (const [title, invariant] of Object.entries(invariants)) {
    test(title, () => assertNoViolation(server, results, invariant));
  }
});

test('every mutator has a command', () => {
  expect(Object.keys(inputBuilders).sort()).toEqual(Object.keys(mutators).sort());
});

function listUnreachedCases(category: string, names: readonly string[]) {
  return names.filter((name) => !results.caseCounts.has(`${category}: ${name}`));
}

// A replay of one seed is too short to reach every case.
if (seeds.length >= QUICK_SEQUENCE_COUNT) {
  test('the sequences deliver every kind of alert', () => {
    expect(listUnreachedCases('alert', alertSchema.entries.kind.options)).toEqual([]);
  });

  test('the sequences trigger every fault', () => {
    const faults = [...networkFaults, ...writeFaults, 'fail_read', 'end_session'];

    expect(listUnreachedCases('fault', faults)).toEqual([]);
  });
}

if (seeds.length >= LONG_SEQUENCE_COUNT) {
  test('the sequences apply every mutation', () => {
    const names = Object.keys(mutators).map((name) => `${name} applied`);

    expect(listUnreachedCases('mutation', names)).toEqual([]);
  });

  test('the sequences cause conflicts between the devices', () => {
    const codes = [
      'superseded',
      'not_found',
      'credential_replaced',
      'already_validated',
      'insufficient_balance',
      'cost_changed',
      'already_decided',
    ];

    expect(listUnreachedCases('rejection', codes)).toEqual([]);
  });

  test('the sequences sync mutations that are repeated, late or wrongly timed', () => {
    const names = [
      'received more than once',
      'queued for longer than the history',
      'made on a fast clock',
      'made on a slow clock',
      'shown, then rejected',
    ];

    expect(listUnreachedCases('sync', names)).toEqual([]);
  });
}
