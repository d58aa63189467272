import { describe, expect, it } from 'vitest';

import { PlanFixture } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import { wantedAlerts } from '../reminders';
import { HOUR_MS } from '../time';
import {
  buildPlan,
  currentDose,
  editBaseOf,
  editItem,
  type Handover,
  ownStartOf,
  pendingActions,
  standingOf,
  tally,
  zoneRevisions,
} from '.';

/** Entered on Sunday 6 June, with that day's doses taken on time. */
function running(fields: Partial<ItemDraft> = {}) {
  return new PlanFixture('2027-06-06 00:00', fields).decide('2027-06-06');
}

const gapOf = (handover: Handover | null | undefined) => (handover!.dueMs - handover!.previousMs!) / HOUR_MS;
const alertsOf = ({ plan, context }: PlanFixture) =>
  wantedAlerts(plan, context, { capacity: 20, snoozes: {}, hideNames: false }).filter(
    ({ kind }) => kind === 'due',
  );
const TAPER = [
  { dose: '40 mg', days: 2 },
  { dose: '20 mg', days: 1 },
];

describe('moved times', () => {
  it('leave tonight’s dose where it is when the new time has passed', () => {
    const phone = running({ times: ['20:00'] }).at('2027-06-07 13:50');
    const { taken, others, needsAnswer } = phone.preview({ times: ['08:00'] });
    expect([taken?.staying, gapOf(taken), others.map(gapOf), needsAnswer]).toEqual([1, 12, [36], false]);

    phone.edit({ times: ['08:00'] }).at('2027-06-07 15:00');
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-07 20:00 pending', '06-08 08:00 pending']);
    expect(alertsOf(phone)[0]?.fireAt).toBe('2027-06-07T18:00:00.000Z');
    expect(tally(phone.plan, { from: '2027-06-06', to: '2027-06-07' }, phone.context)).toMatchObject({
      missed: 0,
    });
  });

  it('take the neighbouring dose when the person chooses it', () => {
    const phone = running({ times: ['20:00'] }).at('2027-06-07 13:50');
    phone.edit({ times: ['08:00'] }, { choice: phone.preview({ times: ['08:00'] }).others[0]?.choice });
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-08 08:00 pending']);
  });

  it.each([
    ['23:00', '00:00', '2027-06-06 23:10', ['06-06 23:00 done', '06-08 00:00 pending']],
    [
      '00:00',
      '23:00',
      '2027-06-06 00:10',
      ['06-06 00:00 done', '06-06 23:00 pending', '06-07 23:00 pending', '06-08 23:00 pending'],
    ],
  ])('leave about a day between doses from %s to %s', (from, to, when, lines) => {
    const phone = running({ times: [from] })
      .at(when)
      .edit({ times: [to] });
    expect(phone.lines('2027-06-06', '2027-06-08')).toEqual(lines);
    expect(phone.decide('2027-06-08').lines('2027-06-08', '2027-06-09')).toEqual([
      `06-08 ${to} done`,
      `06-09 ${to} pending`,
    ]);
  });

  it('leave eight days when a weekly dose that was taken moves to the next weekday', () => {
    const phone = running({ scheduleKind: 'weekdays', weekdays: [3] })
      .at('2027-06-09 09:00')
      .decide('2027-06-09');
    expect(phone.preview({ weekdays: [4] }).others).toEqual([]);
    expect(phone.edit({ weekdays: [4] }).lines('2027-06-07', '2027-06-20')).toEqual([
      '06-09 08:00 done',
      '06-17 08:00 pending',
    ]);
  });

  it('finish a day whose doses have begun before the weekday changes', () => {
    const phone = running({ scheduleKind: 'weekdays', weekdays: [3], times: ['08:00', '20:00'] }).at(
      '2027-06-09 09:00',
    );
    const doses = phone.edit({ weekdays: [4] }).actions('2027-06-09', '2027-06-20');
    expect(doses.map(({ day }) => day.slice(8))).toEqual(['09', '09', '17', '17']);
  });

  it('count the gap from when the last dose was taken, if that was later', () => {
    const phone = running()
      .at('2027-06-07 13:00')
      .decide('2027-06-07')
      .edit({ times: ['22:00'] });
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual([
      '06-07 08:00 done',
      '06-08 08:00 pending',
      '06-08 22:00 pending',
    ]);
  });

  it('add no dose when they are changed back', () => {
    const phone = running()
      .at('2027-06-07 10:00')
      .edit({ times: ['20:00'] })
      .edit({ times: ['08:00'] });
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-07 08:00 pending', '06-08 08:00 pending']);
  });

  it('keep the start date of a course that has not begun', () => {
    const phone = running({ startDate: '2027-06-10' })
      .at('2027-06-07 10:00')
      .edit({ times: ['22:00'] });
    expect(phone.lines('2027-06-07', '2027-06-10')).toEqual(['06-10 22:00 pending']);
  });

  it.each<[string, Partial<ItemDraft>]>([
    ['course', { endDate: '2027-06-08' }],
    ['taper', { taper: TAPER }],
    ['cycle', { cycle: { daysOn: 3, daysOff: 30 } }],
  ])('keep every dose of a %s across midnight', (_, fields) => {
    const phone = running({ ...fields, times: ['23:00'] }).at('2027-06-07 10:00');
    const doses = () => phone.actions('2027-06-06', '2027-06-30').map(({ id, dose }) => [id, dose]);
    const before = doses();
    phone.edit({ times: ['00:30'] });
    expect(doses()).toEqual(before);
    expect(phone.lines('2027-06-09')).toEqual(['06-09 00:30 pending']);
    expect(standingOf(phone.course, phone.at('2027-06-09 00:10').context)).toBe('running');
  });

  it('never lengthen a cycle’s break', () => {
    const phone = running({ cycle: { daysOn: 2, daysOff: 3 } })
      .at('2027-06-09 10:00')
      .edit({ times: ['12:00'] });
    expect(phone.lines('2027-06-08', '2027-06-13')).toEqual(['06-11 08:00 pending', '06-12 12:00 pending']);
  });

  it('simply move for a medicine that was just entered', () => {
    const phone = new PlanFixture('2027-06-07 09:00').at('2027-06-07 09:05').edit({ times: ['21:00'] });
    expect(phone.lines('2027-06-07')).toEqual(['06-07 21:00 pending']);
  });

  it.each<[string, Partial<ItemDraft>]>([
    ['single', { endDate: '2027-06-07' }],
    ['regular', { scheduleKind: 'interval', intervalMonths: 3 }],
  ])('move a %s visit whose time has passed, which is then not missed', (kind, fields) => {
    const phone = running({ type: 'doctor_visit', startDate: '2027-06-07', ...fields }).at(
      '2027-06-08 10:00',
    );
    phone.edit({ startDate: '2027-06-15', endDate: kind === 'single' ? '2027-06-15' : null });
    expect(phone.lines('2027-06-01', '2027-06-30')).toEqual(['06-15 08:00 pending']);
  });
});

