import { describe, expect, it } from 'vitest';

import { entered, type PlanFixture, STEPS, TWICE } from '../../../test/planFixture';
import type { ItemDraft } from '../../records';

describe('an edit that had not seen another', () => {
  function merged(fields: Partial<ItemDraft>, first: Partial<ItemDraft>, second: Partial<ItemDraft>) {
    const phone = entered(fields).at('2027-06-07 06:00');
    const other = phone.secondDevice().at('2027-06-07 07:00').edit(second);
    return phone.edit(first).at('2027-06-07 07:30').pull(other);
  }
  const byTime = (...doses: string[]) => ({
    times: TWICE,
    amounts: doses.map((dose, index) => ({ time: TWICE[index], dose })),
  });

  it('gives its amount at once, though the other had a later start date', () => {
    const phone = merged({}, { details: '10 mg', startDate: '2027-06-14' }, { details: '2 mg' });
    expect(phone.doses('2027-06-07')).toEqual(['06-07 08:00 2 mg']);
    expect(phone.course.setAside).toHaveLength(1);
  });

  it.each([
    ['another of the amounts', byTime('250 mg', '500 mg'), byTime('1 g', '750 mg'), 1],
    ['another of the times', { times: ['07:00', '20:00'] }, { times: ['08:00', '21:00'] }, 1],
    ['the same amount', { details: '2 mg' }, { details: '2 mg' }, 0],
    ['another part', { details: '2 mg' }, { times: ['08:00', '21:00'] }, 0],
  ])('and sets %s, tells of what it overwrote', (_, first, second, notices) => {
    const fields = 'amounts' in first ? byTime('1 g', '500 mg') : { times: TWICE };
    expect(merged(fields, first, second).course.setAside).toHaveLength(notices);
  });

  describe('means what it meant to its author', () => {
    const [first, second] = [STEPS[0]!, { dose: '10 mg', days: 3 }];
    const tapering = { startDate: '2027-06-05', taper: STEPS };
    const dosesOf = (phone: PlanFixture) => phone.doses('2027-06-07', '2027-07-10');
    const UNSEEN = {
      'switched the steps off': { taper: null, details: '2 mg' },
      'entered new steps': { taper: [{ dose: '60 mg', days: 9 }], startDate: '2027-06-07' },
      'dated a dose for next week': { taper: null, details: '2 mg', startDate: '2027-06-14' },
    };

    describe.each(Object.entries(UNSEEN))('where the other had %s', (_, unseen) => {
      it.each<[string, Partial<ItemDraft>, Partial<ItemDraft>]>([
        ['an edited step', tapering, { taper: [first, second] }],
        ['an edited step of an exercise', { ...tapering, type: 'exercise' }, { taper: [first, second] }],
        ['a time added to steps', tapering, { times: TWICE }],
        ['a time added to a cycle', { cycle: { daysOn: 21, daysOff: 7 } }, { times: TWICE }],
        ['a first set of steps', {}, { taper: STEPS }],
      ])('%s', (_, fields, edit) => {
        const phone = merged(fields, unseen, edit);
        expect(dosesOf(phone)).toEqual(dosesOf(entered(fields).at('2027-06-07 07:00').edit(edit)));
        expect(phone.course.setAside).toHaveLength(1);
      });
    });

    it('so steps that were switched off between two edits of them don’t start again', () => {
      const phone = entered(tapering).at('2027-06-07 06:00');
      const other = phone.secondDevice().at('2027-06-06 07:00');
      other.edit({ taper: [first, { ...second, days: 9 }] });
      other.at('2027-06-07 07:00').edit({ taper: [first, second] });
      expect(dosesOf(phone.edit({ taper: null }).pull(other))).toEqual([
        '06-07 08:00 10 mg',
        '06-08 08:00 10 mg',
        '06-09 08:00 10 mg',
      ]);
    });

    it('so an amount for next week waits, though the other gave one at once', () => {
      const phone = entered().at('2027-06-07 06:00').edit({ details: '10 mg', startDate: '2027-06-14' });
      const other = phone.secondDevice().at('2027-06-08 07:00').edit({ details: '15 mg' });
      phone.edit({ details: '2 mg', startDate: '2027-06-07' }).pull(other);
      expect(phone.doses('2027-06-13', '2027-06-14')).toEqual(['06-13 08:00 2 mg', '06-14 08:00 15 mg']);
    });
  });

  it('names few revisions, however many there have been', () => {
    const phone = entered().at('2027-06-07 06:00');
    for (const dose of [1, 2, 3, 4]) phone.edit({ details: `${dose} mg` });
    expect([phone.revisions.at(-1)?.knew?.length, phone.course.setAside]).toEqual([2, []]);
  });
});
