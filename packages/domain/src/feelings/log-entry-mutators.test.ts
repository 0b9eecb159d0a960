import { describe, expect, test } from 'vitest';
import { createHouseholdFixture } from '../testing/household-fixture';
import { MAX_ENTRIES_PER_DAY } from './schemas';
import { buildLogEntries, buildLogEntryFields } from './testing/log-entries';

const entryId = '00000000-0000-4000-8000-0000000000e1';
const fields = buildLogEntryFields();

describe('createLogEntry', () => {
  test('stores the entry', () => {
    const household = createHouseholdFixture();

    household.runAsChild('createLogEntry', { entryId, fields });

    expect(household.state.logEntries).toMatchObject([{ emotion: 'worried', intensity: 4 }]);
  });

  test('stores one entry when repeated', () => {
    const household = createHouseholdFixture();

    household.runAsChild('createLogEntry', { entryId, fields });
    household.runAsChild('createLogEntry', { entryId, fields });

    expect(household.state.logEntries).toHaveLength(1);
  });

  test('is forbidden to a parent', () => {
    const outcome = createHouseholdFixture().runAsParent('createLogEntry', { entryId, fields });

    expect(outcome).toMatchObject({ code: 'forbidden' });
  });

  test.each([0, 6, 2.5])('rejects intensity %s', (intensity) => {
    const input = { entryId, fields: buildLogEntryFields({ intensity }) };

    const outcome = createHouseholdFixture().runAsChild('createLogEntry', input);

    expect(outcome).toMatchObject({ field: 'fields.intensity' });
  });

  test('accepts a note of 500 emoji', () => {
    const input = { entryId, fields: buildLogEntryFields({ note: '🙂'.repeat(500) }) };

    const outcome = createHouseholdFixture().runAsChild('createLogEntry', input);

    expect(outcome).toEqual({ status: 'applied' });
  });

  test('rejects a note of 501 characters', () => {
    const input = { entryId, fields: buildLogEntryFields({ note: 'a'.repeat(501) }) };

    const outcome = createHouseholdFixture().runAsChild('createLogEntry', input);

    expect(outcome).toMatchObject({ field: 'fields.note' });
  });

  test('stores a repeated tag once', () => {
    const household = createHouseholdFixture();
    const tags = ['Too loud', 'Too loud'];

    household.runAsChild('createLogEntry', { entryId, fields: buildLogEntryFields({ tags }) });

    expect(household.state.logEntries[0]?.tags).toEqual(['Too loud']);
  });

  test('rejects an entry beyond the daily limit', () => {
    const household = createHouseholdFixture({ logEntries: buildLogEntries(MAX_ENTRIES_PER_DAY) });

    const outcome = household.runAsChild('createLogEntry', { entryId, fields });

    expect(outcome).toMatchObject({ code: 'limit_reached' });
  });
});

describe('an entry saved in New York on 11 January at 21:30', () => {
  const date = '2027-01-11';
  const edit = { entryId, date, fields: { intensity: 2 } };

  function createHouseholdWithEntry() {
    const household = createHouseholdFixture({ household: { timeZone: 'America/New_York' } });
    household.advanceTo('2027-01-12T02:30Z');
    household.runAsChild('createLogEntry', { entryId, fields });
    return household;
  }

  test('has that local date and time', () => {
    expect(createHouseholdWithEntry().state.logEntries).toMatchObject([{ date, time: '21:30' }]);
  });

  test('keeps its date and time when the zone changes', () => {
    const household = createHouseholdWithEntry();

    household.runAsChild('setTimeZone', { timeZone: 'Europe/London' });

    expect(household.state.logEntries).toMatchObject([{ date, time: '21:30' }]);
  });

  test('can be edited until local midnight', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-12T04:59:59Z');

    household.runAsChild('updateLogEntry', edit);

    expect(household.state.logEntries).toMatchObject([{ emotion: 'worried', intensity: 2 }]);
  });

  test('cannot be edited from local midnight', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-12T05:00Z');

    expect(household.runAsChild('updateLogEntry', edit)).toMatchObject({ code: 'day_ended' });
  });

  test('cannot be replaced by a repeated create from local midnight', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-12T05:00Z');

    const outcome = household.runAsChild('createLogEntry', { entryId, fields });

    expect(outcome).toMatchObject({ code: 'day_ended' });
  });

  test('accepts a same-day edit that syncs days later', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-15T12:00Z');

    household.runAsChild('updateLogEntry', edit, { createdAt: '2027-01-12T03:00:00.000Z' });

    expect(household.state.logEntries).toMatchObject([{ intensity: 2 }]);
  });

  test('can be deleted until local midnight', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-12T04:59:59Z');

    household.runAsChild('deleteLogEntry', { entryId, date });

    expect(household.state.logEntries).toEqual([]);
  });

  test('cannot be deleted from local midnight', () => {
    const household = createHouseholdWithEntry();
    household.advanceTo('2027-01-12T05:00Z');

    const outcome = household.runAsChild('deleteLogEntry', { entryId, date });

    expect(outcome).toMatchObject({ code: 'day_ended' });
  });

  test('cannot be deleted by a parent', () => {
    const outcome = createHouseholdWithEntry().runAsParent('deleteLogEntry', { entryId, date });

    expect(outcome).toMatchObject({ code: 'forbidden' });
  });
});
