import { createHash } from 'node:crypto';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import {
  addDays,
  convertToUtc,
  getDaysBetween,
  getLocalDate,
  getLocalTime,
  getWeekday,
  listDates,
} from '@daily-routine/domain/common/dates';
import { createServer } from '@daily-routine/server/src/create-server';
import type { FastifyInstance } from 'fastify';
import { createFakeClock, type FakeClock } from '../fakes/clock';
import { createFakeServices } from '../fakes/services/fake-services';
import { seedDemoDevices } from './demo-devices';
import {
  DEMO_TIME_ZONE,
  insertDemoAccounts,
  openDemoHousehold,
  type DemoHousehold,
} from './demo-households';
import { alertsSeed } from './features/alerts';
import { credentialsSeed } from './features/credentials';
import { feelingsSeed } from './features/feelings';
import { placesSeed } from './features/places';
import { rewardsSeed } from './features/rewards';
import { tasksSeed } from './features/tasks';
import type { SeedDay, SeedEvent } from './seed-module';

const SEEDED_DAY_COUNT = 21;

const seedModules = [credentialsSeed, tasksSeed, rewardsSeed, feelingsSeed, placesSeed, alertsSeed];

interface SeedPeriod {
  now: string;
  /** Where the history of an already seeded database ends. */
  seededUntil?: string;
}

interface Seeder {
  server: FastifyInstance;
  clock: FakeClock;
  demo: DemoHousehold;
}

/**
 * Creates the demo households with three weeks of history, or continues their history until `now`.
 * It uses a server of its own, so that the emails and pushes of past events reach nobody.
 */
export async function seedDemoData(
  databaseUrl: string,
  { now, seededUntil }: SeedPeriod,
): Promise<void> {
  const setUpDate = addDays(getLocalDate(now, DEMO_TIME_ZONE), -SEEDED_DAY_COUNT - 1);
  const setUpAt = convertToUtc(setUpDate, '23:59', DEMO_TIME_ZONE);
  const clock = createFakeClock(setUpAt);
  const server = await createServer({
    config: {
      databaseUrl,
      secret: 'a-secret-for-the-demo-seed-only',
      publicUrl: 'http://localhost',
      logLevel: 'error',
    },
    clock,
    ...createFakeServices(),
  });
  const seeder = { server, clock, demo: openDemoHousehold(server) };

  try {
    if (seededUntil !== undefined) {
      await continueHistory(seeder, seededUntil > setUpAt ? seededUntil : setUpAt, now);
    } else {
      await setUpHouseholds(seeder);
      await seedHistory(seeder, setUpAt, now);
    }
    await seedDemoDevices(server, seeder.demo);
  } finally {
    await server.close();
  }
}

async function setUpHouseholds({ server, demo }: Seeder): Promise<void> {
  await insertDemoAccounts(server, demo);
  for (const seedModule of seedModules) {
    await seedModule.setUp?.(demo);
  }
  // The sibling's household keeps its first-run checklist, so that the demo shows both states.
  await demo.parent.mutate('updateHouseholdSettings', { isSetupFinished: true });
}

/** The developer may have disabled an account or deleted a household, which must not block start-up. */
async function continueHistory(seeder: Seeder, startAt: string, endAt: string): Promise<void> {
  try {
    await seedHistory(seeder, startAt, endAt);
  } catch (error) {
    console.warn(`The demo history was not continued. ${String(error)}`);
    seeder.clock.setNow(endAt);
  }
}

/** Runs the events after `startAt`, up to and including `endAt`, in order. */
async function seedHistory(
  { server, clock, demo }: Seeder,
  startAt: string,
  endAt: string,
): Promise<void> {
  const endDate = getLocalDate(endAt, DEMO_TIME_ZONE);
  clock.setNow(startAt);
  for (const date of listDates(getLocalDate(startAt, DEMO_TIME_ZONE), endDate)) {
    for (const event of await planEvents(demo, createSeedDay(date, endAt))) {
      const eventAt = convertToUtc(date, event.time, DEMO_TIME_ZONE);
      if (eventAt > startAt && eventAt <= endAt) {
        clock.setNow(eventAt);
        await event.run();
      }
    }
    clock.setNow(
      date === endDate ? endAt : convertToUtc(addDays(date, 1), '00:00', DEMO_TIME_ZONE),
    );
  }
  await server.jobRunner.runCronJobs();
  await server.jobRunner.drainQueue();
}

async function planEvents(demo: DemoHousehold, day: SeedDay): Promise<SeedEvent[]> {
  const events: SeedEvent[] = [];
  for (const seedModule of seedModules) {
    events.push(...((await seedModule.planDay?.(demo, day)) ?? []));
  }
  return sortByKey(events, ({ time }) => time);
}

function createSeedDay(date: string, now: string): SeedDay {
  return {
    date,
    weekday: getWeekday(date),
    daysAgo: getDaysBetween(date, getLocalDate(now, DEMO_TIME_ZONE)),
    currentTime: getLocalTime(now, DEMO_TIME_ZONE),
    getRandom: (key) =>
      createHash('sha256').update(`${date}:${key}`).digest().readUInt32BE() / 2 ** 32,
  };
}
