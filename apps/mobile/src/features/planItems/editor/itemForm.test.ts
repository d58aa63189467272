import { setDisplay } from '@steadwell/domain/text';
import fc from 'fast-check';

import { anySchedule } from '../../../../../../packages/domain/test/planArbitraries';
import { BERLIN, PlanFixture } from '../../../../../../packages/domain/test/planFixture';
import { itemFormSchema } from './itemForm';
import { type ItemValues, newItemValues, valuesOfItem } from './itemValues';

function parse(values: Partial<ItemValues>) {
  const blank = newItemValues({
    goalId: null,
    type: 'medication',
    title: 'Ramipril',
    startDate: '2027-06-07',
    homeZone: BERLIN,
  });
  return itemFormSchema.safeParse({ ...blank, ...values });
}

describe('the plan item form', () => {
  it('leaves the actions of any regimen as they were when it is saved untouched', () => {
    fc.assert(
      fc.property(anySchedule, (schedule) => {
        const phone = new PlanFixture('2027-03-20 07:00', schedule);
        const coming = () =>
          phone
            .actions('2027-03-20', '2027-04-10')
            .map(({ id, dueAt, dose, units }) => [id, dueAt, dose, units]);
        const before = coming();
        phone.edit(itemFormSchema.parse(valuesOfItem(phone.course.item, 30, BERLIN)).draft);
        expect(coming()).toEqual(before);
      }),
      { numRuns: 40, seed: 2027 },
    );
  });

  it.each<[string, Partial<ItemValues>]>([
    ['time', { variesByTime: true, times: ['20:00'], doses: [['1000 mg'], ['500 mg']] }],
    [
      'weekday',
      { variesByWeekday: true, repeat: 'weekdays', weekdays: [2], doses: [['', '1000 mg', '500 mg']] },
    ],
  ])('gives the last %s that is left its own amount', (_, values) => {
    expect(parse({ details: '1000 mg', ...values }).data?.draft).toMatchObject({
      details: '500 mg',
      amounts: null,
    });
  });

  it.each([
    ['2.5 mg', 0.5],
    ['2 mg', null],
  ])('guesses a share of a 5 mg tablet for %s only if it can be cut', (details, unitsPerDose) => {
    const supply = { countsSupply: true, supplyCount: '30', units: [{ dose: '5 mg', typed: '1' }] };
    expect(parse({ details, ...supply }).data?.draft).toMatchObject({ unitsPerDose });
  });

  it('ignores what was typed under choices that no longer apply', () => {
    const { data } = parse({
      intervalDays: 'x',
      supplyCount: '-1',
      reminderOn: false,
      reminderMinutesBefore: '999',
    });
    expect(data).toMatchObject({
      draft: { scheduleKind: 'daily', reminderMinutesBefore: 0 },
      supplyCount: null,
    });
  });

  it('reads half a tablet written with a comma', () => {
    const { data } = parse({ countsSupply: true, supplyCount: ' 28 ', units: [{ dose: '', typed: '0,5' }] });
    expect(data).toMatchObject({ draft: { unitsPerDose: 0.5 }, supplyCount: 28 });
  });

  it('takes from the supply in proportion to each dose', () => {
    const doses = [[], ['1000 mg'], ['500 mg']];
    const { data } = parse({
      times: ['08:00', '20:00'],
      variesByTime: true,
      doses,
      countsSupply: true,
      supplyCount: '60',
    });
    expect(data?.draft.amounts).toMatchObject([
      { time: '08:00', dose: '1000 mg', units: 2 },
      { time: '20:00', dose: '500 mg', units: null },
    ]);
  });

  it('asks about a stock of 1.500 where the decimal mark is a comma', () => {
    setDisplay({ decimalMark: ',' });
    const { error } = parse({ countsSupply: true, supplyCount: '1.500' });
    setDisplay({});
    expect(error?.issues[0]?.message).toBe('1.500 can be read two ways. Type 1500 or 1,500.');
  });

  it('names every field at fault at once', () => {
    const taper = [{ dose: '', days: '2.5' }];
    const { error } = parse({ title: ' ', hasTaper: true, taper, countsSupply: true });
    expect(error?.issues.map(({ path }) => path.join('.'))).toEqual([
      'title',
      'taper.0.dose',
      'taper.0.days',
      'supplyCount',
    ]);
  });
});
