import { CHILD_ID } from '@daily-routine/domain/testing/household-fixture';
import { screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../testing/render-app';
import { pressButton } from '../../testing/user-actions';
import { getOnboardingKey } from './OnboardingGate';

function renderFirstRun() {
  return renderApp({
    beforeStart({ platform }) {
      platform.storage.removeItem(getOnboardingKey(CHILD_ID));
      platform.notifications.store.setState({ permission: 'not_asked' });
      platform.location.store.setState({ status: 'not_asked' });
    },
  });
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('the first run says what parents cannot see', async () => {
  await renderFirstRun();

  await pressButtons('Next', 'Next');

  expect(screen.getByRole('heading', { name: 'What Mum cannot see' })).toBeOnTheScreen();
});

test('Help is one tap away during the first run', async () => {
  await renderFirstRun();

  await pressButton('Help');

  expect(screen.getByRole('tab', { name: 'Help' })).toBeSelected();
});

test('the reminders page asks for notification permission', async () => {
  const { platform } = await renderFirstRun();

  await pressButtons('Next', 'Next', 'Next', 'Turn on reminders');

  expect(await platform.notifications.getPermission()).toBe('granted');
});

test('the location page asks for both location permissions', async () => {
  const { platform } = await renderFirstRun();

  await pressButtons('Next', 'Next', 'Next', 'Not now', 'Show the question', 'Show the question');

  expect(await platform.location.getStatus()).toBe('always');
});

test('a first run with both permissions skipped is not shown again', async () => {
  const { restartApp } = await renderFirstRun();
  await pressButtons('Next', 'Next', 'Next', 'Not now', 'Not now');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('Settings says later what parents can see', async () => {
  await renderScreen('ChildSettings');

  await pressButton(/^What parents can see/);

  expect(screen.getByText('The feelings you save')).toBeOnTheScreen();
});
