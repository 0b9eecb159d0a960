import { createClient, type Client } from '@daily-routine/client/create-client';
import type { Network } from '@daily-routine/client/dependencies';
import type { HouseholdClient } from '@daily-routine/client/household/household-client';
import {
  adaptToSecureStorage,
  createMemoryStorage,
} from '@daily-routine/client/storage/memory-storage';
import { webCryptography } from '@daily-routine/dev/fakes/phone/cryptography';
import type { ClientKind } from '@daily-routine/domain/accounts/schemas';
import type { Clock } from '@daily-routine/domain/common/clock';
import { addMilliseconds } from '@daily-routine/domain/common/dates';
import type { TestSession, TestUser } from '@daily-routine/server/src/testing/accounts';
import type { DeviceName, NetworkFault } from './commands';
import { createFaultyStorage, type FaultyStorage } from './faulty-storage';
import type { SimulatedNetwork } from './network';
import type { Recorder } from './recorder';

interface AppProcess {
  client: Client;
  storage: FaultyStorage;
}

/** A phone or a browser. Commands change its conditions by assigning the fields. */
export interface Device {
  name: DeviceName;
  userId: string;
  clientKind: ClientKind;
  /** The session that the next sign-in starts, if the device is signed out. */
  latestSession: TestSession;
  isOnline: boolean;
  clockErrorMs: number;
  /** Each request consumes the first of these. */
  upcomingNetworkFaults: NetworkFault[];
  getProcess(): AppProcess;
  getHousehold(): HouseholdClient | null;
  /** Signs in if needed and flushes the queues, as the app does when it starts or wakes. */
  wakeApp(): Promise<void>;
  /** A phone keeps its storage. The portal loses it, as on a page reload. */
  restartApp(failingReadIndex: number | null): void;
  stopApp(): void;
}

interface DeviceEnvironment {
  clock: Clock;
  network: SimulatedNetwork;
  recorder: Recorder;
  createUuid(): string;
}

export function createDevice(
  name: DeviceName,
  user: TestUser,
  { clock, network, recorder, createUuid }: DeviceEnvironment,
): Device {
  const phoneStorage = createMemoryStorage();
  let { refreshToken } = user;
  const device: Device = {
    name,
    userId: user.id,
    clientKind: name === 'portal' ? 'portal' : 'phone',
    latestSession: user,
    isOnline: true,
    clockErrorMs: 0,
    upcomingNetworkFaults: [],
    getProcess: () => appProcess,
    getHousehold: () => appProcess.client.households.store.getState().selected,
    async wakeApp() {
      const { client } = appProcess;
      if (client.session.getAccount() === null) {
        refreshToken = device.latestSession.refreshToken;
        await client.session.restoreSession();
      }
      await client.flushQueues();
    },
    restartApp(failingReadIndex) {
      device.stopApp();
      appProcess = startProcess(failingReadIndex);
    },
    stopApp() {
      appProcess.storage.stopProcess();
      appProcess.client.dispose();
    },
  };
  let appProcess = startProcess(null);

  function createProcessNetwork({ isProcessStopped }: FaultyStorage): Network {
    return {
      async fetch(path, init) {
        if (isProcessStopped() || !device.isOnline) {
          throw new Error(`No connection: deviceName=${name}`);
        }
        const fault = device.upcomingNetworkFaults.shift();
        if (fault !== undefined) {
          recorder.recordFault(name, fault);
        }
        // The cookie signs the device in without an emailed code.
        const cookie = `refresh_token=${refreshToken}`;
        const headers = { ...(init.headers as Record<string, string>), cookie };
        const request = { deviceName: name, path, headers, body: init.body as string };
        return network.sendRequest(request, fault);
      },
      openSocket() {
        throw new Error('A simulated client stays in the background and opens no socket');
      },
      subscribeToStatus: () => () => undefined,
    };
  }

  function startProcess(failingReadIndex: number | null): AppProcess {
    const storage = createFaultyStorage(
      name === 'portal' ? createMemoryStorage() : phoneStorage,
      failingReadIndex,
      (fault) => recorder.recordFault(name, fault),
    );
    const client = createClient({
      clientKind: device.clientKind,
      apiUrl: '',
      deviceName: name,
      clock: { getNow: () => addMilliseconds(clock.getNow(), device.clockErrorMs) },
      storage,
      secureStorage: adaptToSecureStorage(createMemoryStorage()),
      cryptography: { ...webCryptography, createUuid },
      network: createProcessNetwork(storage),
    });
    return { client, storage };
  }

  return device;
}
