import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  createTypedPhoneNumberSchema,
  formatPhoneNumber,
  normalizePhoneNumber,
} from './phone-numbers';

describe('normalizePhoneNumber', () => {
  test.each([
    ['07400 123456', 'GB', '+447400123456'],
    ['0044 7400 123456', 'GB', '+447400123456'],
    ['+44 (0)7400 123456', 'GB', '+447400123456'],
    [' (020) 7946-0120 ', 'GB', '+442079460120'],
    ['+44 7400 123456', 'US', '+447400123456'],
    ['(202) 555-0123', 'US', '+12025550123'],
    ['+44 7400 123456', 'AQ', '+447400123456'],
  ])('converts "%s" in %s to %s', (text, countryCode, expected) => {
    expect(normalizePhoneNumber(text, countryCode)).toBe(expected);
  });

  test('accepts a number pasted with invisible direction marks', () => {
    expect(normalizePhoneNumber('\u202d07400\u00a0123456\u202c', 'GB')).toBe('+447400123456');
  });

  test.each([
    ['999', 'GB'],
    ['112', 'DE'],
    ['911', 'US'],
    ['000', 'AU'],
    ['17', 'FR'],
    ['116123', 'GB'],
  ])('keeps the short code %s in %s without a prefix', (text, countryCode) => {
    expect(normalizePhoneNumber(text, countryCode)).toBe(text);
  });

  test.each(['', '074', '07400', '740012', '07400 1234', '+44999', 'Mum', '020 7946 0120 ext 4'])(
    'returns null for "%s"',
    (text) => {
      expect(normalizePhoneNumber(text, 'GB')).toBeNull();
    },
  );
});

test.each([
  ['+442079460120', 'GB', '020 7946 0120'],
  ['+442079460120', 'IE', '+44 20 7946 0120'],
  ['999', 'GB', '999'],
])('formatPhoneNumber writes %s in %s as "%s"', (phone, countryCode, expected) => {
  expect(formatPhoneNumber(phone, countryCode)).toBe(expected);
});

test.each([
  [' ', 'Enter a phone number'],
  ['07400 12', 'too short'],
  ['07400 1234', 'too short'],
  ['07400 12345', 'too short'],
  ['07400 1234567', 'too long'],
  ['074OO 123456', 'no letters'],
  ['07700 900120', 'does not exist'],
  ['+999 1234 5678', 'does not exist'],
])('the typed number "%s" is refused with "%s"', (text, expected) => {
  expect(() => v.parse(createTypedPhoneNumberSchema('GB'), text)).toThrow(expected);
});
