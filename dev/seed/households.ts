import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@daily-routine/domain/common/dates';
import { deriveCardKey, type ParentKey } from '@daily-routine/domain/credentials/keys';
import { PIN_ITERATION_COUNT } from '@daily-routine/domain/credentials/schemas';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import type { FastifyInstance } from 'fastify';
import { webCryptography } from '../fakes/phone/cryptography';
import { createMember, type Actor, type Member } from './actors';

export interface HouseholdSettings {
  id: string;
  name: string;
  timeZone: string;
  countryCode: string;
}

interface HouseholdActors {
  child: Actor;
  parent: Actor;
}

/** Writes a household's data through the real API, for the demo seed and for end-to-end tests. */
export interface SeedHousehold {
  id: string;
  child: Member;
  parent: Member;
  getState(): Promise<HouseholdState>;
  /** Returns the server's current date in the time zone that the household was created with. */
  getToday(): string;
  addParent(parent: Actor): Promise<Member>;
  setPin(pin: string): Promise<ParentKey>;
  registerCard(tagId: string): Promise<ParentKey>;
  /** Returns the task's id. The default is "Brush teeth", daily at 08:00 from today, for 3 stars. */
  createTask(fields?: Partial<TaskFields>): Promise<string>;
}

const defaultTaskFields: Omit<TaskFields, 'startDate'> = {
  title: 'Brush teeth',
  icon: 'toothbrush',
  stars: 3,
  dueTime: '08:00',
  repeat: 'daily',
  weekdays: [],
  reminderMinutes: null,
  steps: [],
};

export async function insertHousehold(
  server: FastifyInstance,
  settings: HouseholdSettings,
  actors: HouseholdActors,
): Promise<SeedHousehold> {
  const { database, clock } = server.context;
  await database
    .insertInto('households')
    .values({ ...settings, createdAt: clock.getNow() })
    .execute();
  await insertMember(server, actors.child, settings.id);
  await insertMember(server, actors.parent, settings.id);
  return openHousehold(server, settings, actors);
}

/** Wraps a household that already exists. */
export function openHousehold(
  server: FastifyInstance,
  { id, timeZone }: HouseholdSettings,
  actors: HouseholdActors,
): SeedHousehold {
  const parent = createMember(server, actors.parent, id);
  const getToday = (): string => getLocalDate(server.context.clock.getNow(), timeZone);

  return {
    id,
    parent,
    child: createMember(server, actors.child, id),
    getToday,
    getState: () => fetchState(parent, id),
    addParent: (actor) => insertMember(server, actor, id),
    async setPin(pin) {
      const salt = randomUUID();
      const key = await webCryptography.deriveKey(pin, salt, PIN_ITERATION_COUNT);
      await parent.mutate('setPin', {
        key,
        salt,
        iterationCount: PIN_ITERATION_COUNT,
        length: pin.length,
      });
      return { kind: 'pin', key };
    },
    async registerCard(tagId) {
      const key = deriveCardKey(tagId);
      await parent.mutate('registerCard', { key });
      return { kind: 'nfc', key };
    },
    async createTask(fields) {
      const taskId = randomUUID();
      await parent.mutate('createTask', {
        taskId,
        fields: { ...defaultTaskFields, startDate: getToday(), ...fields },
      });
      return taskId;
    },
  };
}

async function insertMember(
  server: FastifyInstance,
  actor: Actor,
  householdId: string,
): Promise<Member> {
  await server.context.database
    .insertInto('householdMembers')
    .values({ householdId, userId: actor.id, role: actor.role })
    .execute();
  return createMember(server, actor, householdId);
}

async function fetchState(actor: Actor, householdId: string): Promise<HouseholdState> {
  const { state } = await actor.call(syncEndpoint, {
    params: { householdId },
    body: { version: null, mutations: [] },
  });
  if (state === undefined) {
    throw new Error(`A sync with version=null returned no state: householdId=${householdId}`);
  }
  return state;
}
