import { randomUUID } from 'node:crypto';
import { createJsonStorage } from '@daily-routine/client/storage/json-storage';
import { createMemoryStorage } from '@daily-routine/client/storage/memory-storage';
import { refreshSessionEndpoint } from '@daily-routine/domain/accounts/endpoints';
import type { Account } from '@daily-routine/domain/accounts/schemas';
import type { DisplaySettings } from '@daily-routine/mobile/src/theme/display-settings';
import { createSession } from '@daily-routine/server/src/auth/session-lifecycle';
import { createApiCaller } from '@daily-routine/server/src/testing/api-caller';
import type { ExtractState } from 'zustand/vanilla';
import { createDeviceStorages } from '../../dev/fakes/device-storage';
import { createPersistentStore } from '../../dev/fakes/phone/persistent-store';
import type { FakePlatform } from '../../dev/fakes/phone/platform';
import type { Actor } from '../../dev/seed/actors';
import type { DevServer } from '../../dev/server';

export const TEST_DEVICE_NAME = 'test';

/** The initial state of the fakes, by the name of their persistent store. */
interface SystemState {
  'device-info'?: Partial<ExtractState<FakePlatform['deviceInfo']['store']>>;
  location?: Partial<ExtractState<FakePlatform['location']['store']>>;
  nfc?: Partial<ExtractState<FakePlatform['nfcReader']['store']>>;
  network?: Partial<ExtractState<FakePlatform['network']['store']>>;
  notifications?: Partial<ExtractState<FakePlatform['notifications']['store']>>;
}

export interface PhoneSetup {
  /** True to show the child's first-run screens. */
  isFirstRun?: boolean;
  systemState?: SystemState;
  displaySettings?: Partial<DisplaySettings>;
}

/** Returns the `localStorage` entries of a phone on which `user` has signed in, unless that is null. */
export async function preparePhoneStorage(
  server: DevServer,
  user: Actor | null,
  { isFirstRun = false, systemState = {}, displaySettings = {} }: PhoneSetup,
): Promise<{ name: string; value: string }[]> {
  const backingStorage = createMemoryStorage();
  const { storage, secureStorage, systemStorage } = createDeviceStorages(
    backingStorage,
    TEST_DEVICE_NAME,
  );
  const jsonStorage = createJsonStorage(storage, randomUUID);

  storage.setItem('display-settings', JSON.stringify(displaySettings));
  for (const [storeName, state] of Object.entries(systemState)) {
    createPersistentStore(systemStorage, storeName, state);
  }
  if (user !== null) {
    const { account, refreshToken } = await createPhoneSession(server, user);
    await secureStorage.setItem('refresh-token', refreshToken);
    jsonStorage.writeValue('account', account);
    jsonStorage.writeValue(`onboarding-completed/${user.id}`, !isFirstRun);
  }
  return backingStorage
    .listKeys()
    .map((name) => ({ name, value: backingStorage.getItem(name) ?? '' }));
}

async function createPhoneSession(
  { apiServer, clock }: DevServer,
  user: Actor,
): Promise<{ account: Account; refreshToken: string }> {
  const { refreshToken } = await createSession(
    apiServer.context.database,
    { userId: user.id, clientKind: 'phone', deviceName: `${user.displayName}'s phone` },
    clock.getNow(),
  );
  const { account } = await createApiCaller(apiServer).call(refreshSessionEndpoint, {
    body: { refreshToken },
  });
  return { account, refreshToken };
}
