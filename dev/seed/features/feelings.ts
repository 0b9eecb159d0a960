import { randomUUID } from 'node:crypto';
import { suggestedStrategies } from '@daily-routine/client/calm-plan/suggestions';
import type { CalmStrategyFields } from '@daily-routine/domain/calm-plan/schemas';
import type { CustomTagFields } from '@daily-routine/domain/feelings/schemas';
import type { SeedHousehold } from '../households';
import type { SeedDay, SeedEvent, SeedModule } from '../seed-module';
import { schoolDayCheckIns, weekendCheckIns, type CheckIn } from './demo-feelings';

const CHILD_LOGGING_RATE = 0.85;
const SIBLING_LOGGING_RATE = 0.25;
const NOTE_RATE = 0.4;

const customTags: CustomTagFields[] = [
  { label: 'Supply teacher', category: 'situation' },
  { label: 'Lining things up', category: 'behaviour' },
];

export const feelingsSeed: SeedModule = {
  async setUp(demo) {
    for (const fields of customTags) {
      await demo.parent.mutate('createCustomTag', { tagId: randomUUID(), fields });
    }
    await createCalmPlan(demo, [
      ...suggestedStrategies.slice(0, 4),
      { title: 'Stroke the dog', icon: 'dog-face' },
    ]);
    await createCalmPlan(demo.siblingHousehold, suggestedStrategies.slice(4, 7));
  },
  planDay: async (demo, day) => [
    ...planEntries(demo, day, CHILD_LOGGING_RATE),
    ...planEntries(demo.siblingHousehold, day, SIBLING_LOGGING_RATE),
  ],
};

async function createCalmPlan(
  household: SeedHousehold,
  strategies: CalmStrategyFields[],
): Promise<void> {
  for (const fields of strategies) {
    await household.parent.mutate('createCalmStrategy', { strategyId: randomUUID(), fields });
  }
}

function planEntries(household: SeedHousehold, day: SeedDay, loggingRate: number): SeedEvent[] {
  function planEntry({ hour, choices }: CheckIn): SeedEvent[] {
    const getRandom = (key: string): number => day.getRandom(`${household.id} ${hour} ${key}`);
    const choice = choices[Math.floor(getRandom('choice') * choices.length)];
    if (choice === undefined || getRandom('logging') > loggingRate) {
      return [];
    }
    const [emotion, intensity, tags = [], note = ''] = choice;
    const fields = { emotion, intensity, tags, note: getRandom('note') < NOTE_RATE ? note : '' };
    return [
      {
        time: `${hour}:${10 + Math.floor(getRandom('minute') * 40)}`,
        run: () => household.child.mutate('createLogEntry', { entryId: randomUUID(), fields }),
      },
    ];
  }

  return (day.weekday <= 5 ? schoolDayCheckIns : weekendCheckIns).flatMap(planEntry);
}
