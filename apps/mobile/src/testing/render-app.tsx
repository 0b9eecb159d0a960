import { createClient, type Client } from '@daily-routine/client/create-client';
import { createMemoryStorage } from '@daily-routine/client/storage/memory-storage';
import {
  createMemoryServer,
  SIGN_IN_CODE,
  type MemoryServer,
} from '@daily-routine/client/testing/memory-server';
import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { createFakePlatform, type FakePlatform } from '@daily-routine/dev/fakes/phone/platform';
import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { CHILD_ID, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { getOnboardingKey } from '../features/onboarding/OnboardingGate';
import { navigationRef } from '../navigation/navigation-ref';
import type { RootParamList, RouteName } from '../navigation/types';
import { startRuntime } from '../runtime/start-runtime';
import { createDisplaySettingsStore, type DisplaySettings } from '../theme/display-settings';

export const TEST_PIN = '0042';

export interface RenderOptions {
  /** Whose phone it is. */
  role?: 'child' | 'parent';
  /** Defaults to `buildState()`. */
  state?: HouseholdState;
  /** Whether the household has `TEST_PIN`. Defaults to true. */
  hasPin?: boolean;
  isSignedIn?: boolean;
  displaySettings?: Partial<DisplaySettings>;
  /** Sets up the fakes and the server before the app starts. */
  beforeStart?: (context: Pick<RenderedApp, 'platform' | 'server'>) => void;
}

export interface RenderedApp {
  platform: FakePlatform;
  client: Client;
  server: MemoryServer;
  /** Ends the app's process and starts a new one on the same storage. */
  restartApp(): Promise<RenderedApp>;
}

let stopApp: (() => void) | undefined;

afterEach(() => stopApp?.());

async function setTestPin({ cryptography }: FakePlatform, server: MemoryServer): Promise<void> {
  const salt = cryptography.createUuid();
  const key = await cryptography.deriveKey(TEST_PIN, salt, 1);
  server.runAsParent('setPin', { key, salt, iterationCount: 1, length: TEST_PIN.length });
}

/** TanStack Query's five-minute timers would otherwise keep Jest from exiting. */
function disableCacheExpiry({ queryClient }: Client): void {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
}

/** Leaves in the phone's storage what an earlier run of the app would have left. */
async function seedStorage(
  platform: FakePlatform,
  { role = 'child', isSignedIn = true, displaySettings = {} }: RenderOptions,
): Promise<void> {
  const client = createClient(platform);
  createDisplaySettingsStore(platform.storage, client.storage.failureStore)
    .getState()
    .updateSettings(displaySettings);
  client.storage.writeValue(getOnboardingKey(CHILD_ID), true);
  if (isSignedIn) {
    await client.session.signIn('email_code', `${role}@example.org`, SIGN_IN_CODE);
    await client.flushQueues();
  }
  client.dispose();
}

/** Renders the whole app on a fake phone and an in-memory server, signed in, at `START_TIME`. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { role, state, hasPin = true, beforeStart } = options;
  const clock = createFakeClock(START_TIME);
  const server = createMemoryServer({ clock, role, state });
  server.handleEndpoint(reportDeviceStatusEndpoint, () => ({}));
  const device = { clock, transport: server.network, systemStorage: createMemoryStorage() };
  const firstPlatform = createFakePlatform(device);
  const { storage, secureStorage } = firstPlatform;

  async function startApp(platform: FakePlatform): Promise<RenderedApp> {
    const client = createClient(platform);
    disableCacheExpiry(client);
    const stopRuntime = startRuntime(platform, client);
    stopApp = () => {
      stopRuntime();
      client.dispose();
    };
    render(<App platform={platform} client={client} />);
    await act(client.flushQueues);

    function restartApp(): Promise<RenderedApp> {
      screen.unmount();
      stopApp?.();
      return startApp(createFakePlatform({ ...device, storage, secureStorage }));
    }
    return { platform, client, server, restartApp };
  }

  if (hasPin) {
    await setTestPin(firstPlatform, server);
  }
  await seedStorage(firstPlatform, options);
  beforeStart?.({ platform: firstPlatform, server });
  return startApp(firstPlatform);
}

/** Like `renderApp`, then opens the stack screen `name`. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: RootParamList[Name] } = {},
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  return app;
}
