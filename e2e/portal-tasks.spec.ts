import { DAY_MS } from '@daily-routine/domain/common/dates';
import type { Locator, Page } from '@playwright/test';
import type { SeedHousehold } from '../dev/seed/households';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getStarBalance(page: Page): Locator {
  return page.getByRole('group', { name: 'stars', exact: true });
}

async function chooseOption(page: Page, rowTitle: string, optionName: string): Promise<void> {
  await getButton(page, `Options for ${rowTitle}`).click();
  await page.getByRole('menuitem', { name: optionName }).click();
}

async function saveTask(page: Page): Promise<void> {
  await getButton(page, 'Save task').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function createAwaitingTask(household: SeedHousehold, title: string): Promise<void> {
  const taskId = await household.createTask({ title, stars: 3 });
  await household.child.mutate('completeTask', { taskId, date: household.getToday() });
}

test.describe('task editor', () => {
  test('saves every field of a new task', async ({ household, openPortal }) => {
    const page = await openPortal(household.parent, { path: '/tasks' });

    await getButton(page, 'New task').click();
    await page.getByLabel('Title').fill('Club night');
    await getButton(page, 'Change picture').click();
    await page.getByLabel('Search pictures').fill('pool');
    await getButton(page, 'Swimming').click();
    await page.getByLabel('Time', { exact: true }).fill('17:30');
    await page.getByLabel('Reminder').selectOption('30 min before');
    await page.getByText('Weekly').click();
    await getButton(page, 'Monday').click();
    await page.getByLabel('Starts').click();
    await getButton(page, '15 January 2027').click();
    await getButton(page, 'More stars').click();
    await saveTask(page);

    expect((await household.getState()).tasks).toMatchObject([
      {
        title: 'Club night',
        icon: 'person-swimming',
        dueTime: '17:30',
        reminderMinutes: 30,
        repeat: 'weekly',
        weekdays: [2, 3, 4, 5],
        startDate: '2027-01-15',
        stars: 3,
      },
    ]);
  });

  test("saves a template's steps in their edited order", async ({ household, openPortal }) => {
    const page = await openPortal(household.parent, { path: '/tasks?dialog=templates' });

    await page.getByRole('checkbox', { name: 'Feed the pet' }).check();
    await page.getByRole('button', { name: 'Edit before adding' }).click();
    await chooseOption(page, 'step 2', 'Move up');
    await chooseOption(page, 'step 3', 'Remove');
    await saveTask(page);

    expect((await household.getState()).tasks[0]?.steps).toMatchObject([
      { title: 'Fill the water bowl', icon: 'droplet' },
      { title: 'Put food in the bowl', icon: 'bowl-with-spoon' },
    ]);
  });

  test('keeps the typed title when the save fails', async ({ household, openPortal }) => {
    const page = await openPortal(household.parent, { path: '/tasks' });
    await getButton(page, 'New task').click();
    await page.getByLabel('Title').fill('Feed the cat');

    await page.context().setOffline(true);
    await getButton(page, 'Save task').click();

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText("Can't save right now");
    await expect(page.getByLabel('Title')).toHaveValue('Feed the cat');
  });

  test('asks before discarding typed text', async ({ household, openPortal }) => {
    const page = await openPortal(household.parent, { path: '/tasks' });
    await getButton(page, 'New task').click();
    await page.getByLabel('Title').fill('Feed the cat');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  });
});

test.describe('planning', () => {
  test('a paused task moves to Paused', async ({ household, openPortal }) => {
    await household.createTask({ title: 'Brush teeth' });
    const page = await openPortal(household.parent, { path: '/tasks' });

    await chooseOption(page, 'Brush teeth', 'Pause');

    await expect(page.getByRole('region', { name: 'Paused' })).toContainText('Brush teeth');
  });

  test("a day off replaces that day's tasks in the week view", async ({
    household,
    openPortal,
  }) => {
    await household.createTask();
    const page = await openPortal(household.parent, { path: '/tasks?view=days-off' });

    await getButton(page, 'Add days off').click();
    await getButton(page, 'School holiday').click();
    await getButton(page, 'Save days off').click();
    await page.getByText('Week', { exact: true }).click();

    await expect(page.getByRole('group', { name: 'Monday 11 January' })).toHaveText(
      /School holiday.*No tasks/,
    );
  });
});

test.describe('dashboard', () => {
  test('a task that the child finishes appears without a reload', async ({
    household,
    openPortal,
  }) => {
    const page = await openPortal(household.parent);
    await page.getByText('Nothing is waiting').waitFor();

    await createAwaitingTask(household, 'Brush teeth');

    await expect(getButton(page, 'Approve Brush teeth')).toBeVisible();
  });

  test('approving all pays for every waiting task', async ({ household, openPortal }) => {
    await createAwaitingTask(household, 'Brush teeth');
    await createAwaitingTask(household, 'Get dressed');
    const page = await openPortal(household.parent);

    await getButton(page, 'Approve both tasks').click();

    await expect(getStarBalance(page)).toContainText('6');
  });

  test('"Not yet" returns the task with its reason', async ({ household, openPortal }) => {
    await createAwaitingTask(household, 'Brush teeth');
    const page = await openPortal(household.parent);

    await getButton(page, 'Not yet: Brush teeth').click();
    await page.getByLabel('Reason').fill('Use toothpaste');
    await getButton(page, 'Send back').click();

    await expect(page.getByRole('region', { name: 'Today', exact: true })).toHaveText(
      /To do.*Use toothpaste/,
    );
  });

  test("yesterday's missed task can be approved", async ({ household, openPortal, clock }) => {
    await household.createTask({ title: 'Brush teeth', stars: 3 });
    await clock.advanceBy(DAY_MS);
    const page = await openPortal(household.parent);

    await getButton(page, 'Previous day').click();
    await getButton(page, 'Mark done: Brush teeth').click();
    await getButton(page, 'Approve').click();

    await expect(page.getByRole('region', { name: 'Yesterday' })).toHaveText(/Done.*\+3/);
  });
});

test.describe('PIN form', () => {
  for (const { title, confirmation, expectedText } of [
    {
      title: 'saves a PIN that is typed twice',
      confirmation: '0042',
      expectedText: 'A 4-digit PIN is set',
    },
    {
      title: 'refuses a different confirmation',
      confirmation: '0043',
      expectedText: 'The two PINs are not the same.',
    },
  ]) {
    test(title, async ({ household, openPortal }) => {
      const page = await openPortal(household.parent, { path: '/pin-and-card' });

      await getButton(page, 'Set PIN').click();
      await page.getByLabel('New PIN').fill('0042');
      await page.getByLabel('Type it again').fill(confirmation);
      await getButton(page, 'Save PIN').click();

      await expect(page.getByText(expectedText)).toBeVisible();
    });
  }
});
