import type { FakeClock } from '@daily-routine/dev/fakes/clock';
import { START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { applyMutations } from '@daily-routine/server/src/sync/apply-mutations';
import { closeDueHouseholds } from '@daily-routine/server/src/tasks/close-days';
import { insertHousehold, insertUser } from '@daily-routine/server/src/testing/accounts';
import type { FastifyInstance } from 'fastify';
import type { DeviceName } from './commands';
import { createDevice, type Device } from './device';
import { buildInitialChildEnvelopes, buildInitialParentEnvelopes } from './initial-household';
import { createSimulatedNetwork, type SimulatedNetwork } from './network';
import { createRecorder, type Recorder } from './recorder';
import type { SimulatedServer } from './simulated-server';
import { formatUuid } from './uuids';

/** Lower numbers are reserved for the rows of the initial household. */
const FIRST_UUID_NUMBER = 100;

/** One household, its three devices and the network between them and the server. */
export interface Simulation {
  server: FastifyInstance;
  /** The true time, which is also the server's. */
  clock: FakeClock;
  householdId: string;
  devices: Record<DeviceName, Device>;
  network: SimulatedNetwork;
  recorder: Recorder;
  /** Returns consecutive UUIDs, so that a replay has the same ids. The devices use it too. */
  createUuid(): string;
  peekNextUuid(): string;
}

export async function createSimulation({ server, clock }: SimulatedServer): Promise<Simulation> {
  clock.setNow(START_TIME);
  const { id: householdId, child, parent } = await insertHousehold(server);
  const phoneParent = await insertUser(server, {
    role: 'parent',
    householdId,
    clientKind: 'phone',
  });
  const parentActor = { householdId, userId: parent.id, role: 'parent' } as const;
  const childActor = { householdId, userId: child.id, role: 'child' } as const;
  await applyMutations(server.context, parentActor, buildInitialParentEnvelopes());
  await applyMutations(server.context, childActor, buildInitialChildEnvelopes());

  let uuidNumber = FIRST_UUID_NUMBER;
  const recorder = createRecorder(clock);
  const environment = {
    clock,
    recorder,
    network: createSimulatedNetwork(server, recorder),
    createUuid: () => formatUuid(uuidNumber++),
  };
  return {
    ...environment,
    server,
    householdId,
    peekNextUuid: () => formatUuid(uuidNumber),
    devices: {
      childPhone: createDevice('childPhone', child, environment),
      parentPhone: createDevice('parentPhone', phoneParent, environment),
      portal: createDevice('portal', parent, environment),
    },
  };
}

export async function runDayClose({ server, clock, recorder }: Simulation): Promise<void> {
  await closeDueHouseholds(server.context);
  recorder.serverEvents.push({ type: 'day_close', occurredAt: clock.getNow() });
}

/** Leaves the database with no household or user, ready for the next sequence. */
export async function disposeSimulation({ server, devices }: Simulation): Promise<void> {
  Object.values(devices).forEach((device) => device.stopApp());
  await server.context.database.deleteFrom('households').execute();
  await server.context.database.deleteFrom('users').execute();
}
