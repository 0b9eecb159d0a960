import { randomUUID } from 'node:crypto';
import { addMilliseconds, listDates, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { emotions } from '@daily-routine/domain/feelings/schemas';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import { buildEnvelope } from '@daily-routine/domain/testing/household-fixture';
import fc from 'fast-check';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { applyMutations } from '../../sync/apply-mutations';

/** Europe/London changes its clocks on 29 March and 25 October, at 01:00 UTC. */
export const generatedYear = { startDate: '2026-01-01', endDate: '2026-12-31' };

const SEED = 5;
const RANDOM_ENTRY_COUNT = 1200;
const MINUTES_PER_YEAR = 365 * 24 * 60;

const fieldsArbitrary = fc.record({
  emotion: fc.constantFrom(...emotions),
  intensity: fc.integer({ min: 1, max: 5 }),
  tags: fc.subarray(['Too loud', 'Plans changed', 'Tummy hurts', 'Pacing']),
  note: fc.constantFrom('', '', '', '', '', '', 'Café 🙂', 'One line,\n"another" line'),
});

/** Random instants, and one in every hour of the two days around each clock change. */
function listEntryInstants(): string[] {
  const minuteArbitrary = fc.noBias(fc.nat(MINUTES_PER_YEAR - 1));
  const randomInstants = fc
    .sample(minuteArbitrary, { seed: SEED, numRuns: RANDOM_ENTRY_COUNT })
    .map((minute) => addMilliseconds(generatedYear.startDate, minute * MINUTE_MS));
  const clockChangeInstants = ['2026-03-28', '2026-10-24'].flatMap((date) =>
    Array.from({ length: 48 }, (_, hour) => addMilliseconds(date, (hour * 60 + 30) * MINUTE_MS)),
  );
  return [...randomInstants, ...clockChangeInstants];
}

function buildEntryEnvelopes(): Envelope[] {
  const instants = listEntryInstants();
  return fc
    .sample(fc.noBias(fieldsArbitrary), { seed: SEED + 1, numRuns: instants.length })
    .map((fields, index) =>
      buildEnvelope(
        'createLogEntry',
        { entryId: randomUUID(), fields },
        { createdAt: instants[index] },
      ),
    );
}

async function insertTaskHistory(database: Database, householdId: string): Promise<void> {
  const dates = listDates(generatedYear.startDate, generatedYear.endDate);
  const stateArbitrary = fc.noBias(fc.constantFrom('done', 'done', 'missed'));

  for (const [index, title] of ['Brush teeth', 'Get dressed', 'Pack school bag'].entries()) {
    const task = { taskId: randomUUID(), title, icon: 'star', stars: 2, dueTime: `07:${index}0` };
    const states = fc.sample(stateArbitrary, { seed: SEED + index, numRuns: dates.length });
    const rows = dates.map((date, dateIndex) => ({
      ...task,
      householdId,
      id: `${task.taskId}:${date}`,
      date,
      state: states[dateIndex] ?? 'done',
    }));
    await database.insertInto('taskInstances').values(rows).execute();
  }
}

/** Fills `generatedYear` with the same history on every run. The entries go through the mutator. */
export async function insertGeneratedYear(
  context: ServerContext,
  household: { id: string; child: { id: string } },
): Promise<void> {
  const actor = { householdId: household.id, userId: household.child.id, role: 'child' } as const;
  await applyMutations(context, actor, buildEntryEnvelopes());
  await insertTaskHistory(context.database, household.id);
}
