import {
  addDays,
  addMilliseconds,
  getLocalTime,
  MINUTE_MS,
} from '@daily-routine/domain/common/dates';
import {
  computeVerifier,
  deriveCardKey,
  type ParentKey,
} from '@daily-routine/domain/credentials/keys';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { TaskFields, TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { webCryptography } from '../../fakes/phone/cryptography';
import { DEMO_PIN, demoTagIds } from '../demo-accounts';
import type { SeedHousehold } from '../households';
import type { SeedDay, SeedEvent, SeedModule } from '../seed-module';
import { childTasks, siblingTasks } from './demo-tasks';

const DEFAULT_COMPLETION_RATE = 0.9;

/** The tasks that are harder than the rest, so that the insights have something to show. */
const completionRatesByTitle: Record<string, number> = {
  'Pack school bag': 0.65,
  'Get ready for bed': 0.75,
};

/** Today's exceptions to `done`, which leave something to do on the phone and in the portal. */
const todayStatesByTitle: Record<string, TaskInstance['state']> = {
  'Brush teeth': 'awaiting',
  'Feed the dog': 'awaiting',
  'Get ready for bed': 'todo',
};

/** Before this time no task of today awaits a check, so yesterday's last task still does. */
const FIRST_AWAITING_TIME = '07:40';

export const tasksSeed: SeedModule = {
  async setUp(demo) {
    await createTasks(demo, childTasks);
    await createTasks(demo.siblingHousehold, siblingTasks);
  },
  planDay: async (demo, day) => [
    ...(await planHouseholdDay(demo, day)),
    ...(await planHouseholdDay(demo.siblingHousehold, day)),
  ],
};

async function createTasks(household: SeedHousehold, tasks: Partial<TaskFields>[]): Promise<void> {
  for (const task of tasks) {
    await household.createTask({ ...task, startDate: addDays(household.getToday(), 1) });
  }
}

async function planHouseholdDay(household: SeedHousehold, day: SeedDay): Promise<SeedEvent[]> {
  const state = await household.getState();
  const parentKeys = await listDemoKeys(state);
  const events: SeedEvent[] = [];

  for (const instance of listInstancesOn(state, day.date).filter(isUntouched)) {
    const { taskId, date, title, stars, dueTime } = instance;
    const finalState = chooseFinalState(title, day);
    const completionTime = addMinutes(dueTime, 2 + Math.floor(day.getRandom(`${title} delay`) * 8));
    if (finalState !== 'todo') {
      events.push({
        time: completionTime,
        run: () => household.child.mutate('completeTask', { taskId, date }),
      });
    }
    if (finalState === 'done') {
      // An index past the last key selects the parent's own account.
      const parentKey =
        parentKeys[Math.floor(day.getRandom(`${title} key`) * (parentKeys.length + 1))];
      const validator = parentKey === undefined ? household.parent : household.child;
      events.push({
        time: addMinutes(completionTime, 2),
        run: () => validator.mutate('validateTask', { taskId, date, stars }, parentKey),
      });
    }
  }
  return events;
}

function isUntouched({ state, returnReason }: TaskInstance): boolean {
  return state === 'todo' && returnReason === null;
}

function chooseFinalState(title: string, day: SeedDay): TaskInstance['state'] {
  if (day.daysAgo === 0) {
    return todayStatesByTitle[title] ?? 'done';
  }
  if (day.daysAgo === 1 && title === 'Get ready for bed' && day.currentTime < FIRST_AWAITING_TIME) {
    return 'awaiting';
  }
  return day.getRandom(title) < (completionRatesByTitle[title] ?? DEFAULT_COMPLETION_RATE)
    ? 'done'
    : 'todo';
}

/** Lists the keys of the demo PIN and card, except one that the developer has since replaced. */
async function listDemoKeys({ household: { pin, card } }: HouseholdState): Promise<ParentKey[]> {
  const parentKeys: ParentKey[] = [{ kind: 'nfc', key: deriveCardKey(demoTagIds.parentCard) }];
  if (pin !== null) {
    parentKeys.push({
      kind: 'pin',
      key: await webCryptography.deriveKey(DEMO_PIN, pin.salt, pin.iterationCount),
    });
  }
  return parentKeys.filter(({ key }) =>
    [pin?.verifier, card?.verifier].includes(computeVerifier(key)),
  );
}

function addMinutes(time: string, minuteCount: number): string {
  return getLocalTime(addMilliseconds(`2000-01-01T${time}Z`, minuteCount * MINUTE_MS), 'UTC');
}
