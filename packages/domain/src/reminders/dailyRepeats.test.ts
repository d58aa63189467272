import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyZone } from '../../test/planArbitraries';
import { NEW_YORK, PlanFixture } from '../../test/planFixture';
import { addDays, dateIn, instantAt, pendingActions } from '../plan';
import type { ItemDraft } from '../records';
import type { Alert, AlertOptions } from './alert';
import { alertChanges } from './alertChanges';
import { asLastRung } from './dailyRepeats';
import { wantedAlerts } from './wantedAlerts';

const IPHONE: AlertOptions = { capacity: 64, repeatsDaily: true, snoozes: {}, hideNames: false };

const anItem = (fields: Partial<ItemDraft> = {}) => new PlanFixture('2027-06-07 07:00', fields);
const planOf = (items: PlanFixture[]) => items.flatMap(({ plan }) => plan);
const repeatsOf = (...items: PlanFixture[]) =>
  wantedAlerts(planOf(items), items[0]!.context, IPHONE).filter(({ daily }) => daily);

/** The steps about follow-ups, while `repeat` is both pending and on display. */
function stepsAfterRinging(repeat: Alert, ...items: PlanFixture[]) {
  return alertChanges({ pending: [repeat], shown: [repeat] }, planOf(items), items[0]!.context, IPHONE)
    .changes.filter(({ alert }) => alert.kind === 'followUp')
    .map(({ step, alert }) => [step, alert.title, alert.actions[0]?.date, Boolean(alert.daily)]);
}

test('the follow-up of an open-ended daily medicine repeats, and names no amount', () => {
  expect(repeatsOf(anItem())).toMatchObject([
    { title: 'Have you taken Ramipril?', body: 'Due at 08:00', daily: { time: '08:30' } },
  ]);
});

test.each([
  ['ends', anItem({ endDate: '2028-01-01' })],
  ['tapers', anItem({ taper: [{ dose: '40 mg', days: 90 }] })],
  ['has days off', anItem({ cycle: { daysOn: 84, daysOff: 7 } })],
  ['leaves out Sundays', anItem({ scheduleKind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6] })],
  ['starts the day after tomorrow', anItem({ startDate: '2027-06-09' })],
  [
    'keeps its home clock abroad',
    anItem({ homeZone: 'Europe/Berlin' }).at('2027-06-10 15:00').travel(NEW_YORK),
  ],
  ['was taken early today', anItem().decide('2027-06-07')],
])('nothing repeats for a medicine that %s', (_, item) => {
  expect(repeatsOf(item)).toEqual([]);
});

test('a dose that is skipped in advance stops the repeat of its own time only', () => {
  const item = anItem({ times: ['08:00', '20:00'] });
  item.record(item.actions('2027-06-20').slice(0, 1), 'skipped');
  expect(repeatsOf(item).map(({ daily }) => daily?.time)).toEqual(['20:30']);
});

test('weeks later a repeat is about the dose that it last rang for, also across midnight', () => {
  const item = anItem({ times: ['23:45'] });
  const [repeat] = repeatsOf(item);
  const { plan, context } = item.at('2027-07-20 07:00');

  expect(asLastRung(repeat!, plan, context).actions).toMatchObject([
    { id: item.actions('2027-07-19')[0]!.id },
  ]);
});

test('a repeat that has just rung is left as it is', () => {
  const item = anItem();
  expect(stepsAfterRinging(repeatsOf(item)[0]!, item.at('2027-06-09 08:30'))).toEqual([]);
});

test('a partly answered repeat is fixed to its day, and a new one takes over', () => {
  const [a, b] = [anItem({ title: 'A' }), anItem({ title: 'B' })];
  const [repeat] = repeatsOf(a, b);

  expect(stepsAfterRinging(repeat!, a.at('2027-06-09 08:40').decide('2027-06-09'), b)).toEqual([
    ['reword', 'Have you taken B?', '2027-06-09', false],
    ['schedule', 'Have you taken A and B?', '2027-06-10', true],
    ['cancel', 'Have you taken A and B?', '2027-06-07', true],
  ]);
});

test('whatever was answered, and when the clocks change, a repeat next rings for an open dose', () => {
  const anyTime = fc
    .integer({ min: 4 * 60, max: 24 * 60 - 1 })
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const anyDay = fc.constantFrom('2027-03-13', '2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31');
  let checked = 0;
  const property = fc.property(
    anyZone,
    anyDay,
    anyTime,
    fc.nat(70),
    fc.boolean(),
    (zone, day, time, minutesLater, isTaken) => {
      const item = new PlanFixture('2027-03-01 09:00', { times: [time] }, {}, zone).at(`${day} ${time}`);
      const { plan, context } = isTaken ? item.decide(day) : item;
      const clock = { zone, now: new Date(context.now.getTime() + minutesLater * 60_000) };
      const open = pendingActions(plan, clock, { days: 3 }).map(
        ({ dueAt }) => Date.parse(dueAt) + 30 * 60_000,
      );

      for (const { daily } of wantedAlerts(plan, clock, IPHONE)) {
        if (!daily) continue;
        const rings = [0, 1].map((offset) =>
          instantAt(addDays(dateIn(clock.now, zone), offset), daily.time, zone),
        );
        expect(open).toContain(rings.find((at) => at > clock.now)?.getTime());
        checked += 1;
      }
    },
  );
  fc.assert(property, { seed: 21, numRuns: 120 });
  expect(checked).toBeGreaterThan(60);
});
