import fc from 'fast-check';

import type { ItemDraft } from '../src/records';

/** Half-hour offsets, a half-hour clock change, a change at midnight and both sides of the date line. */
export const anyZone = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const PLAIN = {
  scheduleKind: 'daily',
  weekdays: null,
  intervalDays: null,
  intervalMonths: null,
  cycle: null,
  taper: null,
  asNeeded: false,
} as const;

const few = fc.integer({ min: 1, max: 4 });
const anyDose = fc.constantFrom('5 mg', '10 mg', '20 mg');

const anyRhythm = fc.oneof<fc.Arbitrary<Partial<ItemDraft>>[]>(
  fc.constant({}),
  fc.constant({}),
  fc
    .subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })
    .map((weekdays) => ({ scheduleKind: 'weekdays', weekdays })),
  few.map((intervalDays) => ({ scheduleKind: 'interval', intervalDays })),
  fc.constant({ scheduleKind: 'interval', intervalMonths: 1, startDate: '2027-01-31' }),
  fc.record({ cycle: fc.record({ daysOn: few, daysOff: few }) }),
  fc.record({
    taper: fc.array(fc.record({ dose: anyDose, days: few, units: few }), { minLength: 1, maxLength: 4 }),
  }),
  fc.constant({ asNeeded: true, times: [] }),
);

/** Any regimen, starting in the week before the clocks change in March 2027. */
export const anySchedule: fc.Arbitrary<Partial<ItemDraft>> = fc
  .tuple(
    fc.record({
      details: anyDose,
      times: fc.subarray(['00:00', '02:30', '08:00', '12:15', '20:00', '23:30'], {
        minLength: 1,
        maxLength: 4,
      }),
      startDate: fc.constantFrom('2027-03-22', '2027-03-26', '2027-03-27'),
      homeZone: fc.option(anyZone, { freq: 2 }),
    }),
    anyRhythm,
  )
  .map(([common, rhythm]) => ({ ...PLAIN, ...common, ...rhythm }));
