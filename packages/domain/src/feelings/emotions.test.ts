import { expect, test } from 'vitest';
import { shouldOfferCalmPlan, suggestEmotions } from './emotions';
import { namedEmotions } from './schemas';
import { buildLogEntryFields } from './testing/log-entries';

test.each([
  ['worried', 4, true],
  ['angry', 5, true],
  ['unsure', 4, true],
  ['worried', 3, false],
  ['excited', 5, false],
] as const)('shouldOfferCalmPlan for %s at %i is %s', (emotion, intensity, expected) => {
  expect(shouldOfferCalmPlan(buildLogEntryFields({ emotion, intensity }))).toBe(expected);
});

test('suggestEmotions reaches every named emotion', () => {
  const suggestions = [
    ...suggestEmotions('high', 'comfortable'),
    ...suggestEmotions('high', 'uncomfortable'),
    ...suggestEmotions('low', 'comfortable'),
    ...suggestEmotions('low', 'uncomfortable'),
  ];

  expect(new Set(suggestions)).toEqual(new Set(namedEmotions));
});
