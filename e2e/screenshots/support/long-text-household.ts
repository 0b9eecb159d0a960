import { randomUUID } from 'node:crypto';
import { addDays } from '@daily-routine/domain/common/dates';
import { MAX_CONTACT_COUNT } from '@daily-routine/domain/contacts/schemas';
import { emotions, MAX_NOTE_LENGTH } from '@daily-routine/domain/feelings/schemas';
import { MAX_STRATEGY_COUNT } from '@daily-routine/domain/calm-plan/schemas';
import { MAX_STEP_COUNT } from '@daily-routine/domain/tasks/schemas';
import { insertActor } from '../../../dev/seed/actors';
import { childTasks } from '../../../dev/seed/features/demo-tasks';
import { demoPlaces } from '../../../dev/seed/features/places';
import { insertHousehold, type SeedHousehold } from '../../../dev/seed/households';
import type { DevServer } from '../../../dev/server';
import { sendLostAlert } from '../../support/portal-data';

/** Each text has the maximum length of its field. */
export const LONG_TITLE = 'Put your swimming things and your reading book into your bag';
const LONG_NAME = 'Samuel-Maximilian Featherstonehaugh-Diaz';
const UNBROKEN_NAME = 'Grandmawholivesbythesea'.padEnd(40, 'a');
const LONG_TAG = 'Somebody sat in my usual place';
const LONG_NOTE = `${LONG_TITLE}. `.repeat(9).slice(0, MAX_NOTE_LENGTH);
const TASK_COUNT = 30;

/** Creates a household with the longest texts, 30 tasks, full lists and an unanswered alert. */
export async function insertLongTextHousehold(server: DevServer): Promise<SeedHousehold> {
  const { apiServer } = server;
  const name = `${LONG_NAME} and all his family`;
  const household = await insertHousehold(
    apiServer,
    { id: randomUUID(), name, timeZone: 'Europe/London', countryCode: 'GB' },
    {
      child: await insertActor(apiServer, {
        role: 'child',
        displayName: LONG_NAME,
        email: 'samuel-maximilian.featherstonehaugh-diaz@school.example.org',
      }),
      parent: await insertActor(apiServer, {
        role: 'parent',
        displayName: UNBROKEN_NAME,
        email: `${UNBROKEN_NAME.toLowerCase()}@example.org`,
      }),
    },
  );
  await addTasks(household);
  await addRewards(household);
  await addFeelings(household);
  await addContactsAndPlaces(household);
  await sendLostAlert(server, household);
  return household;
}

async function addTasks(household: SeedHousehold): Promise<void> {
  const date = household.getToday();
  const steps = Array.from({ length: MAX_STEP_COUNT }, () => ({
    id: randomUUID(),
    title: LONG_TITLE,
    icon: 'backpack',
    timerSeconds: 600,
  }));
  for (let index = 0; index < TASK_COUNT; index++) {
    const taskId = await household.createTask({
      ...childTasks[index % childTasks.length],
      ...(index % 3 === 0 && { title: LONG_TITLE, steps }),
      ...(index === 1 && { title: UNBROKEN_NAME }),
      stars: 10,
    });
    if (index < 4) {
      await household.child.mutate('completeTask', { taskId, date });
    }
    if (index === 0) {
      await household.parent.mutate('validateTask', { taskId, date, stars: 10 });
    }
  }
  await household.parent.mutate('saveDayOff', {
    dayOffId: randomUUID(),
    fields: {
      label: UNBROKEN_NAME,
      startDate: addDays(date, 3),
      endDate: addDays(date, 40),
      taskIds: null,
    },
  });
}

async function addRewards({ parent, child }: SeedHousehold): Promise<void> {
  const goalId = randomUUID();
  const rewardId = randomUUID();
  await parent.mutate('createReward', {
    rewardId: goalId,
    fields: { title: LONG_TITLE, icon: 'locomotive', cost: 500 },
  });
  await parent.mutate('createReward', {
    rewardId,
    fields: { title: UNBROKEN_NAME, icon: 'pizza', cost: 5 },
  });
  await child.mutate('setSavingsGoal', { rewardId: goalId });
  await child.mutate('redeemReward', { redemptionId: randomUUID(), rewardId, expectedCost: 5 });
}

async function addFeelings({ parent, child }: SeedHousehold): Promise<void> {
  await parent.mutate('createCustomTag', {
    tagId: randomUUID(),
    fields: { label: LONG_TAG, category: 'situation' },
  });
  for (const [index, emotion] of emotions.entries()) {
    const note = index % 4 === 0 ? LONG_NOTE : '';
    await child.mutate('createLogEntry', {
      entryId: randomUUID(),
      fields: { emotion, intensity: 5, tags: [LONG_TAG, 'Too loud'], note },
    });
  }
  for (let index = 0; index < MAX_STRATEGY_COUNT; index++) {
    await parent.mutate('createCalmStrategy', {
      strategyId: randomUUID(),
      fields: { title: LONG_TITLE.slice(0, LONG_TITLE.length - index * 4), icon: 'teddy-bear' },
    });
  }
}

async function addContactsAndPlaces({ parent }: SeedHousehold): Promise<void> {
  await parent.mutate('updateHouseholdSettings', { childPhone: '+442079460129' });
  for (let index = 0; index < MAX_CONTACT_COUNT; index++) {
    const name = index % 2 === 0 ? LONG_NAME : UNBROKEN_NAME;
    await parent.mutate('createContact', {
      contactId: randomUUID(),
      fields: { name, phone: `+44207946012${index}`, icon: null },
    });
  }
  for (const place of demoPlaces) {
    await parent.mutate('createPlace', {
      placeId: randomUUID(),
      fields: { ...place, name: `${place.name} of ${LONG_NAME}`.slice(0, 40) },
    });
  }
}
