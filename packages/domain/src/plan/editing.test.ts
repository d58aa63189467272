import { describe, expect, it } from 'vitest';

import { itemDraft, NEW_YORK, newId, PlanFixture } from '../../test/planFixture';
import { currentMedicines, dosePeriods, previewOf, standingOf, zoneRevisions } from '.';

describe('an edit', () => {
  it('moves a coming dose, and never asks again for one already taken', () => {
    const phone = new PlanFixture('2027-06-07 07:00', { times: ['14:00'] });
    phone.at('2027-06-07 10:00').edit({ times: ['15:30'] });
    expect(phone.lines('2027-06-07')).toEqual(['06-07 15:30 pending']);
    phone
      .at('2027-06-07 15:25')
      .decide('2027-06-07')
      .edit({ times: ['19:00'] });
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-07 15:30 done', '06-08 19:00 pending']);
  });

  it('moves only the doses that are not yet due, and changes the amount of all that are open', () => {
    const phone = new PlanFixture('2027-06-07 07:00')
      .at('2027-06-08 09:00')
      .edit({ times: ['19:00'], details: '10 mg' });
    expect(phone.actions('2027-06-07', '2027-06-09')).toMatchObject([
      { time: '08:00', dose: '5 mg', status: 'missed' },
      { time: '08:00', dose: '10 mg', status: 'pending' },
      { time: '19:00', dose: '10 mg', status: 'pending' },
    ]);
  });

  it('corrects the overdue first dose of an item that was just entered', () => {
    const phone = new PlanFixture('2027-06-07 09:00', { details: '50 mg' });
    expect(phone.at('2027-06-07 09:02').edit({ details: '5 mg' }).actions('2027-06-07')).toMatchObject([
      { dose: '5 mg' },
    ]);
  });

  it('keeps a tick with its dose, and adds none beside it, when an earlier time is added', () => {
    const phone = new PlanFixture('2027-06-07 05:00')
      .decide('2027-06-07')
      .edit({ times: ['06:00', '08:30'] });
    expect(phone.lines('2027-06-07')).toEqual(['06-07 08:00 done']);
  });

  it('keeps a taken dose whose time is removed', () => {
    const phone = new PlanFixture('2027-06-07 07:00', { times: ['08:00', '20:00'] }).decide('2027-06-07');
    expect(phone.edit({ times: ['20:00'] }).lines('2027-06-07')).toEqual([
      '06-07 08:00 done',
      '06-07 20:00 done',
    ]);
  });

  it('writes nothing of the schedule for a new title', () => {
    const { id, updatedAt, planItemId, effectiveAt, ...change } = new PlanFixture('2027-06-07 07:00').edit({
      title: 'Tritace',
    }).revisions[1]!;
    expect(change).toEqual({ formerTitle: 'Ramipril' });
  });

  it('is previewed without the dose already taken today', () => {
    const phone = new PlanFixture('2027-06-07 07:00').decide('2027-06-07').setState('paused');
    const draft = itemDraft({ times: ['19:00'] });
    expect(previewOf(draft, phone.course, phone.context).next[0]).toMatchObject({ day: '2027-06-08' });
    expect(previewOf(draft, undefined, phone.context).next[0]).toMatchObject({ day: '2027-06-07' });
  });
});

describe('resting', () => {
  it.each(['paused', 'stopped'] as const)('misses nothing while %s, and keeps the history', (state) => {
    const phone = new PlanFixture('2027-06-07 07:00')
      .decide('2027-06-07')
      .at('2027-06-09 09:00')
      .setState(state);
    expect(currentMedicines(phone.plan, phone.context)).toEqual([]);
    phone.at('2027-06-12 15:00').setState('running');
    expect(phone.lines('2027-06-07', '2027-06-13')).toEqual([
      '06-07 08:00 done',
      '06-08 08:00 missed',
      '06-13 08:00 pending',
    ]);
  });

  it('brings an open dose back when a pause is undone', () => {
    const phone = new PlanFixture('2027-06-07 07:00')
      .at('2027-06-07 09:00')
      .setState('paused')
      .setState('running');
    expect(phone.lines('2027-06-07')).toEqual(['06-07 08:00 pending']);
  });

  it('misses nothing while the goal is archived', () => {
    const phone = new PlanFixture('2027-06-07 07:00').setGoalStatus('archived');
    phone.at('2027-06-20 07:00').setGoalStatus('active');
    expect(phone.lines('2027-06-07', '2027-06-20')).toEqual(['06-20 08:00 pending']);
  });

  it('leaves a paused item paused when its goal is restored', () => {
    const phone = new PlanFixture('2027-06-07 07:00')
      .setState('paused')
      .setGoalStatus('archived')
      .setGoalStatus('active');
    expect(standingOf(phone.course, phone.context)).toBe('paused');
  });

  it('shows as a gap between dose periods, which a journey does not split', () => {
    const phone = new PlanFixture('2027-06-07 07:00', { startDate: '2027-01-10' });
    phone.at('2027-06-10 07:00').edit({ details: '10 mg' }).at('2027-06-12 07:00').travel(NEW_YORK);
    phone.at('2027-06-15 12:00').setState('paused').at('2027-06-20 12:00').setState('running');
    expect(dosePeriods(phone.course, phone.context)).toMatchObject([
      { from: '2027-01-10', to: '2027-06-09', dose: '5 mg' },
      { from: '2027-06-10', to: '2027-06-15', dose: '10 mg' },
      { from: '2027-06-20', to: null, dose: '10 mg' },
    ]);
  });
});

