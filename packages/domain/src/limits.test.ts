import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { signInEndpoint } from './accounts/endpoints';
import { displayNameSchema } from './accounts/schemas';
import { listHouseholdsEndpoint } from './admin/endpoints';
import { householdNameInputSchema } from './admin/schemas';
import { acknowledgeAlertsEndpoint } from './alerts/endpoints';
import { replyTextSchema } from './alerts/schemas';
import { calmStrategyFieldsSchema } from './calm-plan/schemas';
import { emailSchema } from './common/schemas';
import { contactFieldsSchema } from './contacts/schemas';
import { dayOffSchema } from './days-off/schemas';
import { logFiltersSchema } from './feelings/log-filters';
import { logEntryFieldsSchema, tagLabelSchema } from './feelings/schemas';
import { helpCardFieldsSchema } from './help-card/schemas';
import { addressQuerySchema } from './maps/schemas';
import { placeFieldsSchema } from './places/schemas';
import { rewardFieldsSchema } from './rewards/schemas';
import { reasonSchema, taskFieldsSchema } from './tasks/schemas';
import { createHouseholdFixture } from './testing/household-fixture';

// The figures are literals, so that a changed limit fails here until docs/limits.md is updated.

describe.for<[string, number, v.GenericSchema]>([
  ['a task title', 60, taskFieldsSchema.entries.title],
  ['a reward title', 60, rewardFieldsSchema.entries.title],
  ['a calm plan idea', 60, calmStrategyFieldsSchema.entries.title],
  ['a household name', 60, householdNameInputSchema.entries.name],
  ['a display name', 40, displayNameSchema],
  ['a contact name', 40, contactFieldsSchema.entries.name],
  ['a place name', 40, placeFieldsSchema.entries.name],
  ['a day off label', 40, dayOffSchema.entries.label],
  ['a tag', 30, tagLabelSchema],
  ['a reason', 140, reasonSchema],
  ['a reply', 200, replyTextSchema],
  ['a help card headline', 120, helpCardFieldsSchema.entries.headline],
  ['a help card line', 100, helpCardFieldsSchema.entries.lines.item.entries.text],
  ['an address', 300, placeFieldsSchema.entries.address],
  ['an address search', 150, addressQuerySchema.entries.text],
  ['a log search', 100, logFiltersSchema.entries.search],
  ['a household search', 254, listHouseholdsEndpoint.query.entries.search],
  ['a device name', 80, signInEndpoint.body.entries.deviceName],
])('%s', ([, maxLength, schema]) => {
  test(`can have ${maxLength} characters`, () => {
    expect(v.is(schema, 'x'.repeat(maxLength))).toBe(true);
  });

  test(`cannot have ${maxLength + 1} characters`, () => {
    expect(v.is(schema, 'x'.repeat(maxLength + 1))).toBe(false);
  });
});

test('an email address cannot have 255 characters', () => {
  expect(v.is(emailSchema, '@example.org'.padStart(255, 'x'))).toBe(false);
});

const createId = () => crypto.randomUUID();
const createTag = () => createId().slice(0, 20);
const createStep = () => ({ id: createId(), title: 'Step', icon: 'star', timerSeconds: null });

describe.for<[string, number, v.GenericSchema, () => unknown]>([
  ["a task's steps", 12, taskFieldsSchema.entries.steps, createStep],
  ["a feeling's tags", 20, logEntryFieldsSchema.entries.tags, createTag],
  ['acknowledged alerts', 500, acknowledgeAlertsEndpoint.body.entries.alertIds, createId],
])('a list of %s', ([, maxCount, schema, createItem]) => {
  test(`can have ${maxCount} items`, () => {
    expect(v.is(schema, Array.from({ length: maxCount }, createItem))).toBe(true);
  });

  test(`cannot have ${maxCount + 1} items`, () => {
    expect(v.is(schema, Array.from({ length: maxCount + 1 }, createItem))).toBe(false);
  });
});

test('the 51st upcoming range of days off is rejected', () => {
  const household = createHouseholdFixture();
  const fields = { label: 'Trip', startDate: '2027-02-01', endDate: '2027-02-01', taskIds: null };

  const outcomes = Array.from({ length: 51 }, () =>
    household.runAsParent('saveDayOff', { dayOffId: createId(), fields }),
  );

  expect(outcomes.findIndex((outcome) => outcome?.status === 'rejected')).toBe(50);
});

test('the 101st reward is rejected', () => {
  const household = createHouseholdFixture();
  const fields = { title: 'Park', icon: 'star', cost: 1 };

  const outcomes = Array.from({ length: 101 }, () =>
    household.runAsParent('createReward', { rewardId: createId(), fields }),
  );

  expect(outcomes.findIndex((outcome) => outcome?.status === 'rejected')).toBe(100);
});

test('a mutation of more than 32,000 characters is rejected', () => {
  const fields = { title: 'Park'.padEnd(32_000), icon: 'star', cost: 1 };

  const outcome = createHouseholdFixture().runAsParent('createReward', {
    rewardId: createId(),
    fields,
  });

  expect(outcome?.status).toBe('rejected');
});
