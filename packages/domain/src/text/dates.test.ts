import { afterEach, expect, test } from 'vitest';

import { daysIntoWeek, formatDate, formatLongDate, formatWallTime, setDisplay, weekdaysInOrder } from '.';

afterEach(() => setDisplay({}));

test.each([
  ['dmy', '4 May 2027', 'Tuesday, 4 May'],
  ['mdy', 'May 4, 2027', 'Tuesday, May 4'],
  ['ymd', '2027 May 4', 'Tuesday, May 4'],
] as const)('in the order %s a date is "%s"', (dateOrder, full, long) => {
  setDisplay({ dateOrder });
  expect([formatDate('2027-05-04'), formatLongDate('2027-05-04')]).toEqual([full, long]);
});

test('the 12-hour clock tells midnight from noon', () => {
  const times = ['00:05', '08:00', '12:00', '23:59'];
  expect(times.map(formatWallTime)).toEqual(times);
  setDisplay({ clock: '12h' });
  expect(times.map(formatWallTime)).toEqual(['12:05 am', '8:00 am', '12:00 pm', '11:59 pm']);
});

test('the week starts on the chosen day', () => {
  setDisplay({ firstWeekday: 7 });
  expect(weekdaysInOrder()).toEqual([7, 1, 2, 3, 4, 5, 6]);
  expect([7, 1, 6].map(daysIntoWeek)).toEqual([0, 1, 6]);
});
