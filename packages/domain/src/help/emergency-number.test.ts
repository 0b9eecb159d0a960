import { expect, test } from 'vitest';
import { getEmergencyNumber } from './emergency-number';

test.for([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['NZ', '111'],
  ['DE', '112'],
] as const)('the emergency number in %s is %s', ([countryCode, expected]) => {
  expect(getEmergencyNumber(countryCode)).toBe(expected);
});
