import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import type { HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { buildPosition, buildTransition } from '@daily-routine/domain/alerts/testing/builders';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { reportTransitionEndpoint } from '@daily-routine/domain/geofencing/endpoints';
import { START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { serveAlertEndpoints } from '../alerts/testing/alert-endpoints';
import { ApiError } from '../api/errors';
import { createDeviceFixture } from '../testing/device-fixture';
import { createHelpActions, type PositionSource } from './help-actions';
import { listOwnAlerts } from './own-alerts';

const REAL = { isPractice: false };
const cachedFix = buildPosition(900, { recordedAt: addMilliseconds(START_TIME, -47 * MINUTE_MS) });

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function createPhone(positionSource: Partial<PositionSource> = {}) {
  const device = await createDeviceFixture();
  const { server, clock, getHousehold } = device;
  serveAlertEndpoints(server, clock);

  return {
    device,
    server,
    getOutbox: () => getHousehold().alertOutbox,
    getActions: () =>
      createHelpActions(device.client, getHousehold(), {
        getLastKnownPosition: async () => null,
        getCurrentPosition: async () => null,
        ...positionSource,
      }),
    listStatuses() {
      const { entries } = getHousehold().alertOutbox.helpRequests.store.getState();
      return listOwnAlerts(device.getVisibleState().alerts, entries).map(
        (alert) => alert.deliveryStatus,
      );
    },
    async advanceSeconds(secondCount: number) {
      for (let second = 0; second < secondCount; second += 1) {
        clock.advanceBy(SECOND_MS);
        await vi.advanceTimersByTimeAsync(SECOND_MS);
      }
    },
  };
}

function throwApiError(status: number): never {
  throw new ApiError(status, { code: 'test', message: 'Test error' });
}

describe('position', () => {
  test('the first request has the cached fix with its age, and the second has the fresh fix', async () => {
    const { server, getActions } = await createPhone({
      getLastKnownPosition: async () => cachedFix,
      getCurrentPosition: async () => buildPosition(500),
    });
    const requests: HelpRequest[] = [];
    server.handleEndpoint(sendHelpRequestEndpoint, ({ body }) => {
      requests.push(body);
      return {};
    });

    await getActions().requestHelp(REAL);

    expect(requests.map(({ position }) => position)).toEqual([cachedFix, buildPosition(500)]);
  });

  test('with no fix ever, the alert is sent with no position', async () => {
    const { server, getActions } = await createPhone();

    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toMatchObject([{ kind: 'lost', lat: null, lng: null }]);
  });

  test('a hanging location service does not hold the alert back', async () => {
    const phone = await createPhone({ getLastKnownPosition: () => new Promise(() => undefined) });

    void phone.getActions().requestHelp(REAL);
    await phone.advanceSeconds(1);

    expect(phone.server.getState().alerts).toHaveLength(1);
  });

  test('"I\'m OK" carries no position', async () => {
    const { server, getActions } = await createPhone({
      getLastKnownPosition: async () => cachedFix,
    });

    await getActions().sendMessage('ok');

    expect(server.getState().alerts).toMatchObject([{ message: 'ok', lat: null }]);
  });
});

describe('a second tap', () => {
  test('updates the open alert, also after a restart', async () => {
    const { device, server, getActions } = await createPhone();
    await getActions().requestHelp(REAL);

    device.restartClient();
    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toHaveLength(1);
  });

  test('creates a new alert 3 hours later', async () => {
    const { device, server, getActions } = await createPhone();
    await getActions().requestHelp(REAL);

    device.clock.advanceBy(3 * HOUR_MS);
    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toHaveLength(2);
  });

  test('finds the unsent alert when the clock has been set back', async () => {
    const { device, server, getActions, listStatuses } = await createPhone();
    await getActions().requestHelp(REAL);
    await getActions().markSafe();
    await device.client.flushQueues();
    server.setFailureMode('drop_requests');
    device.clock.advanceBy(-HOUR_MS);

    await getActions().requestHelp(REAL);
    await getActions().requestHelp(REAL);

    expect(listStatuses()).toEqual(['sent', 'failed']);
  });

  test.for([
    [1, 'sent'],
    [60, 'failed'],
  ] as const)(
    'made offline %i minutes later has the status %s',
    async ([minuteCount, expected]) => {
      const { device, server, getActions, listStatuses } = await createPhone();
      await getActions().requestHelp(REAL);
      await device.client.flushQueues();
      server.setFailureMode('drop_requests');
      device.clock.advanceBy(minuteCount * MINUTE_MS);

      await getActions().requestHelp(REAL);

      expect(listStatuses()).toEqual([expected]);
    },
  );

  test('during a practice creates a real alert', async () => {
    const { server, getActions } = await createPhone();
    await getActions().requestHelp({ isPractice: true });

    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toMatchObject([{ isPractice: true }, { isPractice: false }]);
  });
});

describe('the queue', () => {
  test('retries every 30 seconds on Wi-Fi with no internet, and keeps the original time', async () => {
    const { server, getActions, advanceSeconds } = await createPhone();
    server.setFailureMode('drop_requests');
    await getActions().requestHelp(REAL);

    await advanceSeconds(70);
    server.setFailureMode('none');
    await advanceSeconds(60);

    expect(server.getState().alerts).toMatchObject([
      { createdAt: START_TIME, receivedAt: addMilliseconds(START_TIME, 90 * SECOND_MS) },
    ]);
  });

  test('reports "sent" only after the server has answered', async () => {
    const { server, getActions, advanceSeconds, listStatuses } = await createPhone();
    server.setFailureMode('drop_responses');
    await getActions().requestHelp(REAL);
    expect(listStatuses()).toEqual(['failed']);

    server.setFailureMode('none');
    await advanceSeconds(31);

    expect(listStatuses()).toEqual(['sent']);
  });

  test('delivers an alert and its "I\'m safe now", both made offline, after a restart', async () => {
    const { device, server, getActions } = await createPhone();
    server.setFailureMode('drop_requests');
    await getActions().requestHelp(REAL);
    await getActions().markSafe();

    device.restartClient();
    server.setFailureMode('none');
    await device.client.flushQueues();

    expect(server.getState().alerts).toMatchObject([{ safeAt: START_TIME }]);
  });

  test('sends the alert when storage is full', async () => {
    const { device, server, getActions } = await createPhone();
    vi.spyOn(device.dependencies.storage, 'setItem').mockImplementation(() => {
      throw new Error('Storage is full');
    });

    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toHaveLength(1);
  });

  test.for([
    [400, 'refused'],
    [403, 'refused'],
    [401, 'failed'],
    [429, 'failed'],
    [503, 'failed'],
  ] as const)(
    'marks a request answered %i as %s, and still sends the next',
    async ([status, expected]) => {
      const { server, getActions, listStatuses } = await createPhone();
      server.handleEndpoint(sendHelpRequestEndpoint, ({ body }) =>
        body.kind === 'message' ? throwApiError(status) : {},
      );

      await getActions().sendMessage('ok');
      await getActions().requestHelp(REAL);

      expect(listStatuses()).toEqual([expected, 'sent']);
    },
  );

  test('does not make a request for help wait for a hanging transition', async () => {
    const { server, getActions, getOutbox } = await createPhone();
    server.handleEndpoint(reportTransitionEndpoint, () => new Promise(() => undefined));
    getOutbox().transitions.putReport(buildTransition());
    void getOutbox().flushAlerts();

    await getActions().requestHelp(REAL);

    expect(server.getState().alerts).toHaveLength(1);
  });
});
