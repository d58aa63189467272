import { afterEach, describe, expect, it, vi } from 'vitest';

const { DateTimeFormat } = Intl;

afterEach(() => vi.restoreAllMocks());

describe('zone offsets', () => {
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
