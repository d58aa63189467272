import { describe, expect, it } from 'vitest';

import { entered, type PlanFixture, STEPS, TWICE } from '../../test/planFixture';
import type { ItemDraft } from '../records';
import { HOUR_MS } from '../time';
import { agendaOn, currentSchedule, lastDateOf, lateDoses, nextActions, ownStartOf } from '.';

const WEDNESDAYS: Partial<ItemDraft> = { scheduleKind: 'weekdays', weekdays: [3] };

describe('a new rhythm', () => {
  it('begins with the open dose, if it has one at that time', () => {
    const atOnce = entered().at('2027-06-07 08:30').edit({ times: TWICE, details: '2 mg' });
    const inTurn = entered().at('2027-06-07 08:30').edit({ times: TWICE }).edit({ details: '2 mg' });
    for (const phone of [atOnce, inTurn]) {
      expect(phone.doses('2027-06-06', '2027-06-07')).toEqual([
        '06-06 08:00 5 mg',
        '06-07 08:00 2 mg',
        '06-07 20:00 2 mg',
      ]);
    }
  });

  it('puts no second dose in the past', () => {
    const phone = entered()
      .at('2027-06-07 12:30')
      .edit({ times: ['08:00', '12:00'] });
    expect(phone.lines('2027-06-07')).toEqual(['06-07 08:00 pending']);
  });

  it('does not ask again for an open dose that another phone has taken', () => {
    const phone = entered().at('2027-06-07 08:30');
    const other = phone.secondDevice().decide('2027-06-07');
    phone.edit({ times: TWICE, details: '2 mg' }).pull(other);
    expect(phone.lines('2027-06-07')).toEqual(['06-07 08:00 done', '06-07 20:00 pending']);
  });

  it('has no doses before a start that is only put off', () => {
    const phone = entered().at('2027-06-02 07:00').edit({ startDate: '2027-06-05' });
    expect(phone.lines('2027-06-02', '2027-06-05')).toEqual(['06-05 08:00 pending']);
  });
});

describe('an amount with a start date', () => {
  it.each(['2027-06-07', '2027-06-14'])(
    'leaves a cycle its break from %s, and after a time is added',
    (startDate) => {
      const phone = entered({ cycle: { daysOn: 21, daysOff: 7 } }).at('2027-06-07 07:00');
      phone.edit({ details: '10 mg', startDate });
      expect(phone.doses('2027-06-21', '2027-06-29')).toEqual(['06-21 08:00 10 mg', '06-29 08:00 10 mg']);

      phone.at('2027-06-16 07:00').edit({ times: TWICE });
      expect(phone.doses('2027-06-22', '2027-06-29')).toEqual(['06-29 08:00 10 mg', '06-29 20:00 10 mg']);
    },
  );

  it('is no longer announced once it is taken back', () => {
    const phone = entered().at('2027-06-07 07:00').edit({ details: '10 mg', startDate: '2027-06-14' });
    const { course } = phone.edit({ details: '5 mg' });
    expect(currentSchedule(course, phone.context)).toBe(course.schedule);
  });
});

describe('amounts by time', () => {
  it('alternate from a dose that a journey left at its old time', () => {
    const phone = entered({ times: TWICE }).at('2027-06-07 07:00');
    phone.decide('2027-06-06').travel('America/Anchorage');
    phone.edit({ amounts: [{ time: '08:00', dose: '1 g' }] });
    const doses = nextActions(phone.course, phone.context, 4).map(({ time, dose }) => `${time} ${dose}`);
    expect(doses).toEqual(['22:00 5 mg', '08:00 1 g', '20:00 5 mg', '08:00 1 g']);
  });
});

