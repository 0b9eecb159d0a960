import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createTextSchema, emailSchema, timestampSchema } from './schemas';

const titleSchema = createTextSchema('a title', 3);

test('an email address is trimmed and lowercased', () => {
  expect(v.parse(emailSchema, 'Kid@Example.org ')).toBe('kid@example.org');
});

test('a timestamp with an offset is normalized to UTC', () => {
  expect(v.parse(timestampSchema, '2027-01-11T09:00:00+02:00')).toBe('2027-01-11T07:00:00.000Z');
});

test('text of only spaces is refused as empty', () => {
  expect(() => v.parse(titleSchema, '   ')).toThrow('Enter a title.');
});

test('text over the limit is refused with the limit', () => {
  expect(() => v.parse(titleSchema, 'abcd')).toThrow('Enter a title of up to 3 characters.');
});

test('an emoji counts as one character', () => {
  expect(v.parse(titleSchema, '🦖🦖🦖')).toBe('🦖🦖🦖');
});

test('characters that PostgreSQL cannot store are removed', () => {
  expect(v.parse(titleSchema, 'a\0b\uD83E')).toBe('ab');
});