describe('a new dose', () => {
  it.each([
    [['08:00'], '2027-06-10', '2027-06-11'],
    [['08:00', '20:00'], '2027-06-09', '2027-06-10'],
  ])('entered at 15:00 for %j is dated from the day it is first due', (times, to, from) => {
    const phone = new PlanFixture('2027-06-07 07:00', { times });
    phone.at('2027-06-10 15:00').edit({ details: '10 mg' }).at('2027-06-12 07:00');
    expect(dosePeriods(phone.course, phone.context)).toMatchObject([
      { to, dose: '5 mg' },
      { from, dose: '10 mg' },
    ]);
  });
});

describe('a second device', () => {
  it('cannot undo a new dose by renaming the item or travelling while out of date', () => {
    const phone = new PlanFixture('2027-06-07 07:00');
    const tablet = phone.secondDevice();
    phone.at('2027-06-08 12:00').edit({ details: '10 mg' });
    tablet.at('2027-06-09 12:00').edit({ title: 'Tritace' }).travel(NEW_YORK);
    expect(tablet.pull(phone).actions('2027-06-10')).toMatchObject([
      { dose: '10 mg', dueAt: '2027-06-10T12:00:00.000Z', item: { title: 'Tritace', details: '10 mg' } },
    ]);
  });

  it('overrules an edit that a fast clock dated next year', () => {
    const phone = new PlanFixture('2027-06-07 07:00');
    const fast = phone.secondDevice().at('2028-06-07 12:00').edit({ details: '10 mg' });
    const updatedAt = '2027-06-07T10:00:00.000Z';
    phone.save({ item: { ...fast.item, updatedAt }, revisions: [{ ...fast.revisions[1]!, updatedAt }] });
    phone.at('2027-06-08 15:00').edit({ details: '2.5 mg' });
    const doses = ['2027-06-08', '2027-06-09', '2028-07-01'].map((date) => phone.actions(date)[0]?.dose);
    expect(doses).toEqual(['5 mg', '2.5 mg', '2.5 mg']);
  });

  it('has its edit count although its clock is a year slow', () => {
    const slow = new PlanFixture('2027-06-07 07:00').at('2026-06-07 07:30').edit({ details: '10 mg' });
    expect(slow.actions('2026-06-01', '2027-06-07')).toMatchObject([{ date: '2027-06-07', dose: '10 mg' }]);
  });
});

describe('a clock that was set back', () => {
  it('keeps a run of changes in the order they were made', () => {
    const phone = new PlanFixture('2027-06-07 07:00').at('2027-06-01 07:00');
    phone.setState('paused').setState('running').edit({ details: '10 mg' });
    const moments = phone.revisions.map(({ effectiveAt }) => effectiveAt);
    expect([...new Set(moments)].sort()).toEqual(moments);
  });
});

describe('records from another program', () => {
  function withoutRevisions() {
    const phone = new PlanFixture('2027-06-07 07:00');
    phone.revisions = [];
    return phone.save({
      item: { ...itemDraft(), id: newId(), goalId: phone.goal.id, updatedAt: phone.now.toISOString() },
    });
  }

  it('are planned from when they were written, with actions matched by due time', () => {
    const phone = withoutRevisions().at('2027-06-08 07:00');
    const common = { planItemId: phone.item.id, updatedAt: phone.now.toISOString() };
    phone.save({
      records: [
        { ...common, id: newId(), dueAt: '2027-06-05T06:00:00Z', status: 'missed' },
        { ...common, id: newId(), dueAt: '2027-06-07T08:00:00+02:00', status: 'done' },
        { ...common, id: newId(), dueAt: '2027-06-08T06:00:00Z', status: 'pending' },
      ],
    });
    expect(phone.lines('2027-06-01', '2027-06-08')).toEqual([
      '06-05 08:00 missed',
      '06-07 08:00 done',
      '06-08 08:00 pending',
    ]);
    expect(phone.decide('2027-06-08').records).toHaveLength(3);
  });

  it('keep their past when that program changes the schedule later', () => {
    const phone = withoutRevisions().travel('Europe/Berlin');
    expect(zoneRevisions(phone.plan, phone.context, phone.now.toISOString())).toEqual([]);
    phone
      .at('2027-06-08 07:00')
      .save({ item: { ...phone.item, times: ['09:00'], updatedAt: phone.now.toISOString() } });
    expect(phone.lines('2027-06-07', '2027-06-08')).toEqual(['06-07 08:00 missed', '06-08 09:00 pending']);
  });

  it('keep their past when the app edits them', () => {
    const phone = withoutRevisions().at('2027-06-08 07:00').edit({ title: 'Tritace' });
    expect(phone.lines('2027-06-07')).toEqual(['06-07 08:00 missed']);
  });

  it('rest when that program archives the goal', () => {
    const phone = withoutRevisions().at('2027-06-08 07:00');
    phone.save({ goal: { ...phone.goal, status: 'archived', updatedAt: phone.now.toISOString() } });
    expect(phone.lines('2027-06-07', '2027-06-30')).toEqual(['06-07 08:00 missed']);
  });
});
