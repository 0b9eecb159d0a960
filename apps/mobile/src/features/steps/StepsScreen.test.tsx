import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { resumeAppAt } from '../../testing/device-actions';
import { renderApp, type RenderedApp } from '../../testing/render-app';
import { pressButton } from '../../testing/user-actions';

const task = buildTask({
  title: 'Get dressed',
  steps: [
    { id: crypto.randomUUID(), title: 'Put on a top', icon: 't-shirt', timerSeconds: 120 },
    { id: crypto.randomUUID(), title: 'Put on socks', icon: 'socks', timerSeconds: null },
  ],
});

async function openSteps() {
  const app = await renderApp({ state: buildState({ tasks: [task] }) });
  await pressButton('Show steps');
  return app;
}

async function reopenStepsAfter({ platform, restartApp }: RenderedApp, elapsedSeconds: number) {
  platform.clock.advanceBy(elapsedSeconds * SECOND_MS);
  await restartApp();
  await pressButton('Show steps');
}

test('the last step leads to Validate', async () => {
  await openSteps();

  await pressButton('Next step');
  await pressButton('I did it');

  expect(screen.getByText('Parent enters PIN')).toBeOnTheScreen();
});

test('"Next step" can be undone', async () => {
  await openSteps();

  await pressButton('Next step');
  await pressButton('Previous step');

  expect(screen.getByRole('heading', { name: 'Put on a top' })).toBeOnTheScreen();
});

test('a step can be read aloud', async () => {
  const { platform } = await openSteps();

  await pressButton('Read aloud');

  expect(platform.speech.store.getState().spokenTexts).toEqual(['Step 1 of 2. Put on a top.']);
});

test('the current step survives a restart', async () => {
  const app = await openSteps();
  await pressButton('Next step');

  await reopenStepsAfter(app, 0);

  expect(screen.getByRole('heading', { name: 'Put on socks' })).toBeOnTheScreen();
});

test('the next day starts from the first step', async () => {
  const app = await openSteps();
  await pressButton('Next step');

  await reopenStepsAfter(app, 24 * 60 * 60);

  expect(screen.getByRole('heading', { name: 'Put on a top' })).toBeOnTheScreen();
});

describe('timer', () => {
  test('keeps time while the app is closed', async () => {
    await reopenStepsAfter(await openSteps(), 40);

    expect(screen.getByText('1:20 left')).toBeOnTheScreen();
  });

  test('loses no time while paused', async () => {
    const app = await openSteps();
    await pressButton(/^Pause timer/);

    await reopenStepsAfter(app, 40);
    await pressButton(/^Start timer/);

    expect(screen.getByText('2:00 left')).toBeOnTheScreen();
  });

  test('ends by allowing more time', async () => {
    const { platform } = await openSteps();

    platform.clock.advanceBy(120 * SECOND_MS);

    expect(
      await screen.findByText('The timer has finished. You can take more time.'),
    ).toBeOnTheScreen();
  });
});

test('a task that is open at midnight becomes missed', async () => {
  const app = await openSteps();

  await resumeAppAt(app, '2027-01-12T00:10:00Z');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('a task that a parent deletes says that it is not planned', async () => {
  const { server } = await openSteps();

  await act(async () => void server.runAsParent('deleteTask', { taskId: task.id }));

  expect(await screen.findByText('This task is not planned any more.')).toBeOnTheScreen();
});
