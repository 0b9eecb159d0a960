import { listContacts } from '@daily-routine/domain/contacts/selectors';
import { buildContacts } from '@daily-routine/domain/contacts/testing/build-contacts';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import type { Page } from '@playwright/test';
import { landmarks } from '../dev/fakes/services/tomtom/landmarks';
import { expect, test } from './support/fixtures';

async function saveDialog(portal: Page): Promise<void> {
  await portal.getByRole('button', { name: /^Save/ }).press('Enter');
  await portal.getByRole('dialog').waitFor({ state: 'detached' });
}

test('a parent sets home by searching for its address', async ({ openPortal, household }) => {
  const { address, coordinates } = landmarks.home;
  const portal = await openPortal(household.parent, { path: '/places' });

  await portal.getByRole('button', { name: 'Set home' }).click();
  await portal.getByLabel('Address or landmark').fill('14 orchard');
  await portal.getByRole('option', { name: address }).click();
  await saveDialog(portal);

  expect((await household.getState()).places).toMatchObject([
    { ...coordinates, address, isHome: true },
  ]);
});

test('a geofence can be placed by keyboard alone', async ({ openPortal, household }) => {
  const portal = await openPortal(household.parent, { path: '/places' });
  await portal.getByRole('button', { name: 'Set home' }).press('Enter');
  await portal.getByRole('button', { name: 'Zoom in' }).waitFor();

  for (const key of ['Tab', 'ArrowUp', 'Enter']) {
    await portal.keyboard.press(key);
  }
  await saveDialog(portal);

  const [place] = (await household.getState()).places;
  expect(place?.lat).toBeGreaterThan(landmarks.home.coordinates.lat + 0.001);
});

test('a place can be edited while the maps provider is down', async ({
  openPortal,
  household,
  server,
}) => {
  await household.parent.mutate('createPlace', {
    placeId: crypto.randomUUID(),
    fields: buildPlaceFields(),
  });
  server.apiServer.log.level = 'error';
  server.tomTom.setMode('failing');
  const portal = await openPortal(household.parent, { path: '/places' });

  await portal.getByRole('button', { name: 'Home', exact: true }).click();
  await portal.getByRole('dialog').getByText('The map cannot load right now.').waitFor();
  await portal.getByRole('slider', { name: 'Radius' }).press('End');
  await saveDialog(portal);

  expect((await household.getState()).places).toMatchObject([{ radiusM: 1000 }]);
});

test('an incomplete number is refused, and the form keeps its values', async ({
  openPortal,
  household,
}) => {
  const portal = await openPortal(household.parent, { path: '/contacts' });

  await portal.getByRole('button', { name: 'New contact' }).click();
  await portal.getByLabel('Name').fill('Mum');
  await portal.getByLabel('Phone number').fill('07400 1234');
  await portal.getByRole('button', { name: 'Save contact' }).click();

  await expect(portal.getByText('This number is too short.')).toBeVisible();
  await expect(portal.getByLabel('Phone number')).toHaveValue('07400 1234');
});

test('a parent changes which contact is first', async ({ openPortal, household }) => {
  for (const contact of buildContacts('Mum', 'Dad')) {
    await household.parent.mutate('createContact', { contactId: contact.id, fields: contact });
  }
  const portal = await openPortal(household.parent, { path: '/contacts' });

  await portal.getByRole('button', { name: 'Move up: Dad' }).click();
  await portal.getByText('Dad is now number 1').waitFor();

  expect(listContacts(await household.getState())).toMatchObject([
    { name: 'Dad' },
    { name: 'Mum' },
  ]);
});

test('a suggested line is saved on the help card', async ({ openPortal, household }) => {
  const text = 'Please give me time to answer.';
  const portal = await openPortal(household.parent, { path: '/support-plan' });

  await portal.getByRole('button', { name: 'Edit card' }).click();
  await portal.getByRole('button', { name: text }).click();
  await saveDialog(portal);

  await expect(portal.getByRole('region', { name: 'Help card' })).toContainText(text);
});
