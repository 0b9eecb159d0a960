import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildPinInput,
  buildTask,
  createHouseholdFixture,
  START_TIME,
  type HouseholdFixture,
} from '../testing/household-fixture';
import { deriveCardKey } from './keys';

const pinKey = 'a'.repeat(64);
const newPinKey = 'b'.repeat(64);
const cardKey = deriveCardKey('04A1B2C3');
const task = buildTask();
const validation = { taskId: task.id, date: '2027-01-11', stars: 3 };
const edit = { taskId: task.id, fields: { stars: 10 } };
let household: HouseholdFixture;

beforeEach(() => {
  household = createHouseholdFixture({ tasks: [task] });
  household.runAsParent('setPin', buildPinInput(pinKey));
  household.runAsParent('registerCard', { key: cardKey });
});

test.each([
  ['pin', pinKey],
  ['nfc', cardKey],
])('a validation signed with the %s key records that method', (validatedBy, key) => {
  household.runAsChild('validateTask', validation, { key });

  expect(household.state.taskInstances).toMatchObject([{ state: 'done', validatedBy }]);
});

test('the card cannot sign an edit', () => {
  expect(household.runAsChild('updateTask', edit, { key: cardKey })).toMatchObject({
    code: 'forbidden',
  });
});

test('the verifier that the phone caches cannot sign', () => {
  const key = household.state.household.pin?.verifier;

  expect(household.runAsChild('validateTask', validation, { key })).toMatchObject({
    code: 'invalid_signature',
  });
});

test("a child's session cannot set the first PIN by signing with it", () => {
  household = createHouseholdFixture();

  household.runAsChild('setPin', buildPinInput(pinKey), { key: pinKey });

  expect(household.state.household.pin).toBeNull();
});

test('a tag id gives the same key in any case and with separators', () => {
  expect(deriveCardKey('04:a1:b2:c3')).toBe(cardKey);
});

describe('after a PIN change, the previous key', () => {
  const signedBeforeChange = { key: pinKey, createdAt: START_TIME };

  beforeEach(() => {
    household.advanceTo('2027-01-11T09:00Z');
    household.runAsParent('setPin', buildPinInput(newPinKey));
    household.advanceTo('2027-01-11T10:00Z');
  });

  test('verifies a validation made before the change', () => {
    expect(household.runAsChild('validateTask', validation, signedBeforeChange)).toEqual({
      status: 'applied',
    });
  });

  test('does not verify a validation made after the change', () => {
    expect(household.runAsChild('validateTask', validation, { key: pinKey })).toMatchObject({
      code: 'credential_replaced',
    });
  });

  test('does not verify an edit', () => {
    expect(household.runAsChild('updateTask', edit, signedBeforeChange)).toMatchObject({
      code: 'credential_replaced',
    });
  });

  test('expires after 7 days', () => {
    household.advanceTo('2027-01-18T09:01Z');

    expect(household.runAsChild('validateTask', validation, signedBeforeChange)).toMatchObject({
      code: 'credential_replaced',
    });
  });
});
