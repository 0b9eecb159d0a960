import { expect, test } from 'vitest';
import { pictures } from './pictures';
import { searchPictures } from './search-pictures';

test('returns every picture for a blank query', () => {
  expect(searchPictures('  ')).toEqual(pictures);
});

test('returns no picture for an unrelated query', () => {
  expect(searchPictures('xylophone')).toEqual([]);
});

test.each([
  ['a label in another case', 'PIZZA', 'pizza'],
  ['a keyword', 'rucksack', 'backpack'],
  ['a prefix', 'dino', 'sauropod'],
  ['a plural', 'dogs', 'dog-face'],
  ['a typing error', 'showre', 'shower'],
  ['a whole task title', 'Brush your teeth', 'toothbrush'],
])('ranks the match for %s first', (_description, query, expectedId) => {
  expect(searchPictures(query)[0]?.id).toBe(expectedId);
});
