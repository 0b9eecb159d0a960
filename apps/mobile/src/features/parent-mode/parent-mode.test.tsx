import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  renderApp,
  renderScreen,
  type RenderedApp,
  type RenderOptions,
} from '../../testing/render-app';
import { enterPin, fillField, openTab, pressButton } from '../../testing/user-actions';
import { openUnlockScreen, unlockParentMode } from './testing/unlock-parent-mode';

async function renderParentMode(options?: RenderOptions) {
  const app = await renderApp(options);
  await unlockParentMode();
  return app;
}

function isLocked() {
  return screen.queryByRole('tab', { name: 'Today' }) !== null;
}

function setMinutesSinceStart({ platform }: RenderedApp, minuteCount: number) {
  return act(async () =>
    platform.clock.setNow(addMilliseconds(START_TIME, minuteCount * MINUTE_MS)),
  );
}

describe('unlocking', () => {
  test('the correct PIN opens the dashboard', async () => {
    await renderParentMode();

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test('a wrong PIN is refused', async () => {
    await renderApp();
    await openUnlockScreen();

    await enterPin('9999');

    expect(await screen.findByText('Wrong PIN.')).toBeOnTheScreen();
  });

  test('without a PIN, the screen says where to set one', async () => {
    await renderApp({ hasPin: false });

    await openUnlockScreen();

    expect(screen.getByText(/chooses the PIN on the website/)).toBeOnTheScreen();
  });
});

describe('locking', () => {
  test("Lock returns to the child's tabs", async () => {
    await renderParentMode();

    await pressButton('Lock');

    expect(isLocked()).toBe(true);
  });

  test('leaving the app locks', async () => {
    const { platform } = await renderParentMode();

    await act(async () => platform.appState.setStatus('background'));

    expect(isLocked()).toBe(true);
  });

  test('a tap after 5 idle minutes locks', async () => {
    const app = await renderParentMode();

    await setMinutesSinceStart(app, 5);
    await openTab('Tasks');

    expect(isLocked()).toBe(true);
  });

  test('typing in a sheet restarts the idle timeout', async () => {
    const app = await renderParentMode();
    await openTab('Tasks');
    await pressButton('New task');
    await pressButton('Add a step');

    await setMinutesSinceStart(app, 4);
    await fillField('What to do', 'Put on socks');
    await setMinutesSinceStart(app, 8);
    await pressButton('Done');

    expect(screen.getByText('Put on socks')).toBeOnTheScreen();
  });

  test("a parent's own phone has no Lock button", async () => {
    await renderApp({ role: 'parent' });

    expect(screen.queryByRole('button', { name: 'Lock' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('Back on the dashboard locks', async () => {
      await renderParentMode();

      await pressAndroidBack();

      expect(isLocked()).toBe(true);
    });

    test('Back on another tab returns to the dashboard', async () => {
      await renderParentMode();
      await openTab('More');

      await pressAndroidBack();

      expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    });
  }
});

describe('signing the child out', () => {
  test('returns to the sign-in screen after confirmation', async () => {
    await renderParentMode();

    await openTab('More');
    await pressButton('Sign Sam out');
    await pressButton('Sign out now');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  test('warns about changes that have not been sent', async () => {
    const { platform } = await renderParentMode({ state: buildState({ tasks: [buildTask()] }) });
    await act(async () => platform.network.setMode('offline'));
    await pressButton('Mark done: Brush teeth');
    await pressButton('Approve');

    await openTab('More');
    await pressButton('Sign Sam out');

    expect(screen.getByText('1 change has not been sent')).toBeOnTheScreen();
  });
});

describe('dashboard', () => {
  async function renderAwaitingTasks(...titles: string[]) {
    const tasks = titles.map((title) => buildTask({ title, stars: 3 }));
    const app = await renderParentMode({ state: buildState({ tasks }) });
    const household = app.client.households.store.getState().selected;
    for (const task of tasks) {
      await act(async () =>
        household?.submitMutation('completeTask', { taskId: task.id, date: '2027-01-11' }),
      );
    }
    return app;
  }

  test("Approve pays the task's stars", async () => {
    const { server } = await renderAwaitingTasks('Feed the dog');

    await pressButton('Approve Feed the dog');

    expect(server.getState().household.starBalance).toBe(3);
  });

  test('all waiting tasks can be approved at once', async () => {
    await renderAwaitingTasks('Feed the dog', 'Get dressed');

    await pressButton('Approve both tasks');

    expect(screen.getByLabelText('2 of 2 tasks done')).toBeOnTheScreen();
  });

  test('Not yet sends the task back with its reason', async () => {
    const { server } = await renderAwaitingTasks('Feed the dog');

    await pressButton('Not yet: Feed the dog');
    await pressButton('One step is left.');
    await pressButton('Send back');

    expect(server.getState().taskInstances).toMatchObject([
      { state: 'todo', returnReason: 'One step is left.' },
    ]);
  });
});

describe('set-up checklist', () => {
  function renderNewHousehold() {
    return renderApp({
      role: 'parent',
      hasPin: false,
      state: buildState({ household: { isSetupFinished: false } }),
    });
  }

  test('a step is ticked off once its form is saved', async () => {
    await renderNewHousehold();

    await pressButton(/^Add someone to call/);
    await fillField('Name', 'Mum');
    await fillField('Phone number', '07400 123456');
    await pressButton('Save contact');

    expect(screen.getByText('1 of 7 steps done')).toBeOnTheScreen();
  });

  test('hiding it is stored for the household', async () => {
    const { server } = await renderNewHousehold();

    await pressButton('Hide the set-up checklist');

    expect(server.getState().household.isSetupFinished).toBe(true);
  });

  test('Settings brings a hidden checklist back', async () => {
    await renderScreen('Settings', {
      role: 'parent',
      state: buildState({ household: { isSetupFinished: true } }),
    });

    await pressButton(/^Set-up checklist/);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Get started' })).toBeOnTheScreen();
  });
});