describe('a new amount', () => {
  it('waits for its start date, with the old one until then, also when that date is put off', () => {
    const phone = running().at('2027-06-07 10:00').edit({ details: '10 mg', startDate: '2027-06-14' });
    expect(phone.doses('2027-06-13', '2027-06-14')).toEqual(['06-13 08:00 5 mg', '06-14 08:00 10 mg']);
    expect([standingOf(phone.course, phone.context), currentDose(phone.course, phone.context)]).toEqual([
      'running',
      '5 mg',
    ]);
    phone.edit({ startDate: '2027-06-16' }).edit({ times: ['09:00'] });
    expect(phone.doses('2027-06-15', '2027-06-16')).toEqual(['06-15 09:00 5 mg', '06-16 09:00 10 mg']);
  });

  it('brings back no old dose when a finished course is to be taken up again later', () => {
    const phone = running({ startDate: '2027-06-01', endDate: '2027-06-06' }).at('2027-06-09 10:00');
    phone.edit({ details: '10 mg', startDate: '2027-06-14', endDate: '2027-06-15' });
    expect(phone.doses('2027-06-07', '2027-06-30')).toEqual(['06-14 08:00 10 mg', '06-15 08:00 10 mg']);
  });

  it('reaches the open dose, so that the page, Today and the alert agree', () => {
    const phone = running().at('2027-06-07 08:10').edit({ details: '10 mg' });
    expect(currentDose(phone.course, phone.context)).toBe('10 mg');
    expect(phone.doses('2027-06-06', '2027-06-07')).toEqual(['06-06 08:00 5 mg', '06-07 08:00 10 mg']);
    expect(alertsOf(phone)[0]?.body).toContain('10 mg');
  });

  it.each([[['08:00']], [['08:00', '20:00']]])(
    'in steps, added after today’s dose at %j, gives each step its days',
    (times) => {
      const phone = running({ times }).at('2027-06-07 08:10');
      phone
        .record(phone.actions('2027-06-07').slice(0, 1), 'done')
        .edit({ taper: TAPER, startDate: '2027-06-07' });
      expect(phone.actions('2027-06-07', '2027-06-30').map(({ dose }) => dose)).toEqual([
        '5 mg',
        ...TAPER.flatMap(({ dose, days }) => Array<string>(days * times.length).fill(dose)),
      ]);
    },
  );
});

describe('a new name', () => {
  it('leaves past days their old one', () => {
    const phone = running().at('2027-06-08 09:00').edit({ title: 'Tritace' });
    expect(phone.actions('2027-06-06', '2027-06-08').map(({ item }) => item.title)).toEqual([
      'Ramipril',
      'Ramipril',
      'Tritace',
    ]);
  });
});

