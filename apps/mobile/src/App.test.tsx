import { SIGN_IN_CODE } from '@daily-routine/client/testing/memory-server';
import { act, screen } from '@testing-library/react-native';
import * as currentTaskModule from './features/today/current-task';
import { renderApp } from './testing/render-app';
import { fillField, openTab, pressButton, pressControl } from './testing/user-actions';

async function requestCode() {
  await fillField('Email', 'Kid@Example.org ');
  await pressButton('Send me a code');
}

describe('sign-in', () => {
  test('a pasted code with a space signs the child in', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();

    await fillField('Code', '004 217');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('a wrong code is explained', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();

    await fillField('Code', '111111');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('a code pasted after a wrong one replaces it', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode();
    await fillField('Code', '111111');
    await screen.findByText(/That code is wrong/);

    await fillField('Code', `111111${SIGN_IN_CODE}`);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('an unreachable server is explained', async () => {
    await renderApp({
      isSignedIn: false,
      beforeStart: ({ platform }) => platform.network.setMode('offline'),
    });

    await requestCode();

    expect(await screen.findByText("Can't sign in right now.")).toBeOnTheScreen();
  });

  test("a parent's code signs the child in", async () => {
    await renderApp({ isSignedIn: false });
    await pressButton('I have a code from my parent');
    await fillField("Your parent's email", 'parent@example.org');
    await pressButton('Next');

    await fillField('Code', SIGN_IN_CODE);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('an account with no household is told whom to ask', async () => {
    await renderApp({
      isSignedIn: false,
      beforeStart: ({ server }) => (server.account.households = []),
    });
    await requestCode();

    await fillField('Code', SIGN_IN_CODE);

    expect(await screen.findByText(/ask your support contact/)).toBeOnTheScreen();
  });

  test("Help stays reachable after a child's session ends", async () => {
    const { server, client } = await renderApp();

    server.endSession();
    await act(client.flushQueues);

    expect(await screen.findByRole('button', { name: 'Open Help' })).toBeOnTheScreen();
  });
});

test("a parent's phone opens on the dashboard", async () => {
  await renderApp({ role: 'parent' });

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

describe('a render error in Today', () => {
  let spies: jest.SpyInstance[];

  beforeEach(async () => {
    spies = [
      jest.spyOn(console, 'error').mockImplementation(() => undefined),
      jest.spyOn(currentTaskModule, 'findCurrentTask').mockImplementation(() => {
        throw new Error('Render failed');
      }),
    ];
    await renderApp();
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('is explained', () => {
    expect(screen.getByText('This screen did not open.')).toBeOnTheScreen();
  });

  test('leaves Help working', async () => {
    await openTab('Help');

    expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  });
});

test("the system's dialogs follow the chosen theme", async () => {
  const { platform } = await renderApp({ displaySettings: { theme: 'dark' } });

  expect(platform.display.store.getState().colorScheme).toBe('dark');
});

test('the splash screen is hidden once the app is ready', async () => {
  const { platform } = await renderApp();

  expect(platform.splashScreen.store.getState().isVisible).toBe(false);
});

test.each([
  [true, ['selection']],
  [false, []],
])('with hasHaptics=%s, a choice plays %j', async (hasHaptics, expectedKinds) => {
  const { platform } = await renderApp({ displaySettings: { hasHaptics } });
  await openTab('Feelings');

  await pressControl('radio', 'Happy');

  expect(platform.haptics.store.getState().playedKinds).toEqual(expectedKinds);
});
