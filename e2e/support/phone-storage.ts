import { createJsonStorage, type JsonStorage } from '@daily-routine/client/storage/json-storage';
import { createMemoryStorage } from '@daily-routine/client/storage/memory-storage';
import { refreshSessionEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { createSession } from '@daily-routine/server/src/auth/session-lifecycle';
import { createApiCaller } from '@daily-routine/server/src/testing/api-caller';
import { createFakePlatform, type FakePlatform } from '../../dev/fakes/phone/platform';
import { createDeviceStorages } from '../../dev/fakes/device-storage';
import type { Actor } from '../../dev/seed/actors';
import type { DevServer } from '../../dev/server';

export const TEST_DEVICE_NAME = 'test';

export interface PhoneSetup {
  /** True to show the child's first-run screens. */
  isFirstRun?: boolean;
  /** Sets the phone's state before the app first starts. Only persistent state reaches the app. */
  arrange?: (fakes: FakePlatform) => void;
}

/** Returns the `localStorage` entries of a phone on which `user` has signed in, unless that is null. */
export async function preparePhoneStorage(
  server: DevServer,
  user: Actor | null,
  { isFirstRun = false, arrange }: PhoneSetup,
): Promise<{ name: string; value: string }[]> {
  const backingStorage = createMemoryStorage();
  const fakes = createFakePlatform({
    ...createDeviceStorages(backingStorage, TEST_DEVICE_NAME),
    clock: server.clock,
  });

  if (user !== null) {
    const jsonStorage = createJsonStorage(fakes.storage, fakes.cryptography.createUuid);
    await storeSession(server, user, fakes, jsonStorage);
    if (!isFirstRun) {
      jsonStorage.writeValue(`onboarding-completed/${user.id}`, true);
    }
  }
  arrange?.(fakes);
  return backingStorage
    .listKeys()
    .map((name) => ({ name, value: backingStorage.getItem(name) ?? '' }));
}

async function storeSession(
  { apiServer, clock }: DevServer,
  user: Actor,
  { secureStorage }: FakePlatform,
  jsonStorage: JsonStorage,
): Promise<void> {
  const { refreshToken } = await createSession(
    apiServer.context.database,
    { userId: user.id, clientKind: 'phone', deviceName: `${user.displayName}'s phone` },
    clock.getNow(),
  );
  const { account } = await createApiCaller(apiServer).call(refreshSessionEndpoint, {
    body: { refreshToken },
  });
  await secureStorage.setItem('refresh-token', refreshToken);
  jsonStorage.writeValue('account', account);
}
