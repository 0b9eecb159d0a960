import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, listDates } from '../common/dates';
import {
  getRangeEndingOn,
  getWeekRange,
  MAX_RANGE_DAY_COUNT,
  splitIntoPeriods,
} from './date-range';

const rangeArbitrary = fc
  .tuple(fc.nat(1500), fc.integer({ min: 1, max: MAX_RANGE_DAY_COUNT }))
  .map(([offset, dayCount]) => getRangeEndingOn(addDays('2027-01-01', offset), dayCount));

test.each(['2027-01-11', '2027-01-17'])('the week of %s runs from Monday to Sunday', (date) => {
  expect(getWeekRange(date)).toEqual({ startDate: '2027-01-11', endDate: '2027-01-17' });
});

test('the periods of a range cover each of its dates once', () => {
  fc.assert(
    fc.property(rangeArbitrary, (range) => {
      const dates = splitIntoPeriods(range).flatMap(({ startDate, endDate }) =>
        listDates(startDate, endDate),
      );

      expect(dates).toEqual(listDates(range.startDate, range.endDate));
    }),
  );
});

test('a range has at most 14 periods', () => {
  fc.assert(fc.property(rangeArbitrary, (range) => splitIntoPeriods(range).length <= 14));
});
