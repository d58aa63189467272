import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';

import { anySchedule, anyZone } from '../../test/planArbitraries';
import { NEW_YORK, PlanFixture } from '../../test/planFixture';
import { dateIn, pendingActions, supplyRevision, timeIn } from '../plan';
import type { ItemDraft } from '../records';
import { DEFAULT_DISPLAY, setDisplay } from '../text';
import type { Alert, AlertOptions } from './alert';
import { needsAlerts, wantedAlerts } from './wantedAlerts';

const OPTIONS: AlertOptions = { capacity: 50, snoozes: {}, hideNames: false };

const anItem = (fields: Partial<ItemDraft> = {}) => new PlanFixture('2027-06-07 00:30', fields);
const aVisit = (date: string) =>
  anItem({ type: 'doctor_visit', title: `Visit ${date}`, times: ['11:15'], startDate: date, endDate: date });

function alertsOf(items: PlanFixture[], options: Partial<AlertOptions> = {}) {
  return wantedAlerts(
    items.flatMap(({ plan }) => plan),
    items[0]!.context,
    { ...OPTIONS, ...options },
  );
}

function timesOf(alerts: Alert[], kind: Alert['kind'], zone = 'Europe/Berlin') {
  return alerts
    .filter((alert) => alert.kind === kind)
    .map(({ fireAt }) => `${dateIn(fireAt, zone).slice(5)} ${timeIn(fireAt, zone)}`);
}

const labelsOf = (alert?: Alert) => alert?.buttons.map(({ label }) => label);

describe('when alerts ring', () => {
  test('a reminder rings its lead time early, under the id of its action', () => {
    const item = anItem({ reminderMinutesBefore: 10 });

    expect(alertsOf([item])[0]).toMatchObject({
      id: item.actions('2027-06-07')[0]!.id,
      fireAt: '2027-06-07T05:50:00.000Z',
      title: 'Ramipril',
      body: '5 mg · Due at 08:00',
    });
    expect(timesOf(alertsOf([item.at('2027-06-07 07:55')]), 'due')[0]).toBe('06-08 07:50');
  });

  test('an item made inside its lead time rings when it is due', () => {
    const item = new PlanFixture('2027-06-07 07:55', { reminderMinutesBefore: 10 });
    expect(timesOf(alertsOf([item]), 'due').slice(0, 2)).toEqual(['06-07 08:00', '06-08 07:50']);
  });

  test('a moved dose rings at its new time only, and not again once taken', () => {
    const item = anItem({ times: ['14:00'] })
      .at('2027-06-07 10:00')
      .edit({ times: ['15:30'] });
    expect(timesOf(alertsOf([item]), 'due').slice(0, 2)).toEqual(['06-07 15:30', '06-08 15:30']);

    item
      .at('2027-06-07 15:31')
      .decide('2027-06-07')
      .edit({ times: ['19:00'] });
    expect(timesOf(alertsOf([item]), 'due')[0]).toBe('06-08 19:00');
  });

  test('only a medicine is followed up, once, and only within the next 24 hours', () => {
    const items = [anItem({ times: ['08:00', '20:00'] }), anItem({ type: 'habit', times: ['09:00'] })];
    expect(timesOf(alertsOf(items), 'followUp')).toEqual(['06-07 08:30', '06-07 20:30']);
  });

  test('a medicine’s next dose is followed up, although the one before was answered over a day earlier', () => {
    const item = anItem().at('2027-06-07 08:04').decide('2027-06-07');
    expect(timesOf(alertsOf([item]), 'followUp')).toEqual(['06-08 08:30']);
  });

  test('a snooze that reaches past the follow-up takes its place', () => {
    const item = anItem().at('2027-06-07 08:25');
    const alerts = alertsOf([item], {
      snoozes: { [item.actions('2027-06-07')[0]!.id]: '2027-06-07T06:35:00.000Z' },
    });

    expect(timesOf(alerts, 'snooze')).toEqual(['06-07 08:35']);
    expect(timesOf(alerts, 'followUp')).toEqual([]);
  });

  test.each([
    ['has its reminder off', anItem({ reminderOn: false })],
    ['is paused', anItem().at('2027-06-07 01:00').setState('paused')],
    ['is in an archived goal', anItem().at('2027-06-07 01:00').setGoalStatus('archived')],
    ['is taken as needed', anItem({ asNeeded: true, times: [] })],
  ])('an item that %s is silent', (_, item) => {
    expect(alertsOf([item])).toEqual([]);
    expect(needsAlerts(item.plan, item.context)).toBe(false);
  });

  test('a medicine, a far visit and a counted supply each need alerts, and a past visit none', () => {
    const counted = anItem({ reminderOn: false });
    counted.save({ revisions: [supplyRevision(counted.course, 10, counted.context)] });
    const items = [anItem(), aVisit('2028-03-01'), counted, aVisit('2027-06-08').at('2027-06-09 07:00')];
    expect(items.map(({ plan, context }) => needsAlerts(plan, context))).toEqual([true, true, true, false]);
  });

  test('after a journey alerts follow the new clock, unless the item keeps its home clock', () => {
    const firstAfterJourney = (homeZone: string | null) => {
      const item = anItem({ times: ['20:00'], homeZone })
        .at('2027-06-10 15:00')
        .travel(NEW_YORK);
      return timesOf(alertsOf([item]), 'due', NEW_YORK)[0];
    };
    expect([firstAfterJourney(null), firstAfterJourney('Europe/Berlin')]).toEqual([
      '06-10 20:00',
      '06-10 14:00',
    ]);
  });

  test('a refill is announced a week before the supply ends, and again the day before', () => {
    const item = anItem({ reminderOn: false });
    item.save({ revisions: [supplyRevision(item.course, 10, item.context)] });
    expect(alertsOf([item])).toMatchObject([
      { title: 'Time to refill Ramipril', body: 'Your supply runs out in 7 days.' },
    ]);
    expect(timesOf(alertsOf([item]), 'refill')).toEqual(['06-10 10:00']);

    item.at('2027-06-10 10:01').record(item.actions('2027-06-07', '2027-06-10'), 'done');
    expect(timesOf(alertsOf([item]), 'refill')).toEqual(['06-16 10:00']);
  });
});

