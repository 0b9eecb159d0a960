import { serveAlertEndpoints } from '@daily-routine/client/alerts/testing/alert-endpoints';
import { createClient } from '@daily-routine/client/create-client';
import {
  adaptToSecureStorage,
  createMemoryStorage,
} from '@daily-routine/client/storage/memory-storage';
import { createMemoryServer, SIGN_IN_CODE } from '@daily-routine/client/testing/memory-server';
import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { createFakePlatform } from '@daily-routine/dev/fakes/phone/platform';
import { buildPosition, HOME } from '@daily-routine/domain/alerts/testing/builders';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { Place } from '@daily-routine/domain/places/schemas';
import { buildPlace } from '@daily-routine/domain/places/testing/build-place';
import { buildState, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { startGeofencing } from './start-geofencing';

let stopProcess: (() => void) | undefined;
beforeEach(
  () => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
);
afterEach(() => {
  stopProcess?.();
  jest.useRealTimers();
});

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Creates a signed-in phone at the centre of Home. No UI is ever mounted. */
async function createPhone(places: Place[] = [HOME], role: 'child' | 'parent' = 'child') {
  const clock = createFakeClock(START_TIME);
  const server = createMemoryServer({ clock, role, state: buildState({ places }) });
  const device = {
    clock,
    transport: server.network,
    storage: createMemoryStorage(),
    secureStorage: adaptToSecureStorage(createMemoryStorage()),
    systemStorage: createMemoryStorage(),
  };

  function startProcess() {
    const platform = createFakePlatform(device);
    const client = createClient(platform);
    const stopGeofencing = startGeofencing(platform, client);
    stopProcess = () => {
      stopGeofencing();
      client.dispose();
    };
    return { platform, client };
  }

  const phone = {
    ...startProcess(),
    clock,
    server,
    transitions: serveAlertEndpoints(server, clock),
    listRegions: () => phone.platform.geofencing.store.getState().regions,
    async moveTo(distanceM: number, accuracyM?: number) {
      phone.platform.location.moveTo(buildPosition(distanceM), accuracyM);
      await phone.platform.geofencing.waitForEvents();
    },
    async restartProcess() {
      stopProcess?.();
      Object.assign(phone, startProcess());
      await flushPromises();
      await phone.platform.geofencing.waitForEvents();
    },
  };
  await phone.client.session.signIn('email_code', 'user@example.org', SIGN_IN_CODE);
  await phone.client.flushQueues();
  await flushPromises();
  return phone;
}

test('starting and restarting report no transition', async () => {
  const farPlaces = [51.52, 51.48].map((lat) => buildPlace({ lat, isHome: false }));
  const phone = await createPhone([HOME, ...farPlaces]);

  phone.clock.advanceBy(30 * MINUTE_MS);
  await phone.restartProcess();

  expect(phone.transitions).toEqual([]);
});

test('an exit is sent with its position before the background task ends', async () => {
  const phone = await createPhone();

  await phone.moveTo(500);

  expect(phone.transitions).toMatchObject([
    { kind: 'geofence_exit', isUncertain: false, position: buildPosition(500) },
  ]);
});

test('an exit that an accurate fix contradicts is ignored', async () => {
  const phone = await createPhone();

  await phone.platform.backgroundTasks.emitGeofenceEvent({ type: 'exit', region: HOME });

  expect(phone.transitions).toEqual([]);
});

test('an exit with a poor fix is uncertain and has its accuracy', async () => {
  const phone = await createPhone();

  await phone.moveTo(500, 1500);

  expect(phone.transitions).toMatchObject([{ isUncertain: true, position: { accuracyM: 1500 } }]);
});

test('a transition that will not alert at once carries no position, also after a restart', async () => {
  const phone = await createPhone([{ ...HOME, alertOn: 'exit' }]);

  await phone.moveTo(500);
  await phone.moveTo(0);
  await phone.restartProcess();
  await phone.moveTo(500);

  expect(phone.transitions.map(({ position }) => position)).toEqual([
    buildPosition(500),
    null,
    null,
  ]);
});

test('an exit keeps its time if the process is suspended while it waits for a fix', async () => {
  const phone = await createPhone();
  phone.platform.location.getCurrentPosition = () => new Promise(() => undefined);
  phone.platform.location.moveTo(buildPosition(500));
  await flushPromises();

  phone.clock.advanceBy(20 * MINUTE_MS);
  await phone.restartProcess();

  expect(phone.transitions).toMatchObject([{ createdAt: START_TIME, position: null }]);
});

test('moving a place away from the phone reports no transition', async () => {
  const phone = await createPhone();

  phone.server.runAsParent('updatePlace', { placeId: HOME.id, fields: { lat: 51.6 } });
  await phone.client.flushQueues();
  await phone.restartProcess();

  expect(phone.listRegions()).toMatchObject([{ lat: 51.6 }]);
  expect(phone.transitions).toEqual([]);
});

test('the foreground restores regions that the system dropped', async () => {
  const { platform, listRegions } = await createPhone();
  platform.appState.setStatus('background');
  platform.geofencing.store.setState({ regions: [] });

  platform.appState.setStatus('foreground');
  await flushPromises();

  expect(listRegions()).toHaveLength(1);
});

test('the end of the session stops watching', async () => {
  const phone = await createPhone();

  phone.server.endSession();
  await phone.client.flushQueues();
  await flushPromises();

  expect(phone.listRegions()).toEqual([]);
});

test("a parent's phone watches no places", async () => {
  const phone = await createPhone([HOME], 'parent');

  expect(phone.listRegions()).toEqual([]);
});
