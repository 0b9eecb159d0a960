import { test } from '../../support/fixtures';
import { parentPages } from '../../support/portal-pages';
import { capturePortal } from '../support/capture-portal';
import { describePortalPages } from '../support/describe-portal-pages';
import { insertLongTextHousehold, LONG_TITLE } from '../support/long-text-household';
import { failRequests, holdRequests } from '../support/requests';

describePortalPages(parentPages.tasks);

test('saving a task', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  const saveButton = portal.getByRole('button', { name: 'Save task' });
  await portal.getByRole('button', { name: 'New task' }).click();
  await portal.getByRole('button', { name: 'Add a step' }).click();
  await saveButton.click();
  await capturePortal(portal, 'invalid-task');

  await portal.getByLabel('Title').fill('Brush teeth');
  await portal.getByLabel('Step 1', { exact: true }).fill('Rinse');
  await failRequests(portal, /\/sync$/);
  await saveButton.click();
  await portal.getByText('save right now').waitFor();
  await capturePortal(portal, 'save-failed');

  await holdRequests(portal, /\/sync$/);
  await saveButton.click();
  await capturePortal(portal, 'saving');
});

test('picture search', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/tasks' });
  await portal.getByRole('button', { name: 'New task' }).click();
  await portal.getByRole('button', { name: 'Change picture' }).click();
  await portal.getByLabel('Search pictures').fill('xylophonist');
  await capturePortal(portal, 'no-picture-matches');
});

test('the longest task', async ({ openPortal, server }) => {
  const { parent } = await insertLongTextHousehold(server);
  const portal = await openPortal(parent, { path: '/tasks' });
  await portal.getByRole('button', { name: LONG_TITLE, exact: true }).first().click();
  await capturePortal(portal, 'long-text-edit-task');
});
