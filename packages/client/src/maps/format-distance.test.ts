import { expect, test } from 'vitest';
import { formatDistance } from './format-distance';

test.each([
  [1, 'GB', '5 m'],
  [14, 'GB', '15 m'],
  [648, 'GB', '650 m'],
  [1000, 'GB', '1000 m'],
  [1609, 'GB', '1 mile'],
  [2400, 'GB', '1.5 miles'],
  [2400, 'IE', '2.4 km'],
  [48_300, 'IE', '48 km'],
  [200, 'US', '660 ft'],
  [650, 'US', '0.4 miles'],
])('formats %i m in %s as "%s"', (distanceM, countryCode, expected) => {
  expect(formatDistance(distanceM, countryCode)).toBe(expected);
});
