import { afterEach, describe, expect, it, vi } from 'vitest';

import { HOUR_MS } from '../time';
import { offsetMs } from './zones';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

describe('zone offsets', () => {
  it.each([
    ['Europe/Berlin', '2027-03-28T01:00Z', 1, 2],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z', 11, 10.5],
    ['America/Recife', '2000-10-08T03:00Z', -3, -2],
    ['America/Recife', '2000-10-15T02:00Z', -2, -3],
    ['Pacific/Apia', '2011-12-30T10:00Z', -10, 14],
  ])('change in %s at %s exactly', (zone, at, ...hours) => {
    expect([-1, 0].map((ms) => offsetMs(Date.parse(at) + ms, zone) / HOUR_MS)).toEqual(hours);
  });

  it.each(['h11', 'h12', 'h23', 'h24'] as const)(
    'are right when the system forces the %s clock',
    async (hourCycle) => {
      const formats = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
        return new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle });
      });
      vi.resetModules();
      const { timeIn } = await import('./zones');

      const zones = ['UTC', 'Asia/Kolkata', 'Pacific/Auckland', 'America/New_York'];
      expect(zones.map((zone) => timeIn('2027-06-07T00:00:00Z', zone))).toEqual([
        '00:00',
        '05:30',
        '12:00',
        '20:00',
      ]);
      expect(formats).toHaveBeenCalledTimes(zones.length);
    },
  );
});
