import {
  buildState,
  buildTask,
  HOUSEHOLD_ID,
} from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { renderApp } from '../../testing/render-app';
import { pressButton } from '../../testing/user-actions';

const task = buildTask({ dueTime: '23:50', reminderMinutes: 0 });
const state = buildState({ tasks: [task] });
const alertId = crypto.randomUUID();

// The alert screen's query would otherwise report its result on a timer after the test has ended.
beforeEach(() => jest.useFakeTimers());

function buildAlertTap(householdId) {
  return { action: 'open', notificationId: 'push', data: { type: 'alert', householdId, alertId } };
}

async function tapLatestNotification({ notifications }, action = 'open') {
  const { id } = notifications.store.getState().presented.at(-1);
  await act(async () => notifications.tapNotification(id, action));
}

async function tapAlertPush(platform, householdId) {
  await platform.notifications.receivePush({
    title: 'Alert',
    data: buildAlertTap(householdId).data,
  });
  await tapLatestNotification(platform);
}

describe('tapping a reminder', () => {
  test("yesterday's reminder opens yesterday's instance", async () => {
    const { platform } = await renderApp({ state });
    platform.clock.setNow('2027-01-12T00:10:00.000Z');

    await tapLatestNotification(platform);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Task',
      params: { taskId: task.id, date: '2027-01-11' },
    });
  });

  test('the snooze button schedules a reminder 10 minutes later', async () => {
    const { platform } = await renderApp({ state });
    platform.clock.setNow('2027-01-11T23:51:00.000Z');

    await tapLatestNotification(platform, 'snooze');

    expect(platform.notifications.store.getState().scheduled[0]).toMatchObject({
      title: task.title,
      triggerAt: '2027-01-12T00:01:00.000Z',
    });
  });
});

describe('tapping an alert', () => {
  test('opens it from a cold start', async () => {
    await renderApp({
      role: 'parent',
      beforeStart: ({ platform }) =>
        platform.notifications.store.setState({ pendingResponse: buildAlertTap(HOUSEHOLD_ID) }),
    });

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Alert', params: { alertId } });
  });

  test('opens it in the household that it belongs to', async () => {
    const sibling = { id: crypto.randomUUID(), name: 'Taylor family', childName: 'Mia' };
    const { platform, client } = await renderApp({
      role: 'parent',
      beforeStart: ({ server }) => server.account.households.push(sibling),
    });
    await act(client.flushQueues);

    await tapAlertPush(platform, sibling.id);

    const { householdId } = client.households.store.getState().selected;
    expect([householdId, navigationRef.getCurrentRoute().name]).toEqual([sibling.id, 'Alert']);
  });

  test('does nothing for a household that the user has left', async () => {
    const { platform } = await renderApp({ role: 'parent' });

    await tapAlertPush(platform, crypto.randomUUID());

    expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
  });
});

describe('notification permission', () => {
  function renderWithPermission(permission, role = 'child') {
    return renderApp({
      role,
      beforeStart: ({ platform }) => platform.notifications.setPermission(permission),
    });
  }

  test("granting it removes Today's banner", async () => {
    await renderWithPermission('not_asked');

    await pressButton('Turn on');

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  test('"Turn on" opens Settings once it has been denied', async () => {
    const { platform } = await renderWithPermission('denied');

    await pressButton('Turn on');

    expect(platform.linking.store.getState().openedLinks).toEqual([{ kind: 'settings' }]);
  });
});
