import { expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../time';
import { checkClock, correctedTime } from '.';

const YEAR_MS = 365 * DAY_MS;
const at = (offsetMs: number) => new Date(Date.UTC(2027, 4, 4) + offsetMs);
const checkedWith = (skewMs: number) => checkClock(at(skewMs), at(0).toISOString(), at(skewMs));

it('takes a slow reply for no offset', () => {
  expect(checkClock(at(-9000), at(0).toISOString(), at(20_000)).clockOffsetMs).toBe(0);
});

it.each([YEAR_MS, 0, -YEAR_MS])('gives the server’s time on a clock that is %i ms ahead', (skewMs) => {
  expect(correctedTime(at(skewMs + HOUR_MS), checkedWith(skewMs))).toEqual(at(HOUR_MS));
});

it('drops the correction once a fast clock has been put right', () => {
  expect(correctedTime(at(HOUR_MS), checkedWith(YEAR_MS))).toEqual(at(HOUR_MS));
});

it('never goes back before the server’s last answer', () => {
  expect(correctedTime(at(-YEAR_MS), checkedWith(0))).toEqual(at(0));
});