describe('what alerts say', () => {
  const medicines = ['A', 'B', 'C', 'D'].map((title) => anItem({ title }));
  const pressure = anItem({
    type: 'measurement',
    title: 'Pressure',
    metric: 'blood_pressure',
    details: null,
  });

  test('actions of one minute share an alert that names them all', () => {
    const [alert] = alertsOf(medicines);

    expect(alert).toMatchObject({
      title: 'A, B, C and D',
      body: 'Due at 08:00\nA · 5 mg\nB · 5 mg\nC · 5 mg\nD · 5 mg',
    });
    expect(labelsOf(alert)).toEqual(['All 4 taken', 'Skip all 4', 'Snooze 10 min']);
  });

  test('times follow the device’s 12-hour clock', () => {
    setDisplay({ ...DEFAULT_DISPLAY, clock: '12h' });
    onTestFinished(() => setDisplay(DEFAULT_DISPLAY));
    expect(alertsOf([anItem({ times: ['20:00'] })])[0]?.body).toMatch(/^5 mg · Due at 8:00\spm$/);
  });

  test('no button claims to tick a measurement', () => {
    expect(labelsOf(alertsOf([pressure])[0])).toEqual(['Log reading', 'Skip', 'Snooze 10 min']);
    expect(labelsOf(alertsOf([...medicines, pressure])[0])).toEqual([
      '4 medicines taken',
      'Log reading',
      'Snooze 10 min',
    ]);
  });

  test('each alert of a taper has the dose of its day', () => {
    const item = anItem({
      taper: [
        { dose: '40 mg', days: 2 },
        { dose: '20 mg', days: 1 },
      ],
    });
    const doses = alertsOf([item]).flatMap(({ kind, body }) => (kind === 'due' ? body.split(' · ')[0] : []));
    expect(doses).toEqual(['40 mg', '40 mg', '20 mg']);
  });

  test('with names hidden, no alert holds a name or a dose', () => {
    const item = anItem();
    item.save({ revisions: [supplyRevision(item.course, 10, item.context)] });
    const alerts = alertsOf([item], { hideNames: true });

    expect(alerts[0]?.title).toBe('Time for your medicine');
    expect(JSON.stringify(alerts)).not.toMatch(/Ramipril|5 mg/);
  });
});

