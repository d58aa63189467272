import { actionsBetween, buildPlan, decisionRecord, editItem, standingOf } from '@steadwell/domain/plan';

import { newId } from '@/core/ids';

import { closeApp, restartApp, signInForTest } from '../../test/account';
import { syncStore } from '../../test/memorySyncStore';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { currentPlan, savePlanRecords, writeContext } from './plan';
import { answerChange, deleteReading, logReading } from './planAnswers';
import { deleteGoal } from './planGoals';
import { loadRecords, saveChanges } from './records';
import { runSync } from './sync';

const AT = '2027-06-07T06:00:00.000Z';

const FIRST_DAYS = { from: '2027-06-07', to: '2027-06-10' };

async function storedRecords() {
  return {
    actions: [],
    goals: await loadRecords('goals'),
    items: await loadRecords('plan-items'),
    revisions: await loadRecords('plan-revisions'),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: onTheDay('07:00'), advanceTimers: true });
  return signInForTest();
});
afterEach(closeApp);

describe('an edit on a phone whose clock is slow', () => {
  it('shows there at once, and leaves the doses that were really missed as they were', async () => {
    await savePlanWith({});
    const now = new Date('2027-06-10T07:00');
    const serverClock = jest.spyOn(syncStore, 'now').mockReturnValue(now);
    await runSync();
    await restartApp();

    const course = currentPlan()[0]!;
    await savePlanRecords(editItem(course, { ...course.item, details: '10 mg' }, writeContext()));
    serverClock.mockRestore();

    expect(actionsBetween(currentPlan(), FIRST_DAYS, writeContext())[0]?.dose).toBe('10 mg');
    const { zone } = writeContext();
    const actions = actionsBetween(buildPlan(await storedRecords(), zone), FIRST_DAYS, { now, zone });
    expect(actions.map(({ dose, status }) => `${dose} ${status}`)).toEqual([
      '5 mg missed',
      '5 mg missed',
      '5 mg missed',
      '10 mg pending',
    ]);
  });
});

describe('an answer to a dose that was shown as open', () => {
  it('leaves a Taken that has arrived since', async () => {
    await savePlanWith({});
    const shown = actionsBetween(currentPlan(), FIRST_DAYS, writeContext())[0]!;
    await savePlanRecords({ actions: [decisionRecord(shown, 'done', new Date())] });
    await saveChanges([answerChange(shown, decisionRecord(shown, 'skipped', new Date()))]);
    expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done' }]);
  });
});

describe('deleting a reading', () => {
  it('opens its action again once no other reading completes it', async () => {
    await savePlanWith({ type: 'measurement', title: 'Weigh in' });
    const action = actionsBetween(currentPlan(), FIRST_DAYS, writeContext())[0]!;
    const reading = {
      metric: 'weight',
      value: 80,
      unit: 'kg',
      takenAt: AT,
      updatedAt: AT,
      actionId: action.id,
    };
    const [first, second] = [
      { ...reading, id: newId() },
      { ...reading, id: newId() },
    ];
    await logReading(first, action);
    await logReading(second, action);

    await deleteReading(first);
    expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done' }]);
    await deleteReading(second);
    expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'pending', doneAt: null }]);
    expect(await loadRecords('measurements')).toEqual([]);
  });
});

describe('deleting a goal', () => {
  it('stops the agreed items, rewrites nothing else, and leaves other goals alone', async () => {
    await savePlanWith({ title: 'Aspirin' });
    const { goal, items } = await savePlanWith({}, { title: 'Warfarin' });
    const linked = () => ({ id: newId(), goalId: goal.id });
    const file = { fileKey: 'key', mime: 'application/pdf', sizeBytes: 1 };
    await saveChanges([
      { kind: 'plan-actions', save: { id: newId(), planItemId: items[0]!.id, dueAt: AT, status: 'done' } },
      {
        kind: 'documents',
        save: { ...linked(), ...file, title: 'ECG', category: 'other', area: '', docDate: '2027-06-07' },
      },
      { kind: 'notes', save: { ...linked(), body: 'Dry cough' } },
      { kind: 'measurements', save: { ...linked(), metric: 'weight', value: 80, unit: 'kg', takenAt: AT } },
    ]);

    const untouched = () =>
      Promise.all(
        (['plan-items', 'plan-actions', 'documents', 'notes', 'measurements'] as const).map(loadRecords),
      );
    const before = await untouched();
    await deleteGoal(goal.id, [items[0]!.id]);

    expect(await untouched()).toEqual(before);
    expect(
      currentPlan().map((course) => [
        course.item.title,
        course.goal?.title,
        standingOf(course, writeContext()),
      ]),
    ).toEqual([
      ['Aspirin', 'Heart', 'running'],
      ['Ramipril', undefined, 'stopped'],
      ['Warfarin', undefined, 'running'],
    ]);
  });
});
