import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { activateControls } from './support/portal-navigation';

// accessibility.spec.ts opens and closes every dialog by keyboard, and places.spec.ts covers the map.

const MAX_TAB_COUNT = 40;

/** Presses Tab until `target` has the focus, so that a control outside the tab order fails. */
async function tabTo(target: Locator): Promise<void> {
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await target.evaluate((element) => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Tab did not reach the target: target=${String(target)}`);
}

test('a task with a step is created by keyboard alone', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  const { keyboard } = portal;

  await tabTo(portal.getByRole('button', { name: 'New task' }));
  await keyboard.press('Enter');
  await expect(portal.getByLabel('Title')).toBeFocused();
  await keyboard.type('Bath');
  await tabTo(portal.getByRole('button', { name: 'Add a step' }));
  await keyboard.press('Enter');
  await expect(portal.getByLabel('Step 1', { exact: true })).toBeFocused();
  await keyboard.type('Dry\n');
  await portal.getByRole('dialog').waitFor({ state: 'detached' });

  expect((await household.getState()).tasks).toMatchObject([
    { title: 'Bath', steps: [{ title: 'Dry' }] },
  ]);
});

test('a menu focuses its first enabled item', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });

  await activateControls(portal, [
    ['button', 'New task'],
    ['button', 'Add a step'],
    ['button', 'Options for step 1'],
  ]);

  await expect(portal.getByRole('menuitem', { name: 'Remove' })).toBeFocused();
});

test('the arrow keys select a date', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  await activateControls(portal, [
    ['button', 'New task'],
    ['button', 'Starts'],
  ]);
  await expect(portal.getByRole('button', { name: '11 January 2027' })).toBeFocused();

  await portal.keyboard.press('ArrowRight');
  await portal.keyboard.press('Enter');

  await expect(portal.getByRole('button', { name: 'Starts' })).toHaveText('12 Jan 2027');
});

test('navigation moves the focus to the content', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });

  await activateControls(portal, [['link', 'Contacts']]);

  await expect(portal.getByRole('main')).toBeFocused();
});

test('deleting a row leaves the focus in the content', async ({ openPortal, household }) => {
  await household.createTask();
  const portal = await openPortal(household.parent, { path: '/tasks' });

  await activateControls(portal, [
    ['button', 'Options for Brush teeth'],
    ['menuitem', 'Delete'],
    ['button', 'Delete task'],
  ]);

  await expect(portal.getByRole('main')).toBeFocused();
});

test('a failed save leaves the focus on its button', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/rewards' });
  await activateControls(portal, [['button', 'Game time']]);
  await portal.context().setOffline(true);

  await activateControls(portal, [['button', 'Save reward']]);
  await portal.getByRole('dialog').getByRole('alert').waitFor();

  await expect(portal.getByRole('button', { name: 'Save reward' })).toBeFocused();
});

for (const key of ['Enter', 'Tab']) {
  test(`${key} selects the country that was typed`, async ({ openPortal, admin }) => {
    const portal = await openPortal(admin);
    const countryInput = portal.getByRole('combobox', { name: 'Country' });
    await activateControls(portal, [['button', 'New household']]);
    await tabTo(countryInput);

    await portal.keyboard.type('india');
    await portal.keyboard.press(key);
    await countryInput.blur();

    await expect(countryInput).toHaveValue('India');
  });
}