describe('the limit of the system', () => {
  test.each([26, 50, 64])(
    'five medicines at three times fit in %i places, with a notice before the last',
    (capacity) => {
      const items = [1, 2, 3, 4, 5].map((number) =>
        anItem({ title: `M${number}`, times: ['08:00', '14:00', '20:00'] }),
      );
      const alerts = alertsOf(items, { capacity });

      expect(alerts).toHaveLength(capacity - 1);
      expect(timesOf(alerts, 'due').filter((time) => time < '06-21')).toHaveLength(
        Math.min(42, capacity - 5),
      );
      expect(alerts.filter(({ kind }) => kind === 'due').every(({ actions }) => actions.length === 5)).toBe(
        true,
      );
      expect(alerts.slice(-2).map(({ kind }) => kind)).toEqual(['last', 'due']);
    },
  );

  test('two daily times still ring on day 20, and far visits keep their place', () => {
    const visits = ['08', '09', '10', '11', '12'].map((month) => aVisit(`2027-${month}-01`));
    const due = timesOf(alertsOf([anItem({ times: ['08:00', '20:00'] }), ...visits]), 'due');

    expect(due).toEqual(expect.arrayContaining(['06-26 20:00', '06-27 08:00', '08-01 11:15', '11-01 11:15']));
  });

  test('with room to spare the queue reaches ten weeks, and holds the whole of a course that ends sooner', () => {
    const times = ['08:00', '12:00', '16:00', '20:00'];
    const queueOf = (endDate: string | null) => alertsOf([anItem({ times, endDate })], { capacity: 300 });

    expect(timesOf(queueOf(null), 'last')).toEqual(['08-15 15:59']);
    expect(timesOf(queueOf('2027-07-06'), 'due')).toHaveLength(120);
    expect(timesOf(queueOf('2027-07-06'), 'last')).toEqual([]);
  });

  test('ten medicines at three times are queued for a month', () => {
    const items = Array.from({ length: 10 }, () => anItem({ times: ['08:00', '14:00', '20:00'] }));
    expect(timesOf(alertsOf(items, { capacity: 300 }), 'last')).toEqual(['07-08 19:59']);
  });

  test('a plan that fits needs no notice', () => {
    const alerts = alertsOf([anItem({ endDate: '2027-06-20' }), aVisit('2028-11-01')]);

    expect(timesOf(alerts, 'due')).toHaveLength(15);
    expect(timesOf(alerts, 'last')).toEqual([]);
  });

  test('whatever the plan, each action up to the notice rings exactly once, on time', () => {
    const anyItem = fc.tuple(anySchedule, fc.constantFrom(0, 10, 120));
    const property = fc.property(
      fc.array(anyItem, { minLength: 1, maxLength: 4 }),
      anyZone,
      (drafts, zone) => {
        const items = drafts.map(([schedule, reminderMinutesBefore]) =>
          new PlanFixture('2027-03-22 09:00', { ...schedule, reminderMinutesBefore }, {}, zone).at(
            '2027-03-26 07:55',
          ),
        );
        const { context } = items[0]!;
        const alerts = alertsOf(items);
        const noticeMs = Date.parse(alerts.find(({ kind }) => kind === 'last')?.fireAt ?? '2100');
        const isCovered = (atMs: number) =>
          atMs > context.now.getTime() && atMs <= Math.min(noticeMs, Date.parse('2027-04-25'));

        const expected = pendingActions(
          items.flatMap(({ plan }) => plan),
          context,
          { days: 35 },
        )
          .map(
            ({ id, dueAt, item }) => [id, Date.parse(dueAt) - item.reminderMinutesBefore * 60_000] as const,
          )
          .filter(([, atMs]) => isCovered(atMs));
        const ringing = alerts
          .filter(({ kind, fireAt }) => kind === 'due' && isCovered(Date.parse(fireAt)))
          .flatMap(({ actions, fireAt }) => actions.map(({ id }) => [id, Date.parse(fireAt)]));

        expect(ringing.sort()).toEqual(expected.sort());
        expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
        expect(alerts.length).toBeLessThan(OPTIONS.capacity);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 80 });
  });
});
