import fc from 'fast-check';

import { travelTo } from '../../test/timeZone';
import { fromCalendarDate, toCalendarDate } from './calendar';
import {
  formatBytes,
  formatDate,
  formatDay,
  formatList,
  formatMoment,
  formatNumber,
  formatPercent,
} from './format';

describe('calendar dates', () => {
  it('keeps a day picked just after midnight in Auckland when it is shown in Los Angeles', () => {
    travelTo('Pacific/Auckland');
    const picked = toCalendarDate('2027-05-03T12:20:00Z');
    travelTo('America/Los_Angeles');

    expect(picked).toBe('2027-05-04');
    expect(formatDate(picked)).toBe('4 May 2027');
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles', 'America/Santiago', 'Asia/Kathmandu'])(
    'gives back every day as it was given, in %s',
    (zone) => {
      travelTo(zone);
      const days = fc
        .date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10));
      fc.assert(
        fc.property(days, (day) => toCalendarDate(fromCalendarDate(day)) === day),
        { seed: 1 },
      );
    },
  );

  it('names the days around today, also across a clock change, and adds the year to older ones', () => {
    travelTo('Europe/Berlin');
    const days = ['2027-03-27', '2027-03-28', '2027-03-29', '2027-03-30', '2026-12-31'];

    expect(days.map((day) => formatDay(day, '2027-03-28'))).toEqual([
      'Yesterday',
      'Today',
      'Tomorrow',
      'Tue 30 Mar',
      '31 Dec 2026',
    ]);
    expect(formatMoment('2027-03-27T23:20:00.000Z', '2027-03-28')).toBe('Today, 00:20');
  });
});

describe('numbers and lists', () => {
  it('shows neither binary noise, grouping nor a negative zero', () => {
    expect([0.1 + 0.2, 1250, 72.4, -0.001].map((value) => formatNumber(value))).toEqual([
      '0.3',
      '1250',
      '72.4',
      '0',
    ]);
  });

  it('tells no percentage from zero percent', () => {
    expect([null, 0, 74.6].map(formatPercent)).toEqual(['—', '0%', '75%']);
  });

  it('keeps 100% for all and 0% for none', () => {
    expect([0.2, 99.7, 100].map(formatPercent)).toEqual(['1%', '99%', '100%']);
  });

  it('gives sizes in the units of the upload limit', () => {
    expect([1, 1024 * 1024 - 1, 20 * 1024 * 1024].map(formatBytes)).toEqual(['1 KB', '1 MB', '20 MB']);
  });

  it('joins lists of any length', () => {
    expect([[], ['a'], ['a', 'b'], ['a', 'b', 'c']].map(formatList)).toEqual([
      '',
      'a',
      'a and b',
      'a, b and c',
    ]);
  });
});
