import { addDays, getLocalDate } from '../common/dates';
import { computeSignature } from '../credentials/keys';
import type { Household } from '../household/schemas';
import { emptyCollections, type HouseholdState } from '../household/state';
import type { MutationInput, MutationName } from '../sync/mutators';
import { processBatch, type ServerHousehold } from '../sync/process-batch';
import type { Envelope, Outcome } from '../sync/schemas';
import { listInstancesOn } from '../tasks/instances';
import type { Task, TaskFields, TaskInstance } from '../tasks/schemas';

/** Monday 11 January 2027, 07:00 in Europe/London. */
export const START_TIME = '2027-01-11T07:00:00.000Z';
export const HOUSEHOLD_ID = '00000000-0000-4000-8000-000000000001';
export const CHILD_ID = '00000000-0000-4000-8000-000000000002';
export const PARENT_ID = '00000000-0000-4000-8000-000000000003';

type StateOverrides = Partial<Omit<HouseholdState, 'household'>> & {
  household?: Partial<Household>;
};

/** Builds the state of Sam's household at `START_TIME`, with no rows unless `overrides` has some. */
export function buildState({ household, ...overrides }: StateOverrides = {}): HouseholdState {
  const timeZone = household?.timeZone ?? 'Europe/London';
  return {
    household: {
      id: HOUSEHOLD_ID,
      name: 'Taylor family',
      timeZone,
      countryCode: 'GB',
      childPhone: null,
      starBalance: 0,
      closedThroughDate: addDays(getLocalDate(START_TIME, timeZone), -1),
      pin: null,
      card: null,
      savingsGoalRewardId: null,
      isSetupFinished: true,
      helpCard: null,
      ...household,
    },
    members: [
      { id: CHILD_ID, role: 'child', displayName: 'Sam' },
      { id: PARENT_ID, role: 'parent', displayName: 'Mum' },
    ],
    ...emptyCollections,
    ...overrides,
  };
}

/** Builds the fields of a daily 3-star task due at 08:00, with a 10-minute reminder. */
export function buildTaskFields(overrides: Partial<TaskFields> = {}): TaskFields {
  return {
    title: 'Brush teeth',
    icon: 'toothbrush',
    stars: 3,
    dueTime: '08:00',
    repeat: 'daily',
    weekdays: [],
    startDate: '2027-01-01',
    reminderMinutes: 10,
    steps: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: crypto.randomUUID(),
    ...buildTaskFields(),
    paused: false,
    previousDueTime: null,
    timeChangedAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

/** Builds a `setPin` input for a test that signs with `key` directly and types no digits. */
export function buildPinInput(key: string): MutationInput<'setPin'> {
  return { key, salt: crypto.randomUUID(), iterationCount: 1, length: 4 };
}

interface EnvelopeOptions {
  createdAt?: string;
  /** Signs the envelope with this PIN or card key. */
  key?: string;
}

export function buildEnvelope<Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
  { createdAt = START_TIME, key }: EnvelopeOptions = {},
): Envelope {
  const id = crypto.randomUUID();
  const body = JSON.stringify({ id, name, input, createdAt });
  return { id, body, parentSignature: key && computeSignature(key, body) };
}

type RunMutation = <Name extends MutationName>(
  name: Name,
  input: MutationInput<Name>,
  options?: EnvelopeOptions,
) => Outcome | undefined;

export interface HouseholdFixture extends ServerHousehold {
  /** Moves the server's clock to `timestamp` and runs the day close. */
  advanceTo(timestamp: string): void;
  listStatesOn(date: string): TaskInstance['state'][];
  runAsChild: RunMutation;
  runAsParent: RunMutation;
}

/** Runs mutations through the server's pure pipeline, with a clock that starts at `START_TIME`. */
export function createHouseholdFixture(overrides: StateOverrides = {}): HouseholdFixture {
  let now = START_TIME;

  function runBatch(role: 'child' | 'parent', envelopes: Envelope[]): Outcome | undefined {
    const userId = role === 'child' ? CHILD_ID : PARENT_ID;
    const batch = processBatch(fixture, envelopes, {
      now,
      userId,
      role,
      remainingSignatureAttempts: 1,
    });
    fixture.state = batch.state;
    fixture.keys = batch.keys;
    return batch.results[0]?.outcome;
  }

  const fixture: HouseholdFixture = {
    state: buildState(overrides),
    keys: [],
    listStatesOn: (date) => listInstancesOn(fixture.state, date).map(({ state }) => state),
    advanceTo(timestamp) {
      now = new Date(timestamp).toISOString();
      runBatch('parent', []);
    },
    runAsChild: (name, input, options) =>
      runBatch('child', [buildEnvelope(name, input, { createdAt: now, ...options })]),
    runAsParent: (name, input, options) =>
      runBatch('parent', [buildEnvelope(name, input, { createdAt: now, ...options })]),
  };
  return fixture;
}
