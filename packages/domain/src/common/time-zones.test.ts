import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { getZone } from './time-zones';

test("gives Luxon's offset for any zone and instant", () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2040-01-01') });

  fc.assert(
    fc.property(timeZones, instants, (timeZone, epochMs) => {
      expect(getZone(timeZone).offset(epochMs)).toBe(IANAZone.create(timeZone).offset(epochMs));
    }),
  );
});

test.each([
  ['2027-03-28T00:59:59.999Z', 0],
  ['2027-03-28T01:00:00.000Z', 60],
  ['2027-10-31T00:59:59.999Z', 60],
  ['2027-10-31T01:00:00.000Z', 0],
])('gives the exact offset at %s, next to a clock change', (timestamp, expectedMinutes) => {
  expect(getZone('Europe/London').offset(Date.parse(timestamp))).toBe(expectedMinutes);
});
