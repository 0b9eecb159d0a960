import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { act, screen } from '@testing-library/react-native';
import { resumeAppAt } from '../../testing/device-actions';
import { renderApp, renderScreen } from '../../testing/render-app';
import { pressButton } from '../../testing/user-actions';

const morningTask = buildTask({ title: 'Brush teeth', dueTime: '08:00' });
const eveningTask = buildTask({ title: 'Feed the dog', dueTime: '18:00' });
const state = buildState({ tasks: [eveningTask, morningTask] });

async function completeCurrentTask() {
  await pressButton('I did it');
  await pressButton('Check it later');
}

test('a day with no tasks says so', async () => {
  await renderApp();

  expect(screen.getByText('Nothing planned today.')).toBeOnTheScreen();
});

test('an empty day names the time of the next task', async () => {
  await renderApp({ state: buildState({ tasks: [buildTask({ startDate: '2027-01-12' })] }) });

  expect(screen.getByText('Your next task is tomorrow at 8:00.')).toBeOnTheScreen();
});

describe('the current task', () => {
  test.each([
    ['07:00', 'Next · 8:00'],
    ['08:00', 'Now · 8:00'],
    ['12:00', 'Still to do · 8:00'],
    ['17:30', 'Next · 18:00'],
    ['18:10', 'Now · 18:00'],
  ])('at %s it is "%s"', async (time, expectedText) => {
    const app = await renderApp({ state });

    await resumeAppAt(app, `2027-01-11T${time}:00Z`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('can be read aloud', async () => {
    const { platform } = await renderApp({ state });

    await pressButton('Read aloud');

    expect(platform.speech.store.getState().spokenTexts).toEqual([
      'Brush teeth at 8:00. Earns 3 stars.',
    ]);
  });
});

test('a later task can be completed from the list', async () => {
  await renderApp({ state });

  await pressButton(/^Feed the dog/);
  await completeCurrentTask();

  expect(screen.getByLabelText(/^Feed the dog, 18:00, Waiting for check/)).toBeOnTheScreen();
});

test('times follow a 12-hour device', async () => {
  await renderApp({
    state,
    beforeStart: ({ platform }) => platform.deviceInfo.store.setState({ uses24HourClock: false }),
  });

  expect(screen.getByLabelText(/^Feed the dog, 6:00\spm/)).toBeOnTheScreen();
});

test('resuming after midnight shows the new day', async () => {
  const app = await renderApp({ state });

  await resumeAppAt(app, '2027-01-12T00:01:00Z');

  expect(screen.getByRole('heading', { name: 'Tuesday' })).toBeOnTheScreen();
});

test("yesterday's unchecked task still opens Validate", async () => {
  const app = await renderApp({ state });
  await completeCurrentTask();
  await resumeAppAt(app, '2027-01-12T07:00:00Z');

  await pressButton(/^Brush teeth, Yesterday, Waiting for check/);

  expect(screen.getByText('Parent enters PIN')).toBeOnTheScreen();
});

test('the reason for "Not yet" is shown', async () => {
  const { server } = await renderApp({ state });
  await completeCurrentTask();

  await act(async () => {
    server.runAsParent('returnTask', {
      taskId: morningTask.id,
      date: '2027-01-11',
      reason: 'Use toothpaste',
    });
  });

  expect(await screen.findByText('Use toothpaste')).toBeOnTheScreen();
});

test('a day off shows its label', async () => {
  const dayOff = {
    id: crypto.randomUUID(),
    label: 'School holiday',
    startDate: '2027-01-11',
    endDate: '2027-01-11',
    taskIds: null,
    updatedAt: START_TIME,
  };

  await renderApp({ state: { ...state, daysOff: [dayOff] } });

  expect(screen.getByText('School holiday')).toBeOnTheScreen();
});

test('work done offline is shown as saved on the phone', async () => {
  await renderApp({ state, beforeStart: ({ platform }) => platform.network.setMode('offline') });

  await completeCurrentTask();

  expect(screen.getByText('No internet. Saved on this phone.')).toBeOnTheScreen();
});

describe('Tomorrow', () => {
  test('labels a new task', async () => {
    await renderScreen('Tomorrow', {
      state: buildState({ tasks: [buildTask({ createdAt: START_TIME })] }),
    });

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('labels a changed time', async () => {
    const movedTask = buildTask({ previousDueTime: '07:30', timeChangedAt: START_TIME });

    await renderScreen('Tomorrow', { state: buildState({ tasks: [movedTask] }) });

    expect(screen.getByText('New time. It was 7:30')).toBeOnTheScreen();
  });

  test('has no "I did it" on its tasks', async () => {
    await renderScreen('Tomorrow', { state });

    await pressButton(/^Brush teeth/);

    expect(screen.queryByRole('button', { name: 'I did it' })).toBeNull();
  });
});

describe('display settings', () => {
  test('"one task at a time" hides the later tasks', async () => {
    await renderApp({ state, displaySettings: { showsOneTask: true } });

    expect(screen.queryByText('Feed the dog')).toBeNull();
  });

  test('"one task at a time" still offers the whole day', async () => {
    await renderApp({ state, displaySettings: { showsOneTask: true } });

    await pressButton('Show the whole day');

    expect(screen.getByText('Feed the dog')).toBeOnTheScreen();
  });

  test('hiding stars removes every star count', async () => {
    await renderApp({ state, displaySettings: { hidesStars: true } });

    expect([
      ...screen.queryAllByText(/\d stars?/),
      ...screen.queryAllByLabelText(/\d stars?/),
    ]).toHaveLength(0);
  });
});
