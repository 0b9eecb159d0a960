import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/render-app';
import { fillField, openTab, pressButton, pressControl } from '../../testing/user-actions';

async function renderTasks(tasks = [buildTask()]) {
  const app = await renderApp({ role: 'parent', state: buildState({ tasks }) });
  await openTab('Tasks');
  return app;
}

async function chooseTaskAction(label: string) {
  await pressButton('Options for Brush teeth');
  await pressButton(label);
}

async function addStep(title: string) {
  await pressButton('Add a step');
  await fillField('What to do', title);
  await pressButton('Done');
}

describe('editor', () => {
  async function openNewTask() {
    const app = await renderTasks([]);
    await pressButton('New task');
    await fillField('Title', 'Get dressed');
    return app;
  }

  test('saves the chosen schedule', async () => {
    const { server } = await openNewTask();

    await pressControl('radio', 'Weekly');
    await pressControl('checkbox', 'Monday');
    await pressButton('Reminder: 10 min before');
    await pressControl('radio', 'No reminder');
    await pressButton('Save task');

    expect(server.getState().tasks).toMatchObject([
      { repeat: 'weekly', weekdays: [2, 3, 4, 5], reminderMinutes: null },
    ]);
  });

  test('refuses an empty title', async () => {
    await openNewTask();

    await fillField('Title', ' ');
    await pressButton('Save task');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  test('saves steps in their edited order', async () => {
    const { server } = await openNewTask();
    await addStep('Put on shoes');
    await addStep('Put on socks');

    await pressButton('Options for step 2');
    await pressButton('Move up');
    await pressButton('Save task');

    expect(server.getState().tasks[0]?.steps).toMatchObject([
      { title: 'Put on socks' },
      { title: 'Put on shoes' },
    ]);
  });

  test('drops a new step that was left empty', async () => {
    const { server } = await openNewTask();

    await addStep('');
    await pressButton('Save task');

    expect(server.getState().tasks).toMatchObject([{ steps: [] }]);
  });

  test('asks before discarding typed text', async () => {
    await openNewTask();

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('a task opens for editing', async () => {
    const { server } = await renderTasks([buildTask({ stars: 3 })]);

    await pressButton(/^Brush teeth/);
    await pressButton('Increase Stars');
    await pressButton('Save task');

    expect(server.getState().tasks).toMatchObject([{ stars: 4 }]);
  });

  test('a task can be duplicated', async () => {
    await renderTasks();

    await chooseTaskAction('Duplicate');
    await pressButton('Save task');

    expect(screen.getAllByText('Brush teeth')).toHaveLength(2);
  });

  test('a paused task moves under Paused', async () => {
    await renderTasks();

    await chooseTaskAction('Pause');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('a task is deleted after confirmation', async () => {
    await renderTasks();

    await chooseTaskAction('Delete');
    await pressButton('Delete task');

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('several templates are added at once', async () => {
    const { server } = await renderTasks([]);

    await pressButton(/templates$/i);
    await pressControl('checkbox', /^Get dressed/);
    await pressControl('checkbox', /^Take the bus/);
    await pressButton('Add 2 tasks');

    expect(server.getState().tasks).toMatchObject([
      { title: 'Get dressed' },
      { title: 'Take the bus' },
    ]);
  });
});

test('the week view adds a one-off task on the chosen day', async () => {
  const { server } = await renderTasks([]);

  await pressControl('radio', 'Week');
  await pressControl('radio', /^Thursday 14 January/);
  await pressButton('Add a task on this day');
  await fillField('Title', 'Dentist');
  await pressButton('Save task');

  expect(server.getState().tasks).toMatchObject([{ repeat: 'none', startDate: '2027-01-14' }]);
});

describe('days off', () => {
  async function openNewDayOff() {
    await pressControl('radio', 'Days off');
    await pressButton('Add days off');
    await pressButton('School holiday');
  }

  test('a day off can cover only some tasks', async () => {
    const task = buildTask();
    const { server } = await renderTasks([task]);
    await openNewDayOff();

    await pressControl('radio', 'Only some');
    await pressControl('checkbox', /^Brush teeth/);
    await pressButton('Save days off');

    expect(server.getState().daysOff).toMatchObject([
      { label: 'School holiday', taskIds: [task.id] },
    ]);
  });

  test('a day off is deleted after confirmation', async () => {
    await renderTasks();
    await openNewDayOff();
    await pressButton('Save days off');

    await pressButton('Delete School holiday');
    await pressButton('Delete days off');

    expect(screen.getByText('No days off planned')).toBeOnTheScreen();
  });
});