describe('steps', () => {
  it('that are added after the last has run out have all their days', () => {
    const phone = entered({ taper: STEPS }).at('2027-06-08 07:00');
    phone.edit({ taper: [...STEPS, { dose: '5 mg', days: 2 }] });
    expect(phone.doses('2027-06-04', '2027-06-12')).toEqual([
      '06-04 08:00 20 mg',
      '06-08 08:00 5 mg',
      '06-09 08:00 5 mg',
    ]);
  });

  it('count from today where a first step that is over gets another dose', () => {
    const phone = entered({ taper: STEPS });
    const startOn = (when: string, taper: typeof STEPS) =>
      ownStartOf(phone.course, { ...phone.item, taper }, phone.at(when).context);
    expect(startOn('2027-06-03 07:00', STEPS.slice(1))).toBe('2027-06-03');
    expect(startOn('2027-06-02 07:00', STEPS.slice(1))).toBe('2027-06-01');
    expect(startOn('2027-06-03 07:00', [...STEPS, ...STEPS])).toBe('2027-06-01');
  });

  it('offer a new rhythm no first dose after their end', () => {
    const phone = entered({ taper: STEPS, times: TWICE }).at('2027-06-03 07:00');
    const { taken, others } = phone.preview({ times: ['09:00'] });
    expect(new Set([taken!, ...others].map(({ choice }) => choice.dueAt.slice(5, 10)))).toEqual(
      new Set(['06-03', '06-04']),
    );
  });

  it.each(['Asia/Kolkata', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
    'that end before a new rhythm begins keep their doses on a journey to %s, and can then be lengthened',
    (zone) => {
      const lasting = (days: number) => ({ taper: [STEPS[0]!, { dose: '20 mg', days }] });
      const phone = entered({ ...lasting(5), times: TWICE }).at('2027-06-02 07:00');
      phone.edit({ times: ['03:00'] }, { choice: { dueAt: '2027-06-05T01:00:00.000Z', keepsOld: true } });
      const coming = () => nextActions(phone.course, phone.context, 20);
      phone.edit(lasting(2));
      const ids = coming().map(({ id }) => id);
      phone.at('2027-06-02 07:30').travel(zone);
      expect([ids.length, coming().map(({ id }) => id)]).toEqual([6, ids]);

      phone.edit(lasting(5));
      const dueMs = coming().map(({ dueAt }) => Date.parse(dueAt));
      expect(dueMs[6]! - dueMs[5]!).toBeGreaterThanOrEqual(6 * HOUR_MS);
    },
  );

  it('end with their last dose where a move has brought it forward', () => {
    const phone = entered({ taper: STEPS })
      .at('2027-06-02 08:00')
      .decide('2027-06-02')
      .edit({ times: ['21:00'] });
    expect(phone.doses('2027-06-03', '2027-06-05')).toEqual(['06-03 21:00 20 mg']);
    expect(lastDateOf(phone.course)).toBe('2027-06-03');
  });
});

describe('a missed weekly dose', () => {
  const lateOf = ({ plan, context }: PlanFixture) =>
    lateDoses(plan, context).map(({ time, dose }) => `${time} ${dose}`);

  it('is offered with the amount that holds now', () => {
    const lowered = (fields: Partial<ItemDraft>) =>
      entered(WEDNESDAYS)
        .at('2027-06-10 07:00')
        .edit({ details: '2 mg', ...fields });
    expect(lateOf(lowered({}))).toEqual(['08:00 2 mg']);
    expect(lateOf(lowered({ startDate: '2027-06-14' }))).toEqual(['08:00 5 mg']);
  });

  it('has that amount on its own day too', () => {
    const { plan, context } = entered(WEDNESDAYS).at('2027-06-09 17:00').edit({ details: '2 mg' });
    expect(agendaOn(plan, '2027-06-09', context).planned).toMatchObject([{ lateness: 'late', dose: '2 mg' }]);
  });

  it('stays on Today where the week’s dose is split in two', () => {
    expect(lateOf(entered({ ...WEDNESDAYS, times: TWICE }).at('2027-06-10 07:00'))).toEqual(['20:00 5 mg']);
  });
});

describe('a single dose', () => {
  it.each(['07:00', '09:00', '19:00'])('that is rescheduled at %s is asked for once', (time) => {
    const on = (date: string) => ({ startDate: date, endDate: date });
    const phone = entered(on('2027-06-05')).at(`2027-06-05 ${time}`).edit(on('2027-06-06'));
    phone.at('2027-06-06 09:00').edit({ times: ['18:00'] });
    expect(phone.lines('2027-06-01', '2027-06-09')).toEqual(['06-06 18:00 pending']);
  });
});
