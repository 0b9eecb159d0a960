import { buildContacts } from '@daily-routine/domain/contacts/testing/build-contacts';
import { buildState } from '@daily-routine/domain/testing/household-fixture';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-app';
import { fillField, pressButton } from '../../testing/user-actions';

function renderContacts(...names: string[]) {
  return renderScreen('Contacts', {
    role: 'parent',
    state: buildState({ contacts: buildContacts(...names) }),
  });
}

async function addContact(name: string, phone: string) {
  await pressButton('New contact');
  await fillField('Name', name);
  await fillField('Phone number', phone);
  await pressButton('Save contact');
}

test('a new contact is listed with its number in the national format', async () => {
  await renderContacts();

  await addContact('Mum', '0044 20 7946 0120');

  expect(await screen.findByRole('button', { name: '1. Mum, 020 7946 0120' })).toBeOnTheScreen();
});

test('an incomplete number is refused with its cause', async () => {
  await renderContacts();

  await addContact('Mum', '07400 1234');

  expect(screen.getByText(/This number is too short/)).toBeOnTheScreen();
});

test('a contact can be moved up', async () => {
  await renderContacts('Mum', 'Dad');

  await pressButton('Options for Dad');
  await pressButton('Move up');

  expect(screen.getByRole('button', { name: /^1\. Dad/ })).toBeOnTheScreen();
});

test('a contact is deleted after confirmation', async () => {
  await renderContacts('Mum');

  await pressButton('Options for Mum');
  await pressButton('Delete');
  await pressButton('Delete contact');

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('a sixth contact cannot be started', async () => {
  await renderContacts('A', 'B', 'C', 'D', 'E');

  expect(screen.getByRole('button', { name: 'New contact' })).toBeDisabled();
});
