import type { FastifyInstance } from 'fastify';
import { createActor, createMember, type Actor, type Member } from './actors';
import { demoAccounts } from './demo-accounts';
import { insertHousehold, openHousehold, type SeedHousehold } from './households';

/** Sam's household. `parent` is Mum, who is also the parent in `siblingHousehold`. */
export interface DemoHousehold extends SeedHousehold {
  dad: Member;
  admin: Actor;
  siblingHousehold: SeedHousehold;
}

export const DEMO_TIME_ZONE = 'Europe/London';

/** The ids are fixed, so that a later start finds these rows even if they have been renamed. */
function createDemoId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const region = { timeZone: DEMO_TIME_ZONE, countryCode: 'GB' };
const householdSettings = { id: createDemoId(1), name: 'Taylor family (Sam)', ...region };
const siblingHouseholdSettings = { id: createDemoId(2), name: 'Taylor family (Ella)', ...region };

/** Wraps the demo rows, whether or not they exist yet. */
export function openDemoHousehold(server: FastifyInstance): DemoHousehold {
  const child = createActor(server, demoAccounts.child, createDemoId(3));
  const parent = createActor(server, demoAccounts.mum, createDemoId(4));
  const dad = createActor(server, demoAccounts.dad, createDemoId(5));
  const sibling = createActor(server, demoAccounts.sibling, createDemoId(6));
  return {
    ...openHousehold(server, householdSettings, { child, parent }),
    dad: createMember(server, dad, householdSettings.id),
    admin: createActor(server, demoAccounts.admin, createDemoId(7)),
    siblingHousehold: openHousehold(server, siblingHouseholdSettings, { child: sibling, parent }),
  };
}

/** Replaces whatever an interrupted seed has left. */
export async function insertDemoAccounts(
  server: FastifyInstance,
  demo: DemoHousehold,
): Promise<void> {
  const { database, clock } = server.context;
  const now = clock.getNow();
  const actors = [demo.admin, demo.child, demo.parent, demo.dad, demo.siblingHousehold.child];

  await database
    .deleteFrom('households')
    .where('id', 'in', [demo.id, demo.siblingHousehold.id])
    .execute();
  for (const { id, role, displayName, email } of actors) {
    await database
      .insertInto('users')
      .values({
        id,
        role,
        displayName,
        email,
        createdAt: now,
        invitedAt: now,
        firstSignedInAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await insertHousehold(server, householdSettings, demo);
  await insertHousehold(server, siblingHouseholdSettings, demo.siblingHousehold);
  await demo.addParent(demo.dad);
}