describe('a new rhythm', () => {
  const WEEKLY = { scheduleKind: 'weekdays', weekdays: [4] } satisfies Partial<ItemDraft>;

  it.each([
    [false, ['07', '10']],
    [true, ['07', '08', '09', '10']],
  ])('asks for its first dose, and keeps the old doses before it: %s', (keepsOld, days) => {
    const phone = running().at('2027-06-07 10:00');
    const { taken, others, needsAnswer } = phone.preview(WEEKLY);
    expect(needsAnswer).toBe(true);
    phone.edit(WEEKLY, {
      choice: [taken!, ...others].find(({ choice }) => choice.keepsOld === keepsOld)?.choice,
    });
    expect(phone.actions('2027-06-07', '2027-06-16').map(({ day }) => day.slice(8))).toEqual(days);
  });

  it('takes a tick from a phone that had missed it, for a dose at the same time', () => {
    const phone = running();
    const tablet = phone.secondDevice().at('2027-06-08 08:00').decide('2027-06-08');
    phone
      .at('2027-06-07 10:00')
      .edit({ times: ['08:00', '20:00'] })
      .pull(tablet)
      .at('2027-06-08 09:00');
    expect(phone.lines('2027-06-08')).toEqual(['06-08 08:00 done', '06-08 20:00 pending']);
  });

  it.each(['09:00', '11:00'])('sets aside an amount entered at %s without knowing of it', (time) => {
    const phone = running({ details: '20 mg' });
    const tablet = phone.secondDevice().at(`2027-06-07 ${time}`).edit({ details: '40 mg' });
    phone
      .at('2027-06-07 10:00')
      .edit({ times: ['08:00', '20:00'], details: '10 mg' })
      .pull(tablet);
    expect(phone.doses('2027-06-08')).toEqual(['06-08 08:00 10 mg', '06-08 20:00 10 mg']);
    expect(phone.course.setAside.map(({ id }) => id)).toEqual([tablet.revisions[1]?.id]);
  });

  it('can be "as needed" for a while, journeys included', () => {
    const phone = running().at('2027-06-07 19:00').edit({ asNeeded: true, times: [], details: '1 mg' });
    expect(currentDose(phone.course, phone.context)).toBe('1 mg');
    phone.at('2027-06-08 10:00').travel('Asia/Tokyo').edit({ details: '2 mg' });
    expect(currentDose(phone.course, phone.context)).toBe('2 mg');
    phone.at('2027-06-10 10:00').edit({ asNeeded: false, times: ['09:00'] });
    expect(phone.doses('2027-06-08', '2027-06-11')).toEqual(['06-11 09:00 2 mg']);
  });

  it('counts a new cycle from today, and a changed one from the start of the current one', () => {
    const cycle = { daysOn: 21, daysOff: 7 };
    const plain = running().at('2027-07-10 10:00');
    expect(ownStartOf(plain.course, { ...plain.item, cycle }, plain.context)).toBe('2027-07-10');
    const cycling = running({ cycle }).at('2027-07-10 10:00');
    expect(
      ownStartOf(cycling.course, { ...cycling.item, cycle: { daysOn: 24, daysOff: 4 } }, cycling.context),
    ).toBe('2027-07-04');
  });
});

describe('changes from two places', () => {
  it('keep a new amount beside a time that was changed offline', () => {
    const phone = running();
    const tablet = phone.secondDevice();
    phone.at('2027-06-07 10:00').edit({ details: '2 mg' });
    tablet.at('2027-06-07 11:00').edit({ times: ['09:00'] });
    expect(tablet.revisions[1]?.edit).toEqual({ times: [{ slotId: 0, time: '09:00' }] });
    for (const device of [phone.pull(tablet), tablet.pull(phone)]) {
      expect(device.doses('2027-06-08')).toEqual(['06-08 09:00 2 mg']);
    }
  });

  it.each([{ title: 'Tritace' }, { unitsPerDose: 2 }])(
    'keep a new amount when an editor that was already open saves %j',
    (fields) => {
      const phone = running().at('2027-06-07 10:00');
      const opened = { base: editBaseOf(phone.course), seenDraft: phone.course.item };
      phone.edit({ details: '2 mg' });
      phone.save(editItem(phone.course, { ...opened.seenDraft, ...fields }, phone.context, opened));
      expect(phone.course.item).toMatchObject({ details: '2 mg', title: fields.title ?? 'Ramipril' });
      expect(phone.doses('2027-06-08')).toEqual(['06-08 08:00 2 mg']);
    },
  );
});

describe('a wrong clock', () => {
  const onItsClock = ({ goal, item, revisions, records, zone, context }: PlanFixture, serverTime?: string) =>
    buildPlan({ goals: [goal], items: [item], revisions, actions: records }, zone, {
      ...context,
      serverTime,
    });

  it.each(['stopped', 'paused'] as const)('that was a year fast leaves an item %s, for good', (state) => {
    const phone = running().at('2028-06-07 07:00').setState(state).at('2027-06-07 07:05');
    expect(pendingActions(onItsClock(phone), phone.context, { days: 400 })).toEqual([]);
    phone.save({ revisions: zoneRevisions(onItsClock(phone), phone.context, '') });
    expect(phone.at('2029-01-01 12:00').lines('2027-06-06', '2028-12-31')).toEqual(['06-06 08:00 done']);
  });

  it('that is slow follows another phone’s Stop at once', () => {
    const phone = running().at('2027-06-09 07:00').setState('stopped').at('2027-06-07 07:00');
    expect(pendingActions(onItsClock(phone, '2027-06-09T06:00:00.000Z'), phone.context, { days: 9 })).toEqual(
      [],
    );
  });
});
