import { assert, expect, test } from 'vitest';
import { createHouseholdFixture, type HouseholdFixture } from '../testing/household-fixture';
import { listContacts } from './selectors';
import { buildContacts } from './testing/build-contacts';

const contacts = buildContacts('Mum', 'Dad', 'Gran');
const [mum, dad, gran] = contacts;
assert(mum && dad && gran);
const newContact = {
  contactId: crypto.randomUUID(),
  fields: { name: 'Jo', phone: '+442079460999', icon: null },
};

function listPriorities({ state }: HouseholdFixture) {
  return listContacts(state).map(({ priority, name }) => `${priority} ${name}`);
}

test('a new contact has the lowest priority', () => {
  const household = createHouseholdFixture({ contacts });

  household.runAsParent('createContact', newContact);

  expect(listPriorities(household)).toEqual(['1 Mum', '2 Dad', '3 Gran', '4 Jo']);
});

test('saving a new contact twice adds it once', () => {
  const household = createHouseholdFixture();

  household.runAsParent('createContact', newContact);
  household.runAsParent('createContact', newContact);

  expect(listPriorities(household)).toEqual(['1 Jo']);
});

test('a sixth contact is refused', () => {
  const household = createHouseholdFixture({ contacts: buildContacts('A', 'B', 'C', 'D', 'E') });

  expect(household.runAsParent('createContact', newContact)).toMatchObject({
    code: 'limit_reached',
  });
});

test('a number that is not normalized is refused', () => {
  const household = createHouseholdFixture({ contacts });

  const outcome = household.runAsParent('updateContact', {
    contactId: mum.id,
    fields: { phone: '07400 123456' },
  });

  expect(outcome).toMatchObject({ code: 'invalid_input', field: 'fields.phone' });
});

test('moving a contact shifts the others', () => {
  const household = createHouseholdFixture({ contacts });

  household.runAsParent('moveContact', { contactId: gran.id, priority: 1 });

  expect(listPriorities(household)).toEqual(['1 Gran', '2 Mum', '3 Dad']);
});

test('moving a contact past the end makes it the last', () => {
  const household = createHouseholdFixture({ contacts });

  household.runAsParent('moveContact', { contactId: mum.id, priority: 5 });

  expect(listPriorities(household)).toEqual(['1 Dad', '2 Gran', '3 Mum']);
});

test('deleting the first contact promotes the next', () => {
  const household = createHouseholdFixture({ contacts });

  household.runAsParent('deleteContact', { contactId: mum.id });

  expect(listPriorities(household)).toEqual(['1 Dad', '2 Gran']);
});

test('a number corrected offline survives a later reordering', () => {
  const household = createHouseholdFixture({ contacts });
  household.runAsParent('moveContact', { contactId: dad.id, priority: 1 });

  household.runAsParent(
    'updateContact',
    { contactId: dad.id, fields: { phone: '+442079460999' } },
    { createdAt: '2027-01-10T12:00:00.000Z' },
  );

  expect(listContacts(household.state)[0]).toMatchObject({ name: 'Dad', phone: '+442079460999' });
});

test('a number corrected offline survives a later save that changed nothing', () => {
  const household = createHouseholdFixture({ contacts });

  household.runAsParent('updateContact', { contactId: mum.id, fields: {} });
  household.runAsParent(
    'updateContact',
    { contactId: mum.id, fields: { phone: '+442079460999' } },
    { createdAt: '2027-01-10T12:00:00.000Z' },
  );

  expect(listContacts(household.state)[0]).toMatchObject({ phone: '+442079460999' });
});
