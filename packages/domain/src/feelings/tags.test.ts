import { describe, expect, test } from 'vitest';
import { buildState, createHouseholdFixture } from '../testing/household-fixture';
import { MAX_CUSTOM_TAG_COUNT, type CustomTag } from './schemas';
import { listRecentTags, listTags } from './tags';
import { buildLogEntry } from './testing/log-entries';

function buildCustomTag(label: string): CustomTag {
  return { id: crypto.randomUUID(), label, category: 'situation' };
}

function buildCreateInput(label: string) {
  const { id: tagId, ...fields } = buildCustomTag(label);
  return { tagId, fields };
}

describe('custom tags', () => {
  test('come first in their category', () => {
    const household = createHouseholdFixture();

    household.runAsParent('createCustomTag', buildCreateInput('Swimming'));

    expect(listTags(household.state, 'situation').slice(0, 2)).toEqual(['Swimming', 'Too loud']);
  });

  test.each([' too LOUD ', 'swimming'])('cannot repeat an existing label: "%s"', (label) => {
    const household = createHouseholdFixture({ customTags: [buildCustomTag('Swimming')] });

    const outcome = household.runAsParent('createCustomTag', buildCreateInput(label));

    expect(outcome).toMatchObject({ code: 'duplicate', field: 'fields.label' });
  });

  test('can be saved again under the same id', () => {
    const household = createHouseholdFixture();
    const input = buildCreateInput('Swimming');
    household.runAsParent('createCustomTag', input);

    expect(household.runAsParent('createCustomTag', input)).toEqual({ status: 'applied' });
  });

  test('are limited in number', () => {
    const customTags = Array.from({ length: MAX_CUSTOM_TAG_COUNT }, (_, index) =>
      buildCustomTag(`Tag ${index}`),
    );
    const household = createHouseholdFixture({ customTags });

    const outcome = household.runAsParent('createCustomTag', buildCreateInput('Swimming'));

    expect(outcome).toMatchObject({ code: 'limit_reached' });
  });

  test('stay on their entries when deleted', () => {
    const tag = buildCustomTag('Swimming');
    const logEntries = [buildLogEntry({ tags: ['Swimming'] })];
    const household = createHouseholdFixture({ customTags: [tag], logEntries });

    household.runAsParent('deleteCustomTag', { tagId: tag.id });

    expect(household.state).toMatchObject({ customTags: [], logEntries });
  });
});

describe('listRecentTags', () => {
  test('puts the most recently used tag first', () => {
    const logEntries = [
      buildLogEntry({ time: '08:00', tags: ['Hungry', 'Hiding'] }),
      buildLogEntry({ time: '09:00', tags: ['Hiding'] }),
    ];

    expect(listRecentTags(buildState({ logEntries }))).toEqual(['Hiding', 'Hungry']);
  });

  test('omits a tag that has been deleted', () => {
    const logEntries = [buildLogEntry({ tags: ['Swimming'] })];

    expect(listRecentTags(buildState({ logEntries }))).toEqual([]);
  });
});
