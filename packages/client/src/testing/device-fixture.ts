import { createFakeClock, type FakeClock } from '@daily-routine/dev/fakes/clock';
import { webCryptography } from '@daily-routine/dev/fakes/phone/cryptography';
import type { ClientKind } from '@daily-routine/domain/accounts/schemas';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { assert, onTestFinished } from 'vitest';
import { createClient, type Client } from '../create-client';
import type { ClientDependencies } from '../dependencies';
import type { HouseholdClient, SubmitMutation } from '../household/household-client';
import { adaptToSecureStorage, createMemoryStorage } from '../storage/memory-storage';
import { createMemoryServer, SIGN_IN_CODE, type MemoryServer } from './memory-server';

interface DeviceOptions {
  role?: 'child' | 'parent';
  clientKind?: ClientKind;
  state?: HouseholdState;
}

export interface DeviceFixture {
  server: MemoryServer;
  /** The clock of both the server and the device. */
  clock: FakeClock;
  dependencies: ClientDependencies;
  client: Client;
  getHousehold(): HouseholdClient;
  getVisibleState(): HouseholdState;
  submitMutation: SubmitMutation;
  signIn(): Promise<void>;
  /** Replaces `client` with a new one on the same storage. */
  restartClient(): void;
}

/** Creates a signed-in, synced client of a memory server. It is disposed when the test ends. */
export async function createDeviceFixture({
  role,
  state,
  clientKind = 'phone',
}: DeviceOptions = {}): Promise<DeviceFixture> {
  const clock = createFakeClock(START_TIME);
  const server = createMemoryServer({ clock, role, state });
  const dependencies: ClientDependencies = {
    clientKind,
    apiUrl: 'https://routine.example.org',
    deviceName: 'Test device',
    clock,
    storage: createMemoryStorage(),
    secureStorage: adaptToSecureStorage(createMemoryStorage()),
    cryptography: webCryptography,
    network: server.network,
  };
  const device: DeviceFixture = {
    server,
    clock,
    dependencies,
    client: createClient(dependencies),
    getHousehold() {
      const { selected } = device.client.households.store.getState();
      assert(selected !== null, 'getHousehold requires a signed-in user');
      return selected;
    },
    getVisibleState() {
      const { visible } = device.getHousehold().store.getState();
      assert(visible !== null, 'getVisibleState requires a snapshot');
      return visible.state;
    },
    submitMutation: (name, input) => device.getHousehold().submitMutation(name, input),
    async signIn() {
      await device.client.session.signIn('email_code', 'user@example.org', SIGN_IN_CODE);
      await device.client.flushQueues();
    },
    restartClient() {
      device.client.dispose();
      device.client = createClient(dependencies);
    },
  };
  onTestFinished(() => device.client.dispose());
  await device.signIn();
  return device;
}
