import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import { getLocalUrl } from '../../dev/environment';
import { createFakeClock } from '../../dev/fakes/clock';
import { insertActor, type Actor, type NewUser } from '../../dev/seed/actors';
import { openDemoHousehold, type DemoHousehold } from '../../dev/seed/demo-households';
import {
  insertHousehold,
  type HouseholdSettings,
  type SeedHousehold,
} from '../../dev/seed/households';
import { startDevServer, type DevServer } from '../../dev/server';
import { PORTAL_BUILD_DIRECTORY } from './builds';
import { createDatabaseTemplates, type DatabaseTemplates } from './database-templates';
import { findFreePort } from '../../dev/free-port';

interface HouseholdOptions extends Partial<HouseholdSettings> {
  childName?: string;
  /** The default is a new parent, Mum. */
  parent?: Actor;
}

interface ServerFixtures {
  /** The clock runs from here. The default is a Monday morning, when Europe/London is on UTC. */
  startTime: string;
  hasDemoData: boolean;
  server: DevServer;
  /** The email address is `<displayName>@example.com`, in lower case, with a number if it is taken. */
  createUser: (role: NewUser['role'], displayName: string) => Promise<Actor>;
  createHousehold: (options?: HouseholdOptions) => Promise<SeedHousehold>;
  /** Sam and Mum, with no PIN and no other data. */
  household: SeedHousehold;
  admin: Actor;
  /** Requires `test.use({ hasDemoData: true })`. */
  demo: DemoHousehold;
}

const defaultSettings = { name: 'Taylor family', timeZone: 'Europe/London', countryCode: 'GB' };

/** Gives each test its own server, fakes and database, on free ports. */
export const serverTest = baseTest.extend<ServerFixtures, { databaseTemplates: DatabaseTemplates }>(
  {
    startTime: ['2027-01-11T07:00:00.000Z', { option: true }],
    hasDemoData: [false, { option: true }],

    databaseTemplates: [
      async ({}, use) => {
        const databaseTemplates = createDatabaseTemplates();
        await use(databaseTemplates);
        await databaseTemplates.dropTemplates();
      },
      { scope: 'worker' },
    ],

    server: async ({ databaseTemplates, hasDemoData, startTime }, use) => {
      const database = await databaseTemplates.createDatabase(hasDemoData ? startTime : null);
      try {
        const apiPort = await findFreePort();
        const server = await startDevServer({
          config: {
            databaseUrl: database.url,
            publicUrl: getLocalUrl(apiPort),
            portalDirectory: PORTAL_BUILD_DIRECTORY,
          },
          clock: createFakeClock(startTime, 'running'),
          ports: { api: apiPort, inbox: 0, maps: 0 },
        });
        await use(server);
        await server.close();
      } finally {
        await database.drop();
      }
    },

    createUser: async ({ server }, use) => {
      const countsByLocalPart = new Map<string, number>();
      await use((role, displayName) => {
        const localPart = displayName.toLowerCase().replace(/[^a-z]/g, '') || role;
        const count = (countsByLocalPart.get(localPart) ?? 0) + 1;
        countsByLocalPart.set(localPart, count);
        const email = `${localPart}${count === 1 ? '' : count}@example.com`;
        return insertActor(server.apiServer, { role, displayName, email });
      });
    },

    createHousehold: async ({ server, createUser }, use) => {
      await use(async ({ childName = 'Sam', parent, ...settings } = {}) =>
        insertHousehold(
          server.apiServer,
          { id: randomUUID(), ...defaultSettings, ...settings },
          {
            child: await createUser('child', childName),
            parent: parent ?? (await createUser('parent', 'Mum')),
          },
        ),
      );
    },

    household: async ({ createHousehold }, use) => use(await createHousehold()),

    admin: async ({ createUser }, use) => use(await createUser('admin', 'Morgan')),

    demo: async ({ server, hasDemoData }, use) => {
      if (!hasDemoData) {
        throw new Error('The demo fixture requires test.use({ hasDemoData: true })');
      }
      await use(openDemoHousehold(server.apiServer));
    },
  },
);
